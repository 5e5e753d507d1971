"""Decides whether a vehicle's recent fixes are the start of a trip, and on which route and run."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

import numpy as np

from waybell.fleet.movement import Fix
from waybell.trips.matching.paths import Path, find_paths
from waybell.trips.matching.plans import MAX_LAG_SECONDS, MAX_LEAD_SECONDS, PlanCatalog, RunKey, TripPlan
from waybell.trips.matching.state import MatcherState, TrackedTrip

# An earlier vehicle is driving empty to the start of its run.
MAX_EARLY_SECONDS = 10 * 60
MAX_EARLY_DEPARTURE_SECONDS = 15 * 60
MAX_EARLY_UNCONFIRMED_SECONDS = 3 * 60
# For taking another vehicle's run and for waiting. Otherwise a run can be as late as MAX_LAG_SECONDS.
MAX_LATE_SECONDS = 45 * 60
MAX_LATE_WAITING_SECONDS = 10 * 60
MAX_ON_TIME_DELAY_SECONDS = 4 * 60

# Costs are in seconds of lateness. Vehicles are late more often than early.
EARLY_COST_FACTOR = 2
OFFSET_COST_PER_METER = 5
MID_ROUTE_COST = 120
CONTESTED_RUN_COST = 300
# Favors the run that the vehicle has been waiting for when its departure is late.
AWAITED_RUN_BONUS = 600
UNASSIGNED_RUN_COST = 900
OTHER_VEHICLE_RUN_COST = 3600
UNSCHEDULED_COST = 7200


class RunClaim(NamedTuple):
    """An active or completed trip on a run."""

    trip_id: UUID
    vehicle_id: UUID | None
    has_departed: bool
    is_completed: bool = False
    is_from_first_stop: bool = False


@dataclass(frozen=True, slots=True)
class VehicleContext:
    vehicle_id: UUID
    catalog: PlanCatalog
    find_claims: Callable[[RunKey], Sequence[RunClaim]]


class Start(NamedTuple):
    plan: TripPlan
    path: Path


def find_start(
    context: VehicleContext, state: MatcherState, fixes: Sequence[Fix], min_join_meters: float
) -> Start | None:
    """Return the start with the lowest cost for fixes, of which the last is the current one.

    min_join_meters is the distance that the vehicle must have followed a route to join it after the first stop.
    """
    trip = state.trip
    awaited_run_key = (trip.run_id, trip.service_date) if trip and not trip.has_departed else None
    paths: dict[UUID, list[Path]] = {}
    choices: list[tuple[float, Start]] = []
    for plan in context.catalog.find_plans(context.vehicle_id, fixes[-1].timestamp):
        if plan.route.id not in paths:
            paths[plan.route.id] = list(find_paths(plan.line, fixes, min_join_meters))
        is_awaited = awaited_run_key is not None and plan.run_key == awaited_run_key
        for path in paths[plan.route.id]:
            cost = _compute_run_cost(context.vehicle_id, plan, path, is_awaited=is_awaited)
            if cost is None:
                continue
            cost += path.offset_meters * OFFSET_COST_PER_METER + (0 if path.is_from_first_stop else MID_ROUTE_COST)
            if choice := _apply_claims(context, Start(plan, path), cost):
                choices.append(choice)
    # Setting off is stronger evidence than standing near another route's first stop.
    starts = [start for _, start in sorted(choices, key=lambda choice: (choice[1].path.is_waiting, choice[0]))]
    return _keep_run_order(context.vehicle_id, starts, state.reporting_since) if starts else None


def _keep_run_order(vehicle_id: UUID, starts: Sequence[Start], reporting_since: float) -> Start:
    """Return the first of starts, unless the vehicle still has to drive an earlier run from there on another route.

    A late bus that serves several schools drives them in order, though the time then fits a later run better.
    """
    best_start = starts[0]
    route_ids = set()
    for plan, path in starts:
        run, best_run = plan.occurrence, best_start.plan.occurrence
        is_best_of_route = plan.route.id not in route_ids
        route_ids.add(plan.route.id)
        if not (is_best_of_route and run and best_run and run.vehicle_id == best_run.vehicle_id == vehicle_id):
            continue
        # Otherwise the vehicle can have driven the earlier run with its tracker off, and be on time for the later one.
        is_best_late = path.fixes[0].timestamp - best_run.start_timestamp > MAX_ON_TIME_DELAY_SECONDS
        is_undriven = reporting_since <= run.end_timestamp or is_best_late
        is_earlier = 0 < best_run.start_timestamp - run.start_timestamp <= MAX_LATE_SECONDS
        is_same_kind = path.is_from_first_stop and path.is_waiting == best_start.path.is_waiting
        if is_undriven and is_earlier and is_same_kind and path.is_confirmed:
            best_start = Start(plan, path)
    return best_start


def create_completed_claim(vehicle_id: UUID, trip: TrackedTrip) -> RunClaim:
    return RunClaim(
        trip.id, vehicle_id, has_departed=True, is_completed=True, is_from_first_stop=trip.arrival_times[0] is not None
    )


def _interpolate_planned_time(plan: TripPlan, distance_meters: float) -> float:
    return float(np.interp(distance_meters, plan.line.stop_distances, plan.planned_times))


def _compute_run_cost(vehicle_id: UUID, plan: TripPlan, path: Path, *, is_awaited: bool) -> float | None:
    """Return how badly the plan's times and vehicle fit path, or None if they exclude it."""
    if plan.occurrence is None:
        return UNSCHEDULED_COST if path.is_confirmed and not path.is_waiting else None
    is_own_run = plan.occurrence.vehicle_id == vehicle_id
    is_other_vehicle_run = not is_own_run and plan.occurrence.vehicle_id is not None
    if is_other_vehicle_run and (path.is_waiting or not path.is_confirmed):
        return None

    if path.is_waiting:
        max_early_seconds = MAX_LEAD_SECONDS
        max_late_seconds = MAX_LATE_SECONDS if is_awaited else MAX_LATE_WAITING_SECONDS
    elif not path.is_confirmed:
        max_early_seconds, max_late_seconds = MAX_EARLY_UNCONFIRMED_SECONDS, MAX_LATE_WAITING_SECONDS
    else:
        max_early_seconds = MAX_EARLY_DEPARTURE_SECONDS if path.is_from_first_stop else MAX_EARLY_SECONDS
        max_late_seconds = MAX_LATE_SECONDS if is_other_vehicle_run else MAX_LAG_SECONDS
    delay_seconds = path.fixes[-1].timestamp - _interpolate_planned_time(plan, path.end_meters)
    if not -max_early_seconds <= delay_seconds <= max_late_seconds:
        return None

    if path.is_waiting and is_awaited:
        return -AWAITED_RUN_BONUS
    # A waiting vehicle is expected to be early.
    early_factor = 1 / EARLY_COST_FACTOR if path.is_waiting else EARLY_COST_FACTOR
    time_cost = max(delay_seconds, -delay_seconds * early_factor) - (AWAITED_RUN_BONUS if is_awaited else 0)
    return time_cost + (0 if is_own_run else OTHER_VEHICLE_RUN_COST if is_other_vehicle_run else UNASSIGNED_RUN_COST)


def _apply_claims(context: VehicleContext, start: Start, cost: float) -> tuple[float, Start] | None:
    """Adjust the choice for other trips on its run. Return None if they exclude it."""
    plan, path = start
    if plan.run_key is None or plan.occurrence is None:
        return cost, start
    claims = context.find_claims(plan.run_key)
    # A trip that joined in mid-route can have been the empty drive to the first stop.
    completing_vehicle_ids = {
        claim.vehicle_id
        for claim in claims
        if claim.is_completed and (claim.is_from_first_stop or not path.is_from_first_stop)
    }
    if not claims or (plan.occurrence.vehicle_id == context.vehicle_id and not completing_vehicle_ids):
        return cost, start
    if path.is_waiting or context.vehicle_id in completing_vehicle_ids or plan.occurrence.vehicle_id is not None:
        return None
    if not any(claim.has_departed for claim in claims):
        return cost + CONTESTED_RUN_COST, start
    # Another vehicle has taken the run, so this one is an extra.
    return cost + UNSCHEDULED_COST, Start(context.catalog.get_plan(plan.route.id) or plan, path)
