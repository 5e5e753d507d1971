"""Reads and validates a feed, without database access."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from pathlib import Path
from zoneinfo import available_timezones

from waybell.fleet.gtfs.feed import Feed, FeedRoute, FeedService, FeedStop
from waybell.fleet.gtfs.runs import read_runs
from waybell.fleet.gtfs.tables import FeedFiles, GtfsError, Row, open_feed
from waybell.fleet.lines import Point, drop_redundant_points

MAX_ID_LENGTH = 255
WEEKDAY_COLUMNS = ("sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday")
# The other location types are stations, entrances and nodes, at which no trip stops.
STOP_LOCATION_TYPES = ("", "0")
DATE_ADDED, DATE_REMOVED = "1", "2"


def read_feed(path: Path) -> Feed:
    """Read the feed in a directory or a zip file. Raises GtfsError."""
    with open_feed(path) as files:
        feed = Feed(_read_time_zone(files), _read_stops(files), _read_shapes(files), runs=[], warnings=[])
        trip_rows = dict(_index_rows(files.read_rows("trips.txt", ("route_id", "service_id", "trip_id")), "trip_id"))
        services = _read_services(files, feed.warnings)
        feed.runs = read_runs(files, feed, trip_rows, _read_routes(files), services)
    used_service_ids = {row.get_text("service_id") for row in trip_rows.values()}
    for service_id, service in services.items():
        if service.start_date is None and service_id not in used_service_ids:
            feed.warnings.append(f"Service {service_id!r} is only in calendar_dates.txt. Its dates affect no trip.")
    if not feed.runs:
        raise GtfsError("The feed has no trip with at least two stops.")
    return feed


def _index_rows(rows: Iterable[Row], id_column: str) -> Iterator[tuple[str, Row]]:
    """Yield each row with its id. An exact repetition of a row is skipped."""
    rows_by_id: dict[str, Row] = {}
    for row in rows:
        row_id = row.get_required_text(id_column)
        if len(row_id) > MAX_ID_LENGTH:
            raise row.build_error(f"{id_column} is longer than {MAX_ID_LENGTH} characters.")
        first_row = rows_by_id.setdefault(row_id, row)
        if first_row is row:
            yield row_id, row
        elif first_row.values != row.values:
            raise row.build_error(f"{id_column} {row_id!r} is also on line {first_row.line_number}.")


def _read_time_zone(files: FeedFiles) -> str:
    for row in files.read_rows("agency.txt", ("agency_timezone",)):
        time_zone = row.get_required_text("agency_timezone")
        if time_zone not in available_timezones():
            raise row.build_error(f"agency_timezone is {time_zone!r}, but must be a name such as America/Denver.")
        return time_zone
    raise GtfsError("agency.txt has no agency.")


def _read_stops(files: FeedFiles) -> dict[str, FeedStop]:
    rows = files.read_rows("stops.txt", ("stop_id", "stop_name", "stop_lat", "stop_lon"))
    return {
        stop_id: FeedStop(stop_id, row.get_required_text("stop_name"), *row.get_point("stop_lat", "stop_lon"))
        for stop_id, row in _index_rows(rows, "stop_id")
        if row.get_text("location_type") in STOP_LOCATION_TYPES
    }


def _read_routes(files: FeedFiles) -> dict[str, FeedRoute]:
    routes = {}
    for route_id, row in _index_rows(files.read_rows("routes.txt", ("route_id",)), "route_id"):
        color = row.get_text("route_color").removeprefix("#")
        routes[route_id] = FeedRoute(
            id=route_id,
            short_name=row.get_text("route_short_name"),
            long_name=row.get_text("route_long_name"),
            color=f"#{color.upper()}" if re.fullmatch(r"[0-9A-Fa-f]{6}", color) else "",
        )
    return routes


def _read_shapes(files: FeedFiles) -> dict[str, list[Point]]:
    points_by_shape: dict[str, dict[int, Point]] = defaultdict(dict)
    columns = ("shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence")
    for row in files.read_optional_rows("shapes.txt", columns):
        point = row.get_point("shape_pt_lat", "shape_pt_lon")
        points_by_shape[row.get_required_text("shape_id")][row.get_integer("shape_pt_sequence")] = point
    return {
        shape_id: drop_redundant_points([points[sequence] for sequence in sorted(points)])
        for shape_id, points in points_by_shape.items()
        if len(set(points.values())) >= 2
    }


def _read_services(files: FeedFiles, warnings: list[str]) -> dict[str, FeedService]:
    if not files.has_file("calendar.txt") and not files.has_file("calendar_dates.txt"):
        raise GtfsError("The feed has neither calendar.txt nor calendar_dates.txt.")
    services = {}
    rows = files.read_optional_rows("calendar.txt", ("service_id", *WEEKDAY_COLUMNS, "start_date", "end_date"))
    for service_id, row in _index_rows(rows, "service_id"):
        start_date, end_date = row.get_date("start_date"), row.get_date("end_date")
        if end_date < start_date:
            raise row.build_error(f"end_date {end_date} is before start_date {start_date}.")
        days = [day for day, column in enumerate(WEEKDAY_COLUMNS) if row.get_choice(column, ("0", "1")) == "1"]
        services[service_id] = FeedService(days, start_date, end_date)

    for row in files.read_optional_rows("calendar_dates.txt", ("service_id", "date", "exception_type")):
        service = services.setdefault(row.get_required_text("service_id"), FeedService())
        is_added = row.get_choice("exception_type", (DATE_ADDED, DATE_REMOVED)) == DATE_ADDED
        (service.added_dates if is_added else service.removed_dates).add(row.get_date("date"))

    for service_id, service in services.items():
        for day in sorted(service.added_dates & service.removed_dates):
            warnings.append(
                f"calendar_dates.txt both adds and removes {day} for service {service_id!r}. It is removed."
            )
        service.added_dates -= service.removed_dates
    return services
