from datetime import timedelta

import pytest

from waybell.fleet.tests.factories import VehicleFactory
from waybell.trips.models import TripState
from waybell.trips.tasks import review_trips
from waybell.trips.tests.scenarios import (
    Driver,
    get_time,
    get_trips,
)


@pytest.fixture
def unassigned_vehicle(organization):
    return VehicleFactory(organization=organization)


def test_splits_the_trips_of_a_vehicle_without_a_route_where_it_parks(unassigned_vehicle):
    driver = Driver(unassigned_vehicle, get_time("09:00"), interval_seconds=20)

    driver.wait(60).drive((2000, 0)).wait(600).drive((2000, 3000)).wait(600)

    trips = get_trips(unassigned_vehicle)
    assert [(trip.route, trip.state) for trip in trips] == [(None, TripState.COMPLETED)] * 2
    assert [trip.distance_meters for trip in trips] == pytest.approx([2000, 3000], abs=20)


def test_a_short_stop_does_not_split_a_trip_without_a_route(unassigned_vehicle):
    Driver(unassigned_vehicle, get_time("09:00"), interval_seconds=20).drive((1000, 0)).wait(180).drive((2000, 0))

    assert [trip.state for trip in get_trips(unassigned_vehicle)] == [TripState.ACTIVE]


def test_moving_around_a_yard_is_no_trip(unassigned_vehicle):
    Driver(unassigned_vehicle, get_time("09:00")).drive((90, 0), (0, 60), (0, 0)).wait(120)

    assert get_trips(unassigned_vehicle) == []


def test_review_completes_a_trip_without_a_route_whose_tracker_stops_when_parked(unassigned_vehicle):
    driver = Driver(unassigned_vehicle, get_time("09:00")).drive((1000, 0)).wait(20)

    review_trips(driver.now + timedelta(minutes=6))

    assert [trip.state for trip in get_trips(unassigned_vehicle)] == [TripState.COMPLETED]


def test_traces_a_field_trip_of_a_vehicle_that_has_routes(vehicle, run):
    Driver(vehicle, get_time("10:00"), (4000, 0), interval_seconds=30).drive((4000, 6000)).wait(600)

    [trip] = get_trips(vehicle)
    assert (trip.route, trip.state, trip.distance_meters) == (None, TripState.COMPLETED, pytest.approx(6000, abs=20))


def test_the_drive_from_a_distant_depot_to_a_run_is_no_trip(vehicle, run):
    Driver(vehicle, get_time("07:50"), (0, 6000), interval_seconds=30).drive((0, 0), (4000, 0), (4000, 6000))

    assert [trip.run for trip in get_trips(vehicle)] == [run]


def test_a_run_ends_the_trip_without_a_route_that_leads_to_it(vehicle, run):
    Driver(vehicle, get_time("07:10"), (0, 30_000), interval_seconds=120).drive((0, 0), (4000, 0)).wait(120)

    first_trip, second_trip = get_trips(vehicle)
    assert (first_trip.route, second_trip.run) == (None, run)
    assert first_trip.ended_at <= second_trip.started_at
