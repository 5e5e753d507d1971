from datetime import date

import pytest

from waybell.fleet.tests.factories import RunAssignmentFactory, VehicleFactory
from waybell.trips.models import Trip, TripState
from waybell.trips.services import transfer_active_trip
from waybell.trips.tests.scenarios import (
    VISITED,
    Driver,
    get_current_trip_id,
    get_stop_states,
    get_time,
    get_trips,
)


@pytest.fixture
def spare_vehicle(organization):
    return VehicleFactory(organization=organization)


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
