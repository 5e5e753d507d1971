import pytest

from waybell.alerts.checks import run_periodic_checks
from waybell.alerts.models import Alert
from waybell.alerts.tests.helpers import START, get_alert_types, get_time, run_checks
from waybell.fleet.tests.factories import (
    HolidayFactory,
    RouteFactory,
    RunAssignmentFactory,
    ScheduledRunFactory,
    ServiceExceptionFactory,
    VehicleFactory,
)
from waybell.trips.tests.factories import TripFactory


@pytest.fixture
def route(organization):
    return RouteFactory(organization=organization)


@pytest.fixture
def run(route, vehicle):
    """08:00 to 08:10."""
    return ScheduledRunFactory(route=route, vehicle=vehicle)


def start_run(run, minute, **trip_fields):
    TripFactory(vehicle=run.vehicle, run=run, service_date=START.date(), started_at=get_time(minute), **trip_fields)


def test_run_without_trip_raises_one_alert(run):
    run_checks(get_time(10))
    run_checks(get_time(11))

    alert = Alert.objects.get()
    assert (alert.type, alert.vehicle, alert.occurred_at) == ("trip_not_started", run.vehicle, START)


def test_run_within_threshold_raises_no_alert(run):
    run_checks(get_time(9))

    assert get_alert_types() == []


def test_started_run_raises_no_alert(run):
    start_run(run, 2)

    run_checks(get_time(11))

    assert get_alert_types() == []


def test_vehicle_that_only_waits_at_first_stop_raises_alert(run):
    start_run(run, -5, has_departed=False)

    run_checks(get_time(11))

    assert get_alert_types() == ["trip_not_started"]


def test_run_without_any_vehicle_raises_no_alert(route):
    ScheduledRunFactory(route=route)

    run_checks(get_time(11))

    assert get_alert_types() == []


def test_run_on_route_with_several_vehicles_names_only_route(route):
    ScheduledRunFactory(route=route)
    VehicleFactory.create_batch(2, organization=route.organization, routes=[route])

    run_checks(get_time(11))

    assert Alert.objects.values_list("route", "vehicle").get() == (route.id, None)


def test_alert_names_spare_vehicle(run):
    assignment = RunAssignmentFactory(run=run, date=START.date())

    run_checks(get_time(11))

    assert Alert.objects.get().vehicle == assignment.vehicle


def test_holiday_raises_no_alert(run):
    HolidayFactory(organization=run.organization, date=START.date())

    run_checks(get_time(11))

    assert get_alert_types() == []


def test_cancelled_day_raises_no_alert(run):
    ServiceExceptionFactory(organization=run.organization, date=START.date())

    run_checks(get_time(11))

    assert get_alert_types() == []


def test_delayed_run_is_due_at_its_new_time(run):
    ServiceExceptionFactory(organization=run.organization, date=START.date(), kind="delay", delay_minutes=120)

    run_checks(get_time(11))
    run_checks(get_time(131))

    assert Alert.objects.get().occurred_at == get_time(120)


def test_late_start_ends_alert(run):
    run_checks(get_time(11))
    start_run(run, 14)

    run_checks(get_time(15))

    assert Alert.objects.get().ended_at == get_time(14)


def test_run_that_passed_during_server_outage_raises_no_alert(run):
    run_checks(get_time(-5))

    for minute in range(11, 30):
        run_periodic_checks(get_time(minute))

    assert get_alert_types() == []


def test_run_still_due_after_server_outage_gets_threshold_anew(route, vehicle):
    ScheduledRunFactory(route=route, vehicle=vehicle, stop_times=[8 * 3600, 9 * 3600, 10 * 3600])
    run_checks(get_time(-5))

    for minute in range(20, 35):
        run_periodic_checks(get_time(minute))

    assert Alert.objects.get().created_at == get_time(30)


def test_many_runs_without_any_position_raise_one_outage_alert(route):
    for vehicle in VehicleFactory.create_batch(8, organization=route.organization):
        ScheduledRunFactory(route=route, vehicle=vehicle)

    for minute in range(10, 30):
        run_checks(get_time(minute))

    assert Alert.objects.get().details == {"vehicle_count": 8}
