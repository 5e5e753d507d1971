"""Trips that end early, change while under way, or have no route."""

from datetime import date, timedelta

import pytest

from waybell.fleet.models import ServiceExceptionKind, VehicleState
from waybell.fleet.services import set_route_stops
from waybell.fleet.tests.factories import RunAssignmentFactory, ServiceExceptionFactory, VehicleFactory
from waybell.trips.models import StopState, Trip, TripState
from waybell.trips.services import transfer_active_trip
from waybell.trips.tasks import review_trips
from waybell.trips.tests.scenarios import Driver, create_stop, get_stop_states, get_time, get_trips

VISITED, SKIPPED, PENDING = StopState.VISITED, StopState.SKIPPED, StopState.PENDING


@pytest.fixture
def driver(vehicle, run):
    """The vehicle has left on time, and is between its second and third stop."""
    return Driver(vehicle, get_time("08:00")).drive((1500, 0))


@pytest.fixture
def spare_vehicle(organization):
    return VehicleFactory(organization=organization)


def get_current_trip_id(vehicle):
    return VehicleState.objects.get(vehicle=vehicle).current_trip_id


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


def test_a_position_after_the_cancellation_leaves_the_trip_unchanged(driver):
    review_trips(driver.now + timedelta(minutes=35))
    expected_values = Trip.objects.values().get()

    Driver(driver.vehicle, get_time("12:00"), (1500, 0)).wait(30)

    assert Trip.objects.values().get() == expected_values


def test_deletes_the_trip_of_a_vehicle_that_waited_and_never_departed(vehicle, run):
    Driver(vehicle, get_time("07:55"), interval_seconds=120).wait(45 * 60)

    assert (get_trips(vehicle), get_current_trip_id(vehicle)) == ([], None)


def test_splits_the_trips_of_a_vehicle_without_a_route_where_it_parks(spare_vehicle):
    driver = Driver(spare_vehicle, get_time("09:00"), interval_seconds=20)

    driver.wait(60).drive((2000, 0)).wait(600).drive((2000, 3000)).wait(600)

    trips = get_trips(spare_vehicle)
    assert [(trip.route, trip.state) for trip in trips] == [(None, TripState.COMPLETED)] * 2
    assert [trip.distance_meters for trip in trips] == pytest.approx([2000, 3000], abs=20)


def test_a_short_stop_does_not_split_a_trip_without_a_route(spare_vehicle):
    Driver(spare_vehicle, get_time("09:00"), interval_seconds=20).drive((1000, 0)).wait(180).drive((2000, 0))

    assert [trip.state for trip in get_trips(spare_vehicle)] == [TripState.ACTIVE]


def test_moving_around_a_yard_is_no_trip(spare_vehicle):
    Driver(spare_vehicle, get_time("09:00")).drive((90, 0), (0, 60), (0, 0)).wait(120)

    assert get_trips(spare_vehicle) == []


def test_review_completes_a_trip_without_a_route_whose_tracker_stops_when_parked(spare_vehicle):
    driver = Driver(spare_vehicle, get_time("09:00")).drive((1000, 0)).wait(20)

    review_trips(driver.now + timedelta(minutes=6))

    assert [trip.state for trip in get_trips(spare_vehicle)] == [TripState.COMPLETED]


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


def test_tracks_a_run_on_the_spare_vehicle_that_it_is_assigned_to(run, spare_vehicle):
    RunAssignmentFactory(run=run, vehicle=spare_vehicle, date=date(2027, 1, 11))

    Driver(spare_vehicle, get_time("08:00")).drive((4000, 0))

    assert [(trip.run, trip.state) for trip in get_trips(spare_vehicle)] == [(run, TripState.COMPLETED)]


def test_transfer_moves_the_current_trip_between_the_vehicles(driver, spare_vehicle):
    trip = transfer_active_trip(from_vehicle=driver.vehicle, to_vehicle=spare_vehicle, now=driver.now)

    assert (trip.vehicle, trip.vehicle_label) == (spare_vehicle, spare_vehicle.label)
    assert (get_current_trip_id(driver.vehicle), get_current_trip_id(spare_vehicle)) == (None, trip.id)


def test_the_spare_vehicle_completes_a_transferred_trip_from_a_depot_at_the_last_stop(run, driver, spare_vehicle):
    RunAssignmentFactory(run=run, vehicle=spare_vehicle, date=date(2027, 1, 11))
    spare_driver = Driver(spare_vehicle, get_time("08:00"), (4000, 0)).wait(150)

    transfer_active_trip(from_vehicle=driver.vehicle, to_vehicle=spare_vehicle, now=driver.now)
    spare_driver.wait(120).drive((1500, 0)).wait(120).drive((4000, 0))

    trip = Trip.objects.get()
    assert (trip.state, get_stop_states(trip)) == (TripState.COMPLETED, [VISITED] * 5)
    assert trip.get_stop_events()[2].actual_at > get_time("08:10")
    assert trip.trace[0][2] == get_time("08:00").timestamp()


def test_transfer_returns_none_without_an_active_trip(vehicle, spare_vehicle):
    assert transfer_active_trip(from_vehicle=vehicle, to_vehicle=spare_vehicle, now=get_time("08:00")) is None


def test_transfer_rejects_a_vehicle_of_another_organization(driver):
    with pytest.raises(ValueError, match="to_vehicle"):
        transfer_active_trip(from_vehicle=driver.vehicle, to_vehicle=VehicleFactory(), now=driver.now)
