"""The types in which the demo's organizations are described."""

from dataclasses import dataclass, field
from enum import Enum, auto
from functools import cached_property
from itertools import accumulate, pairwise
from zoneinfo import ZoneInfo

from dev.demo.scenario.streets import Point, locate_intersection, measure_path_meters

ZONE = ZoneInfo("America/Denver")
MINUTES_PER_DAY = 24 * 60
PLANNED_SPEED_METERS_PER_MINUTE = 370
PLANNED_DWELL_MINUTES = 0.5


class Disruption(Enum):
    """What goes wrong on a journey. All but DELAY raise an alert."""

    DELAY = auto()
    LONG_DELAY = auto()
    OVERSPEED = auto()
    DETOUR = auto()
    SIGNAL_LOSS = auto()
    SOS = auto()
    MISSING_EXIT_SCAN = auto()


@dataclass(frozen=True)
class DemoStop:
    intersection: str
    title: str = ""
    kind: str = "pickup"

    @property
    def name(self) -> str:
        return self.title or self.intersection

    @property
    def point(self) -> Point:
        return locate_intersection(self.intersection)


@dataclass(frozen=True, eq=False)
class DemoRoute:
    name: str
    short_name: str
    # Stops, and between them the intersections at which the route turns.
    waypoints: tuple[DemoStop | str, ...]
    mode: str = "school"
    scans_boarding_only: bool = False
    # Intersections that replace the turns of the longest leg on a detour.
    detour: tuple[str, ...] = ()

    @cached_property
    def stops(self) -> list[DemoStop]:
        return [waypoint for waypoint in self.waypoints if isinstance(waypoint, DemoStop)]

    @cached_property
    def line(self) -> list[Point]:
        return [item.point if isinstance(item, DemoStop) else locate_intersection(item) for item in self.waypoints]

    @cached_property
    def legs(self) -> list[list[Point]]:
        """The path from each stop to the next."""
        stop_indexes = [index for index, waypoint in enumerate(self.waypoints) if isinstance(waypoint, DemoStop)]
        return [self.line[start : end + 1] for start, end in pairwise(stop_indexes)]

    @cached_property
    def stop_offsets_seconds(self) -> list[int]:
        """The planned time of each stop after the departure, rounded to whole minutes."""
        leg_minutes = (
            measure_path_meters(leg) / PLANNED_SPEED_METERS_PER_MINUTE + PLANNED_DWELL_MINUTES for leg in self.legs
        )
        return list(accumulate((round(minutes) * 60 for minutes in leg_minutes), initial=0))


@dataclass(frozen=True)
class Duty:
    """A vehicle's departures, which repeat around the clock. It drives its routes in turn."""

    routes: tuple[DemoRoute, ...]
    first_departure_minutes: int
    interval_minutes: int = 36
    # False for errands, which the server knows nothing about.
    is_scheduled: bool = True

    @property
    def departure_count(self) -> int:
        return MINUTES_PER_DAY // self.interval_minutes

    def get_route(self, departure_index: int) -> DemoRoute:
        return self.routes[departure_index % len(self.routes)]

    def get_departure_seconds(self, departure_index: int) -> int:
        return (self.first_departure_minutes + departure_index * self.interval_minutes) * 60


@dataclass(frozen=True)
class DemoSite:
    name: str
    address: str
    point: Point


@dataclass(frozen=True, eq=False)
class DemoVehicle:
    label: str
    plate: str
    site: DemoSite
    driver_name: str = ""
    duty: Duty | None = None
    mode: str = "school"
    # Where a vehicle without a duty stands. With neither, it has never reported.
    parking_point: Point | None = None
    # The simulator sends nothing for it, so it stays at the position that the seed gave it.
    is_offline: bool = False
    is_always_late: bool = False
    # The hours of the day in which the vehicle's first departure has a disruption.
    disruptions_by_hour: dict[int, Disruption] = field(default_factory=dict)

    @property
    def device_id(self) -> str:
        return self.label.lower().replace(" ", "-")


@dataclass(frozen=True, eq=False)
class DemoOrganization:
    name: str
    logo_text: str
    contact_phone: str
    ingest_key: str
    # The user in credentials.json who belongs only to this organization.
    login_name: str
    routes: tuple[DemoRoute, ...]
    sites: tuple[DemoSite, ...]
    vehicles: tuple[DemoVehicle, ...]
