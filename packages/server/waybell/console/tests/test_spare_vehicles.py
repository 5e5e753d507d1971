from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from waybell.console.tests.pages import get_text, get_url, submit_form
from waybell.fleet.tests.factories import RouteFactory, ScheduledRunFactory, VehicleFactory
from waybell.fleet.timetable import get_timetable
from waybell.trips.models import TripState
from waybell.trips.tests import scenarios
from waybell.trips.tests.factories import TripFactory

TODAY = date(2027, 1, 11)
TOMORROW = date(2027, 1, 12)
HOUR_SECONDS = 3600


@pytest.fixture(autouse=True)
def set_time_to_noon(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 12, tzinfo=ZoneInfo("America/Denver")))


@pytest.fixture
def vehicle(organization):
    return VehicleFactory(organization=organization)


@pytest.fixture
def spare(organization):
    return VehicleFactory(organization=organization)


def create_run(organization, vehicle, hour):
    return ScheduledRunFactory(route__organization=organization, vehicle=vehicle, departure_seconds=hour * HOUR_SECONDS)


def submit_replacement(console, vehicle, spare):
    return submit_form(console, get_url("spare_vehicle"), {"vehicle": vehicle.pk, "spare": spare.pk})


def get_vehicle_id(run, service_date=TODAY):
    return get_timetable(run.organization_id).get_occurrence(run.id, service_date).vehicle_id


def test_spare_takes_only_the_remaining_runs_of_today(console, organization, vehicle, spare):
    morning_run, afternoon_run = create_run(organization, vehicle, 8), create_run(organization, vehicle, 15)

    submit_replacement(console, vehicle, spare)

    assert get_vehicle_id(afternoon_run) == spare.id
    assert get_vehicle_id(morning_run) == get_vehicle_id(afternoon_run, TOMORROW) == vehicle.id


def test_spare_takes_the_runs_that_fall_to_the_routes_only_vehicle(console, organization, vehicle, spare):
    route = RouteFactory(organization=organization)
    vehicle.routes.add(route)
    run = ScheduledRunFactory(route=route, departure_seconds=15 * HOUR_SECONDS)

    submit_replacement(console, vehicle, spare)

    assert get_vehicle_id(run) == spare.id


def test_reverse_replacement_gives_the_runs_back(console, organization, vehicle, spare):
    run = create_run(organization, vehicle, 15)
    submit_replacement(console, vehicle, spare)

    submit_replacement(console, spare, vehicle)

    assert get_vehicle_id(run) == vehicle.id


def test_spare_with_a_run_at_the_same_time_is_refused(console, organization, vehicle, spare):
    run = create_run(organization, vehicle, 15)
    create_run(organization, spare, 15)

    assert "has its own run" in get_text(submit_replacement(console, vehicle, spare))
    assert get_vehicle_id(run) == vehicle.id


def test_spare_without_a_device_id_is_refused(console, organization, vehicle):
    spare = VehicleFactory(organization=organization, device_id="")

    assert "has no device ID" in get_text(submit_replacement(console, vehicle, spare))


def test_vehicle_without_work_is_refused(console, vehicle, spare):
    assert "no more runs today" in get_text(submit_replacement(console, vehicle, spare))


def test_spare_takes_over_a_trip_that_is_past_its_planned_end(console, organization, vehicle, spare):
    run = scenarios.create_run(scenarios.create_route(organization), "11:50", vehicle=vehicle)
    scenarios.Driver(vehicle, scenarios.get_time("11:57")).drive((1500, 0))

    submit_replacement(console, vehicle, spare)

    assert [trip.run for trip in scenarios.get_trips(spare)] == [run]
    assert get_vehicle_id(run) == spare.id


def test_cancelled_trip_of_a_run_does_not_hide_its_active_trip(console, organization, vehicle, spare):
    run = scenarios.create_run(scenarios.create_route(organization), "11:50", vehicle=vehicle)
    scenarios.Driver(vehicle, scenarios.get_time("11:57")).drive((1500, 0))
    TripFactory(vehicle=vehicle, run=run, service_date=TODAY, is_completed=True, state=TripState.CANCELLED)

    submit_replacement(console, vehicle, spare)

    assert get_vehicle_id(run) == spare.id
