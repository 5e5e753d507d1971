"""How positions become stop times, on routes that have a real line."""

import pytest

from waybell.fleet.tests.factories import VehicleFactory
from waybell.trips.models import TripState
from waybell.trips.tests.scenarios import (
    LOOP,
    OUT_AND_BACK,
    PENDING,
    SKIPPED,
    VISITED,
    Driver,
    create_driver,
    create_route,
    create_run,
    get_seconds_since_departure,
    get_stop_states,
    get_time,
    get_trips,
)

at_every_interval = pytest.mark.parametrize("interval_seconds", [5, 30, 120])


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


def test_completes_when_the_vehicle_turns_around_at_the_last_stop_between_two_fixes(vehicle, run):
    Driver(vehicle, get_time("08:00"), interval_seconds=30).drive((4000, 0), (3200, 0))

    [trip] = get_trips(vehicle)
    assert (trip.state, get_stop_states(trip)) == (TripState.COMPLETED, [VISITED] * 5)


def test_keeps_the_departure_of_a_vehicle_that_leaves_the_first_stop_by_another_road(organization):
    driver = create_driver(organization, [(0, 0), (1500, 0), (3000, 0)])

    driver.drive((0, 300), (1000, 300), (1000, 0), (3000, 0), meters_per_second=14).wait(20)

    assert [get_stop_states(trip) for trip in get_trips(driver.vehicle)] == [[VISITED] * 3]


def test_keeps_one_trip_when_the_vehicle_goes_back_for_a_stop(vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((2500, 0), (1000, 0)).wait(30).drive((4000, 0))

    assert [trip.state for trip in get_trips(vehicle)] == [TripState.COMPLETED]
