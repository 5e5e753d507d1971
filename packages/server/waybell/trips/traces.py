"""A trip's trace: [lat, lng, Unix seconds] points in time order."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import pairwise
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from waybell.core.geo import compute_distance_meters
from waybell.fleet.models import Position
from waybell.fleet.movement import Fix
from waybell.trips.models import Trip

Trace = list[list[float]]

COORDINATE_DECIMALS = 6
# Smaller steps between points are GPS noise of a stationary vehicle, and do not add to the distance.
MIN_STEP_METERS = 15


class TimeRange(NamedTuple):
    vehicle_id: UUID
    start: datetime
    end: datetime | None


def load_fixes(time_ranges: Iterable[TimeRange]) -> dict[UUID, list[Fix]]:
    """Return the stored fixes in time_ranges by vehicle id, in time order."""
    conditions = [
        Q(vehicle_id=vehicle_id, time__gte=start) & (Q(time__lte=end) if end else Q())
        for vehicle_id, start, end in time_ranges
    ]
    fixes: dict[UUID, list[Fix]] = defaultdict(list)
    if conditions:
        rows = Position.objects.filter(Q(*conditions, _connector=Q.OR)).order_by("time")
        for vehicle_id, time, lat, lng, speed_kmh, heading_deg in rows.values_list(
            "vehicle_id", "time", "lat", "lng", "speed_kmh", "heading_deg"
        ):
            fixes[vehicle_id].append(Fix(time.timestamp(), lat, lng, speed_kmh, heading_deg))
    return fixes


def load_traces(trips: Sequence[Trip]) -> None:
    """Add the stored positions of each trip to its trace and distance_meters, without saving them."""
    fixes = load_fixes(
        TimeRange(trip.vehicle_id, trip.transferred_at or trip.started_at, trip.ended_at)
        for trip in trips
        if trip.vehicle_id
    )
    for trip in trips:
        if trip.vehicle_id:
            extend_trace(trip, fixes[trip.vehicle_id])


def extend_trace(trip: Trip, fixes: Iterable[Fix]) -> None:
    """Merge those of fixes into the trace that were taken while their vehicle was on the trip."""
    start_time = int((trip.transferred_at or trip.started_at).timestamp())
    end_time = trip.ended_at.timestamp() if trip.ended_at else float("inf")
    points = {point[2]: point for point in trip.trace}
    for timestamp, lat, lng, _, _ in fixes:
        if start_time <= int(timestamp) <= end_time:
            point = [round(lat, COORDINATE_DECIMALS), round(lng, COORDINATE_DECIMALS), int(timestamp)]
            points.setdefault(int(timestamp), point)
    trip.trace = [points[timestamp] for timestamp in sorted(points)]
    trip.distance_meters = round(measure_trace_meters(trip.trace))


def measure_trace_meters(trace: Trace) -> float:
    waypoints = trace[:1]
    for point in trace:
        if _measure_step_meters(waypoints[-1], point) >= MIN_STEP_METERS:
            waypoints.append(point)
    return sum(_measure_step_meters(start, end) for start, end in pairwise(waypoints))


def _measure_step_meters(start: Sequence[float], end: Sequence[float]) -> float:
    return compute_distance_meters(start[0], start[1], end[0], end[1])
