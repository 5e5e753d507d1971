"""A school bus's day through the tracker endpoints, the periodic tasks and the API, with GPS noise."""

from datetime import UTC, datetime
from random import Random

import pytest

from waybell.accounts.tests.clients import create_api_client
from waybell.alerts.checks import run_periodic_checks
from waybell.alerts.tests.helpers import get_time
from waybell.ingest.services import create_ingest_key
from waybell.ingest.tests.trackers import Tracker
from waybell.trips.tasks import review_trips
from waybell.trips.tests.scenarios import Driver, create_route, create_run

DEPOT, SCHOOL = (-1500, 1500), (4000, 0)
# The second stop is at the end of a cul-de-sac. The afternoon route is the morning route in reverse.
MORNING_STOPS = [(0, 0), (1000, 400), (2500, 0), SCHOOL]
MORNING_ROADS = [(0, 0), (1000, 0), (1000, 400), (1000, 0), SCHOOL]
NOISE_DEGREES = 0.0001  # About 10 m.
KMH_PER_KNOT = 1.852
TASK_INTERVAL_SECONDS = 120


class SchoolBusDriver(Driver):
    """Reports as Traccar Client does, and runs the periodic tasks as the time passes."""

    def __init__(self, vehicle, clock):
        super().__init__(vehicle, get_time(-8), DEPOT, interval_seconds=30)
        self.clock, self.random, self.next_task_time = clock, Random(1), self.timestamp
        self.tracker = Tracker(create_ingest_key(organization=vehicle.organization, name="Buses")[1])

    def send_reading(self, reading):
        self.run_tasks_until(reading.timestamp)
        self.clock.move_to(reading.timestamp, tick=False)
        response = self.tracker.send_query(
            id=self.vehicle.device_id,
            timestamp=int(reading.timestamp),
            lat=self.random.gauss(reading.lat, NOISE_DEGREES),
            lon=self.random.gauss(reading.lng, NOISE_DEGREES),
            speed=reading.speed_kmh / KMH_PER_KNOT,
            bearing=reading.heading_deg,
        )
        assert response.status_code == 200

    def scan_card(self, student_ref, event):
        scan = {
            "deviceId": self.vehicle.device_id,
            "studentRef": student_ref,
            "event": event,
            "at": int(self.timestamp),
        }
        assert self.tracker.send_scans(scan).json()["acceptedCount"] == 1
        return self

    def switch_off(self, seconds):
        self.next_report_time = self.timestamp = self.timestamp + seconds
        self.run_tasks_until(self.timestamp)
        self.clock.move_to(self.timestamp, tick=False)
        return self

    def run_tasks_until(self, timestamp):
        while self.next_task_time <= timestamp:
            now = datetime.fromtimestamp(self.next_task_time, UTC)
            review_trips(now)
            run_periodic_checks(now)
            self.next_task_time += TASK_INTERVAL_SECONDS


@pytest.fixture(params=[True, False], ids=["real_line", "no_line"])
def driver(request, vehicle, time_machine):
    """The bus has come from its depot, and left the first stop at 08:00 with two students."""
    for departure, step in (("08:00", 1), ("08:40", -1)):
        route = create_route(
            vehicle.organization, MORNING_STOPS[::step], MORNING_ROADS[::step] if request.param else []
        )
        create_run(route, departure, segment_seconds=170, vehicle=vehicle)
    driver = SchoolBusDriver(vehicle, time_machine).wait(120).drive((0, 1500), (0, 0)).wait(60)
    return driver.scan_card("S-1", "boarded").scan_card("S-2", "boarded").drive(*MORNING_ROADS[:-1])


def get_results(user, path, **parameters):
    return create_api_client(user).get(path, parameters).json()["results"]


def get_stop_states(user):
    trips = [create_api_client(user).get(f"/trips/{trip['id']}").json() for trip in get_results(user, "/trips")]
    return [[event["state"] for event in trip["stopEvents"]] for trip in trips]


def drive_both_runs(driver):
    driver.drive((3920, 0)).wait(30).scan_card("S-1", "alighted").scan_card("S-2", "alighted")
    driver.switch_off((get_time(38) - driver.now).total_seconds()).wait(60).scan_card("S-1", "boarded").wait(60)
    driver.drive(*MORNING_ROADS[::-1]).wait(20).scan_card("S-1", "alighted").drive((0, 1500), DEPOT).switch_off(600)


def test_normal_day_visits_every_stop_of_both_runs(driver, member):
    drive_both_runs(driver)

    assert get_stop_states(member) == [["visited"] * 4] * 2


def test_normal_day_raises_no_alert(driver, member):
    drive_both_runs(driver)

    assert get_results(member, "/alerts") == []


def test_student_left_on_board_is_reported_soon_after_tracker_goes_off_at_school(driver, member):
    driver.drive((3920, 0)).wait(30).scan_card("S-1", "alighted").switch_off(8 * 60)

    [alert] = get_results(member, "/alerts")
    assert (alert["type"], alert["details"]["studentRefs"]) == ("student_not_alighted", ["S-2"])


def test_speed_in_knots_raises_one_overspeed_alert(driver, member):
    driver.drive((3900, 0), meters_per_second=30)

    [alert] = get_results(member, "/alerts")
    assert (alert["type"], alert["details"]["speedKmh"]) == ("overspeed", 108)
