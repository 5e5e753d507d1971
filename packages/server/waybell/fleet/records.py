"""Builds the API's records from table rows and the cached timetable, with a constant number of queries."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from waybell.fleet.calendar import Timetable
from waybell.fleet.models import Site, Stop, Vehicle, VehicleStatus
from waybell.fleet.models.live import get_vehicle_status
from waybell.fleet.plans import RunPlan, get_weekday
from waybell.fleet.stop_times import format_stop_time


class VehicleRecord(NamedTuple):
    id: UUID
    org_id: UUID
    plate: str
    label: str
    mode: str
    route_id: UUID | None
    route_ids: list[UUID]
    site_id: UUID | None
    status: VehicleStatus
    lat: float | None
    lng: float | None
    heading_deg: int
    speed_kmh: float
    last_update: datetime | None
    stopped_since: datetime | None
    current_trip_id: UUID | None
    driver_name: str | None
    driver_phone: str | None
    version: int


class RouteRecord(NamedTuple):
    id: UUID
    org_id: UUID
    name: str
    short_name: str
    color: str
    mode: str
    stop_ids: list[UUID]
    polyline: tuple[tuple[float, float], ...]
    run_count: int
    scans_boarding_only: bool


class StopRecord(NamedTuple):
    id: UUID
    org_id: UUID
    name: str
    lat: float
    lng: float
    kind: str
    route_ids: Sequence[UUID]


class SiteRecord(NamedTuple):
    id: UUID
    org_id: UUID
    name: str
    address: str
    lat: float | None
    lng: float | None
    vehicle_ids: list[UUID]


class ScheduleRecord(NamedTuple):
    id: str
    route_id: UUID
    stop_id: UUID
    planned_time: str
    days: list[int]
    run_id: UUID
    stop_index: int
    run_name: str
    vehicle_id: UUID | None


def build_vehicle_records(
    vehicles: QuerySet[Vehicle], organization_id: UUID, timetable: Timetable, now: datetime
) -> Iterator[VehicleRecord]:
    rows = vehicles.values_list(
        "id",
        "plate",
        "label",
        "mode",
        "site_id",
        "driver_name",
        "driver_phone",
        "state__lat",
        "state__lng",
        "state__heading_deg",
        "state__speed_kmh",
        "state__last_update",
        "state__stopped_since",
        "state__current_trip_id",
        "state__route_id",
        "state__version",
        named=True,
    )
    for row in rows:
        status = get_vehicle_status(row.state__last_update, row.state__speed_kmh, now)
        is_on_route = row.state__current_trip_id is not None and row.state__route_id in timetable.routes
        yield VehicleRecord(
            id=row.id,
            org_id=organization_id,
            plate=row.plate,
            label=row.label,
            mode=row.mode,
            route_id=row.state__route_id if is_on_route else timetable.get_default_route_id(row.id, now),
            route_ids=timetable.get_vehicle_route_ids(row.id, now),
            site_id=row.site_id,
            status=status,
            lat=row.state__lat,
            lng=row.state__lng,
            heading_deg=row.state__heading_deg,
            speed_kmh=0 if status == VehicleStatus.OFFLINE else row.state__speed_kmh,
            last_update=row.state__last_update,
            stopped_since=row.state__stopped_since,
            current_trip_id=row.state__current_trip_id,
            driver_name=row.driver_name or None,
            driver_phone=row.driver_phone or None,
            version=row.state__version,
        )


def build_route_records(organization_id: UUID, timetable: Timetable) -> Iterator[RouteRecord]:
    for route in timetable.routes.values():
        yield RouteRecord(
            id=route.id,
            org_id=organization_id,
            name=route.name,
            short_name=route.short_name,
            color=route.color,
            mode=route.mode,
            stop_ids=[stop.id for stop in route.stops],
            polyline=route.polyline,
            run_count=route.run_count,
            scans_boarding_only=route.scans_boarding_only,
        )


def build_stop_records(stops: QuerySet[Stop], organization_id: UUID, timetable: Timetable) -> Iterator[StopRecord]:
    for stop_id, name, lat, lng, kind in stops.values_list("id", "name", "lat", "lng", "kind"):
        yield StopRecord(stop_id, organization_id, name, lat, lng, kind, timetable.stop_route_ids.get(stop_id, ()))


def build_site_records(
    sites: QuerySet[Site], vehicles: QuerySet[Vehicle], organization_id: UUID
) -> Iterator[SiteRecord]:
    vehicle_ids_by_site = defaultdict(list)
    for vehicle_id, site_id in vehicles.values_list("id", "site_id"):
        vehicle_ids_by_site[site_id].append(vehicle_id)
    for site_id, name, address, lat, lng in sites.values_list("id", "name", "address", "lat", "lng"):
        yield SiteRecord(site_id, organization_id, name, address, lat, lng, vehicle_ids_by_site[site_id])


def build_schedule_records(route_id: UUID, timetable: Timetable) -> Iterator[ScheduleRecord]:
    """Yield one record for each stop of each run of the route, by departure time."""
    stops = timetable.routes[route_id].stops
    for run in timetable.runs.values():
        if run.route_id != route_id:
            continue
        days = _get_run_days(run)
        # A stop time has no row of its own. Its id is the run's id with stop_index as the last four digits.
        id_prefix = str(run.id)[:-4]
        for stop_index, (stop, stop_time) in enumerate(zip(stops, run.stop_times, strict=True)):
            yield ScheduleRecord(
                id=f"{id_prefix}{stop_index:04x}",
                route_id=route_id,
                stop_id=stop.id,
                planned_time=format_stop_time(stop_time),
                days=days,
                run_id=run.id,
                stop_index=stop_index,
                run_name=run.name,
                vehicle_id=run.vehicle_id,
            )


def _get_run_days(run: RunPlan) -> list[int]:
    """Return the run's weekdays. A run that has only single dates gets the weekdays of those dates."""
    return sorted(run.days or {get_weekday(day) for day in run.added_dates})
