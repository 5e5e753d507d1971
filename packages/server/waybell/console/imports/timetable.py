"""Writes the runs of a timetable sheet, with their routes. Records that the sheet does not mention are kept."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from itertools import cycle, islice
from uuid import UUID

from waybell.accounts.models import Organization
from waybell.console.imports.cells import format_days, format_time
from waybell.console.imports.report import Action, Change, ImportReport, Problem
from waybell.console.imports.spreadsheet import Row
from waybell.console.imports.text import get_match_key
from waybell.console.imports.timetable_sheet import (
    FIRST_DATE,
    LAST_DATE,
    ROUTE,
    RUN,
    VEHICLE,
    SheetRun,
    TimetableReader,
)
from waybell.fleet.models import ROUTE_COLORS, Route, RouteStop, ScheduledRun
from waybell.fleet.models.limits import MAX_NAME_LENGTH

RUN_FIELD_NAMES = ["route", "vehicle", "stop_times", "days", "start_date", "end_date"]
OPTIONAL_COLUMNS_BY_FIELD_NAME = {"vehicle": VEHICLE, "start_date": FIRST_DATE, "end_date": LAST_DATE}
BATCH_SIZE = 2_000
# A route's badge is the number in its name, such as 12 in "Route 12 North".
SHORT_NAME_PATTERN = re.compile(r"\b[A-Z]?\d{1,4}[A-Z]?\b")


@dataclass(eq=False)
class KnownRoute:
    route: Route
    stop_ids: list[UUID] = field(default_factory=list)
    runs: list[ScheduledRun] = field(default_factory=list)
    is_claimed: bool = False


def import_timetable(organization: Organization, rows: list[Row]) -> ImportReport:
    report = ImportReport()
    sheet_runs = TimetableReader(organization, report).read_runs(rows)
    if not report.errors:
        TimetableWriter(organization, report).write_runs(sheet_runs)
    return report


class TimetableWriter:
    """A route has one stop sequence, so a sheet's route whose runs differ in their stops becomes several routes.

    The first keeps the name, and each other one is named "Route (Run)". Together they are the name's variants.
    """

    def __init__(self, organization: Organization, report: ImportReport) -> None:
        self.organization = organization
        self.report = report
        self.known_routes = _load_routes(organization)
        self.colors = islice(cycle(ROUTE_COLORS), len(self.known_routes), None)
        self.new_routes: list[Route] = []
        self.route_stops: list[RouteStop] = []
        self.changed_runs: list[ScheduledRun] = []

    def write_runs(self, sheet_runs: list[SheetRun]) -> None:
        sequences_by_name: dict[str, dict[tuple[UUID, ...], list[SheetRun]]] = defaultdict(dict)
        for run in sheet_runs:
            stop_ids = tuple(stop.id for stop in run.stops)
            sequences_by_name[get_match_key(run.route_name)].setdefault(stop_ids, []).append(run)
        variants_by_name = _group_variants(self.known_routes, sheet_names=set(sequences_by_name))
        for name, sequences in sequences_by_name.items():
            self._plan_route(variants_by_name[name], sequences)

        Route.objects.bulk_create(self.new_routes, batch_size=BATCH_SIZE)
        RouteStop.objects.filter(route__in={route_stop.route_id for route_stop in self.route_stops}).delete()
        RouteStop.objects.bulk_create(self.route_stops, batch_size=BATCH_SIZE)
        ScheduledRun.objects.bulk_create(
            self.changed_runs, BATCH_SIZE, update_conflicts=True, unique_fields=["id"], update_fields=RUN_FIELD_NAMES
        )

    def _plan_route(self, variants: list[KnownRoute], sequences: dict[tuple[UUID, ...], list[SheetRun]]) -> None:
        runs_by_name = defaultdict(list)
        for variant in variants:
            for run in variant.runs:
                runs_by_name[get_match_key(run.name)].append(run)
        sheet_run_names = {get_match_key(run.name) for runs in sequences.values() for run in runs}
        unchanged_variants = {}
        for stop_ids, sheet_runs in sequences.items():
            matches = [variant for variant in variants if tuple(variant.stop_ids) == stop_ids]
            if matches:
                unchanged_variants[stop_ids] = max(matches, key=lambda variant: _count_shared_runs(variant, sheet_runs))
                unchanged_variants[stop_ids].is_claimed = True

        for stop_ids, sheet_runs in sequences.items():
            variant = unchanged_variants.get(stop_ids) or self._plan_stops(variants, sheet_runs, sheet_run_names)
            for sheet_run in sheet_runs:
                existing_runs = runs_by_name[get_match_key(sheet_run.name)]
                own_runs = [run for run in existing_runs if run.route_id == variant.route.id]
                self._plan_run(sheet_run, variant.route, own_runs or existing_runs, stop_ids not in unchanged_variants)

    def _plan_stops(self, variants: list[KnownRoute], runs: list[SheetRun], sheet_run_names: set[str]) -> KnownRoute:
        """Give the runs' stops to a variant whose runs are all in the sheet, or else to a new variant."""
        replaceable_variants = [
            variant
            for variant in variants
            if not variant.is_claimed
            and all(get_match_key(run.name) in sheet_run_names for run in variant.runs)
            and (not variant.runs or _count_shared_runs(variant, runs))
        ]
        if replaceable_variants:
            variant = replaceable_variants[0]
            if variant.route.has_real_line:
                self._add_warning(
                    runs[0], f"The stops of “{variant.route.name}” change. Check that its line still fits."
                )
        else:
            variant = KnownRoute(self._build_route(runs[0], is_variant=bool(variants)))
            variants.append(variant)
        variant.is_claimed = True
        self.route_stops += [
            RouteStop(route=variant.route, stop=stop, index=index) for index, stop in enumerate(runs[0].stops)
        ]
        return variant

    def _build_route(self, run: SheetRun, *, is_variant: bool) -> Route:
        name = _get_variant_name(run.route_name, run.name) if is_variant else run.route_name
        if is_variant:
            self._add_warning(run, f"This run has other stops than the route's other runs, so its route is “{name}”.")
        vehicle = run.attributes.get("vehicle")
        short_name_match = SHORT_NAME_PATTERN.search(run.route_name)
        route = Route(
            organization=self.organization,
            name=name,
            short_name=short_name_match[0] if short_name_match else "",
            color=next(self.colors),
            mode=vehicle.mode if vehicle else self.organization.modes[-1],
        )
        self.new_routes.append(route)
        return route

    def _plan_run(self, sheet_run: SheetRun, route: Route, matches: list[ScheduledRun], has_new_stops: bool) -> None:
        if len(matches) > 1:
            message = "Several runs of this route have this name. Rename them first."
            self.report.errors.append(Problem(sheet_run.row_number, RUN.name, message))
            return
        run = matches[0] if matches else ScheduledRun(organization=self.organization, name=sheet_run.name)
        attributes = {"route_id": route.id, **sheet_run.attributes}
        is_changed = has_new_stops or any(getattr(run, name) != value for name, value in attributes.items())
        for name, value in attributes.items():
            if value is None and (previous_value := getattr(run, name)) is not None:
                column_name = OPTIONAL_COLUMNS_BY_FIELD_NAME[name].name
                self.report.add_removal_warning(sheet_run.row_number, column_name, str(previous_value))
            setattr(run, name, value)
        if run.start_date and run.end_date and run.end_date < run.start_date:
            self.report.errors.append(Problem(sheet_run.row_number, LAST_DATE.name, "This is before the first date."))
            return
        if is_changed:
            self.changed_runs.append(run)
        action = (Action.UPDATE if is_changed else Action.KEEP) if matches else Action.CREATE
        self.report.changes.append(
            Change(sheet_run.row_number, action, f"{route.name}: {run.name}", _describe_run(run))
        )

    def _add_warning(self, run: SheetRun, message: str) -> None:
        self.report.warnings.append(Problem(run.row_number, ROUTE.name, message))


