"""Turns trips.txt, stop_times.txt and frequencies.txt into runs with a time at every stop."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import replace
from typing import NamedTuple

from waybell.fleet.gtfs.feed import Feed, FeedRoute, FeedRun, FeedService, FeedStop
from waybell.fleet.gtfs.tables import FeedFiles, GtfsError, Row
from waybell.fleet.stop_times import MAX_STOP_TIME_SECONDS, format_stop_time, interpolate_by_distance, measure_distances

MAX_RUN_COUNT = 100_000
# A time that goes back by more than this is not a typing error, but a 12-hour clock or a wrap at midnight.
MAX_REPAIRED_SECONDS = 30 * 60


class StopTime(NamedTuple):
    line_number: int
    sequence: int
    stop: FeedStop
    arrival: int | None
    departure: int | None
    shape_distance: float | None


def read_runs(
    files: FeedFiles,
    feed: Feed,
    trip_rows: Mapping[str, Row],
    routes: Mapping[str, FeedRoute],
    services: Mapping[str, FeedService],
) -> list[FeedRun]:
    """Return the runs, and add to feed.warnings what is left out."""
    stop_times_by_trip = _read_stop_times(files, trip_rows, feed.stops)
    departures_by_trip = _read_frequencies(files, trip_rows)
    runs: list[FeedRun] = []
    open_ended_count = 0
    for trip_id, row in trip_rows.items():
        stop_times = _order_stop_times(trip_id, stop_times_by_trip[trip_id], feed.warnings)
        if len(stop_times) < 2:
            feed.warnings.append(f"Trip {trip_id!r} has fewer than two stops, and is skipped.")
            continue
        if None in (stop_times[0].departure, stop_times[-1].arrival):
            open_ended_count += 1
        run = FeedRun(
            id=trip_id,
            route=row.get_reference("route_id", routes, "routes.txt"),
            service=row.get_reference("service_id", services, "calendar.txt or calendar_dates.txt"),
            short_name=row.get_text("trip_short_name"),
            headsign=row.get_text("trip_headsign"),
            shape_id=row.get_text("shape_id"),
            stop_ids=tuple(stop_time.stop.id for stop_time in stop_times),
            stop_times=_complete_times(trip_id, stop_times, feed.warnings),
        )
        runs.extend(_repeat_run(run, departures_by_trip[trip_id]) if trip_id in departures_by_trip else [run])
        if len(runs) > MAX_RUN_COUNT:
            raise GtfsError(f"The feed has more than {MAX_RUN_COUNT:,} runs. Import only the routes that you track.")

    if open_ended_count:
        feed.warnings.append(f"Trips without a first or last time, which is estimated at 25 km/h: {open_ended_count}.")
    for run in runs:
        if run.stop_times[-1] > MAX_STOP_TIME_SECONDS:
            raise GtfsError(f"Trip {run.id!r} must end before 48:00:00.")
    for shape_id in sorted({run.shape_id for run in runs} - {"", *feed.shapes}):
        feed.warnings.append(f"Shape {shape_id!r} is not in shapes.txt, and is ignored.")
    return runs


def _read_stop_times(
    files: FeedFiles, trip_rows: Mapping[str, Row], stops: Mapping[str, FeedStop]
) -> dict[str, list[StopTime]]:
    """Return the stop times by trip id, in file order."""
    stop_times_by_trip: dict[str, list[StopTime]] = defaultdict(list)
    columns = ("trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence")
    for row in files.read_rows("stop_times.txt", columns):
        row.get_reference("trip_id", trip_rows, "trips.txt")
        arrival = row.get_time("arrival_time") if row.get_text("arrival_time") else None
        departure = row.get_time("departure_time") if row.get_text("departure_time") else None
        stop_time = StopTime(
            line_number=row.line_number,
            sequence=row.get_integer("stop_sequence"),
            stop=row.get_reference("stop_id", stops, "stops.txt with location_type 0"),
            arrival=departure if arrival is None else arrival,
            departure=arrival if departure is None else departure,
            shape_distance=row.get_number("shape_dist_traveled") if row.get_text("shape_dist_traveled") else None,
        )
        stop_times_by_trip[row.get_text("trip_id")].append(stop_time)
    return stop_times_by_trip


def _order_stop_times(trip_id: str, stop_times: Sequence[StopTime], warnings: list[str]) -> list[StopTime]:
    """Sort by stop_sequence, and drop exact repetitions. Rows with the same stop_sequence stay in file order."""
    unique_stop_times = {stop_time._replace(line_number=0): stop_time for stop_time in stop_times}.values()
    if len({stop_time.sequence for stop_time in stop_times}) < len(unique_stop_times):
        warnings.append(f"Trip {trip_id!r} repeats a stop_sequence. Those stops are taken in file order.")
    return sorted(unique_stop_times, key=lambda stop_time: stop_time.sequence)


def _complete_times(trip_id: str, stop_times: Sequence[StopTime], warnings: list[str]) -> list[int]:
    """Return the departure from the first stop and the arrival at the others, with blank times interpolated."""
    times = [stop_times[0].departure, *(stop_time.arrival for stop_time in stop_times[1:])]
    latest_time = 0
    for index, time in enumerate(times):
        if time is None or time >= latest_time:
            latest_time = time or latest_time
            continue
        problem = (
            f"stop_times.txt, line {stop_times[index].line_number}: Trip {trip_id!r} goes back in time from "
            f"{format_stop_time(latest_time)} to {format_stop_time(time)}."
        )
        if latest_time - time > MAX_REPAIRED_SECONDS:
            raise GtfsError(f"{problem} Use the 24-hour clock, and write times after midnight as 24:00:00 and later.")
        warnings.append(f"{problem} That time is replaced by an estimate.")
        times[index] = None

    known_times = [time for time in times if time is not None]
    if not known_times:
        raise GtfsError(f"stop_times.txt, line {stop_times[0].line_number}: Trip {trip_id!r} has no times.")
    if len(known_times) == len(times):
        return known_times
    return interpolate_by_distance(times, _get_distances(stop_times))


def _get_distances(stop_times: Sequence[StopTime]) -> list[float]:
    """Return each stop's distance along the trip in meters, from shape_dist_traveled if the feed has it."""
    straight_distances = measure_distances([(item.stop.lat, item.stop.lng) for item in stop_times])
    distances = [item.shape_distance for item in stop_times if item.shape_distance is not None]
    if len(distances) < len(stop_times) or distances != sorted(set(distances)):
        return straight_distances
    # shape_dist_traveled has no fixed unit.
    scale = straight_distances[-1] / (distances[-1] - distances[0])
    return [distance * scale for distance in distances]


def _read_frequencies(files: FeedFiles, trip_rows: Mapping[str, Row]) -> dict[str, list[range]]:
    """Return ranges of departure times by trip id."""
    departures_by_trip: dict[str, list[range]] = {}
    for row in files.read_optional_rows("frequencies.txt", ("trip_id", "start_time", "end_time", "headway_secs")):
        row.get_reference("trip_id", trip_rows, "trips.txt")
        start, end, headway = row.get_time("start_time"), row.get_time("end_time"), row.get_integer("headway_secs")
        if headway <= 0:
            raise row.build_error(f"headway_secs is {headway}, but must be positive.")
        if end < start:
            raise row.build_error("end_time is before start_time. Write times after midnight as 24:00:00 and later.")
        departures_by_trip.setdefault(row.get_text("trip_id"), []).append(range(start, end, headway))
    return departures_by_trip


def _repeat_run(run: FeedRun, departure_ranges: Sequence[range]) -> Iterator[FeedRun]:
    for departure in sorted(set().union(*departure_ranges)):
        shift = departure - run.stop_times[0]
        yield replace(run, id=f"{run.id}@{departure}", stop_times=[time + shift for time in run.stop_times])
