"""Arrival estimates and delays. Times are Unix seconds, and nothing here does I/O or reads a clock."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from waybell.fleet.movement import Fix
from waybell.trips.matching.plans import TripPlan
from waybell.trips.matching.state import TrackedTrip

SegmentKey = tuple[UUID, UUID]
# [time of the arrival, travel time in seconds] pairs.
Samples = Sequence[Sequence[int]]

DAY_SECONDS = 24 * 3600
TIMETABLE_WEIGHT = 1.0
TIME_OF_DAY_SCALE_SECONDS = 2 * 3600
EARLY_BIAS = 0.9


def get_segment_key(plan: TripPlan, stop_index: int) -> SegmentKey:
    """Return the key of the segment that ends at stop_index."""
    return plan.route.stops[stop_index - 1].id, plan.route.stops[stop_index].id


def estimate_segment_seconds(plan: TripPlan, stop_index: int, samples: Samples, timestamp: float) -> float | None:
    """Return the expected travel time to stop_index from the stop before it, or None if nothing is known."""
    total_weight = total_seconds = 0.0
    if plan.timetable_seconds:
        total_weight, total_seconds = TIMETABLE_WEIGHT, TIMETABLE_WEIGHT * plan.timetable_seconds[stop_index - 1]
    for arrival_time, travel_seconds in samples:
        time_of_day_gap = (timestamp - arrival_time + DAY_SECONDS / 2) % DAY_SECONDS - DAY_SECONDS / 2
        weight = 1 / (1 + (time_of_day_gap / TIME_OF_DAY_SCALE_SECONDS) ** 2)
        total_weight += weight
        total_seconds += weight * travel_seconds
    return total_seconds / total_weight if total_weight else None


def estimate_next_arrival(trip: TrackedTrip, plan: TripPlan, timestamp: float) -> float | None:
    """Return the arrival time at the next stop, for a vehicle that was last seen at timestamp."""
    if not trip.has_departed:
        return max([timestamp, *plan.planned_times[:1]])
    if trip.segment_seconds is None:
        return None
    return timestamp + EARLY_BIAS * (1 - _get_segment_fraction(trip, plan)) * trip.segment_seconds


def estimate_arrivals(
    trip: TrackedTrip, plan: TripPlan, histories: Mapping[SegmentKey, Samples], timestamp: float
) -> dict[int, int]:
    """Return arrival times by stop index, from the next stop up to the first segment of which nothing is known."""
    arrival_time = estimate_next_arrival(trip, plan, timestamp)
    if arrival_time is None:
        return {}
    arrival_times = {trip.next_stop_index: round(arrival_time)}
    for index in range(trip.next_stop_index + 1, len(plan.route.stops)):
        seconds = estimate_segment_seconds(plan, index, histories.get(get_segment_key(plan, index), ()), timestamp)
        if seconds is None:
            break
        arrival_time += EARLY_BIAS * seconds
        arrival_times[index] = round(arrival_time)
    return arrival_times


def compute_delay_seconds(trip: TrackedTrip, plan: TripPlan, timestamp: float) -> int | None:
    """Return how much later than planned the vehicle is at its place on the route. Waiting to depart is not early."""
    if not plan.planned_times:
        return None
    if not trip.has_departed:
        return max(0, round(timestamp - plan.planned_times[0]))
    if trip.next_stop_index == len(plan.planned_times):
        return round((trip.arrival_times[-1] or timestamp) - plan.planned_times[-1])
    start_time, end_time = plan.planned_times[trip.next_stop_index - 1 : trip.next_stop_index + 1]
    return round(timestamp - start_time - _get_segment_fraction(trip, plan) * (end_time - start_time))


def update_estimates(trip: TrackedTrip, plan: TripPlan | None, last_fix: Fix) -> None:
    """Set the trip's next stop, the arrival time there, and its delay."""
    if plan is None or trip.next_stop_index == len(plan.route.stops):
        trip.next_stop_id = trip.eta_next_stop = trip.delay_seconds = None
        return
    arrival_time = estimate_next_arrival(trip, plan, last_fix.timestamp)
    trip.next_stop_id = plan.route.stops[trip.next_stop_index].id
    trip.eta_next_stop = None if arrival_time is None else round(arrival_time)
    trip.delay_seconds = compute_delay_seconds(trip, plan, last_fix.timestamp)


def _get_segment_fraction(trip: TrackedTrip, plan: TripPlan) -> float:
    start_meters, end_meters = plan.line.stop_distances[trip.next_stop_index - 1 : trip.next_stop_index + 1]
    if end_meters <= start_meters:
        return 1
    return min(1, max(0, (trip.progress_meters - start_meters) / (end_meters - start_meters)))
