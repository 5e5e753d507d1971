"""A validated GTFS feed in memory."""

from dataclasses import dataclass, field
from datetime import date

from waybell.fleet.lines import Point


@dataclass(frozen=True, slots=True)
class FeedStop:
    id: str
    name: str
    lat: float
    lng: float


@dataclass(frozen=True, slots=True)
class FeedRoute:
    id: str
    short_name: str
    long_name: str
    # #RRGGBB, or empty.
    color: str


@dataclass(slots=True)
class FeedService:
    """The calendar fields of a ScheduledRun."""

    days: list[int] = field(default_factory=list)
    start_date: date | None = None
    end_date: date | None = None
    added_dates: set[date] = field(default_factory=set)
    removed_dates: set[date] = field(default_factory=set)


@dataclass(frozen=True, slots=True)
class FeedRun:
    """A GTFS trip, or one departure of a trip in frequencies.txt."""

    id: str
    route: FeedRoute
    service: FeedService
    short_name: str
    headsign: str
    shape_id: str
    stop_ids: tuple[str, ...]
    stop_times: list[int]


@dataclass(slots=True)
class Feed:
    time_zone: str
    stops: dict[str, FeedStop]
    shapes: dict[str, list[Point]]
    runs: list[FeedRun]
    warnings: list[str]

    def get_last_service_date(self) -> date | None:
        dates = (day for run in self.runs for day in (run.service.end_date, *run.service.added_dates))
        return max(filter(None, dates), default=None)
