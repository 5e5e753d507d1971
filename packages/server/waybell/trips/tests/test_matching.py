"""How positions become stop times, for each shape of route and kind of reporting."""

import pytest

from waybell.fleet.tests.factories import VehicleFactory
from waybell.trips.models import StopState, TripState
from waybell.trips.tests.scenarios import (
    Driver,
    create_route,
    create_run,
    get_stop_states,
    get_time,
    get_trips,
)

VISITED, SKIPPED, PENDING = StopState.VISITED, StopState.SKIPPED, StopState.PENDING
LOOP = [(0, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 0)]
OUT_AND_BACK = [(0, 0), (1000, 0), (2000, 0), (1000, 0), (0, 0)]
# The stops are diagonal to each other, so the streets are up to 700 m from the segments that join them.
DIAGONAL_STOPS = [(0, 0), (1000, 1000), (2000, 0), (3000, 1000)]
DIAGONAL_STREETS = [(1000, 0), (1000, 1000), (2000, 1000), (2000, 0), (3000, 0), (3000, 1000)]

at_every_interval = pytest.mark.parametrize("interval_seconds", [5, 30, 120])


def create_driver(organization, stop_points, *, line=None, interval_seconds=10, segment_seconds=100):
    """Return a driver who has waited at the first stop until the departure of the vehicle's run at 08:00."""
    route = create_route(organization, stop_points, line)
    vehicle = VehicleFactory(organization=organization, routes=[route])
    create_run(route, vehicle=vehicle, segment_seconds=segment_seconds)
    return Driver(vehicle, get_time("07:58"), stop_points[0], interval_seconds).wait(120)


def get_seconds_since_departure(trip):
    return [(event.actual_at - get_time("08:00")).total_seconds() for event in trip.get_stop_events()]


@at_every_interval
def test_records_each_stop_and_completes_at_the_last(vehicle, run, interval_seconds):
    Driver(vehicle, get_time("07:58"), interval_seconds=interval_seconds).wait(120).drive((4000, 0)).wait(120)

    [trip] = get_trips(vehicle)
    assert (trip.state, trip.run) == (TripState.COMPLETED, run)
    tolerance = max(10, interval_seconds * 0.7)
    assert get_seconds_since_departure(trip) == pytest.approx([0, 100, 200, 300, 400], abs=tolerance)
    assert trip.distance_meters == pytest.approx(4000, abs=100)


@at_every_interval
@pytest.mark.parametrize("stop_points", [LOOP, OUT_AND_BACK], ids=["loop", "out_and_back"])
def test_gives_each_visit_of_a_repeated_stop_its_own_time(organization, stop_points, interval_seconds):
    driver = create_driver(organization, stop_points, interval_seconds=interval_seconds)

    driver.drive(*stop_points).wait(120)

    [trip] = get_trips(driver.vehicle)
    assert trip.state == TripState.COMPLETED
    tolerance = max(10, interval_seconds * 0.7)
    assert get_seconds_since_departure(trip) == pytest.approx([0, 100, 200, 300, 400], abs=tolerance)


def test_stays_on_the_outbound_leg_during_a_long_halt(organization):
    driver = create_driver(organization, OUT_AND_BACK)

    driver.drive((1000, 0)).wait(600).drive((1500, 0))

    assert get_stop_states(get_trips(driver.vehicle)[0]) == [VISITED, VISITED, PENDING, PENDING, PENDING]


def test_skips_the_far_stop_if_the_vehicle_turns_back_early(organization):
    driver = create_driver(organization, OUT_AND_BACK)

    driver.drive((1400, 0), (0, 0)).wait(30)

    [trip] = get_trips(driver.vehicle)
    assert get_stop_states(trip) == [VISITED, VISITED, SKIPPED, VISITED, VISITED]


def test_makes_one_trip_for_each_lap_of_a_loop_without_runs(organization):
    vehicle = VehicleFactory(organization=organization, routes=[create_route(organization, LOOP)])

    Driver(vehicle, get_time("08:00")).drive(*LOOP, *LOOP).wait(30)

    assert [get_stop_states(trip) for trip in get_trips(vehicle)] == [[VISITED] * 5] * 2


@pytest.mark.parametrize("interval_seconds", [5, 30])
def test_skips_a_bypassed_stop_and_continues(vehicle, run, interval_seconds):
    driver = Driver(vehicle, get_time("08:00"), interval_seconds=interval_seconds)

    driver.drive((1500, 0), (1500, 300), (2500, 300), (2500, 0), (4000, 0)).wait(30)

    [trip] = get_trips(vehicle)
    assert trip.state == TripState.COMPLETED
    assert get_stop_states(trip) == [VISITED, VISITED, SKIPPED, VISITED, VISITED]


