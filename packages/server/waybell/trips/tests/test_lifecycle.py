"""Trips that end early or change while under way."""

from datetime import date, timedelta

import pytest

from waybell.fleet.models import ServiceExceptionKind
from waybell.fleet.services import set_route_stops
from waybell.fleet.tests.factories import ServiceExceptionFactory
from waybell.trips.models import Trip, TripState
from waybell.trips.tasks import review_trips
from waybell.trips.tests.scenarios import (
    SKIPPED,
    VISITED,
    Driver,
    create_stop,
    get_current_trip_id,
    get_stop_states,
    get_time,
    get_trips,
)


def test_cancels_a_trip_whose_vehicle_drives_elsewhere(driver):
    driver.interval_seconds = 120

    driver.drive((1500, 22_000))

    [trip] = get_trips(driver.vehicle)
    assert trip.state == TripState.CANCELLED
    assert get_stop_states(trip) == [VISITED, VISITED, SKIPPED, SKIPPED, SKIPPED]


def test_keeps_a_trip_that_is_held_up_for_20_minutes(driver):
    driver.interval_seconds = 60

    driver.wait(1200).drive((4000, 0)).wait(60)

    assert [trip.state for trip in get_trips(driver.vehicle)] == [TripState.COMPLETED]


def test_review_keeps_a_trip_whose_tracker_has_been_silent_for_10_minutes(driver):
    review_trips(driver.now + timedelta(minutes=10))

    assert get_trips(driver.vehicle)[0].state == TripState.ACTIVE


def test_review_cancels_a_silent_trip_at_its_last_position(driver):
    review_trips(driver.now + timedelta(minutes=35))

    [trip] = get_trips(driver.vehicle)
    assert (trip.state, trip.ended_at, len(trip.trace)) == (TripState.CANCELLED, driver.now, 16)
    assert get_current_trip_id(driver.vehicle) is None


def test_review_completes_a_trip_whose_tracker_went_off_just_before_the_last_stop(driver):
    driver.drive((3920, 0))

    review_trips(driver.now + timedelta(minutes=6))

    [trip] = get_trips(driver.vehicle)
    assert (trip.state, get_stop_states(trip)) == (TripState.COMPLETED, [VISITED] * 5)


def test_a_position_after_the_cancellation_leaves_the_trip_unchanged(driver):
    review_trips(driver.now + timedelta(minutes=35))
    expected_values = Trip.objects.values().get()

    Driver(driver.vehicle, get_time("12:00"), (1500, 0)).wait(30)

    assert Trip.objects.values().get() == expected_values


def test_deletes_the_trip_of_a_vehicle_that_waited_and_never_departed(vehicle, run):
    Driver(vehicle, get_time("07:55"), interval_seconds=120).wait(45 * 60)

    assert (get_trips(vehicle), get_current_trip_id(vehicle)) == ([], None)


def test_follows_stops_that_are_added_during_the_trip(organization, route, driver):
    stops = [route_stop.stop for route_stop in route.route_stops.all()]
    stop_behind, stop_ahead = create_stop(organization, (500, 0)), create_stop(organization, (2500, 0))

    set_route_stops(route=route, stops=[stops[0], stop_behind, *stops[1:3], stop_ahead, *stops[3:]])
    driver.drive((4000, 0))

    [trip] = get_trips(driver.vehicle)
    assert get_stop_states(trip) == [VISITED, SKIPPED, VISITED, VISITED, VISITED, VISITED, VISITED]


def test_completes_when_all_remaining_stops_are_removed(route, driver):
    set_route_stops(route=route, stops=[route_stop.stop for route_stop in route.route_stops.all()[:2]])

    driver.drive((1700, 0))

    assert get_trips(driver.vehicle)[0].state == TripState.COMPLETED


def test_editing_a_route_does_not_change_an_ended_trip(organization, route, driver):
    driver.drive((4000, 0))
    expected_events = get_trips(driver.vehicle)[0].get_stop_events()

    set_route_stops(route=route, stops=[create_stop(organization, (0, 0)), create_stop(organization, (0, 900))])
    review_trips(driver.now)

    assert get_trips(driver.vehicle)[0].get_stop_events() == expected_events


def test_keeps_the_name_stop_times_and_trace_when_the_route_is_deleted(route, driver):
    route_name = route.name

    route.delete()
    driver.drive((3000, 0)).wait(320)

    [trip] = get_trips(driver.vehicle)
    assert (trip.route, trip.route_name, trip.state) == (None, route_name, TripState.COMPLETED)
    assert get_stop_states(trip)[:2] == [VISITED, VISITED]
    assert trip.distance_meters == pytest.approx(3000, abs=20)


def test_continues_without_a_plan_when_the_run_is_deleted(run, driver):
    run.delete()

    driver.drive((4000, 0))

    [trip] = get_trips(driver.vehicle)
    assert (trip.run, get_stop_states(trip)) == (None, [VISITED] * 5)


def test_review_applies_a_service_exception_to_an_active_trip(organization, driver):
    ServiceExceptionFactory(
        organization=organization, date=date(2027, 1, 11), kind=ServiceExceptionKind.DELAY, delay_minutes=5
    )

    review_trips(driver.now)

    assert get_trips(driver.vehicle)[0].get_stop_events()[0].planned_at == get_time("08:05")


def test_deleting_the_vehicle_cancels_its_trip_and_keeps_the_history(driver):
    driver.vehicle.delete()

    trip = Trip.objects.get()
    assert (trip.vehicle, trip.vehicle_label, trip.state) == (None, driver.vehicle.label, TripState.CANCELLED)
    assert (get_stop_states(trip)[:2], len(trip.trace)) == ([VISITED, VISITED], 16)


def test_deleting_the_organization_deletes_an_active_trip(organization, driver):
    organization.delete()

    assert not Trip.objects.exists()
