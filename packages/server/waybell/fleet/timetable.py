"""Loads an organization's Timetable, and caches it in the process until its version changes."""

from collections import Counter, defaultdict
from collections.abc import Callable, Collection, Iterable, Mapping, Sequence
from datetime import date, time
from functools import cache
from threading import Lock
from typing import Any
from uuid import UUID

from waybell.accounts.models import Organization
from waybell.fleet.calendar import Timetable
from waybell.fleet.models import (
    Holiday,
    Route,
    RouteStop,
    RunAssignment,
    ScheduledRun,
    ServiceException,
    ServiceExceptionKind,
    TimetableVersion,
    Vehicle,
)
from waybell.fleet.plans import ExceptionPlan, RoutePlan, RunPlan, StopPlan
from waybell.fleet.stop_times import MAX_STOP_TIME_SECONDS

_timetables: dict[UUID, Timetable] = {}
_load_locks: dict[UUID, Lock] = {}


def get_timetable(organization_id: UUID) -> Timetable:
    return get_timetables([organization_id])[organization_id]


def get_timetables(organization_ids: Collection[UUID]) -> dict[UUID, Timetable]:
    """Return the timetables by organization id, with one query if none of them has changed."""
    # The version is read before the data, so a concurrent change causes a reload on the next call.
    versions = dict(
        TimetableVersion.objects.filter(organization_id__in=organization_ids).values_list("organization_id", "version")
    )
    timetables = {}
    for organization_id in organization_ids:
        version = versions.get(organization_id) or invalidate_timetable(organization_id)
        timetable = _timetables.get(organization_id)
        if timetable is None or timetable.version != version:
            timetable = _refresh_timetable(organization_id, version)
        timetables[organization_id] = timetable
    return timetables


def invalidate_timetable(organization_id: UUID) -> UUID:
    """Replace the organization's timetable version, and return the new one."""
    row = TimetableVersion(organization_id=organization_id)
    TimetableVersion.objects.bulk_create(
        [row], update_conflicts=True, unique_fields=["organization"], update_fields=["version"]
    )
    return row.version


def _refresh_timetable(organization_id: UUID, version: UUID) -> Timetable:
    """After an edit every open app refetches at once, so one thread loads and the others wait for its result."""
    with _load_locks.setdefault(organization_id, Lock()):
        timetable = _timetables.get(organization_id)
        if timetable is None or timetable.version != version:
            timetable = _timetables[organization_id] = _load_timetable(organization_id, version)
        return timetable


def _load_timetable(organization_id: UUID, version: UUID) -> Timetable:
    stops_by_route = _load_route_stops(organization_id)
    runs = _load_runs(organization_id, stops_by_route)
    vehicle_route_ids = _load_vehicle_route_ids(organization_id, runs.values())
    holidays = Holiday.objects.filter(organization_id=organization_id)
    assignments = RunAssignment.objects.filter(organization_id=organization_id).values_list(
        "run_id", "date", "vehicle_id"
    )
    return Timetable(
        version=version,
        zone=Organization.objects.get(id=organization_id).zone,
        routes=_load_routes(organization_id, stops_by_route, runs.values(), vehicle_route_ids),
        runs=runs,
        vehicle_route_ids=vehicle_route_ids,
        holidays=[(holiday.date, holiday.end_date or holiday.date) for holiday in holidays],
        exceptions=_load_exceptions(organization_id),
        assignments={(run_id, day): vehicle_id for run_id, day, vehicle_id in assignments},
    )


def _load_route_stops(organization_id: UUID) -> dict[UUID, list[StopPlan]]:
    stops_by_route = defaultdict(list)
    rows = RouteStop.objects.filter(route__organization_id=organization_id).values_list(
        "route_id", "stop_id", "stop__name", "stop__lat", "stop__lng"
    )
    for route_id, stop_id, name, lat, lng in rows:
        stops_by_route[route_id].append(StopPlan(stop_id, name, lat, lng))
    return stops_by_route