def test_skips_no_stop_on_a_detour_between_two_stops(vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((1200, 0), (1200, 400), (1800, 400), (1800, 0), (4000, 0))

    assert get_stop_states(get_trips(vehicle)[0]) == [VISITED] * 5


def test_skips_a_stop_on_a_side_road_that_the_vehicle_does_not_enter(organization):
    stop_points = [(0, 0), (1000, 500), (2000, 0), (3000, 0)]
    driver = create_driver(organization, stop_points, line=[(0, 0), (1000, 0), (1000, 500), (1000, 0), (3000, 0)])

    driver.drive((3000, 0))

    assert get_stop_states(get_trips(driver.vehicle)[0]) == [VISITED, SKIPPED, VISITED, VISITED]


def test_does_not_jump_ahead_when_a_detour_crosses_a_later_part_of_the_line(organization):
    driver = create_driver(organization, [(0, 0), (1000, 0), (1000, 400), (0, 400), (0, 2000)])

    driver.drive((300, 0), (300, 700), (700, 700), (700, 0), (1000, 0))

    assert get_stop_states(get_trips(driver.vehicle)[0]) == [VISITED, VISITED, PENDING, PENDING, PENDING]


def test_completes_when_the_vehicle_takes_a_shortcut_to_the_last_stop(vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((2500, 0), (2500, 500), (4000, 500), (4000, 20)).wait(30)

    [trip] = get_trips(vehicle)
    assert trip.state == TripState.COMPLETED
    assert get_stop_states(trip) == [VISITED, VISITED, VISITED, SKIPPED, VISITED]


def test_completes_when_the_vehicle_unloads_shortly_before_the_last_stop(vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((3850, 0)).wait(180)

    assert get_trips(vehicle)[0].state == TripState.COMPLETED


def test_completes_when_the_vehicle_passes_the_last_stop_between_two_fixes(vehicle, run):
    Driver(vehicle, get_time("08:00"), interval_seconds=120).drive((4000, 0), (4000, 800))

    [trip] = get_trips(vehicle)
    assert (trip.state, get_stop_states(trip)) == (TripState.COMPLETED, [VISITED] * 5)


def test_joins_in_mid_route(vehicle, run):
    Driver(vehicle, get_time("07:58"), (1500, 2500)).drive((1500, 0), (4000, 0))

    [trip] = get_trips(vehicle)
    assert trip.run == run
    assert get_stop_states(trip) == [SKIPPED, SKIPPED, VISITED, VISITED, VISITED]


def test_joins_the_return_leg_of_an_out_and_back_route(organization):
    route = create_route(organization, OUT_AND_BACK)
    vehicle = VehicleFactory(organization=organization, routes=[route])
    create_run(route, vehicle=vehicle)

    Driver(vehicle, get_time("08:04"), (1600, 0)).drive((800, 0))

    assert get_stop_states(get_trips(vehicle)[0]) == [SKIPPED, SKIPPED, SKIPPED, VISITED, PENDING]


@at_every_interval
def test_follows_a_route_whose_line_only_joins_the_stops(organization, interval_seconds):
    driver = create_driver(
        organization, DIAGONAL_STOPS, line=[], interval_seconds=interval_seconds, segment_seconds=200
    )

    driver.drive(*DIAGONAL_STREETS).wait(120)

    [trip] = get_trips(driver.vehicle)
    assert trip.state == TripState.COMPLETED
    assert get_seconds_since_departure(trip) == pytest.approx([0, 200, 400, 600], abs=max(15, interval_seconds * 0.7))


@pytest.mark.parametrize("stop_points", [LOOP, OUT_AND_BACK], ids=["loop", "out_and_back"])
def test_follows_repeated_stops_without_a_real_line(organization, stop_points):
    driver = create_driver(organization, stop_points, line=[])

    driver.drive(*stop_points).wait(30)

    [trip] = get_trips(driver.vehicle)
    assert get_seconds_since_departure(trip) == pytest.approx([0, 100, 200, 300, 400], abs=15)


def test_skips_a_bypassed_stop_without_a_real_line(organization):
    driver = create_driver(organization, DIAGONAL_STOPS, line=[], segment_seconds=200)

    driver.drive((2000, 0)).wait(20).drive((3000, 0), (3000, 1000)).wait(20)

    assert get_stop_states(get_trips(driver.vehicle)[0]) == [VISITED, SKIPPED, VISITED, VISITED]


def test_ignores_a_later_stop_on_the_way_to_the_next_one_without_a_real_line(organization):
    driver = create_driver(organization, [(0, 0), (2000, 0), (1000, 0), (1000, 1000)], line=[])

    driver.drive((2000, 0), (1000, 0), (1000, 1000))

    [trip] = get_trips(driver.vehicle)
    assert get_seconds_since_departure(trip) == pytest.approx([0, 200, 300, 400], abs=15)


def test_starts_when_the_street_first_leads_away_from_the_second_stop_without_a_real_line(organization):
    driver = create_driver(organization, [(0, 0), (1000, 0), (2000, 0)], line=[])

    driver.drive((0, 1200), (1000, 1200), (1000, 0), (2000, 0))

    [trip] = get_trips(driver.vehicle)
    assert get_stop_states(trip) == [VISITED] * 3


def test_follows_a_route_that_doubles_back_along_a_straight_road(organization):
    stop_points = [(0, 0), (2000, 0), (1000, 0), (3000, 0)]
    driver = create_driver(organization, stop_points)

    driver.drive(*stop_points)

    assert get_seconds_since_departure(get_trips(driver.vehicle)[0]) == pytest.approx([0, 200, 300, 500], abs=10)


def test_ignores_a_route_whose_stops_are_all_at_one_point(organization):
    driver = create_driver(organization, [(0, 0), (0, 0)])

    driver.drive((3000, 0))

    assert get_trips(driver.vehicle) == []


def test_the_approach_to_the_last_stop_does_not_start_another_trip(vehicle):
    Driver(vehicle, get_time("08:00"), interval_seconds=120).drive((3960, 0)).wait(600)

    assert len(get_trips(vehicle)) == 1
