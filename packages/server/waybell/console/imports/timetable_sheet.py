"""Reads a timetable sheet, which has one row for each stop of each run, into validated runs."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from waybell.accounts.models import Organization
from waybell.console.imports.cells import format_time, parse_date, parse_days, parse_time
from waybell.console.imports.lookups import RecordIndex
from waybell.console.imports.report import ImportReport, Problem
from waybell.console.imports.spreadsheet import Column, Row
from waybell.console.imports.text import get_match_key
from waybell.console.imports.vehicles import VEHICLE_ALIASES
from waybell.console.run_times import TimeOrderError, complete_stop_times
from waybell.fleet.models import Stop, Vehicle
from waybell.fleet.models.limits import MAX_NAME_LENGTH

MAX_RUN_STOP_COUNT = 400
# A departure from 1:00 until this time is more often an afternoon time without its PM.
EARLIEST_USUAL_DEPARTURE_SECONDS = 4 * 3600 + 30 * 60

ROUTE = Column("Route", "The route's name. A new name creates a route.", ("Route name",), is_required=True)
RUN = Column("Run", "One departure of that route, such as Morning.", ("Run name", "Trip"), is_required=True)
VEHICLE = Column("Vehicle", "The name or plate of the vehicle that makes the run.", VEHICLE_ALIASES)
STOP = Column("Stop", "A stop's name or stop ID. List them in driving order.", ("Stop name",), is_required=True)
TIME = Column("Time", "Such as 7:05 AM or 15:10. Empty times after the first are estimated.", is_required=True)
DAYS = Column("Days", "Such as Mon-Fri, or Mon, Wed, or Daily. Once per run is enough.", ("Day",), is_required=True)
FIRST_DATE = Column("First date", "When the run starts to operate, such as 2027-08-23.", ("Start date",))
LAST_DATE = Column("Last date", "The last day on which it operates.", ("End date",))
COLUMNS = [ROUTE, RUN, VEHICLE, STOP, TIME, DAYS, FIRST_DATE, LAST_DATE]


@dataclass(frozen=True)
class SheetRun:
    row_number: int
    route_name: str
    name: str
    stops: tuple[Stop, ...]
    attributes: dict[str, Any]
    """ScheduledRun field values. A field whose column the sheet lacks has no entry."""


class TimetableReader:
    def __init__(self, organization: Organization, report: ImportReport) -> None:
        stops = list(Stop.objects.filter(organization=organization))
        vehicles = list(Vehicle.objects.filter(organization=organization))
        self.stops_by_name = RecordIndex(stops, lambda stop: stop.name)
        self.stops_by_id = RecordIndex(stops, lambda stop: stop.external_id)
        self.vehicles_by_label = RecordIndex(vehicles, lambda vehicle: vehicle.label)
        self.vehicles_by_plate = RecordIndex(vehicles, lambda vehicle: vehicle.plate)
        self.report = report

    def read_runs(self, rows: list[Row]) -> list[SheetRun]:
        """Return the valid runs, and add the problems of the others to the report."""
        rows_by_run: dict[tuple[str, str], list[Row]] = defaultdict(list)
        for row in rows:
            route_name, run_name = (self._read_cell(row, column, _parse_name) for column in (ROUTE, RUN))
            if route_name and run_name:
                rows_by_run[get_match_key(route_name), get_match_key(run_name)].append(row)
        return [run for run_rows in rows_by_run.values() if (run := self._read_run(run_rows))]

    def _read_run(self, rows: list[Row]) -> SheetRun | None:
        first_row, previous_error_count = rows[0], len(self.report.errors)
        stops = [self._read_cell(row, STOP, self._find_stop) for row in rows]
        times = [self._read_cell(row, TIME, parse_time) if row.values[TIME.name] else None for row in rows]
        run_columns: dict[str, tuple[Column, Callable[[str], Any]]] = {
            "vehicle": (VEHICLE, self._find_vehicle),
            "days": (DAYS, parse_days),
            "start_date": (FIRST_DATE, parse_date),
            "end_date": (LAST_DATE, parse_date),
        }
        attributes = {
            attribute: self._read_run_value(rows, column, parse)
            for attribute, (column, parse) in run_columns.items()
            if column.name in first_row.values
        }
        if not 2 <= len(rows) <= MAX_RUN_STOP_COUNT:
            message = f"A run needs 2 to {MAX_RUN_STOP_COUNT} stops, and this one has {len(rows)}. Check the spelling."
            self._add_error(first_row, RUN, message)
        if len(self.report.errors) > previous_error_count:
            return None

        try:
            attributes["stop_times"] = complete_stop_times(times, stops)
        except TimeOrderError as error:
            self._add_error(rows[error.stop_index], TIME, str(error))
            return None
        if 3600 <= (departure := attributes["stop_times"][0]) < EARLIEST_USUAL_DEPARTURE_SECONDS:
            message = f"This run leaves at {format_time(departure)} at night. If you mean the afternoon, add PM."
            self.report.warnings.append(Problem(first_row.number, TIME.name, message))
        return SheetRun(
            first_row.number, first_row.values[ROUTE.name], first_row.values[RUN.name], tuple(stops), attributes
        )

    def _read_run_value(self, rows: list[Row], column: Column, parse: Callable[[str], Any]) -> Any:
        """Return the value of a column that describes the whole run, so that its filled cells must agree."""
        rows_by_text: dict[str, Row] = {}
        for row in rows:
            if text := row.values[column.name]:
                rows_by_text.setdefault(text, row)
        if not rows_by_text and column.is_required:
            self._add_error(rows[0], column, "This is empty on every row of the run.")
        values = [(row, value) for row in rows_by_text.values() if (value := self._read_cell(row, column, parse))]
        for row, value in values[1:]:
            if value != values[0][1]:
                message = f"Row {values[0][0].number} has another value for the same run. Give each run its own name."
                self._add_error(row, column, message)
        return values[0][1] if values else None

    def _read_cell(self, row: Row, column: Column, parse: Callable[[str], Any]) -> Any:
        try:
            return parse(row.values[column.name])
        except ValueError as error:
            self._add_error(row, column, str(error))
            return None

    def _add_error(self, row: Row, column: Column, message: str) -> None:
        self.report.errors.append(Problem(row.number, column.name, message))

    def _find_stop(self, text: str) -> Stop:
        matches = self.stops_by_name.find_all(_parse_name(text)) or self.stops_by_id.find_all(text)
        if not matches:
            self.stops_by_id.check_leading_zeros(text)
            raise ValueError(f"There is no stop “{text}”. Check the spelling, or import it with its coordinates first.")
        if len(matches) > 1:
            raise ValueError(f"{len(matches)} stops are named “{text}”. Write the stop ID instead.")
        return matches[0]

    def _find_vehicle(self, text: str) -> Vehicle:
        matches = self.vehicles_by_label.find_all(text) or self.vehicles_by_plate.find_all(text)
        if not matches:
            self.vehicles_by_label.check_leading_zeros(text)
            raise ValueError(f"There is no vehicle “{text}”. Check the spelling, or import your vehicles first.")
        if len(matches) > 1:
            raise ValueError(f"{len(matches)} vehicles are named “{text}”. Write the plate instead.")
        return matches[0]


def _parse_name(text: str) -> str:
    if not text:
        raise ValueError("This cell is empty. Fill it in on every row; merged cells count only for their first row.")
    if len(text) > MAX_NAME_LENGTH:
        raise ValueError(f"This is longer than {MAX_NAME_LENGTH} characters.")
    return text
