from datetime import timedelta

import pytest

from waybell.accounts.tests.clients import create_api_client
from waybell.ingest.models import DeviceRejection
from waybell.ingest.tests.trackers import (
    LAT,
    NOW,
    NOW_TIMESTAMP,
    build_position,
    get_lat,
    get_rejection_codes,
    load_position_ages,
    load_state,
)
from waybell.trips.models import Trip

DAY_SECONDS = 86_400


def fetch_vehicle(user):
    return create_api_client(user).get("/vehicles").json()[0]


@pytest.mark.parametrize(
    ("parameters", "expected_code"),
    [
        ({"lat": 0, "lon": 0}, "no_fix"),
        ({"valid": "false"}, "no_fix"),
        ({"lat": 90.1}, "invalid_coordinates"),
        ({"lon": -181}, "invalid_coordinates"),
        ({"lat": "NaN"}, "invalid_coordinates"),
        ({"lon": None}, "invalid_coordinates"),
        ({"timestamp": "yesterday"}, "invalid_timestamp"),
        ({"timestamp": NOW_TIMESTAMP + DAY_SECONDS}, "future_timestamp"),
        ({"timestamp": "1e300"}, "future_timestamp"),
        ({"timestamp": "2007-05-28T02:15:30Z"}, "expired_timestamp"),
    ],
)
def test_unusable_position_gets_200_and_records_its_reason(tracker, vehicle, parameters, expected_code):
    response = tracker.send_query(**parameters)

    assert get_rejection_codes(response) == [expected_code]
    assert DeviceRejection.objects.get(vehicle=vehicle).code == expected_code
    assert load_state(vehicle).lat is None


def test_forwarded_message_without_fix_does_not_move_vehicle(tracker, vehicle):
    assert get_rejection_codes(tracker.send_forwarded(valid=False)) == ["no_fix"]
    assert load_state(vehicle).lat is None


@pytest.mark.parametrize("parameters", [{"speed": "fast"}, {"speed": 65535}, {"bearing": 511}, {"bearing": "inf"}])
def test_unusable_speed_or_heading_does_not_reject_position(tracker, vehicle, parameters):
    tracker.send_query(**parameters)

    state = load_state(vehicle)
    assert (state.lat, state.speed_kmh, state.heading_deg) == (LAT, 0, 0)


def test_single_jump_does_not_move_vehicle(tracker, vehicle):
    tracker.send_positions(build_position(seconds_ago=10))

    response = tracker.send_positions(build_position(meters_north=30_000))

    assert get_rejection_codes(response) == ["implausible_jump"]
    assert load_state(vehicle).lat == LAT


def test_accepts_position_that_returns_from_jump(tracker, vehicle):
    tracker.send_positions(build_position(20), build_position(10, meters_north=30_000), build_position(0))

    assert load_position_ages(vehicle) == [20, 0]


def test_three_consistent_positions_relocate_vehicle(tracker, vehicle):
    tracker.send_positions(build_position(seconds_ago=30))

    for seconds_ago, meters_north in [(20, 30_000), (10, 30_100), (0, 30_200)]:
        tracker.send_positions(build_position(seconds_ago, meters_north))

    state = load_state(vehicle)
    assert (state.lat, state.speed_kmh) == (get_lat(30_200), 36)


def test_inconsistent_jumps_do_not_relocate_vehicle(tracker, vehicle):
    tracker.send_positions(build_position(seconds_ago=30))

    tracker.send_positions(build_position(20, 30_000), build_position(10, -30_000), build_position(0, 60_000))

    assert load_state(vehicle).lat == LAT


def test_resent_jump_does_not_relocate_vehicle(tracker, vehicle):
    tracker.send_positions(build_position(seconds_ago=10))

    for _ in range(3):
        tracker.send_positions(build_position(meters_north=30_000))

    assert load_state(vehicle).lat == LAT


def test_rejects_late_jump(tracker, vehicle):
    tracker.send_positions(build_position(3600), build_position(3580), build_position(0))

    response = tracker.send_positions(build_position(3590, meters_north=30_000))

    assert get_rejection_codes(response) == ["implausible_jump"]
    assert load_position_ages(vehicle) == [3600, 3580, 0]


def test_position_dated_tomorrow_does_not_block_current_one(tracker, vehicle):
    tracker.send_positions(build_position(-DAY_SECONDS, meters_north=100))

    tracker.send_positions(build_position())

    state = load_state(vehicle)
    assert (state.last_update, state.lat) == (NOW, LAT)


def test_late_position_is_stored_without_changing_live_state(tracker, vehicle, member):
    tracker.send_positions(build_position())
    expected_vehicle = fetch_vehicle(member)

    tracker.send_positions(build_position(3600, meters_north=5000))

    assert load_position_ages(vehicle) == [3600, 0]
    assert fetch_vehicle(member) == expected_vehicle


def test_buffered_positions_join_trace_of_their_trip(tracker, vehicle, api_client):
    positions = [build_position(600 - index * 30, index * 300, speedKmh=36) for index in range(21)]
    tracker.send_positions(*positions[:8], *positions[12:])

    tracker.send_positions(*positions[8:12])

    trace = api_client.get(f"/trips/{Trip.objects.get(vehicle=vehicle).id}").json()["trace"]
    assert {position["timestamp"] for position in positions[8:12]} <= {point[2] for point in trace}


def test_vehicle_with_only_a_buffered_position_is_offline(tracker, member):
    tracker.send_positions(build_position(seconds_ago=20 * 60, speedKmh=50))

    assert fetch_vehicle(member)["status"] == "offline"


def test_silent_vehicle_is_offline_without_speed_after_five_minutes(tracker, member, clock):
    tracker.send_positions(build_position(speedKmh=50))

    clock.shift(timedelta(minutes=5, seconds=1))

    record = fetch_vehicle(member)
    assert (record["status"], record["speedKmh"]) == ("offline", 0)


def test_keeps_heading_at_a_stop(tracker, vehicle):
    tracker.send_positions(build_position(10, speedKmh=30, headingDeg=90), build_position(speedKmh=0, headingDeg=0))

    assert load_state(vehicle).heading_deg == 90


def test_derives_speed_and_heading_from_consecutive_positions(tracker, vehicle):
    tracker.send_positions(build_position(10, meters_north=100))

    tracker.send_positions(build_position())

    state = load_state(vehicle)
    assert (state.speed_kmh, state.heading_deg) == (36, 180)


def test_heading_of_360_is_north(tracker, vehicle):
    tracker.send_positions(build_position(speedKmh=30, headingDeg=359.7))

    assert load_state(vehicle).heading_deg == 0


def test_stopped_since_is_first_stationary_position(tracker, vehicle):
    tracker.send_positions(build_position(90, speedKmh=30), build_position(60, speedKmh=0), build_position(speedKmh=0))

    assert load_state(vehicle).stopped_since == NOW - timedelta(seconds=60)


def test_stopped_since_restarts_at_a_distant_stop(tracker, vehicle):
    tracker.send_positions(build_position(120, speedKmh=0), build_position(0, meters_north=900, speedKmh=0))

    assert load_state(vehicle).stopped_since == NOW
