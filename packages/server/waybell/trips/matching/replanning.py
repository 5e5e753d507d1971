"""Moves a trip in progress to another plan: an edited route, or a variant that shares its stops."""

from bisect import bisect_right
from collections.abc import Sequence
from difflib import SequenceMatcher
from uuid import UUID

from waybell.trips.matching.following import MATCH_RADIUS_METERS
from waybell.trips.matching.plans import TripPlan
from waybell.trips.matching.starting import assign_plan
from waybell.trips.matching.state import TrackedTrip


def align_arrival_times(trip: TrackedTrip, previous_stop_ids: Sequence[UUID], plan: TripPlan) -> list[int | None]:
    """Return the trip's arrival times by the plan's stop indexes, up to the last passed stop that the plan has."""
    stop_ids = [stop.id for stop in plan.route.stops]
    matcher = SequenceMatcher(a=previous_stop_ids, b=stop_ids, autojunk=False)
    times = {
        block.b + offset: trip.arrival_times[block.a + offset]
        for block in matcher.get_matching_blocks()
        for offset in range(block.size)
        if block.a + offset < trip.next_stop_index
    }
    return [times.get(index) for index in range(max(times, default=-1) + 1)]


def replan_trip(trip: TrackedTrip, previous_stop_ids: Sequence[UUID], plan: TripPlan | None) -> None:
    """Make trip follow plan. With no plan, it keeps its stop times and continues as a trip without a route."""
    if plan is None:
        trip.route_id = trip.run_id = trip.service_date = None
        trip.line_checksum = trip.plan_checksum = 0
        return
    if plan.line.checksum != trip.line_checksum:
        _relocate_trip(trip, previous_stop_ids, plan)
    assign_plan(trip, plan)


def _relocate_trip(trip: TrackedTrip, previous_stop_ids: Sequence[UUID], plan: TripPlan) -> None:
    line = plan.line
    distance_meters = line.stop_distances[0]
    if trip.has_departed:
        arrival_times = align_arrival_times(trip, previous_stop_ids, plan) or [None]
        distance_meters = line.stop_distances[len(arrival_times) - 1]
        projections = line.find_projections(trip.matched_fix, MATCH_RADIUS_METERS)
        distances_ahead = (item.distance_meters for item in projections if item.distance_meters >= distance_meters)
        distance_meters = next(distances_ahead, distance_meters)
        # Stops that were added behind the vehicle are skipped.
        skipped_count = bisect_right(line.stop_distances, distance_meters) - len(arrival_times)
        trip.arrival_times = [*arrival_times, *[None] * skipped_count]
    trip.progress_meters = trip.checkpoint_meters = distance_meters
    trip.unconfirmed_arrivals.clear()


def is_plan_outdated(trip: TrackedTrip, plan: TripPlan | None) -> bool:
    """plan is what the catalog now has for the trip's route and run."""
    return trip.plan_checksum != (plan.checksum if plan else 0)
