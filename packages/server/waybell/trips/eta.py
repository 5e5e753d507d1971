"""Arrival estimates and delays, as described in docs/eta.md. Times are Unix seconds, and nothing here does I/O."""

from collections.abc import Mapping, Sequence
from statistics import median_high
from uuid import UUID

from waybell.fleet.movement import Fix
from waybell.trips.matching.line import is_moving, measure_meters
from waybell.trips.matching.plans import TripPlan
from waybell.trips.matching.state import TrackedTrip

SegmentKey = tuple[UUID, UUID]
# [time of the arrival, travel time in seconds] pairs.
Samples = Sequence[Sequence[int]]

DAY_SECONDS = 24 * 3600
# The timetable counts as this many samples.
TIMETABLE_WEIGHT = 2
# A sample whose time of day differs by this much counts half.
HALF_WEIGHT_SECONDS = 2 * 3600
# A sample counts as at most this multiple of the median plus this margin, so a breakdown is not learned.
MAX_SAMPLE_RATIO = 2
MAX_SAMPLE_MARGIN_SECONDS = 30
# Drivers make up for lateness and slow down when early, by this fraction at this delay or more.
RECOVERY_FRACTION = 0.05
FULL_RECOVERY_DELAY_SECONDS = 300
# Estimates are deliberately early, because riders miss a bus that arrives before its estimate.
LEAD_FRACTION = 0.1
MAX_LEAD_SECONDS = 120
# Travel times include standing at stops and lights, of which a moving vehicle has less ahead.
MOVING_LEAD_FRACTION = 0.2
MAX_MOVING_LEAD_SECONDS = 12
# The straight-line speed of a spare vehicle on its way to the route.
APPROACH_METERS_PER_SECOND = 7


def get_segment_key(plan: TripPlan, stop_index: int) -> SegmentKey:
    """Return the key of the segment that ends at stop_index."""
    return plan.route.stops[stop_index - 1].id, plan.route.stops[stop_index].id


def estimate_segment_seconds(plan: TripPlan, stop_index: int, samples: Samples, timestamp: float) -> float | None:
    """Return the expected travel time to stop_index from the stop before it, or None if nothing is known."""
    planned_seconds = plan.timetable_seconds[stop_index - 1 : stop_index]
    if not samples:
        return planned_seconds[0] if planned_seconds else None
    median_seconds = median_high([*planned_seconds, *(sample[1] for sample in samples)])
    max_seconds = MAX_SAMPLE_RATIO * median_seconds + MAX_SAMPLE_MARGIN_SECONDS
    total_weight: float = TIMETABLE_WEIGHT * len(planned_seconds)
    total_seconds = TIMETABLE_WEIGHT * sum(planned_seconds)
    for arrival_time, travel_seconds in samples:
        time_of_day_gap = (timestamp - arrival_time + DAY_SECONDS / 2) % DAY_SECONDS - DAY_SECONDS / 2
        weight = 1 / (1 + (time_of_day_gap / HALF_WEIGHT_SECONDS) ** 2)
        total_weight += weight
        total_seconds += weight * min(travel_seconds, max_seconds)
    return total_seconds / total_weight


def update_estimates(trip: TrackedTrip, plan: TripPlan | None, last_fix: Fix) -> None:
    """Set the trip's next stop, the arrival time there, and its delay."""
    if plan is None or trip.next_stop_index == len(plan.route.stops):
        trip.next_stop_id = trip.eta_next_stop = trip.delay_seconds = None
        return
    trip.next_stop_id = plan.route.stops[trip.next_stop_index].id
    trip.delay_seconds = compute_delay_seconds(trip, plan, last_fix.timestamp)
    travel_seconds = _compute_seconds_to_next_stop(trip, plan)
    trip.eta_next_stop = (
        None
        if travel_seconds is None
        else _compute_arrival_time(trip, plan, last_fix, trip.next_stop_index, travel_seconds)
    )


