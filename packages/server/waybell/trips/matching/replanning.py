"""Moves a trip in progress to another plan: an edited route, or a variant that shares its stops."""

from bisect import bisect_right
from collections.abc import Sequence
from difflib import SequenceMatcher

from waybell.fleet.plans import StopPlan
from waybell.trips.matching.creation import assign_plan
from waybell.trips.matching.following import MATCH_RADIUS_METERS, advance_to_distance
from waybell.trips.matching.line import measure_meters
from waybell.trips.matching.plans import TripPlan
from waybell.trips.matching.starting import Start
from waybell.trips.matching.state import TrackedTrip

# Two routes can have separate records of the same stop.
SAME_STOP_METERS = 30


def align_arrival_times(trip: TrackedTrip, previous_stops: Sequence[StopPlan], plan: TripPlan) -> list[int | None]:
    """Return the trip's arrival times by the plan's stop indexes, up to the last passed stop that the plan has."""
    stop_ids = [stop.id for stop in plan.route.stops]
    previous_stop_ids = [_find_equivalent_stop(stop, plan.route.stops).id for stop in previous_stops]
    matcher = SequenceMatcher(a=previous_stop_ids, b=stop_ids, autojunk=False)
    times = {
        block.b + offset: trip.arrival_times[block.a + offset]
        for block in matcher.get_matching_blocks()
        for offset in range(block.size)
        if block.a + offset < trip.next_stop_index
    }
    return [times.get(index) for index in range(max(times, default=-1) + 1)]


def replan_trip(trip: TrackedTrip, previous_stops: Sequence[StopPlan], plan: TripPlan | None) -> None:
    """Make trip follow plan. With no plan, it keeps its stop times and continues as a trip without a route."""
    if plan is None:
        trip.route_id = trip.run_id = trip.service_date = None
        trip.line_checksum = trip.plan_checksum = 0
        return
    if plan.line.checksum != trip.line_checksum:
        _relocate_trip(trip, previous_stops, plan)
    assign_plan(trip, plan)


def is_continuation(trip: TrackedTrip, plan: TripPlan, start: Start) -> bool:
    """Return whether start lies ahead on the trip's route, or on a route that has most of its visited stops."""
    shared_times = align_arrival_times(trip, plan.route.stops, start.plan)
    shared_count, visit_count = (
        sum(time is not None for time in times) for times in (shared_times, trip.arrival_times)
    )
    is_variant = start.plan.route.id == plan.route.id or shared_count > visit_count / 2
    if start.path.is_from_first_stop or not is_variant:
        return False
    return start.path.end_meters > start.plan.line.stop_distances[max(0, len(shared_times) - 1)]


def continue_on_path(trip: TrackedTrip, plan: TripPlan, start: Start) -> None:
    """Move trip to the end of the path of start, for which is_continuation is true."""
    line, path = start.plan.line, start.path
    if start.plan.route.id != plan.route.id:
        replan_trip(trip, plan.route.stops, start.plan)
    if line.is_real and path.end_meters > trip.progress_meters:
        advance_to_distance(trip, line, path.fixes[0], path.start_meters, is_detour=True)
        advance_to_distance(trip, line, path.fixes[-1], path.end_meters, is_detour=False)


def _find_equivalent_stop(stop: StopPlan, candidates: Sequence[StopPlan]) -> StopPlan:
    if any(candidate.id == stop.id for candidate in candidates):
        return stop
    return next((item for item in candidates if measure_meters(item, stop) <= SAME_STOP_METERS), stop)


def _relocate_trip(trip: TrackedTrip, previous_stops: Sequence[StopPlan], plan: TripPlan) -> None:
    line = plan.line
    distance_meters = line.stop_distances[0]
    if trip.has_departed:
        arrival_times = align_arrival_times(trip, previous_stops, plan) or [None]
        distance_meters = line.stop_distances[len(arrival_times) - 1]
        projections = line.find_projections(trip.matched_fix, MATCH_RADIUS_METERS)
        distances_ahead = (item.distance_meters for item in projections if item.distance_meters >= distance_meters)
        distance_meters = next(distances_ahead, distance_meters)
        # Stops that were added behind the vehicle are skipped.
        skipped_count = bisect_right(line.stop_distances, distance_meters) - len(arrival_times)
        trip.arrival_times = [*arrival_times, *[None] * skipped_count]
    trip.progress_meters = trip.checkpoint_meters = distance_meters
    trip.unconfirmed_arrivals.clear()
    trip.possible_arrivals.clear()


def is_plan_outdated(trip: TrackedTrip, plan: TripPlan | None) -> bool:
    """plan is what the catalog now has for the trip's route and run."""
    return trip.plan_checksum != (plan.checksum if plan else 0)
