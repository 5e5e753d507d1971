"""Chooses the trip and the stop of a card scan. Times are Unix seconds, and nothing here does I/O."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

import numpy as np

from waybell.fleet.movement import Fix
from waybell.fleet.plans import StopPlan
from waybell.trips.matching.line import measure_meters
from waybell.trips.models import AttendanceEvent

# Students board this long before a trip departs, and alight this long after it ends.
BOARDING_LEAD_SECONDS = 30 * 60
ALIGHTING_LAG_SECONDS = 20 * 60
# A fix that is farther from a scan in time does not locate it.
MAX_FIX_AGE_SECONDS = 150


class ScanTrip(NamedTuple):
    id: UUID
    stops: Sequence[StopPlan]
    arrival_times: Sequence[int | None]
    start_time: float
    end_time: float  # Infinite while the trip is active.
    has_departed: bool

    @property
    def departure_time(self) -> float:
        if not self.has_departed:
            return float("inf")
        return max(self.start_time, (self.arrival_times[0] if self.arrival_times else None) or 0)

    @property
    def arrival_time(self) -> float:
        """Infinite if the vehicle has not reached the last stop."""
        has_passed_all = self.stops and len(self.arrival_times) == len(self.stops)
        return (self.arrival_times[-1] if has_passed_all else None) or float("inf")


def choose_trip(trips: Sequence[ScanTrip], timestamp: float, event: str) -> ScanTrip | None:
    """Return the trip that is under way at timestamp, or else the one that the scan ends or begins.

    trips are in time order. A boarding never joins an ended trip: the student would appear to be left on board.
    """
    current_trip = next((trip for trip in reversed(trips) if trip.departure_time <= timestamp <= trip.end_time), None)
    # A trip ends with the first fix after its arrival, and by then students can have boarded for the next one.
    if current_trip and (event == AttendanceEvent.ALIGHTED or timestamp < current_trip.arrival_time):
        return current_trip
    if event == AttendanceEvent.ALIGHTED:
        for trip in reversed(trips):
            if trip.has_departed and 0 < timestamp - trip.end_time <= ALIGHTING_LAG_SECONDS:
                return trip
    # A trip that ended without departing is the last resort.
    for trip in sorted(trips, key=lambda item: item.end_time < item.departure_time):
        last_time = min(trip.departure_time, trip.end_time + BOARDING_LEAD_SECONDS)
        if trip.start_time - BOARDING_LEAD_SECONDS <= timestamp < last_time:
            return trip
    return current_trip


def choose_stop(trip: ScanTrip, timestamp: float, fixes: Sequence[Fix]) -> int | None:
    """Return the index of the stop before or after timestamp: the nearer one in distance, or else in time."""
    visits = [(index, time) for index, time in enumerate(trip.arrival_times) if time is not None]
    earlier_visits = [visit for visit in visits if visit[1] <= timestamp][-1:]
    later_visits = [visit for visit in visits if visit[1] > timestamp][:1]
    indexes = [index for index, _ in earlier_visits + later_visits]
    if not later_visits and len(trip.arrival_times) < len(trip.stops):
        indexes.append(len(trip.arrival_times))

    location = _interpolate_location(fixes, timestamp)
    if location is not None:
        return min(indexes, key=lambda index: measure_meters(location, trip.stops[index]), default=None)
    if earlier_visits or later_visits:
        return min(earlier_visits + later_visits, key=lambda visit: abs(visit[1] - timestamp))[0]
    return next(iter(indexes), None)


def _interpolate_location(fixes: Sequence[Fix], timestamp: float) -> Fix | None:
    near_fixes = [fix for fix in fixes if abs(fix.timestamp - timestamp) <= MAX_FIX_AGE_SECONDS]
    if not near_fixes:
        return None
    timestamps, lats, lngs, _, _ = zip(*near_fixes, strict=True)
    lat, lng = np.interp(timestamp, timestamps, lats), np.interp(timestamp, timestamps, lngs)
    return Fix(timestamp, float(lat), float(lng), speed_kmh=0, heading_deg=0)
