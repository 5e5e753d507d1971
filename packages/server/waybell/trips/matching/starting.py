"""Decides whether a vehicle's recent fixes are the start of a trip, and on which route and run."""

from bisect import bisect_right
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

import numpy as np

from waybell.fleet.movement import Fix
from waybell.trips.matching.following import (
    ARRIVAL_MARGIN_METERS,
    MATCH_RADIUS_METERS,
    STOP_RADIUS_METERS,
    advance_to_distance,
    compute_heading_error_deg,
    compute_reach_meters,
    follow_route,
    is_moving,
)
from waybell.trips.matching.line import Projection, RouteLine, measure_meters
from waybell.trips.matching.plans import MAX_LAG_SECONDS, MAX_LEAD_SECONDS, PlanCatalog, RunKey, TripPlan
from waybell.trips.matching.state import TrackedTrip

# Terminals and school yards have waiting areas about this far from the stop.
WAITING_RADIUS_METERS = 150
# A vehicle has set off when it is this far past the first stop.
MIN_DEPARTURE_METERS = 100
# Roads are up to this far from a line that only joins the stops.
STRAIGHT_LINE_RADIUS_METERS = 300
OPPOSITE_HEADING_DEG = 120
# Estimates the departure time between a fix at the first stop and the following fix.
DEPARTURE_METERS_PER_SECOND = 6
# An earlier vehicle is driving empty to the start of its run.
MAX_EARLY_SECONDS = 10 * 60
MAX_EARLY_DEPARTURE_SECONDS = 15 * 60
# The limit for a run that is not assigned to the vehicle. For its own run, it is MAX_LAG_SECONDS.
MAX_LATE_SECONDS = 45 * 60
MAX_LATE_WAITING_SECONDS = 10 * 60

# Costs are in seconds of lateness. Vehicles are late more often than early.
EARLY_COST_FACTOR = 2
OFFSET_COST_PER_METER = 5
MID_ROUTE_COST = 120
CONTESTED_RUN_COST = 300
UNASSIGNED_RUN_COST = 900
OTHER_VEHICLE_RUN_COST = 3600
UNSCHEDULED_COST = 7200


class RunClaim(NamedTuple):
    """An active or completed trip on a run."""

    trip_id: UUID
    has_departed: bool
    is_completed: bool


@dataclass(frozen=True, slots=True)
class VehicleContext:
    vehicle_id: UUID
    catalog: PlanCatalog
    find_claims: Callable[[RunKey], Sequence[RunClaim]]


class Path(NamedTuple):
    """Consecutive fixes that move forward along a line, or a single fix that waits at its first stop."""

    fixes: Sequence[Fix]
    start_meters: float
    end_meters: float
    offset_meters: float
    is_from_first_stop: bool

    @property
    def is_waiting(self) -> bool:
        return len(self.fixes) == 1


class Start(NamedTuple):
    plan: TripPlan
    path: Path


def find_start(context: VehicleContext, fixes: Sequence[Fix], min_join_meters: float) -> Start | None:
    """Return the cheapest explanation of fixes, of which the last is the current one.

    min_join_meters is the distance that the vehicle must have followed a route to join it after the first stop.
    """
    paths: dict[UUID, list[Path]] = {}
    choices: list[tuple[float, Start]] = []
    for plan in context.catalog.find_plans(context.vehicle_id, fixes[-1].timestamp):
        if plan.route.id not in paths:
            paths[plan.route.id] = list(_find_paths(plan.line, fixes, min_join_meters))
        for path in paths[plan.route.id]:
            cost = _compute_run_cost(context.vehicle_id, plan, path)
            if cost is not None:
                cost += path.offset_meters * OFFSET_COST_PER_METER + (0 if path.is_from_first_stop else MID_ROUTE_COST)
                choices.append(_apply_claims(context, Start(plan, path), cost))
    available_choices = [choice for choice in choices if choice[0] < float("inf")]
    # Setting off is stronger evidence than standing near another route's first stop.
    best_choice = min(available_choices, key=lambda choice: (choice[1].path.is_waiting, choice[0]), default=None)
    return best_choice[1] if best_choice else None


