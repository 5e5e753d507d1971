"""How positions become stop times, on routes whose line only joins the stops."""

import pytest

from waybell.trips.models import TripState
from waybell.trips.tests.scenarios import (
    LOOP,
    OUT_AND_BACK,
    PENDING,
    SKIPPED,
    VISITED,
    create_driver,
    get_seconds_since_departure,
    get_stop_states,
    get_trips,
)

# The stops are diagonal to each other, so the streets are up to 700 m from the segments that join them.
DIAGONAL_STOPS = [(0, 0), (1000, 1000), (2000, 0), (3000, 1000)]
DIAGONAL_STREETS = [(1000, 0), (1000, 1000), (2000, 1000), (2000, 0), (3000, 0), (3000, 1000)]


@pytest.mark.parametrize("interval_seconds", [5, 30, 120])
def test_follows_a_route_whose_line_only_joins_the_stops(organization, interval_seconds):
    driver = create_driver(
        organization, DIAGONAL_STOPS, line=[], interval_seconds=interval_seconds, segment_seconds=200
    )

    driver.drive(*DIAGONAL_STREETS).wait(120)

    [trip] = get_trips(driver.vehicle)
    assert trip.state == TripState.COMPLETED
    assert get_seconds_since_departure(trip) == pytest.approx([0, 200, 400, 600], abs=max(15, interval_seconds * 0.7))


@pytest.mark.parametrize("stop_points", [LOOP, OUT_AND_BACK], ids=["loop", "out_and_back"])
def test_follows_repeated_stops(organization, stop_points):
    driver = create_driver(organization, stop_points, line=[])

    driver.drive(*stop_points).wait(30)

    [trip] = get_trips(driver.vehicle)
    assert get_seconds_since_departure(trip) == pytest.approx([0, 100, 200, 300, 400], abs=15)


def test_skips_a_bypassed_stop(organization):
    driver = create_driver(organization, DIAGONAL_STOPS, line=[], segment_seconds=200)

    driver.drive((2000, 0)).wait(20).drive((3000, 0), (3000, 1000)).wait(20)

    assert get_stop_states(get_trips(driver.vehicle)[0]) == [VISITED, SKIPPED, VISITED, VISITED]


def test_ignores_a_later_stop_on_the_way_to_the_next_one(organization):
    driver = create_driver(organization, [(0, 0), (2000, 0), (1000, 0), (1000, 1000)], line=[])

    driver.drive((2000, 0), (1000, 0), (1000, 1000))

    [trip] = get_trips(driver.vehicle)
    assert get_seconds_since_departure(trip) == pytest.approx([0, 200, 300, 400], abs=15)


def test_starts_when_the_street_first_leads_away_from_the_second_stop(organization):
    driver = create_driver(organization, [(0, 0), (1000, 0), (2000, 0)], line=[])

    driver.drive((0, 1200), (1000, 1200), (1000, 0), (2000, 0))

    [trip] = get_trips(driver.vehicle)
    assert get_stop_states(trip) == [VISITED] * 3


def test_serves_the_stops_of_a_dead_end_road_on_the_way_back(organization):
    driver = create_driver(organization, [(0, 0), (3000, 0), (2000, 0), (1000, 0), (1000, 1000)], line=[])

    driver.drive((2000, 0)).wait(20).drive((3000, 0), (1000, 0), (1000, 1000)).wait(20)

    [trip] = get_trips(driver.vehicle)
    assert get_seconds_since_departure(trip) == pytest.approx([0, 320, 420, 520, 620], abs=15)


def test_ignores_later_stops_that_the_road_to_the_next_one_passes_in_their_order(organization):
    stop_points = [(0, 0), (3000, 0), (600, 0), (1200, 0), (1200, 1000)]
    driver = create_driver(organization, stop_points, line=[])

    driver.drive(*stop_points).wait(20)

    assert [get_stop_states(trip) for trip in get_trips(driver.vehicle)] == [[VISITED] * 5]


def test_continues_after_a_red_light_beside_the_last_stop(organization):
    driver = create_driver(organization, [(0, 0), (2000, 0), (4000, 0), (4000, 1000), (4000, 500)], line=[])

    driver.drive((4000, 0), (4000, 500)).wait(40).drive((4000, 1000), (4000, 500)).wait(20)

    assert [get_stop_states(trip) for trip in get_trips(driver.vehicle)] == [[VISITED] * 5]


def test_visits_a_stop_that_is_set_back_from_the_road(organization):
    driver = create_driver(organization, [(0, 0), (1000, 120), (2000, 0)], line=[])

    driver.drive((1000, 0)).wait(30).drive((2000, 0)).wait(20)

    assert get_stop_states(get_trips(driver.vehicle)[0]) == [VISITED] * 3


def test_visits_a_stop_in_a_cul_de_sac_between_two_fixes(organization):
    driver = create_driver(organization, [(0, 0), (1300, 300), (2500, 0), (4000, 0)], line=[], interval_seconds=120)

    driver.drive((1300, 0), (1300, 300), (1300, 0), (4000, 0)).wait(120)

    assert get_stop_states(get_trips(driver.vehicle)[0]) == [VISITED] * 4


def test_completes_when_the_vehicle_drives_on_from_the_last_stop_after_a_bypass(organization):
    driver = create_driver(organization, [(0, 0), (1000, 0), (2000, 800), (3000, 0)], line=[])

    driver.drive((3000, 0)).wait(20).drive((3800, 0))

    [trip] = get_trips(driver.vehicle)
    assert (trip.state, get_stop_states(trip)) == (TripState.COMPLETED, [VISITED, VISITED, SKIPPED, VISITED])


def test_starts_at_the_first_stop_when_the_road_runs_along_a_later_segment(organization):
    driver = create_driver(organization, [(0, 0), (-1500, 2000), (0, 100), (2000, 100)], line=[], interval_seconds=60)

    driver.drive((1200, 0))

    assert get_stop_states(get_trips(driver.vehicle)[0]) == [VISITED, PENDING, PENDING, PENDING]