def estimate_arrivals(
    trip: TrackedTrip, plan: TripPlan, last_fix: Fix, histories: Mapping[SegmentKey, Samples]
) -> dict[int, int]:
    """Return arrival times by stop index, from the next stop up to the first segment of which nothing is known."""
    travel_seconds = _compute_seconds_to_next_stop(trip, plan)
    if travel_seconds is None or trip.next_stop_index == len(plan.route.stops):
        return {}
    arrival_times = {
        trip.next_stop_index: _compute_arrival_time(trip, plan, last_fix, trip.next_stop_index, travel_seconds)
    }
    for index in range(trip.next_stop_index + 1, len(plan.route.stops)):
        samples = histories.get(get_segment_key(plan, index), ())
        segment_seconds = estimate_segment_seconds(plan, index, samples, last_fix.timestamp)
        if segment_seconds is None:
            break
        travel_seconds += segment_seconds
        arrival_time = _compute_arrival_time(trip, plan, last_fix, index, travel_seconds)
        arrival_times[index] = max(arrival_time, arrival_times[index - 1])
    return arrival_times


def compute_delay_seconds(trip: TrackedTrip, plan: TripPlan, timestamp: float) -> int | None:
    """Return timestamp minus the planned time at the trip's progress. A vehicle that waits to depart is not early."""
    if not plan.planned_times:
        return None
    if not trip.has_departed:
        return max(0, round(timestamp - plan.planned_times[0]))
    if trip.next_stop_index == len(plan.planned_times):
        return round((trip.arrival_times[-1] or timestamp) - plan.planned_times[-1])
    start_time, end_time = plan.planned_times[trip.next_stop_index - 1 : trip.next_stop_index + 1]
    return round(timestamp - start_time - _compute_segment_fraction(trip, plan) * (end_time - start_time))


def _compute_seconds_to_next_stop(trip: TrackedTrip, plan: TripPlan) -> float | None:
    if not trip.has_departed or trip.next_stop_index == len(plan.route.stops):
        return 0
    if trip.segment_seconds is None:
        return None
    return (1 - _compute_segment_fraction(trip, plan)) * trip.segment_seconds


def _compute_arrival_time(
    trip: TrackedTrip, plan: TripPlan, last_fix: Fix, stop_index: int, travel_seconds: float
) -> int:
    """travel_seconds is the expected time to stop_index from where the vehicle last matched the route."""
    start_time = last_fix.timestamp
    if not trip.has_departed:
        start_time = max([start_time, *plan.planned_times[:1]])
    elif trip.is_awaiting_vehicle:
        start_time += measure_meters(last_fix, trip.matched_fix) / APPROACH_METERS_PER_SECOND
    elif trip.matched_fix != last_fix:
        stop = plan.route.stops[stop_index]
        meters_before = measure_meters(trip.matched_fix, stop)
        # On a detour, the part of the straight distance that has been covered counts as driven.
        travel_seconds *= min(1, measure_meters(last_fix, stop) / meters_before) if meters_before else 1
    lateness = max(-1, min(1, (trip.delay_seconds or 0) / FULL_RECOVERY_DELAY_SECONDS))
    travel_seconds *= 1 - RECOVERY_FRACTION * lateness
    lead_seconds = min(LEAD_FRACTION * travel_seconds, MAX_LEAD_SECONDS)
    if trip.has_departed and is_moving(last_fix):
        lead_seconds += min(MOVING_LEAD_FRACTION * travel_seconds, MAX_MOVING_LEAD_SECONDS)
    return round(start_time + travel_seconds - lead_seconds)


def _compute_segment_fraction(trip: TrackedTrip, plan: TripPlan) -> float:
    start_meters, end_meters = plan.line.stop_distances[trip.next_stop_index - 1 : trip.next_stop_index + 1]
    if end_meters <= start_meters:
        return 1
    return min(1, max(0, (trip.progress_meters - start_meters) / (end_meters - start_meters)))
