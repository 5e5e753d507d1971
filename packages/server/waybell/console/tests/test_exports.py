import csv
from datetime import UTC, datetime
from io import StringIO
from unittest.mock import patch

import pytest

from waybell.alerts.tests.factories import AlertFactory
from waybell.console.tests.pages import get_text, get_url, submit_form
from waybell.fleet.tests.factories import StopFactory
from waybell.trips.tests.factories import AttendanceFactory, TripFactory

# 07:00 in the organization's time zone.
START = datetime(2027, 1, 11, 14, tzinfo=UTC)


def request_export(console, kind, first_date="2027-01-11", last_date="2027-01-11"):
    return submit_form(console, get_url("export"), {"kind": kind, "first_date": first_date, "last_date": last_date})


def read_export(console, kind):
    return list(csv.DictReader(StringIO(request_export(console, kind).content.decode("utf-8-sig"), newline="")))


def create_scan(organization, **attributes):
    return AttendanceFactory(trip__vehicle__organization=organization, trip__started_at=START, **attributes)


def test_trip_has_local_planned_and_actual_times_for_each_stop(console, organization):
    stop_id, start = str(StopFactory(organization=organization).id), START.timestamp()
    stops = [[stop_id, "Café", 40, -111, start], [stop_id, "Elm", 40, -111, start + 300]]
    TripFactory(
        vehicle__organization=organization, started_at=START, is_completed=True, stops=stops, arrival_times=[start - 90]
    )

    rows = read_export(console, "trips")

    assert [[row[name] for name in ("Stop", "Stop status", "Planned", "Actual", "Minutes late")] for row in rows] == [
        ["Café", "visited", "2027-01-11 07:00:00", "2027-01-11 06:58:30", "-1.5"],
        ["Elm", "skipped", "2027-01-11 07:05:00", "", ""],
    ]


def test_trip_without_a_route_has_one_row(console, organization):
    TripFactory(vehicle__organization=organization, started_at=START, is_completed=True)

    assert len(read_export(console, "trips")) == 1


def test_alert_has_its_measurements(console, organization):
    AlertFactory(organization=organization, created_at=START)

    (row,) = read_export(console, "alerts")

    assert (row["Type"], row["Status"]) == ("Overspeed", "open")
    assert "speed kmh: 74" in row["Details"]


@pytest.mark.parametrize(
    "text", ["=1+1", "+1", "-1", "@SUM(A1)", " =1", "\t1", "00421", "1234567890123456", "12E4", "12-3", "1.10"]
)
def test_cell_that_a_spreadsheet_would_reinterpret_stays_text(text, console, organization):
    create_scan(organization, student_ref=text)

    assert read_export(console, "attendance")[0]["Student"] == f"'{text}"


def test_ordinary_text_is_unchanged(console, organization):
    create_scan(organization, student_ref='S-1, "Bo"')

    assert read_export(console, "attendance")[0]["Student"] == 'S-1, "Bo"'


def test_dates_are_in_the_organizations_time_zone(console, organization):
    create_scan(organization, student_ref="evening", at=datetime(2027, 1, 12, 6, 59, tzinfo=UTC))
    create_scan(organization, student_ref="previous evening", at=datetime(2027, 1, 11, 6, 59, tzinfo=UTC))

    assert [row["Student"] for row in read_export(console, "attendance")] == ["evening"]


def test_reversed_dates_are_refused(console):
    assert "cannot be before" in get_text(request_export(console, "trips", last_date="2027-01-10"))


def test_export_over_the_row_limit_is_refused(console, organization):
    AlertFactory.create_batch(2, organization=organization, created_at=START)

    with patch("waybell.console.views.exports.MAX_EXPORT_ROW_COUNT", 1):
        assert "Choose fewer days" in get_text(request_export(console, "alerts"))
