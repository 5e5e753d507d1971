import pytest

from waybell.accounts.tests.factories import UserFactory
from waybell.alerts.checks import run_periodic_checks
from waybell.alerts.models import Alert
from waybell.alerts.services import update_alert_status
from waybell.alerts.tests.helpers import get_alert_types, get_time, run_checks
from waybell.fleet.tests.factories import RouteFactory
from waybell.trips.tests.factories import AttendanceFactory, TripFactory


@pytest.fixture
def trip(vehicle):
    """Ended at START. Student S-1 boarded it 20 minutes earlier."""
    route = RouteFactory(organization=vehicle.organization)
    trip = TripFactory(vehicle=vehicle, route=route, started_at=get_time(-30), is_completed=True)
    add_scan(trip, "S-1", "boarded", -20)
    return trip


def add_scan(trip, student_ref, event, minute):
    AttendanceFactory(trip=trip, student_ref=student_ref, event=event, at=get_time(minute))


def resolve_alert():
    update_alert_status(alert_id=Alert.objects.get().id, status="resolved", user=UserFactory())


def get_listed_student_refs():
    return [alert.details["student_refs"] for alert in Alert.objects.order_by("created_at")]


def test_alert_lists_only_students_without_later_scan(trip):
    add_scan(trip, "S-2", "boarded", -20)
    add_scan(trip, "S-2", "alighted", -1)

    run_checks(get_time(5))
    run_checks(get_time(6))

    assert Alert.objects.get().details["student_refs"] == ["S-1"]


def test_check_waits_for_late_scans(trip):
    run_checks(get_time(4))

    assert get_alert_types() == []


def test_active_trip_raises_no_alert(vehicle):
    add_scan(TripFactory(vehicle=vehicle, started_at=get_time(-30)), "S-1", "boarded", -20)

    run_checks(get_time(10))

    assert get_alert_types() == []


def test_cancelled_trip_raises_alert(trip):
    trip.state = "cancelled"
    trip.save()

    run_checks(get_time(35))

    assert get_alert_types() == ["student_not_alighted"]


def test_boarding_another_bus_counts_as_later_scan(trip):
    add_scan(TripFactory(vehicle__organization=trip.organization), "S-1", "boarded", -5)

    run_checks(get_time(5))

    assert get_alert_types() == []


def test_scan_in_another_organization_does_not_count(trip):
    add_scan(TripFactory(), "S-1", "alighted", -5)

    run_checks(get_time(5))

    assert get_alert_types() == ["student_not_alighted"]


def test_earlier_exit_scan_does_not_count(trip):
    add_scan(trip, "S-1", "alighted", -25)

    run_checks(get_time(5))

    assert get_alert_types() == ["student_not_alighted"]


def test_boarding_only_route_raises_no_alert(trip):
    trip.route.scans_boarding_only = True
    trip.route.save()

    run_checks(get_time(5))

    assert get_alert_types() == []


def test_trip_of_deleted_route_raises_alert(trip):
    trip.route.delete()

    run_checks(get_time(5))

    assert get_alert_types() == ["student_not_alighted"]


def test_late_exit_scan_ends_condition_and_leaves_alert_open(trip):
    run_checks(get_time(5))
    add_scan(trip, "S-1", "alighted", -1)

    run_checks(get_time(8))

    alert = Alert.objects.get()
    assert alert.details == {"student_refs": ["S-1"], "later_scanned_student_refs": ["S-1"]}
    assert (alert.ended_at, alert.status) == (get_time(8), "open")


def test_late_boarding_scan_joins_alert(trip):
    run_checks(get_time(5))
    add_scan(trip, "S-2", "boarded", -15)

    run_checks(get_time(8))

    assert Alert.objects.get().details["student_refs"] == ["S-1", "S-2"]


def test_late_boarding_scan_raises_new_alert_if_first_is_resolved(trip):
    run_checks(get_time(5))
    resolve_alert()
    add_scan(trip, "S-2", "boarded", -15)

    run_checks(get_time(8))
    run_checks(get_time(9))

    assert get_listed_student_refs() == [["S-1"], ["S-1", "S-2"]]


def test_late_boarding_scan_raises_new_alert_if_first_has_ended(trip):
    run_checks(get_time(5))
    add_scan(trip, "S-1", "alighted", -1)
    run_checks(get_time(6))
    add_scan(trip, "S-2", "boarded", -15)

    run_checks(get_time(8))

    assert get_listed_student_refs() == [["S-1"], ["S-2"]]


def test_boarding_that_moves_to_another_trip_is_no_later_scan(trip):
    run_checks(get_time(5))
    trip.attendance.update(trip=TripFactory(vehicle=trip.vehicle, started_at=get_time(-30)))

    run_checks(get_time(8))

    assert Alert.objects.get().details["later_scanned_student_refs"] == []


def test_resolved_alert_is_not_raised_again(trip):
    run_checks(get_time(5))
    resolve_alert()

    run_checks(get_time(8))

    assert get_listed_student_refs() == [["S-1"]]


def test_trip_that_resumed_after_resolved_alert_is_checked_again(trip):
    run_checks(get_time(5))
    resolve_alert()
    trip.ended_at = get_time(20)
    trip.save()

    run_checks(get_time(25))

    assert get_listed_student_refs() == [["S-1"], ["S-1"]]


def test_trip_that_ended_before_long_server_outage_is_checked_after_it(trip):
    run_checks(get_time(1))

    for minute in range(600, 607):
        run_periodic_checks(get_time(minute))

    assert Alert.objects.get().created_at == get_time(605)
