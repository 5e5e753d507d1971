"""The routes and runs that a vehicle's trip can follow, derived from a Timetable."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from itertools import pairwise
from statistics import median
from uuid import UUID
from zlib import crc32

from waybell.fleet.calendar import Timetable
from waybell.fleet.movement import Fix
from waybell.fleet.plans import RoutePlan, RunOccurrence, StopPlan
from waybell.trips.matching.line import RouteLine
from waybell.trips.matching.state import TrackedTrip

# A run is not considered earlier than this before its departure, or later than this after its end.
MAX_LEAD_SECONDS = 20 * 60
MAX_LAG_SECONDS = 90 * 60
# The candidate plans of a route are cached for periods of this length.
PERIOD_SECONDS = 15 * 60
MAX_CACHE_SIZE = 50_000
# A vehicle that is this near to one of its routes, or to one of its runs in time, is driving to or from a run.
DEADHEAD_METERS = 1000
DEADHEAD_SECONDS = 45 * 60

RunKey = tuple[UUID, date]


@dataclass(frozen=True, slots=True)
class TripPlan:
    """A route, and one dated run of it unless the trip is unscheduled."""

    route: RoutePlan
    line: RouteLine
    occurrence: RunOccurrence | None
    # Unix times for each stop. Empty without an occurrence.
    planned_times: list[int]
    # The timetable's travel time from each stop to the following one. Empty if the route has no runs.
    timetable_seconds: list[float]
    checksum: int

    @property
    def run_key(self) -> RunKey | None:
        return (self.occurrence.run.id, self.occurrence.service_date) if self.occurrence else None


class PlanCatalog:
    """Builds the plans of one Timetable on demand, and caches them."""

    def __init__(self, timetable: Timetable) -> None:
        self.timetable = timetable
        self._lines: dict[UUID, RouteLine] = {}
        self._plans: dict[tuple[UUID, UUID | None, date | None], TripPlan] = {}
        self._scheduled_plans: dict[tuple[UUID, int], list[TripPlan]] = {}
        self._operating_route_ids: dict[date, set[UUID]] = {}

    def get_plan(self, route_id: UUID, run_id: UUID | None = None, service_date: date | None = None) -> TripPlan | None:
        """Return None if the route is deleted or too short, and an unscheduled plan if the run does not operate."""
        key = (route_id, run_id, service_date)
        plan = self._plans.get(key)
        if plan is None:
            route = self.timetable.routes.get(route_id)
            if route is None or len(route.stops) < 2:
                return None
            if len(self._plans) >= MAX_CACHE_SIZE:
                self._plans.clear()
            occurrence = self.timetable.get_occurrence(run_id, service_date) if run_id and service_date else None
            is_same_route = occurrence is not None and occurrence.run.route_id == route_id
            plan = self._plans[key] = self._build_plan(route, occurrence if is_same_route else None)
        return plan

    def get_trip_plan(self, trip: TrackedTrip) -> TripPlan | None:
        return self.get_plan(trip.route_id, trip.run_id, trip.service_date) if trip.route_id else None

    def get_route_ids(self, vehicle_id: UUID, timestamp: float) -> list[UUID]:
        route_ids = self.timetable.get_vehicle_route_ids(vehicle_id, datetime.fromtimestamp(timestamp, UTC))
        return [route_id for route_id in route_ids if len(self.timetable.routes[route_id].stops) >= 2]

    def find_plans(self, vehicle_id: UUID, timestamp: float) -> list[TripPlan]:
        """Return the plans that the vehicle can start at about timestamp.

        A route with runs is followed without one only on a day when none of the vehicle's routes operates.
        Otherwise each empty drive along it would be a trip.
        """
        route_ids = self.get_route_ids(vehicle_id, timestamp)
        today = self.timetable.get_service_date(datetime.fromtimestamp(timestamp, UTC))
        is_non_service_day = self._get_operating_route_ids(today).isdisjoint(route_ids)
        plans = []
        for route_id in route_ids:
            plans += self.find_scheduled_plans(route_id, int(timestamp // PERIOD_SECONDS))
            if (is_non_service_day or not self.timetable.routes[route_id].run_count) and (
                plan := self.get_plan(route_id)
            ):
                plans.append(plan)
        return plans

    def find_scheduled_plans(self, route_id: UUID, period: int) -> list[TripPlan]:
        plans = self._scheduled_plans.get((route_id, period))
        if plans is None:
            if len(self._scheduled_plans) >= MAX_CACHE_SIZE:
                self._scheduled_plans.clear()
            start = datetime.fromtimestamp(period * PERIOD_SECONDS - MAX_LAG_SECONDS, UTC)
            end = datetime.fromtimestamp((period + 1) * PERIOD_SECONDS + MAX_LEAD_SECONDS, UTC)
            plans = self._scheduled_plans[route_id, period] = [
                plan
                for occurrence in self.timetable.find_occurrences(start, end, route_id=route_id)
                if not occurrence.is_cancelled
                and (plan := self.get_plan(route_id, occurrence.run.id, occurrence.service_date))
            ]
        return plans

    def is_away_from_routes(self, vehicle_id: UUID, fix: Fix) -> bool:
        """Return whether the vehicle is far from each of its routes, and no run that it can take is due."""
        route_ids = self.get_route_ids(vehicle_id, fix.timestamp)
        plans = (plan for route_id in route_ids if (plan := self.get_plan(route_id)))
        if any(plan.line.measure_offset_meters(fix) <= DEADHEAD_METERS for plan in plans):
            return False
        start, end = (datetime.fromtimestamp(fix.timestamp + sign * DEADHEAD_SECONDS, UTC) for sign in (-1, 1))
        return not any(
            not occurrence.is_cancelled and occurrence.vehicle_id in (None, vehicle_id)
            for route_id in route_ids
            for occurrence in self.timetable.find_occurrences(start, end, route_id=route_id)
        )

    def _get_operating_route_ids(self, day: date) -> set[UUID]:
        if day not in self._operating_route_ids:
            occurrences = self.timetable.find_occurrences(*get_day_range(self.timetable, day))
            self._operating_route_ids[day] = {item.run.route_id for item in occurrences if not item.is_cancelled}
        return self._operating_route_ids[day]

    def _build_plan(self, route: RoutePlan, occurrence: RunOccurrence | None) -> TripPlan:
        if route.id not in self._lines:
            self._lines[route.id] = _build_line(tuple(map(tuple, route.polyline)), route.stops, route.has_real_line)
        line = self._lines[route.id]
        if occurrence is not None:
            runs = [occurrence.run]
        else:
            runs = [run for run in self.timetable.runs.values() if run.route_id == route.id] if route.run_count else []
        durations_by_run = [[end - start for start, end in pairwise(run.stop_times)] for run in runs]
        planned_times = occurrence.get_planned_timestamps() if occurrence else []
        names = [route.name, occurrence and occurrence.run.name, *(stop.name for stop in route.stops)]
        return TripPlan(
            route=route,
            line=line,
            occurrence=occurrence,
            planned_times=planned_times,
            timetable_seconds=[median(durations) for durations in zip(*durations_by_run, strict=True)],
            checksum=crc32(repr((names, planned_times)).encode(), line.checksum),
        )


@lru_cache(maxsize=64)
def get_catalog(timetable: Timetable) -> PlanCatalog:
    return PlanCatalog(timetable)


def get_day_range(timetable: Timetable, day: date) -> tuple[datetime, datetime]:
    """Return the first and the last instant of day in the timetable's zone."""
    start = datetime.combine(day, time.min, timetable.zone)
    return start, start + timedelta(days=1) - timedelta.resolution


@lru_cache(maxsize=4096)
def _build_line(polyline: tuple[tuple[float, ...], ...], stops: tuple[StopPlan, ...], is_real: bool) -> RouteLine:
    """Lines are cached by content, because most timetable changes affect none of them."""
    return RouteLine(polyline, stops, is_real=is_real)
