"""Properties of the matcher for random routes and noisy drives. Each seed is one reproducible case."""

from copy import deepcopy
from itertools import pairwise
from random import Random

import pytest

from waybell.fleet.movement import Fix
from waybell.fleet.tests.factories import VehicleFactory
from waybell.fleet.timetable import get_timetable
from waybell.trips.matching.matcher import Matcher
from waybell.trips.matching.plans import get_catalog
from waybell.trips.matching.starting import VehicleContext
from waybell.trips.matching.state import MatcherState, decode_state, encode_state
from waybell.trips.models import MatcherRecord, SegmentHistory, Trip
from waybell.trips.tasks import review_trips
from waybell.trips.tests.scenarios import Driver, create_route, create_run, get_time, post_readings

DIRECTIONS = [(1, 0), (0, 1), (-1, 0), (0, -1)]
NOISE_DEGREES = 0.0001  # About 10 m.


def create_random_drive(organization, seed):
    """Return a driver whose buffer follows a route that can cross and retrace itself, with detours and halts."""
    random = Random(seed)
    points = [(0, 0)]
    for _ in range(random.randint(3, 12)):
        (east, north), length_meters = random.choice(DIRECTIONS), random.choice([300, 600, 1200])
        points.append((points[-1][0] + east * length_meters, points[-1][1] + north * length_meters))
    route = create_route(organization, points, line=random.choice([points, points, []]))
    vehicle = VehicleFactory(organization=organization, routes=[route])
    if random.random() < 0.7:
        create_run(route, vehicle=vehicle)

    driver = Driver(vehicle, get_time("07:58"), interval_seconds=random.choice([5, 15, 30, 60, 120]))
    driver.is_online = False
    driver.wait(120)
    for east_meters, north_meters in points[1:]:
        if random.random() < 0.15:
            east_meters, north_meters = (
                east_meters + random.randint(-600, 600),
                north_meters + random.randint(-600, 600),
            )
        driver.drive((east_meters, north_meters), meters_per_second=random.uniform(5, 15)).wait(random.randint(1, 90))
    driver.wait(240)
    driver.buffer = [
        item._replace(lat=random.gauss(item.lat, NOISE_DEGREES), lng=random.gauss(item.lng, NOISE_DEGREES))
        for item in driver.buffer
    ]
    return driver


def match_buffer(driver):
    """Yield a copy of the current or just ended trip after each reading, with the state stored as in production."""
    context = VehicleContext(
        driver.vehicle.id, get_catalog(get_timetable(driver.vehicle.organization_id)), lambda _: []
    )
    data = encode_state(MatcherState())
    for reading in driver.buffer:
        matcher = Matcher(decode_state(data), context)
        matcher.process_fix(Fix(*reading))
        data = encode_state(matcher.state)
        for trip in [*(item.trip for item in matcher.ended_trips), matcher.state.trip]:
            if trip is not None:
                yield reading.timestamp, deepcopy(trip)


def match_consecutive_snapshots(organization, seed):
    trips = [trip for _, trip in match_buffer(create_random_drive(organization, seed))]
    pairs = [(earlier, later) for earlier, later in pairwise(trips) if earlier.id == later.id]
    assert pairs
    return pairs


def read_tables():
    return [sorted(map(str, model.objects.values_list())) for model in (Trip, MatcherRecord, SegmentHistory)]


@pytest.mark.parametrize("seed", range(40))
def test_progress_never_decreases(organization, seed):
    for earlier, later in match_consecutive_snapshots(organization, seed):
        assert later.progress_meters >= earlier.progress_meters


@pytest.mark.parametrize("seed", range(20))
def test_stop_times_never_change(organization, seed):
    for earlier, later in match_consecutive_snapshots(organization, seed):
        assert later.arrival_times[: earlier.next_stop_index] == earlier.arrival_times


@pytest.mark.parametrize("seed", range(40, 80))
def test_stop_times_are_ordered_and_within_the_trip(organization, seed):
    snapshots = list(match_buffer(create_random_drive(organization, seed)))

    assert snapshots
    for timestamp, trip in snapshots:
        times = [int(trip.started_at), *(time for time in trip.arrival_times if time is not None), timestamp]
        assert times == sorted(times)


@pytest.mark.parametrize("seed", range(80, 90))
def test_resending_positions_changes_nothing(organization, seed):
    driver, random = create_random_drive(organization, seed), Random(seed)
    readings = driver.buffer[: random.randint(len(driver.buffer) // 2, len(driver.buffer))]
    post_readings(driver.vehicle, readings, driver.now)
    review_trips(driver.now)
    expected_tables = read_tables()

    post_readings(driver.vehicle, random.sample(readings, len(readings)), driver.now)
    review_trips(driver.now)

    assert expected_tables[0]
    assert read_tables() == expected_tables


@pytest.mark.parametrize("seed", range(90, 96))
def test_batch_size_does_not_change_the_trips(organization, seed):
    first_driver, second_driver = create_random_drive(organization, seed), create_random_drive(organization, seed)

    post_readings(first_driver.vehicle, first_driver.buffer)
    for reading in second_driver.buffer:
        post_readings(second_driver.vehicle, [reading])

    first_trips, second_trips = (
        [
            (trip.state, trip.started_at, trip.arrival_times, trip.trace)
            for trip in driver.vehicle.trips.order_by("started_at")
        ]
        for driver in (first_driver, second_driver)
    )
    assert first_trips
    assert first_trips == second_trips