def create_trip(start: Start) -> TrackedTrip:
    """Return the trip as it is after the last fix of the path."""
    line, path = start.plan.line, start.path
    first_fix = path.fixes[0]
    if path.is_from_first_stop and not path.is_waiting:
        travel_seconds = measure_meters(line.stops[0], path.fixes[1]) / DEPARTURE_METERS_PER_SECOND
        first_fix = first_fix._replace(timestamp=max(first_fix.timestamp, path.fixes[1].timestamp - travel_seconds))
    trip = TrackedTrip(
        # The trace must include the first fix of the path, unless it precedes a gap in reporting.
        started_at=max(path.fixes[0].timestamp, first_fix.timestamp - 120),
        matched_fix=first_fix,
        progress_at=first_fix.timestamp,
        has_departed=not path.is_waiting,
        progress_meters=path.start_meters,
        checkpoint_meters=path.start_meters,
    )
    assign_plan(trip, start.plan)
    if path.is_waiting:
        return trip

    if path.is_from_first_stop:
        trip.arrival_times = [int(first_fix.timestamp)]
    else:
        passed_count = bisect_right(line.stop_distances, path.start_meters - ARRIVAL_MARGIN_METERS)
        trip.arrival_times = [None] * max(1, passed_count)
    previous_fix = first_fix
    for fix in path.fixes[1:]:
        if trip.next_stop_index < len(line.stops):
            follow_route(trip, line, previous_fix, fix)
        previous_fix = fix
    if line.is_real and trip.matched_fix != previous_fix:
        advance_to_distance(trip, line, previous_fix, path.end_meters, is_detour=True)
    return trip


def assign_plan(trip: TrackedTrip, plan: TripPlan) -> None:
    trip.route_id = plan.route.id
    trip.run_id, trip.service_date = plan.run_key or (None, None)
    trip.line_checksum, trip.plan_checksum = plan.line.checksum, plan.checksum


def interpolate_planned_time(plan: TripPlan, distance_meters: float) -> float:
    return float(np.interp(distance_meters, plan.line.stop_distances, plan.planned_times))


def _find_paths(line: RouteLine, fixes: Sequence[Fix], min_join_meters: float) -> Iterator[Path]:
    fix, first_stop_meters = fixes[-1], line.stop_distances[0]
    if not is_moving(fix) and measure_meters(fix, line.stops[0]) <= WAITING_RADIUS_METERS:
        yield Path([fix], first_stop_meters, first_stop_meters, 0, is_from_first_stop=True)
        return
    if len(fixes) < 2 or measure_meters(fix, line.stops[0]) < MIN_DEPARTURE_METERS:
        return
    if not line.is_real and (path := _find_straight_departure(line, fixes)):
        yield path
    for projection in line.find_projections(fix, _get_radius_meters(line)):
        if not first_stop_meters + MIN_DEPARTURE_METERS / 2 <= projection.distance_meters < line.stop_distances[-1]:
            continue
        path = _find_departure(line, fixes, projection) if line.is_real else None
        if path is None:
            path = _trace_path_back(line, fixes, projection)
            # A few meters on the approach to the last stop are not worth a trip.
            is_useful = path.start_meters < line.stop_distances[-1] - 2 * WAITING_RADIUS_METERS
            if path.end_meters - path.start_meters < min_join_meters or not is_useful:
                continue
        yield path


def _find_departure(line: RouteLine, fixes: Sequence[Fix], projection: Projection) -> Path | None:
    """Return the path from the first stop to projection, if a recent fix is at that stop."""
    index = _find_departure_index(line, fixes)
    if index is None:
        return None
    first_stop_meters = line.stop_distances[0]
    advance_meters = projection.distance_meters - first_stop_meters
    displacement_meters = measure_meters(fixes[index], fixes[-1])
    # The limit on the ratio excludes the other pass of a road that is used in both directions.
    if advance_meters > min(compute_reach_meters(fixes[index], fixes[-1]), 3 * displacement_meters + 300):
        return None
    if compute_heading_error_deg(fixes[-1], projection) > OPPOSITE_HEADING_DEG:
        return None
    return Path(fixes[index:], first_stop_meters, projection.distance_meters, projection.offset_meters, True)


def _find_straight_departure(line: RouteLine, fixes: Sequence[Fix]) -> Path | None:
    """Return the path from the first stop, if the vehicle has left it and is nearer to the second stop."""
    index = _find_departure_index(line, fixes)
    if index is None:
        return None
    segment_meters = line.stop_distances[1]
    gain_meters = segment_meters - measure_meters(fixes[-1], line.stops[1])
    approaches = line.find_approaches(fixes[-2], fixes[-1], 1, STOP_RADIUS_METERS)
    has_passed_second_stop = any(approach.stop_index == 1 for approach in approaches)
    if gain_meters < min(MIN_DEPARTURE_METERS, segment_meters) / 2 and not has_passed_second_stop:
        return None
    return Path(fixes[index:], 0, min(measure_meters(line.stops[0], fixes[-1]), segment_meters), 0, True)


