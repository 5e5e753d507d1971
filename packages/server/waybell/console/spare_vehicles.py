"""Transfers one vehicle's work for the rest of the day to another."""

from dataclasses import dataclass
from datetime import datetime, time

from django.db import transaction

from waybell.fleet.calendar import Timetable
from waybell.fleet.models import RunAssignment, Vehicle
from waybell.fleet.plans import RunOccurrence
from waybell.fleet.publishing import publish_timetable_change
from waybell.fleet.timetable import get_timetable
from waybell.trips.models import Trip, TripState
from waybell.trips.services import transfer_active_trip


class ReplacementError(Exception):
    """The spare cannot take over. The message is shown to the user."""


@dataclass(frozen=True)
class Replacement:
    run_count: int
    has_moved_trip: bool


@transaction.atomic
def replace_vehicle(*, vehicle: Vehicle, spare: Vehicle, now: datetime) -> Replacement:
    """Give spare the active trip and today's remaining runs of vehicle. Later dates are unchanged."""
    if spare == vehicle:
        raise ReplacementError("Choose two different vehicles.")
    if not spare.device_id:
        raise ReplacementError(f"{spare} has no device ID, so it cannot be tracked. Add one on its page first.")
    if trip := spare.trips.filter(state=TripState.ACTIVE, has_departed=True).exclude(route=None).first():
        raise ReplacementError(f"{spare} is on a trip on {trip.route_name}. Choose another spare.")
    occurrences = _find_remaining_occurrences(vehicle, now)
    _check_availability(spare, occurrences, now)

    trip = transfer_active_trip(from_vehicle=vehicle, to_vehicle=spare, now=now)
    if trip is None and not occurrences:
        raise ReplacementError(f"{vehicle} has no trip under way and no more runs today.")
    RunAssignment.objects.bulk_create(
        [
            RunAssignment(
                organization_id=spare.organization_id, run_id=item.run.id, date=item.service_date, vehicle=spare
            )
            for item in occurrences
        ],
        update_conflicts=True,
        unique_fields=["run", "date"],
        update_fields=["vehicle"],
    )
    publish_timetable_change(spare.organization_id)
    return Replacement(run_count=len(occurrences), has_moved_trip=trip is not None)


def _find_remaining_occurrences(vehicle: Vehicle, now: datetime) -> list[RunOccurrence]:
    """Return the run that vehicle is on, even if it is overdue, and today's runs that are not over or completed."""
    timetable = get_timetable(vehicle.organization_id)
    today = timetable.get_service_date(now)
    day_start, day_end = (datetime.combine(today, limit, timetable.zone) for limit in (time.min, time.max))
    # A day's last run can start after midnight.
    occurrences = {
        (item.run.id, item.service_date): item
        for item in [*timetable.find_occurrences(day_start, day_end), *timetable.get_occurrences(today)]
        if _is_run_of_vehicle(item, vehicle, timetable) and not item.is_cancelled
    }
    trips = Trip.objects.filter(
        run__in={run_id for run_id, _ in occurrences}, service_date__in={date for _, date in occurrences}
    )
    # An occurrence can have several trips, such as a cancelled one and the one that followed it.
    states = set(trips.values_list("run", "service_date", "state"))
    return [
        item
        for key, item in occurrences.items()
        if (*key, TripState.ACTIVE) in states or (item.end_at > now and (*key, TripState.COMPLETED) not in states)
    ]


def _is_run_of_vehicle(occurrence: RunOccurrence, vehicle: Vehicle, timetable: Timetable) -> bool:
    """A run without a vehicle of its own falls to the only vehicle of its route."""
    if occurrence.vehicle_id is None:
        return timetable.routes[occurrence.run.route_id].vehicle_ids == (vehicle.id,)
    return occurrence.vehicle_id == vehicle.id


def _check_availability(spare: Vehicle, occurrences: list[RunOccurrence], now: datetime) -> None:
    for own in _find_remaining_occurrences(spare, now):
        for other in occurrences:
            if own.start_at < other.end_at and other.start_at < own.end_at:
                raise ReplacementError(
                    f"{spare} has its own run “{own.run.name}” at the same time as “{other.run.name}”. "
                    "Choose another spare."
                )
