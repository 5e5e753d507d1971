"""Stores a feed in an organization, in one transaction."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar
from uuid import UUID, uuid4
from zlib import crc32

from django.db.models import Model
from django.utils.text import Truncator

from waybell.accounts.models import Organization
from waybell.fleet.gtfs.feed import Feed, FeedRoute, FeedRun
from waybell.fleet.gtfs.patterns import Pattern, PatternKey, build_patterns
from waybell.fleet.gtfs.reader import read_feed
from waybell.fleet.gtfs.tables import GtfsError
from waybell.fleet.locks import lock_imports
from waybell.fleet.models import ROUTE_COLORS, Mode, Route, RouteStop, ScheduledRun, Stop
from waybell.fleet.models.limits import MAX_NAME_LENGTH, MAX_SHORT_NAME_LENGTH
from waybell.fleet.publishing import batch_fleet_changes
from waybell.fleet.stop_times import format_stop_time

ModelT = TypeVar("ModelT", bound=Model)

BATCH_SIZE = 500
# Feeds use these for "no color", and either is invisible on one of the map's themes.
UNUSABLE_COLORS = ("", "#000000", "#FFFFFF")
RUN_FIELDS = ("route", "name", "stop_times", "days", "start_date", "end_date", "added_dates", "removed_dates")


@dataclass(frozen=True)
class ImportSummary:
    stop_count: int
    route_count: int
    run_count: int
    deleted_route_count: int
    deleted_run_count: int
    warnings: list[str]


def import_gtfs(*, organization: Organization, path: Path | str, mode: str | None = None) -> ImportSummary:
    """Import the feed in a directory or a zip file. Raises GtfsError, and then changes nothing."""
    return store_feed(organization=organization, feed=read_feed(Path(path)), mode=mode)


def store_feed(*, organization: Organization, feed: Feed, mode: str | None = None) -> ImportSummary:
    """Create or update the feed's stops, routes and runs. mode applies to new routes.

    Within each GTFS route of the feed, imported runs and stop sequences that it no longer has are deleted.
    """
    mode = mode or organization.modes[0]
    if mode not in organization.modes:
        raise GtfsError(f"{organization.name} does not have {Mode(mode).label} mode.")
    if feed.time_zone != organization.time_zone:
        raise GtfsError(
            f"The feed's times are in {feed.time_zone}, but {organization.name} is in {organization.time_zone}. "
            "Change the organization's time zone, or agency_timezone in agency.txt."
        )
    patterns = build_patterns(feed)
    with batch_fleet_changes(organization.id):
        lock_imports(organization.id)
        stop_ids = _store_stops(organization, feed)
        route_ids = _store_routes(organization, patterns, stop_ids, mode)
        _store_runs(organization, patterns, route_ids)
        deleted_route_count, deleted_run_count = _delete_obsolete_records(organization, feed, route_ids)
    return ImportSummary(
        len(stop_ids), len(patterns), len(feed.runs), deleted_route_count, deleted_run_count, feed.warnings
    )


def _store_stops(organization: Organization, feed: Feed) -> dict[str, UUID]:
    """Return the ids of the stops by GTFS stop_id."""
    existing_ids = dict(Stop.objects.filter(organization=organization).values_list("external_id", "id"))
    stops = [
        Stop(
            id=existing_ids.get(stop.id) or uuid4(),
            organization=organization,
            external_id=stop.id,
            name=_truncate_name(stop.name),
            lat=stop.lat,
            lng=stop.lng,
        )
        for stop in feed.stops.values()
    ]
    _upsert_records(Stop, stops, ("name", "lat", "lng"))
    return {stop.external_id: stop.id for stop in stops}


def _store_routes(
    organization: Organization, patterns: Sequence[Pattern], stop_ids: Mapping[str, UUID], mode: str
) -> dict[PatternKey, UUID]:
    existing_routes = _load_imported_routes(organization)
    routes, new_route_stops = {}, []
    for pattern in patterns:
        route = existing_routes.get(pattern.key)
        if route is None:
            route = Route(organization=organization, external_id=pattern.route.id, mode=mode)
            route.color = ROUTE_COLORS[crc32(pattern.route.id.encode()) % len(ROUTE_COLORS)]
            new_route_stops += [
                RouteStop(route=route, stop_id=stop_ids[stop_id], index=index)
                for index, stop_id in enumerate(pattern.stop_ids)
            ]
        route.name = _truncate_name(pattern.name)
        route.short_name = _get_short_name(pattern.route)
        route.polyline = pattern.polyline or route.polyline
        if pattern.route.color not in UNUSABLE_COLORS:
            route.color = pattern.route.color
        routes[pattern.key] = route
    _upsert_records(Route, list(routes.values()), ("name", "short_name", "color", "polyline"))
    RouteStop.objects.bulk_create(new_route_stops, batch_size=BATCH_SIZE)
    return {key: route.id for key, route in routes.items()}


def _load_imported_routes(organization: Organization) -> dict[PatternKey, Route]:
    routes = Route.objects.filter(organization=organization).exclude(external_id="")
    stop_ids_by_route = defaultdict(list)
    for route_id, stop_id in RouteStop.objects.filter(route__in=routes).values_list("route_id", "stop__external_id"):
        stop_ids_by_route[route_id].append(stop_id)
    return {(route.external_id, tuple(stop_ids_by_route[route.id])): route for route in routes}


def _store_runs(organization: Organization, patterns: Sequence[Pattern], route_ids: Mapping[PatternKey, UUID]) -> None:
    existing_ids = dict(ScheduledRun.objects.filter(organization=organization).values_list("external_id", "id"))
    runs = [
        ScheduledRun(
            id=existing_ids.get(run.id) or uuid4(),
            organization=organization,
            external_id=run.id,
            route_id=route_ids[pattern.key],
            name=_truncate_name(_get_run_name(run)),
            stop_times=run.stop_times,
            days=run.service.days,
            start_date=run.service.start_date,
            end_date=run.service.end_date,
            added_dates=sorted(run.service.added_dates),
            removed_dates=sorted(run.service.removed_dates),
        )
        for pattern in patterns
        for run in pattern.runs
    ]
    _upsert_records(ScheduledRun, runs, RUN_FIELDS)


def _delete_obsolete_records(
    organization: Organization, feed: Feed, route_ids: Mapping[PatternKey, UUID]
) -> tuple[int, int]:
    """Return the numbers of deleted routes and runs. Runs that were not imported stay, and so do their routes."""
    routes = Route.objects.filter(organization=organization, external_id__in={run.route.id for run in feed.runs})
    imported_runs = ScheduledRun.objects.filter(route__in=routes).exclude(external_id="")
    obsolete_run_ids = set(imported_runs.values_list("external_id", flat=True)) - {run.id for run in feed.runs}
    imported_runs.filter(external_id__in=obsolete_run_ids).delete()
    _, deleted_counts = routes.filter(runs=None).exclude(id__in=route_ids.values()).delete()
    return deleted_counts.get(Route._meta.label, 0), len(obsolete_run_ids)


def _upsert_records(model: type[ModelT], records: Sequence[ModelT], update_fields: Sequence[str]) -> None:
    model._default_manager.bulk_create(
        records, batch_size=BATCH_SIZE, update_conflicts=True, unique_fields=["id"], update_fields=update_fields
    )


def _get_short_name(route: FeedRoute) -> str:
    """A short name that is too long for a badge is dropped, because a truncated one can name another route."""
    return route.short_name if len(route.short_name) <= MAX_SHORT_NAME_LENGTH else ""


def _get_run_name(run: FeedRun) -> str:
    return run.short_name or f"{format_stop_time(run.stop_times[0])} departure"


def _truncate_name(name: str) -> str:
    return Truncator(name).chars(MAX_NAME_LENGTH)
