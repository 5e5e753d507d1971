from collections import Counter
from datetime import date, datetime
from itertools import pairwise

import pytest

from dev.demo.credentials import CREDENTIALS
from dev.demo.scenario import ORGANIZATIONS
from dev.demo.scenario.definitions import ZONE, Disruption
from dev.demo.scenario.district import DISTRICT, SCHOOL_BUSES
from dev.demo.scenario.feed import MAX_GAP_SECONDS, build_feed, plan_live_journey
from dev.demo.scenario.journeys import Departure
from dev.demo.scenario.scans import build_scans
from dev.demo.seeding.incidents import SPEED_LIMIT_KMH

SERVICE_DATE = date(2027, 1, 11)
NOON = int(datetime(2027, 1, 11, 12, tzinfo=ZONE).timestamp())
DRIVEN_VEHICLES = [vehicle for organization in ORGANIZATIONS for vehicle in organization.vehicles if vehicle.duty]


def plan_day(vehicle):
    indexes = range(vehicle.duty.departure_count)
    return [plan_live_journey(Departure(vehicle, vehicle.duty, SERVICE_DATE, index)) for index in indexes]


def test_every_route_follows_the_street_grid():
    routes = {route for vehicle in DRIVEN_VEHICLES for route in vehicle.duty.routes}

    assert all(start.lat == end.lat or start.lng == end.lng for route in routes for start, end in pairwise(route.line))


def test_journey_ends_where_and_before_the_next_one_starts():
    for vehicle in DRIVEN_VEHICLES:
        for journey, next_journey in pairwise(plan_day(vehicle)):
            assert journey.end_timestamp < next_journey.start_timestamp, vehicle.label
            assert journey.keyframes[-1].point == pytest.approx(next_journey.keyframes[0].point), vehicle.label


def test_only_an_overspeed_journey_exceeds_the_speed_limit():
    for journey in (journey for vehicle in DRIVEN_VEHICLES for journey in plan_day(vehicle)):
        top_speed = max(journey.get_sample(int(item.timestamp) + 1).speed_kmh for item in journey.keyframes)

        assert (top_speed > SPEED_LIMIT_KMH) == (journey.disruption == Disruption.OVERSPEED)


def test_a_day_has_one_or_two_alerting_disruptions_an_hour():
    disruptions = [journey.disruption for vehicle in DRIVEN_VEHICLES for journey in plan_day(vehicle)]

    assert 24 <= sum(disruption not in (None, Disruption.DELAY) for disruption in disruptions) <= 48


def test_no_student_rides_two_runs():
    journeys = [journey for bus in SCHOOL_BUSES if bus.duty for journey in plan_day(bus)]
    boardings = Counter(s.student_ref for journey in journeys for s in build_scans(journey) if s.event == "boarded")

    assert set(boardings.values()) == {1}


@pytest.mark.parametrize(
    "local_time", ["2027-01-11 00:00", "2027-01-16 03:30", "2027-03-14 03:10", "2027-11-07 01:30", "2027-12-25 23:59"]
)
def test_a_third_of_the_buses_are_moving_at_any_time(local_time):
    now = int(datetime.fromisoformat(local_time).replace(tzinfo=ZONE).timestamp())

    latest_samples = dict(build_feed(DISTRICT, after=now - 5, until=now).positions)

    assert sum(sample.speed_kmh > 5 for device_id, sample in latest_samples.items() if "bus" in device_id) >= 8


def test_simulator_sends_nothing_for_the_spare_tracker_and_offline_vehicles():
    device_ids = {device_id for device_id, _ in build_feed(DISTRICT, after=None, until=NOON).positions}

    assert device_ids.isdisjoint({CREDENTIALS["spareTracker"]["deviceId"], "bus-31", "car-2"})


def test_consecutive_feeds_contain_each_scan_once():
    feeds = [build_feed(DISTRICT, after=start, until=start + 20) for start in range(NOON, NOON + 600, 20)]

    expected_scans = build_feed(DISTRICT, after=NOON, until=NOON + 600).scans
    assert expected_scans
    assert sorted(scan for feed in feeds for scan in feed.scans) == sorted(expected_scans)


def test_students_on_board_alight_when_the_feed_resumes_after_a_long_gap():
    earlier_scans = [scan for device, scan in build_feed(DISTRICT, after=None, until=NOON).scans if device == "bus-14"]

    resumed_feed = build_feed(DISTRICT, after=NOON, until=NOON + 2 * MAX_GAP_SECONDS)

    scans = earlier_scans + [scan for _, scan in resumed_feed.scans]
    assert earlier_scans[-1].event == "boarded"
    assert {scan.student_ref for scan in earlier_scans} <= {s.student_ref for s in scans if s.event == "alighted"}