def _find_departure_index(line: RouteLine, fixes: Sequence[Fix]) -> int | None:
    """Return the index of the latest earlier fix at the first stop, or else of the latest one in its waiting area."""
    distances = [measure_meters(fix, line.stops[0]) for fix in fixes[:-1]]
    for radius_meters in (ARRIVAL_MARGIN_METERS * 2, WAITING_RADIUS_METERS):
        if indexes := [index for index, distance in enumerate(distances) if distance <= radius_meters]:
            return indexes[-1]
    # The vehicle can also have passed the stop between the last two fixes.
    approaches = line.find_approaches(fixes[-2], fixes[-1], 0, STOP_RADIUS_METERS)
    return len(fixes) - 2 if approaches and approaches[0].stop_index == 0 else None


def _trace_path_back(line: RouteLine, fixes: Sequence[Fix], projection: Projection) -> Path:
    """Return the longest path that ends at projection."""
    index, start_meters = len(fixes) - 1, projection.distance_meters
    while index > 0:
        earlier_fix, later_fix = fixes[index - 1], fixes[index]
        displacement_meters = measure_meters(earlier_fix, later_fix)
        max_advance_meters = min(compute_reach_meters(earlier_fix, later_fix), 3 * displacement_meters + 50)
        advances = [
            (abs(advance - displacement_meters) + earlier.offset_meters, advance)
            for earlier in line.find_projections(earlier_fix, _get_radius_meters(line))
            if displacement_meters / 2 <= (advance := start_meters - earlier.distance_meters) <= max_advance_meters
        ]
        if not advances:
            break
        index, start_meters = index - 1, start_meters - min(advances)[1]
    offset_meters = min(projection.offset_meters, MATCH_RADIUS_METERS)
    return Path(fixes[index:], start_meters, projection.distance_meters, offset_meters, is_from_first_stop=False)


def _get_radius_meters(line: RouteLine) -> float:
    return MATCH_RADIUS_METERS if line.is_real else STRAIGHT_LINE_RADIUS_METERS


def _compute_run_cost(vehicle_id: UUID, plan: TripPlan, path: Path) -> float | None:
    """Return how badly the plan's times and vehicle fit path, or None if they exclude it."""
    if plan.occurrence is None:
        return None if path.is_waiting else UNSCHEDULED_COST
    is_own_run = plan.occurrence.vehicle_id == vehicle_id
    is_other_vehicle_run = not is_own_run and plan.occurrence.vehicle_id is not None
    if path.is_waiting and is_other_vehicle_run:
        return None

    if path.is_waiting:
        max_early_seconds, max_late_seconds = MAX_LEAD_SECONDS, MAX_LATE_WAITING_SECONDS
    else:
        max_early_seconds = MAX_EARLY_DEPARTURE_SECONDS if path.is_from_first_stop else MAX_EARLY_SECONDS
        max_late_seconds = MAX_LAG_SECONDS if is_own_run else MAX_LATE_SECONDS
    delay_seconds = path.fixes[-1].timestamp - interpolate_planned_time(plan, path.end_meters)
    if not -max_early_seconds <= delay_seconds <= max_late_seconds:
        return None

    # A waiting vehicle is expected to be early.
    early_factor = 1 / EARLY_COST_FACTOR if path.is_waiting else EARLY_COST_FACTOR
    time_cost = max(delay_seconds, -delay_seconds * early_factor)
    return time_cost + (0 if is_own_run else OTHER_VEHICLE_RUN_COST if is_other_vehicle_run else UNASSIGNED_RUN_COST)


def _apply_claims(context: VehicleContext, start: Start, cost: float) -> tuple[float, Start]:
    """Adjust the choice for other trips on its run. An infinite cost excludes it."""
    plan, path = start
    if plan.run_key is None or plan.occurrence is None:
        return cost, start
    claims = context.find_claims(plan.run_key)
    is_completed = any(claim.is_completed for claim in claims)
    if not claims or (plan.occurrence.vehicle_id == context.vehicle_id and not is_completed):
        return cost, start
    if path.is_waiting or is_completed or plan.occurrence.vehicle_id is not None:
        return float("inf"), start
    if not any(claim.has_departed for claim in claims):
        return cost + CONTESTED_RUN_COST, start
    # Another vehicle is on the run, so this one is an extra.
    return cost + UNSCHEDULED_COST, Start(context.catalog.get_plan(plan.route.id) or plan, path)
