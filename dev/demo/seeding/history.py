"""Records past journeys as trips with traces and attendance, using the production trip matcher."""

from collections.abc import Iterator, Mapping
from datetime import UTC, datetime, time, timedelta
from itertools import takewhile
from math import ceil
from typing import NamedTuple

from dev.demo.scenario.definitions import ZONE, DemoVehicle, Disruption, Duty
from dev.demo.scenario.feed import BACKLOG_LEAD_SECONDS, find_current_journey, iterate_departures_backwards
from dev.demo.scenario.journeys import Departure, Journey, plan_journey
from dev.demo.scenario.scans import build_scans
from dev.demo.seeding.organizations import SeededOrganization
from waybell.fleet.movement import Fix
from waybell.fleet.timetable import get_timetable
from waybell.trips.models import Attendance, Trip
from waybell.trips.replay import build_past_trips

HISTORY_DURATION = timedelta(days=14)
# Every departure of today, and of this period, is recorded, so that no run appears as missed.
COMPLETE_HISTORY_DURATION = timedelta(hours=4)
# Earlier weekdays have one departure for each vehicle at these times.
PEAK_SECONDS = (7 * 3600, 15 * 3600)
DELAY_PROBABILITY = 0.06
BATCH_SIZE = 2000


class PastTrip(NamedTuple):
    journey: Journey
    trip: Trip


def list_past_departures(vehicle: DemoVehicle, now: datetime) -> list[Departure]:
    """Return the departures that the history contains, newest first."""
    if vehicle.duty is None:
        return []
    timestamp = int(now.timestamp())
    current_departure = find_current_journey(vehicle, vehicle.duty, timestamp).departure
    midnight = datetime.combine(now.astimezone(ZONE).date(), time.min, ZONE)
    complete_since = min(midnight, now - COMPLETE_HISTORY_DURATION).timestamp()
    first_date = (midnight - HISTORY_DURATION).date()
    peak_indexes = _get_peak_departure_indexes(vehicle.duty)
    departures = iterate_departures_backwards(vehicle, vehicle.duty, timestamp)
    return [
        departure
        for departure in takewhile(lambda departure: departure.service_date >= first_date, departures)
        if departure.planned_timestamp < current_departure.planned_timestamp
        and (
            departure.planned_timestamp >= complete_since
            or (departure.service_date.isoweekday() <= 5 and departure.departure_index in peak_indexes)
        )
    ]


def create_history(
    seeded: SeededOrganization, disruptions: Mapping[Departure, Disruption], now: datetime
) -> dict[Departure, PastTrip]:
    timetable = get_timetable(seeded.organization.id)
    past_trips = {}
    for definition, vehicle in seeded.vehicles.items():
        for departure in list_past_departures(definition, now):
            journey = plan_journey(departure, disruptions.get(departure) or _choose_delay(departure, now))
            (trip,) = build_past_trips(timetable, vehicle, _build_fixes(journey))
            past_trips[departure] = PastTrip(journey, trip)
    Trip.objects.bulk_create((item.trip for item in past_trips.values()), batch_size=BATCH_SIZE)
    attendance = (row for item in past_trips.values() for row in _build_attendance(item))
    Attendance.objects.bulk_create(attendance, batch_size=BATCH_SIZE)
    return past_trips


def _get_peak_departure_indexes(duty: Duty) -> set[int]:
    """Return the first departure of each peak, and as many after it as the duty has further routes."""
    indexes: set[int] = set()
    for peak_seconds in PEAK_SECONDS:
        first_index = ceil((peak_seconds / 60 - duty.first_departure_minutes) / duty.interval_minutes)
        indexes.update(range(first_index, first_index + len(duty.routes)))
    return indexes


def _choose_delay(departure: Departure, now: datetime) -> Disruption | None:
    is_late_today = departure.vehicle.is_always_late and departure.service_date == now.astimezone(ZONE).date()
    # A late journey today could still be under way when the vehicle's live journey starts.
    is_old = departure.planned_timestamp < (now - COMPLETE_HISTORY_DURATION).timestamp()
    is_late_by_chance = is_old and departure.create_random("delay").random() < DELAY_PROBABILITY
    return Disruption.DELAY if is_late_today or is_late_by_chance else None


def _build_fixes(journey: Journey) -> list[Fix]:
    """Return a fix at each keyframe from the first stop to the last, which keeps the corners in the trace."""
    timestamps = [journey.start_timestamp - BACKLOG_LEAD_SECONDS, *(item.timestamp for item in journey.keyframes)]
    unloading_end = next(timestamp for timestamp in timestamps if timestamp > journey.stop_timestamps[-1] + 1)
    return [Fix(*journey.get_sample(ceil(timestamp))) for timestamp in timestamps if timestamp <= unloading_end]


def _build_attendance(past_trip: PastTrip) -> Iterator[Attendance]:
    trip = past_trip.trip
    stops = trip.get_stops()
    for scan in build_scans(past_trip.journey):
        yield Attendance(
            organization_id=trip.organization_id,
            vehicle_id=trip.vehicle_id,
            vehicle_label=trip.vehicle_label,
            trip_id=trip.id,
            stop_id=stops[scan.stop_index].id,
            stop_index=scan.stop_index,
            stop_name=stops[scan.stop_index].name,
            student_ref=scan.student_ref,
            event=scan.event,
            at=datetime.fromtimestamp(scan.timestamp, UTC),
        )
