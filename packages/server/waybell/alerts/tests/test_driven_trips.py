"""Detectors behind the real ingest and trip matching. The route runs 4 km east, from 08:00."""

import pytest

from waybell.alerts.models import Alert
from waybell.alerts.tests.helpers import START, get_alert_types, get_time, run_checks
from waybell.trips.tests.scenarios import Driver, create_route, create_run


@pytest.fixture
def driver(vehicle):
    create_run(create_route(vehicle.organization), vehicle=vehicle)
    return Driver(vehicle, START, interval_seconds=20)


def test_punctual_trip_raises_no_alert(driver):
    driver.drive((4000, 0)).wait(60)

    run_checks(get_time(14))

    assert get_alert_types() == []


def test_detour_raises_one_off_route_alert_that_ends(driver):
    driver.drive((1000, 0), (1000, 500), (2000, 500), (2000, 0), (3500, 0))

    alert = Alert.objects.get()
    assert (alert.type, alert.ended_at is not None) == ("off_route", True)
    assert alert.details["distance_meters"] == pytest.approx(500, abs=10)


def test_long_stop_raises_one_running_late_alert(driver):
    driver.drive((1500, 0)).wait(15 * 60).drive((3000, 0))

    assert get_alert_types() == ["running_late"]


def test_silence_in_mid_route_raises_signal_lost(driver):
    driver.drive((3000, 0))

    run_checks(get_time(12))

    assert get_alert_types() == ["signal_lost"]


def test_silence_just_before_last_stop_raises_no_alert(driver):
    driver.drive((3800, 0))

    run_checks(get_time(12))

    assert get_alert_types() == []
