"""Decides whether a vehicle's recent fixes are the start of a trip, and on which route and run."""

from bisect import bisect_right
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

import numpy as np

from waybell.fleet.movement import Fix
from waybell.trips.matching.following import (
    ARRIVAL_MARGIN_METERS,
    advance_to_distance,
    follow_route,
)
from waybell.trips.matching.line import measure_meters
from waybell.trips.matching.paths import Path, find_paths
from waybell.trips.matching.plans import MAX_LAG_SECONDS, MAX_LEAD_SECONDS, PlanCatalog, RunKey, TripPlan
from waybell.trips.matching.state import TrackedTrip

# Estimates the departure time between a fix at the first stop and the following fix.
DEPARTURE_METERS_PER_SECOND = 6
# A trip's trace begins with the last fix before its departure, unless that fix is older than this.
MAX_DEPARTURE_FIX_AGE_SECONDS = 120
# An earlier vehicle is driving empty to the start of its run.
MAX_EARLY_SECONDS = 10 * 60
MAX_EARLY_DEPARTURE_SECONDS = 15 * 60
MAX_EARLY_UNCONFIRMED_SECONDS = 3 * 60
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
    # True if the trip is complete and began at the first stop. One that joined later can have been an empty drive.
    is_completed: bool


@dataclass(frozen=True, slots=True)
class VehicleContext:
    vehicle_id: UUID
    catalog: PlanCatalog
    find_claims: Callable[[RunKey], Sequence[RunClaim]]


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
            paths[plan.route.id] = list(find_paths(plan.line, fixes, min_join_meters))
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
        started_at=max(path.fixes[0].timestamp, first_fix.timestamp - MAX_DEPARTURE_FIX_AGE_SECONDS),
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


def create_completed_claim(trip: TrackedTrip) -> RunClaim:
    return RunClaim(trip.id, has_departed=True, is_completed=trip.arrival_times[0] is not None)


def assign_plan(trip: TrackedTrip, plan: TripPlan) -> None:
    trip.route_id = plan.route.id
    trip.run_id, trip.service_date = plan.run_key or (None, None)
    trip.line_checksum, trip.plan_checksum = plan.line.checksum, plan.checksum


def interpolate_planned_time(plan: TripPlan, distance_meters: float) -> float:
    return float(np.interp(distance_meters, plan.line.stop_distances, plan.planned_times))


def _compute_run_cost(vehicle_id: UUID, plan: TripPlan, path: Path) -> float | None:
    """Return how badly the plan's times and vehicle fit path, or None if they exclude it."""
    if plan.occurrence is None:
        return UNSCHEDULED_COST if path.is_confirmed and not path.is_waiting else None
    is_own_run = plan.occurrence.vehicle_id == vehicle_id
    is_other_vehicle_run = not is_own_run and plan.occurrence.vehicle_id is not None
    if is_other_vehicle_run and (path.is_waiting or not path.is_confirmed):
        return None

    if path.is_waiting:
        max_early_seconds, max_late_seconds = MAX_LEAD_SECONDS, MAX_LATE_WAITING_SECONDS
    elif not path.is_confirmed:
        max_early_seconds, max_late_seconds = MAX_EARLY_UNCONFIRMED_SECONDS, MAX_LATE_WAITING_SECONDS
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
