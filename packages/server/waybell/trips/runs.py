"""One vehicle's runs of today."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from waybell.fleet.calendar import Timetable
from waybell.fleet.models import Vehicle
from waybell.fleet.plans import RunOccurrence
from waybell.fleet.timetable import get_timetable
from waybell.trips.matching.plans import get_day_range
from waybell.trips.models import Trip, TripState
from waybell.trips.serializers import RunState


class VehicleRunStop(NamedTuple):
    stop_id: UUID
    stop_index: int
    planned_at: datetime


@dataclass(slots=True)
class VehicleRun:
    run_id: UUID
    run_name: str
    route_id: UUID
    service_date: date
    planned_start_at: datetime
    planned_end_at: datetime
    state: RunState
    trip_id: UUID | None
    stops: list[VehicleRunStop]


def find_vehicle_runs(vehicle: Vehicle, now: datetime) -> list[VehicleRun]:
    """Return the runs that the vehicle is assigned to or has driven today, and its next run if none is upcoming."""
    timetable = get_timetable(vehicle.organization_id)
    day_start, day_end = get_day_range(timetable, timetable.get_service_date(now))
    occurrences = {
        (item.run.id, item.service_date): item
        for item in timetable.find_occurrences(day_start, day_end, vehicle_id=vehicle.id)
    }
    is_assigned = Q(run_id__in=[run_id for run_id, _ in occurrences], service_date__in={day for _, day in occurrences})
    is_driven = Q(vehicle=vehicle, run__isnull=False, started_at__gte=day_start - timedelta(days=1)) & (
        Q(state=TripState.ACTIVE) | Q(ended_at__gte=day_start)
    )
    trips = {}
    for trip in Trip.objects.filter(is_assigned | is_driven).defer("stops", "trace").order_by("started_at"):
        if trip.run_id and trip.service_date:
            key = (trip.run_id, trip.service_date)
            trips[key] = trip
            if trip.vehicle_id == vehicle.id and (occurrence := timetable.get_occurrence(*key)):
                occurrences[key] = occurrence

    runs = [_build_run(timetable, occurrence, trips.get(key), now) for key, occurrence in occurrences.items()]
    if not any(run.state == RunState.UPCOMING for run in runs):
        latest_end = max([day_end, *(run.planned_end_at for run in runs)])
        if next_occurrence := timetable.find_next_occurrence(vehicle.id, latest_end):
            runs.append(_build_run(timetable, next_occurrence, None, now))
    return sorted(runs, key=lambda run: run.planned_start_at)


def _build_run(timetable: Timetable, occurrence: RunOccurrence, trip: Trip | None, now: datetime) -> VehicleRun:
    if trip is not None:
        state = RunState(trip.state)
    elif occurrence.is_cancelled:
        state = RunState.CANCELLED
    else:
        state = RunState.MISSED if now > occurrence.end_at else RunState.UPCOMING
    stops = timetable.routes[occurrence.run.route_id].stops
    return VehicleRun(
        run_id=occurrence.run.id,
        run_name=occurrence.run.name,
        route_id=occurrence.run.route_id,
        service_date=occurrence.service_date,
        planned_start_at=occurrence.start_at,
        planned_end_at=occurrence.end_at,
        state=state,
        trip_id=trip.id if trip else None,
        stops=[VehicleRunStop(stops[index].id, index, at) for index, at in enumerate(occurrence.get_planned_times())],
    )