def _load_runs(organization_id: UUID, stops_by_route: Mapping[UUID, Sequence[StopPlan]]) -> dict[UUID, RunPlan]:
    # Runs with the same calendar share its sets.
    get_shared_set: Callable[[tuple[Any, ...]], frozenset[Any]] = cache(frozenset)
    rows = (
        ScheduledRun.objects.filter(organization_id=organization_id)
        .order_by("stop_times", "id")
        .values_list(named=True)
    )
    return {
        row.id: RunPlan(
            id=row.id,
            route_id=row.route_id,
            name=row.name,
            vehicle_id=row.vehicle_id,
            stop_times=tuple(row.stop_times),
            days=get_shared_set(tuple(row.days)),
            start_date=row.start_date,
            end_date=row.end_date,
            added_dates=get_shared_set(tuple(row.added_dates)),
            removed_dates=get_shared_set(tuple(row.removed_dates)),
            runs_on_holidays=row.runs_on_holidays,
        )
        for row in rows
        # The lengths can differ if an edit commits between this query and the one for the stops.
        if 0 < len(row.stop_times) == len(stops_by_route.get(row.route_id, ()))
    }


def _load_vehicle_route_ids(organization_id: UUID, runs: Iterable[RunPlan]) -> dict[UUID, list[UUID]]:
    assigned_pairs = (
        Vehicle.routes.through.objects.filter(vehicle__organization_id=organization_id)
        .order_by("id")
        .values_list("vehicle_id", "route_id")
    )
    run_pairs = ((run.vehicle_id, run.route_id) for run in runs if run.vehicle_id is not None)
    vehicle_route_ids: dict[UUID, list[UUID]] = {}
    for vehicle_id, route_id in dict.fromkeys([*assigned_pairs, *run_pairs]):
        vehicle_route_ids.setdefault(vehicle_id, []).append(route_id)
    return vehicle_route_ids


def _load_routes(
    organization_id: UUID,
    stops_by_route: Mapping[UUID, Sequence[StopPlan]],
    runs: Iterable[RunPlan],
    vehicle_route_ids: Mapping[UUID, Sequence[UUID]],
) -> dict[UUID, RoutePlan]:
    run_counts = Counter(run.route_id for run in runs)
    vehicle_ids_by_route = defaultdict(list)
    for vehicle_id, route_ids in vehicle_route_ids.items():
        for route_id in route_ids:
            vehicle_ids_by_route[route_id].append(vehicle_id)

    routes = {}
    for route in Route.objects.filter(organization_id=organization_id):
        stops = tuple(stops_by_route.get(route.id, ()))
        routes[route.id] = RoutePlan(
            id=route.id,
            name=route.name,
            short_name=route.short_name,
            color=route.color,
            mode=route.mode,
            stops=stops,
            polyline=tuple((lat, lng) for lat, lng in route.polyline or [(stop.lat, stop.lng) for stop in stops]),
            has_real_line=route.has_real_line,
            scans_boarding_only=route.scans_boarding_only,
            vehicle_ids=tuple(vehicle_ids_by_route[route.id]),
            run_count=run_counts[route.id],
        )
    return routes


def _load_exceptions(organization_id: UUID) -> dict[date, list[ExceptionPlan]]:
    route_ids = defaultdict(set)
    for exception_id, route_id in ServiceException.routes.through.objects.filter(
        serviceexception__organization_id=organization_id
    ).values_list("serviceexception_id", "route_id"):
        route_ids[exception_id].add(route_id)

    exceptions: dict[date, list[ExceptionPlan]] = {}
    for exception in ServiceException.objects.filter(organization_id=organization_id):
        is_cancellation = exception.kind == ServiceExceptionKind.CANCEL
        first_departure = _get_seconds(exception.departures_from, default=0)
        last_departure = _get_seconds(exception.departures_until, default=MAX_STOP_TIME_SECONDS)
        exceptions.setdefault(exception.date, []).append(
            ExceptionPlan(
                route_ids=frozenset(route_ids[exception.id]),
                departure_range=range(first_departure, last_departure + 1),
                is_cancellation=is_cancellation,
                delay_seconds=0 if is_cancellation else exception.delay_minutes * 60,
            )
        )
    return exceptions


def _get_seconds(value: time | None, *, default: int) -> int:
    return default if value is None else value.hour * 3600 + value.minute * 60 + value.second
