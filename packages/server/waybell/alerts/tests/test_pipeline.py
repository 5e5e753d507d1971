from uuid import uuid4

import pytest

from waybell.alerts.models import Alert, AlertEmail, AlertSettings, EmailSubscription, VehicleEpisode
from waybell.alerts.pipeline import detect_position_alerts
from waybell.alerts.services import update_alert_status
from waybell.alerts.tests.helpers import get_alert_types, get_time, run_checks
from waybell.fleet.movement import Fix, VehicleMovement
from waybell.fleet.tests.factories import RouteFactory, VehicleFactory
from waybell.trips.progress import TripProgress


@pytest.fixture
def trip(organization):
    route = RouteFactory(organization=organization, name="Riverside")
    return TripProgress(uuid4(), route.id, route.name, has_real_line=True)


def build_movement(vehicle, seconds, speed_kmh=40):
    fixes = [Fix(get_time(seconds=value).timestamp(), 40.7, -111.9, speed_kmh, 0) for value in seconds]
    vehicle.state.last_update = get_time(seconds=seconds[-1])
    return VehicleMovement(vehicle.state, fixes, [])


def drive(vehicle, start_minute, end_minute, *, speed_kmh=40, trip=None, offset_meters=0, delay_seconds=None):
    """Send one position every 15 seconds, each in its own batch."""
    for seconds in range(start_minute * 60, end_minute * 60, 15):
        now = get_time(seconds=seconds)
        progress = {}
        if trip:
            trip.offsets_meters = {now.timestamp(): offset_meters}
            trip.delay_seconds = delay_seconds
            progress[vehicle.id] = trip
        detect_position_alerts([build_movement(vehicle, [seconds], speed_kmh)], progress, now)
    vehicle.state.save()


def test_ten_minutes_over_limit_raise_one_alert(vehicle):
    drive(vehicle, 0, 10, speed_kmh=120)

    alert = Alert.objects.get()
    assert (alert.type, alert.details) == ("overspeed", {"speed_kmh": 120, "limit_kmh": 100})


def test_alert_records_time_and_location(vehicle):
    drive(vehicle, 0, 1, speed_kmh=120)

    alert = Alert.objects.get()
    assert (alert.occurred_at, alert.lat, alert.lng) == (get_time(), 40.7, -111.9)


def test_speed_limit_follows_organization_settings(vehicle):
    AlertSettings.objects.create(organization=vehicle.organization, speed_limit_kmh=60)

    drive(vehicle, 0, 1, speed_kmh=74)

    assert get_alert_types() == ["overspeed"]


def test_end_of_condition_leaves_status_open(vehicle):
    drive(vehicle, 0, 1, speed_kmh=120)
    drive(vehicle, 1, 5)

    alert = Alert.objects.get()
    assert (alert.ended_at, alert.status) == (get_time(1), "open")


def test_ended_episode_leaves_no_state(vehicle):
    drive(vehicle, 0, 1, speed_kmh=120)
    drive(vehicle, 1, 5)

    assert not VehicleEpisode.objects.exists()


def test_higher_speed_updates_ongoing_alert(vehicle):
    drive(vehicle, 0, 1, speed_kmh=105)
    drive(vehicle, 1, 2, speed_kmh=131)

    assert Alert.objects.get().details["speed_kmh"] == 131


def test_second_episode_raises_second_alert(vehicle):
    drive(vehicle, 0, 1, speed_kmh=120)
    drive(vehicle, 1, 5)
    drive(vehicle, 5, 6, speed_kmh=120)

    assert get_alert_types() == ["overspeed", "overspeed"]


def test_resolved_alert_is_not_raised_again_in_same_episode(vehicle, member):
    drive(vehicle, 0, 1, speed_kmh=120)
    update_alert_status(alert_id=Alert.objects.get().id, status="resolved", user=member)

    drive(vehicle, 1, 5, speed_kmh=140)

    assert Alert.objects.get().status == "resolved"


def test_episode_ends_at_last_position_of_silent_vehicle(vehicle):
    drive(vehicle, 0, 1, speed_kmh=120)

    run_checks(get_time(40))

    assert Alert.objects.get().ended_at == get_time(seconds=45)


def test_buffered_overspeed_is_recorded_without_email(vehicle, admin):
    EmailSubscription.objects.create(membership=admin.memberships.get(), alert_types=["overspeed"])

    detect_position_alerts([build_movement(vehicle, [0, 30, 60], speed_kmh=120)], {}, get_time(60))

    assert Alert.objects.get().is_backfilled
    assert not AlertEmail.objects.exists()


def test_buffered_overspeed_is_emailed_once_a_recent_position_continues_it(vehicle, admin):
    EmailSubscription.objects.create(membership=admin.memberships.get(), alert_types=["overspeed"])
    detect_position_alerts([build_movement(vehicle, [0, 30, 60], speed_kmh=120)], {}, get_time(10))

    drive(vehicle, 10, 11, speed_kmh=120)

    assert not Alert.objects.get().is_backfilled
    assert AlertEmail.objects.count() == 1


def test_buffered_overspeed_stays_backfilled_if_recent_positions_are_slow(vehicle):
    detect_position_alerts([build_movement(vehicle, [0, 30, 60], speed_kmh=120)], {}, get_time(10))

    drive(vehicle, 10, 15)

    assert Alert.objects.get().is_backfilled


def test_sustained_distance_from_line_raises_off_route(vehicle, trip):
    drive(vehicle, 0, 5, trip=trip, offset_meters=400)

    alert = Alert.objects.get()
    assert (alert.type, alert.route_name, alert.details) == ("off_route", "Riverside", {"distance_meters": 400})


def test_route_without_real_line_raises_no_off_route(vehicle, trip):
    trip.has_real_line = False

    drive(vehicle, 0, 5, trip=trip, offset_meters=400)

    assert get_alert_types() == []


def test_delay_that_hovers_at_threshold_raises_one_running_late(vehicle, trip):
    for minute, delay_seconds in enumerate([610, 590, 620, 500, 630]):
        drive(vehicle, minute * 6, minute * 6 + 6, trip=trip, delay_seconds=delay_seconds)

    assert get_alert_types() == ["running_late"]


def test_vehicle_waiting_at_first_stop_is_not_running_late(vehicle, trip):
    trip.has_departed = False

    drive(vehicle, 0, 1, trip=trip, delay_seconds=900)

    assert get_alert_types() == []


def test_running_late_ends_with_its_trip(vehicle, trip):
    drive(vehicle, 0, 1, trip=trip, delay_seconds=900)
    drive(vehicle, 1, 2)

    assert Alert.objects.get().ended_at == get_time(1)


def test_uneventful_batch_takes_two_queries(organization, django_assert_num_queries):
    movements = [build_movement(vehicle, [0]) for vehicle in VehicleFactory.create_batch(10, organization=organization)]

    with django_assert_num_queries(2):
        detect_position_alerts(movements, {}, get_time())


def test_query_count_is_independent_of_alert_count(organization, django_assert_max_num_queries):
    vehicles = VehicleFactory.create_batch(30, organization=organization)
    movements = [build_movement(vehicle, [0, 30], speed_kmh=120) for vehicle in vehicles]

    with django_assert_max_num_queries(10):
        detect_position_alerts(movements, {}, get_time(1))

    assert Alert.objects.count() == 30
