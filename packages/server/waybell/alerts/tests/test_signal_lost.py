import pytest

from waybell.alerts.checks import run_periodic_checks
from waybell.alerts.models import Alert
from waybell.alerts.tests.helpers import get_alert_types, get_time, run_checks
from waybell.fleet.models import VehicleState
from waybell.fleet.tests.factories import RouteFactory, VehicleFactory
from waybell.trips.tests.factories import TripFactory


@pytest.fixture
def route(organization):
    return RouteFactory(organization=organization)


@pytest.fixture
def fleet(organization, route):
    """Ten vehicles on a trip, which last reported within the minute after START."""
    vehicles = VehicleFactory.create_batch(10, organization=organization)
    for index, vehicle in enumerate(vehicles):
        start_trip(vehicle, route)
        report_position([vehicle], get_time(seconds=index * 6))
    return vehicles


def start_trip(vehicle, route, **trip_fields):
    trip = TripFactory(vehicle=vehicle, route=route, started_at=get_time(-10), **trip_fields)
    VehicleState.objects.filter(vehicle=vehicle).update(current_trip_id=trip.id)
    report_position([vehicle], get_time())


def report_position(vehicles, time, speed_kmh=40):
    VehicleState.objects.filter(vehicle__in=vehicles).update(
        last_update=time, lat=40.7, lng=-111.9, speed_kmh=speed_kmh
    )


def test_silence_during_trip_raises_one_alert(vehicle, route):
    start_trip(vehicle, route)

    run_checks(get_time(6))
    run_checks(get_time(7))

    alert = Alert.objects.get()
    assert (alert.type, alert.vehicle, alert.occurred_at) == ("signal_lost", vehicle, get_time())


def test_silence_within_timeout_raises_no_alert(vehicle, route):
    start_trip(vehicle, route)

    run_checks(get_time(4))

    assert get_alert_types() == []


def test_silence_without_trip_raises_no_alert(vehicle):
    report_position([vehicle], get_time())

    run_checks(get_time(6))

    assert get_alert_types() == []


def test_silence_before_departure_raises_no_alert(vehicle, route):
    start_trip(vehicle, route, has_departed=False)

    run_checks(get_time(6))

    assert get_alert_types() == []


def test_silence_after_parking_without_route_raises_no_alert(vehicle):
    start_trip(vehicle, None)
    report_position([vehicle], get_time(), speed_kmh=0)

    run_checks(get_time(6))

    assert get_alert_types() == []


def test_new_position_ends_alert(vehicle, route):
    start_trip(vehicle, route)
    run_checks(get_time(6))
    report_position([vehicle], get_time(8))

    run_checks(get_time(8))

    assert Alert.objects.get().ended_at == get_time(8)


def test_silent_minority_is_reported_by_vehicle(fleet):
    report_position(fleet[4:], get_time(7))

    run_checks(get_time(7))

    assert {alert.vehicle for alert in Alert.objects.all()} == set(fleet[:4])


def test_silent_fleet_raises_one_outage_alert(fleet):
    for seconds in range(0, 20 * 60, 30):
        run_checks(get_time(seconds=seconds))

    alert = Alert.objects.get()
    assert (alert.vehicle, alert.details) == (None, {"vehicle_count": 10})


def test_outage_alert_ends_when_fleet_reports_again(fleet):
    run_checks(get_time(7))
    report_position(fleet, get_time(20))

    run_checks(get_time(20))

    assert Alert.objects.get().ended_at == get_time(20)


def test_vehicle_that_stays_silent_after_outage_gets_own_alert(fleet):
    run_checks(get_time(7))

    for minute in range(20, 27):
        report_position(fleet[1:], get_time(minute))
        run_checks(get_time(minute))

    assert Alert.objects.exclude(vehicle=None).get().vehicle == fleet[0]


def test_server_outage_raises_no_alert_if_trackers_return(fleet):
    run_checks(get_time())

    run_periodic_checks(get_time(25))
    report_position(fleet, get_time(26))
    run_periodic_checks(get_time(26))

    assert get_alert_types() == []
