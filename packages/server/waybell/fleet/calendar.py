"""Expands an organization's runs into dated occurrences, without database access."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from functools import cached_property
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from waybell.fleet.plans import ExceptionPlan, RoutePlan, RunOccurrence, RunPlan

NOON_SECONDS = 12 * 3600
# A vehicle's next run is searched for on this many dates after today.
NEXT_RUN_SEARCH_DAYS = 7
MAX_CACHED_SERVICE_DAYS = 32


def get_service_origin(service_date: date, zone: ZoneInfo) -> int:
    """Return the Unix time that stop times count from.

    It is 12 hours before noon and not midnight, so that 08:00 is 08:00 local time on the dates
    when daylight saving starts and ends.
    """
    return int(datetime.combine(service_date, time(12), zone).timestamp()) - NOON_SECONDS


class DefaultRoute(NamedTuple):
    """A result of get_default_route_id, which every position needs, and the Unix times between which it holds."""

    route_id: UUID | None
    valid_from: float
    valid_until: float


class ServiceDay:
    """The occurrences of one service date. Every list is ordered by start time."""

    def __init__(self, occurrences: Sequence[RunOccurrence]) -> None:
        self.occurrences = sorted(occurrences, key=lambda occurrence: occurrence.start_timestamp)
        self.by_run = {occurrence.run.id: occurrence for occurrence in occurrences}
        self.by_route: dict[UUID, list[RunOccurrence]] = {}
        self.by_vehicle: dict[UUID, list[RunOccurrence]] = {}
        for occurrence in self.occurrences:
            self.by_route.setdefault(occurrence.run.route_id, []).append(occurrence)
            if occurrence.vehicle_id is not None:
                self.by_vehicle.setdefault(occurrence.vehicle_id, []).append(occurrence)


@dataclass(eq=False)
class Timetable:
    """A snapshot of one organization's routes and calendar. Threads share it: do not modify it."""

    version: UUID
    zone: ZoneInfo
    routes: Mapping[UUID, RoutePlan]
    runs: Mapping[UUID, RunPlan]
    # By vehicle id: its routes in assignment order, then the other routes of its runs.
    vehicle_route_ids: Mapping[UUID, Sequence[UUID]]
    # Inclusive ranges of dates.
    holidays: Sequence[tuple[date, date]]
    exceptions: Mapping[date, Sequence[ExceptionPlan]]
    # The substitute vehicle's id, by run id and service date.
    assignments: Mapping[tuple[UUID, date], UUID]
    _service_days: dict[date, ServiceDay] = field(default_factory=dict, init=False, repr=False)
    _default_routes: dict[UUID, DefaultRoute] = field(default_factory=dict, init=False, repr=False)

    @cached_property
    def stop_route_ids(self) -> Mapping[UUID, Sequence[UUID]]:
        """The ids of the routes that serve each stop, by stop id."""
        route_ids: dict[UUID, list[UUID]] = {}
        for route in self.routes.values():
            for stop_id in {stop.id for stop in route.stops}:
                route_ids.setdefault(stop_id, []).append(route.id)
        return route_ids

    @cached_property
    def _scheduled_vehicle_ids(self) -> set[UUID | None]:
        return {*(run.vehicle_id for run in self.runs.values()), *self.assignments.values()}

    @cached_property
    def _substitute_vehicle_ids(self) -> set[UUID]:
        return set(self.assignments.values())

    def get_service_date(self, now: datetime) -> date:
        return now.astimezone(self.zone).date()

    def get_occurrences(self, service_date: date) -> Sequence[RunOccurrence]:
        """Return the occurrences of service_date by start time, including cancelled ones."""
        return self._get_service_day(service_date).occurrences

    def get_occurrence(self, run_id: UUID, service_date: date) -> RunOccurrence | None:
        return self._get_service_day(service_date).by_run.get(run_id)

    def find_occurrences(
        self,
        start: datetime,
        end: datetime,
        *,
        route_id: UUID | None = None,
        vehicle_id: UUID | None = None,
    ) -> list[RunOccurrence]:
        """Return the occurrences that overlap start..end by start time, including cancelled ones."""
        start_timestamp, end_timestamp = start.timestamp(), end.timestamp()
        matches: list[RunOccurrence] = []
        # A run can end on the date after its service date, or be moved to the date before it.
        first_date = self.get_service_date(start) - timedelta(days=1)
        last_date = self.get_service_date(end) + timedelta(days=1)
        for service_day in self._iterate_service_days(first_date, last_date):
            if vehicle_id is not None:
                candidates = service_day.by_vehicle.get(vehicle_id, [])
            elif route_id is not None:
                candidates = service_day.by_route.get(route_id, [])
            else:
                candidates = service_day.occurrences
            matches.extend(
                occurrence
                for occurrence in candidates
                if occurrence.start_timestamp <= end_timestamp
                and occurrence.end_timestamp >= start_timestamp
                and route_id in (None, occurrence.run.route_id)
            )
        return sorted(matches, key=lambda occurrence: occurrence.start_timestamp)

    def find_next_occurrence(self, vehicle_id: UUID, now: datetime) -> RunOccurrence | None:
        """Return the vehicle's first occurrence that is not cancelled and ends after now."""
        if vehicle_id not in self._scheduled_vehicle_ids:
            return None
        today, timestamp = self.get_service_date(now), now.timestamp()
        for service_day in self._iterate_service_days(
            today - timedelta(days=1), today + timedelta(days=NEXT_RUN_SEARCH_DAYS)
        ):
            for occurrence in service_day.by_vehicle.get(vehicle_id, ()):
                if occurrence.end_timestamp > timestamp and not occurrence.is_cancelled:
                    return occurrence
        return None

    def get_vehicle_route_ids(self, vehicle_id: UUID, now: datetime) -> list[UUID]:
        """Return the vehicle's assigned routes, then those on which it substitutes today."""
        route_ids = list(self.vehicle_route_ids.get(vehicle_id, ()))
        if self.assignments and vehicle_id in self._substitute_vehicle_ids:
            today = self.get_service_date(now)
            midnight = datetime.combine(today, time.min, self.zone).timestamp()
            for service_day in self._iterate_service_days(today - timedelta(days=1), today):
                for occurrence in service_day.by_vehicle.get(vehicle_id, ()):
                    route_id = occurrence.run.route_id
                    if route_id not in route_ids and occurrence.end_timestamp >= midnight:
                        route_ids.append(route_id)
        return route_ids

    def get_default_route_id(self, vehicle_id: UUID, now: datetime) -> UUID | None:
        """Return the route of the vehicle's next run, or else its first assigned route."""
        timestamp = now.timestamp()
        cached = self._default_routes.get(vehicle_id)
        if cached is None or not cached.valid_from <= timestamp < cached.valid_until:
            if occurrence := self.find_next_occurrence(vehicle_id, now):
                cached = DefaultRoute(occurrence.run.route_id, timestamp, occurrence.end_timestamp)
            else:
                # The search for the next run reaches one more date at midnight.
                midnight = datetime.combine(self.get_service_date(now) + timedelta(days=1), time.min, self.zone)
                first_route_id = next(iter(self.vehicle_route_ids.get(vehicle_id, ())), None)
                cached = DefaultRoute(first_route_id, timestamp, midnight.timestamp())
            self._default_routes[vehicle_id] = cached
        return cached.route_id

    def _iterate_service_days(self, first_date: date, last_date: date) -> Iterator[ServiceDay]:
        for ordinal in range(first_date.toordinal(), last_date.toordinal() + 1):
            yield self._get_service_day(date.fromordinal(ordinal))

    def _get_service_day(self, service_date: date) -> ServiceDay:
        service_day = self._service_days.get(service_date)
        if service_day is None:
            if len(self._service_days) >= MAX_CACHED_SERVICE_DAYS:
                self._service_days.clear()
            service_day = ServiceDay(list(self._expand_runs(service_date)))
            self._service_days[service_date] = service_day
        return service_day

    def _expand_runs(self, service_date: date) -> Iterator[RunOccurrence]:
        origin = get_service_origin(service_date, self.zone)
        is_holiday = any(first <= service_date <= last for first, last in self.holidays)
        day_exceptions = self.exceptions.get(service_date, ())
        for run in self.runs.values():
            if not run.operates_on(service_date, is_holiday=is_holiday):
                continue
            exceptions = [exception for exception in day_exceptions if exception.applies_to(run)]
            # Delays are not added up: the largest shift in either direction applies.
            delay_seconds = max((item.delay_seconds for item in exceptions), key=abs, default=0)
            yield RunOccurrence(
                run=run,
                service_date=service_date,
                vehicle_id=self.assignments.get((run.id, service_date), run.vehicle_id),
                is_cancelled=any(exception.is_cancellation for exception in exceptions),
                origin_timestamp=origin + delay_seconds,
            )
