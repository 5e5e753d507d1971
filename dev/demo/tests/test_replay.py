import gzip
from datetime import date, datetime, timedelta
from unittest.mock import Mock
from zoneinfo import ZoneInfo

import pytest

from dev.demo.replay import playback
from dev.demo.replay.playback import compute_offset_seconds, play_positions
from dev.demo.replay.provisioning import provision_replay
from dev.demo.replay.recording import RecordedPosition, RecordingError, read_positions
from waybell.accounts.tests.factories import UserFactory
from waybell.fleet.gtfs import read_feed
from waybell.fleet.models import Vehicle
from waybell.fleet.tests.feeds import write_feed
from waybell.fleet.timetable import get_timetable

HEADER = "vehicle_id,timestamp,lat,lng,speed_kmh,heading_deg,route_id,trip_id"
# The test feed has runs at 08:00, 09:00 and 23:50.
RECORDING_START = datetime(2027, 1, 11, 8, tzinfo=ZoneInfo("America/Denver"))
START_TIMESTAMP = int(RECORDING_START.timestamp())
POSITIONS = [
    RecordedPosition(START_TIMESTAMP, "17", 40.70, -111.89, 0, None, "R1"),
    RecordedPosition(START_TIMESTAMP + 1200, "17", 40.74, -111.89, 20, 0, "R1"),
]


def write_positions(directory, day, *rows):
    (directory / "positions").mkdir(exist_ok=True)
    (directory / "positions" / f"{day}.csv.gz").write_bytes(gzip.compress("\n".join([HEADER, *rows]).encode()))


@pytest.fixture
def provision(db, tmp_path):
    feed, admin = read_feed(write_feed(tmp_path)), UserFactory()
    return lambda offset_seconds: provision_replay(
        name="Valley", feed=feed, positions=POSITIONS, offset_seconds=offset_seconds, admin=admin
    )


def test_latest_day_is_read_in_time_order(tmp_path):
    write_positions(tmp_path, "2016-01-17", "1,100,30.1,-97.7,5,90,R1,")
    write_positions(tmp_path, "2016-05-30", "2,300,30.2,-97.7,0.0,,R1,", "3,200,30.3,-97.7,,,R1,")

    assert read_positions(tmp_path, None) == [
        RecordedPosition(200, "3", 30.3, -97.7, None, None, "R1"),
        RecordedPosition(300, "2", 30.2, -97.7, 0, None, "R1"),
    ]


def test_day_that_was_not_recorded_lists_the_recorded_days(tmp_path):
    write_positions(tmp_path, "2016-01-17", "1,100,30.1,-97.7,5,90,R1,")

    with pytest.raises(RecordingError, match="recorded days are 2016-01-17"):
        read_positions(tmp_path, date(2016, 1, 18))


def test_invalid_row_is_reported_with_its_line(tmp_path):
    write_positions(tmp_path, "2016-01-17", "1,100,north,-97.7,5,90,R1,")

    with pytest.raises(RecordingError, match=r"line 2: .*'north'"):
        read_positions(tmp_path, None)


def test_only_the_recorded_runs_are_shifted_even_across_midnight(provision):
    offset = timedelta(days=5, hours=15, minutes=50)

    organization = provision(int(offset.total_seconds()))

    occurrences = get_timetable(organization.id).find_occurrences(RECORDING_START, RECORDING_START + 2 * offset)
    assert [occurrence.get_planned_times() for occurrence in occurrences] == [
        [RECORDING_START + offset + timedelta(minutes=minutes) for minutes in (0, 5, 20)]
    ]


def test_vehicle_is_assigned_to_its_recorded_route(provision):
    provision(0)

    assert [route.external_id for route in Vehicle.objects.get(device_id="17").routes.all()] == ["R1"]


def test_second_replay_replaces_the_first_in_the_same_organization(provision):
    assert provision(0).id == provision(60).id
    assert Vehicle.objects.count() == 1


def test_each_position_is_posted_once_when_its_shifted_time_has_come(time_machine, monkeypatch):
    now = START_TIMESTAMP + 1_000_000
    time_machine.move_to(now, tick=False)
    monkeypatch.setattr(playback.time, "sleep", lambda seconds: time_machine.shift(600))
    offset_seconds = compute_offset_seconds(POSITIONS, now)
    client = Mock()

    play_positions(client, POSITIONS, offset_seconds)

    batches = [
        [item["timestamp"] - offset_seconds for item in call.args[0]] for call in client.post_positions.mock_calls
    ]
    assert batches == [[START_TIMESTAMP], [], [START_TIMESTAMP + 1200]]
