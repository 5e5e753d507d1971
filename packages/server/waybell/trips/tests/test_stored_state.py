"""Matcher states that another release wrote, or that are corrupt."""

import orjson
import pytest
from django.db.models import F

from waybell.trips.attendance import AttendanceScan, record_attendance
from waybell.trips.matching.state import decode_state
from waybell.trips.models import Attendance, AttendanceEvent, MatcherRecord, Trip, TripState
from waybell.trips.tasks import review_trips
from waybell.trips.tests.scenarios import VISITED, get_stop_states, get_trips

# A state of format 1, on a trip that has passed two stops. Later releases must decode it or change the version.
FORMAT_1_DATA = """
[1, [150, 40.7, -111.9, 36, 90], 0, [], [0, [150, 40.7, -111.9, 36, 90], 150, "00000000-0000-0000-0000-000000000001",
 15, "00000000-0000-0000-0000-000000000002", null, null, 11, 22, true, 1500, 1500, [0, 97], [], false, false,
 "00000000-0000-0000-0000-000000000003", 100, 190, 0, []], null]
"""


@pytest.fixture
def trip(driver):
    """An active trip whose state cannot be decoded."""
    MatcherRecord.objects.update(data='{"lastFix": null}')
    return Trip.objects.get()


def test_decodes_format_1():
    trip = decode_state(FORMAT_1_DATA).trip

    assert (trip.progress_meters, trip.arrival_times, trip.eta_next_stop) == (1500, [0, 97], 190)


def test_gives_defaults_to_the_fields_that_an_older_state_lacks():
    values = orjson.loads(FORMAT_1_DATA)
    del values[4][-1]

    assert decode_state(orjson.dumps(values)).trip.possible_arrivals == []


@pytest.mark.parametrize(
    "data", ["", "[1, [", "null", "[1]", "[2, null, 0, [], null, null]", "[1, null, 0, [], [0, [0, 0, 0, 0, 0], 0, 7]]"]
)
def test_decode_state_returns_none_for_unusable_data(data):
    assert decode_state(data) is None


def test_the_api_still_answers(api_client, route, trip):
    stop_id = route.route_stops.get(index=3).stop_id
    paths = ["/trips", f"/trips/{trip.id}", f"/stops/{stop_id}/arrivals", f"/vehicles/{trip.vehicle_id}/runs"]

    assert [api_client.get(path).status_code for path in paths] == [200] * 4


def test_a_scan_still_joins_the_trip(driver, trip):
    scan = AttendanceScan(trip.vehicle_id, "S-1", AttendanceEvent.BOARDED, driver.now)

    record_attendance(organization_id=trip.organization_id, scans=[scan])

    assert Attendance.objects.get().trip == trip


@pytest.mark.parametrize("east_meters", [1500, 2500], ids=["review_first", "positions_first"])
def test_review_rebuilds_the_trip_from_the_stored_positions(driver, trip, east_meters):
    driver.drive((east_meters, 0))

    review_trips(driver.now)
    driver.drive((4000, 0))

    assert [get_stop_states(item) for item in get_trips(driver.vehicle)] == [[VISITED] * 5]


def test_review_cancels_a_trip_that_cannot_be_rebuilt(driver, trip):
    Trip.objects.update(transferred_at=F("started_at"))

    review_trips(driver.now)

    trip.refresh_from_db()
    assert (trip.state, trip.ended_at, len(trip.trace)) == (TripState.CANCELLED, driver.now, 16)