def _load_routes(organization: Organization) -> list[KnownRoute]:
    known_routes = {route.id: KnownRoute(route) for route in Route.objects.filter(organization=organization)}
    for route_id, stop_id in RouteStop.objects.filter(route__in=known_routes).values_list("route_id", "stop_id"):
        known_routes[route_id].stop_ids.append(stop_id)
    for run in ScheduledRun.objects.filter(route__in=known_routes).select_related("vehicle"):
        known_routes[run.route_id].runs.append(run)
    return list(known_routes.values())


def _group_variants(known_routes: list[KnownRoute], sheet_names: set[str]) -> dict[str, list[KnownRoute]]:
    variants_by_name = defaultdict(list)
    for known_route in known_routes:
        name = get_match_key(known_route.route.name)
        if name not in sheet_names:
            suffixes = (get_match_key(_get_variant_name("", run.name)) for run in known_route.runs)
            name = next((name.removesuffix(suffix).strip() for suffix in suffixes if name.endswith(suffix)), name)
        variants_by_name[name].append(known_route)
    return variants_by_name


def _get_variant_name(route_name: str, run_name: str) -> str:
    return f"{route_name} ({run_name})"[:MAX_NAME_LENGTH]


def _count_shared_runs(variant: KnownRoute, sheet_runs: list[SheetRun]) -> int:
    return len({get_match_key(run.name) for run in variant.runs} & {get_match_key(run.name) for run in sheet_runs})


def _describe_run(run: ScheduledRun) -> str:
    times = f"{format_time(run.stop_times[0])}–{format_time(run.stop_times[-1])}"
    vehicle = run.vehicle.label if run.vehicle else "no vehicle"
    return " · ".join([f"{len(run.stop_times)} stops", times, format_days(run.days), vehicle])
