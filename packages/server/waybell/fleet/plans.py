"""The immutable records that a Timetable consists of."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID


def get_weekday(day: date) -> int:
    """Return the day of the week, counting from 0 = Sunday."""
    return day.isoweekday() % 7


@dataclass(frozen=True, slots=True)
class StopPlan:
    id: UUID
    name: str
    lat: float
    lng: float


@dataclass(frozen=True, slots=True)
class RoutePlan:
    id: UUID
    name: str
    short_name: str
    color: str
    mode: str
    stops: tuple[StopPlan, ...]
    # (lat, lng) pairs. Without a real line, these are the coordinates of the stops. The garbage collector stops
    # tracking tuples of numbers, whereas lists of this many points make each full collection slow.
    polyline: tuple[tuple[float, float], ...]
    has_real_line: bool
    scans_boarding_only: bool
    # The vehicles that are assigned to the route or to one of its runs.
    vehicle_ids: tuple[UUID, ...]
    run_count: int


@dataclass(frozen=True, slots=True)
class RunPlan:
    """The fields of a ScheduledRun."""

    id: UUID
    route_id: UUID
    name: str
    vehicle_id: UUID | None
    stop_times: tuple[int, ...]
    days: frozenset[int]
    start_date: date | None
    end_date: date | None
    added_dates: frozenset[date]
    removed_dates: frozenset[date]
    runs_on_holidays: bool

    def operates_on(self, service_date: date, *, is_holiday: bool) -> bool:
        if service_date in self.added_dates:
            return True
        if service_date in self.removed_dates or (is_holiday and not self.runs_on_holidays):
            return False
        is_in_range = (self.start_date or date.min) <= service_date <= (self.end_date or date.max)
        return is_in_range and get_weekday(service_date) in self.days


@dataclass(frozen=True, slots=True)
class ExceptionPlan:
    """The effect of a ServiceException."""

    # Empty if the exception applies to every route.
    route_ids: frozenset[UUID]
    # The values of stop_times[0] that the exception applies to.
    departure_range: range
    is_cancellation: bool
    delay_seconds: int

    def applies_to(self, run: RunPlan) -> bool:
        is_on_route = not self.route_ids or run.route_id in self.route_ids
        return is_on_route and run.stop_times[0] in self.departure_range


@dataclass(frozen=True, slots=True)
class RunOccurrence:
    """A run on one service date, after service exceptions and run assignments."""

    run: RunPlan
    service_date: date
    vehicle_id: UUID | None
    is_cancelled: bool
    # The Unix time that run.stop_times count from, including any delay.
    origin_timestamp: int

    @property
    def start_timestamp(self) -> int:
        return self.origin_timestamp + self.run.stop_times[0]

    @property
    def end_timestamp(self) -> int:
        return self.origin_timestamp + self.run.stop_times[-1]

    @property
    def start_at(self) -> datetime:
        return datetime.fromtimestamp(self.start_timestamp, UTC)

    @property
    def end_at(self) -> datetime:
        return datetime.fromtimestamp(self.end_timestamp, UTC)

    def get_planned_timestamps(self) -> list[int]:
        return [self.origin_timestamp + stop_time for stop_time in self.run.stop_times]

    def get_planned_times(self) -> list[datetime]:
        return [datetime.fromtimestamp(value, UTC) for value in self.get_planned_timestamps()]
