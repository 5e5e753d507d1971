from datetime import datetime, timedelta
from io import StringIO

import pytest
from django.core.management import call_command
from django.db import transaction
from django.db.models import Count

from dev.demo.credentials import CREDENTIALS
from dev.demo.management.commands.seed_demo import Command
from dev.demo.scenario.courier import COURIER
from dev.demo.scenario.definitions import ZONE
from dev.demo.scenario.district import DISTRICT
from dev.demo.seeding import seed_demo
from waybell.accounts.models import Organization, User
from waybell.alerts.checks import run_periodic_checks
from waybell.alerts.models import Alert, AlertEmail, AlertStatus, AlertType
from waybell.fleet.models import Route, Vehicle
from waybell.trips.models import Attendance, Trip, TripState

# Just after midnight, when vehicles are on the previous date's runs.
NOW = datetime(2027, 1, 11, 0, 10, tzinfo=ZONE)

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module", autouse=True)
def seed_database(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock(), transaction.atomic():
        seed_demo(NOW)
        yield
        transaction.set_rollback(True)


def test_district_has_24_buses_and_12_service_vehicles():
    modes = Vehicle.objects.filter(organization__name=DISTRICT.name).values_list("mode").annotate(Count("id"))

    assert dict(modes) == {"school": 24, "fleet": 12}


def test_one_route_has_3_vehicles_and_8_stops():
    route = Route.objects.get(name="Liberty Park")

    assert (route.vehicles.count(), route.route_stops.count()) == (3, 8)


def test_every_login_has_its_password():
    for login in CREDENTIALS["users"].values():
        assert User.objects.get(email=login["email"]).check_password(login["password"])


def test_most_buses_are_on_a_trip():
    assert Trip.objects.filter(state=TripState.ACTIVE, vehicle__mode="school").count() > 12


def test_history_covers_two_weeks():
    assert Trip.objects.earliest("started_at").started_at < NOW - timedelta(days=13)


def test_past_trips_on_routes_match_a_run_and_visit_every_stop():
    trips = Trip.objects.exclude(state=TripState.ACTIVE).exclude(route=None)

    assert len(trips) > 500
    assert all(trip.run_id and trip.trace and all(trip.arrival_times) for trip in trips)


def test_every_scan_belongs_to_a_trip():
    assert Attendance.objects.exists()
    assert not Attendance.objects.filter(trip=None).exists()


def test_district_has_every_alert_type_and_status():
    alerts = Alert.objects.filter(organization__name=DISTRICT.name)

    assert {alert.type for alert in alerts} == set(AlertType)
    assert {alert.status for alert in alerts} == set(AlertStatus)


def test_no_alert_has_a_time_in_the_future():
    times = Alert.objects.values_list("occurred_at", "acknowledged_at", "resolved_at", "ended_at")

    assert max(time for row in times for time in row if time) <= NOW


def test_courier_has_its_own_alerts():
    assert Alert.objects.filter(organization__name=COURIER.name, vehicle__organization__name=COURIER.name).exists()


def test_first_periodic_check_raises_nothing():
    expected_count = Alert.objects.count()

    run_periodic_checks(NOW)

    assert Alert.objects.count() == expected_count


def test_first_periodic_check_queues_no_mail():
    run_periodic_checks(NOW)

    assert not AlertEmail.objects.exists()


def test_command_leaves_a_database_with_data_unchanged():
    output = StringIO()

    call_command(Command(), stdout=output)

    assert "not empty" in output.getvalue()
    assert Organization.objects.count() == 3
