"""The result of advancing trips, which ingest publishes and the alert detectors read."""

from dataclasses import dataclass, field
from uuid import UUID

from waybell.core.changes import Record


@dataclass(slots=True)
class TripProgress:
    trip_id: UUID
    route_id: UUID | None = None
    route_name: str = ""
    has_real_line: bool = False
    # False while the vehicle waits at the first stop.
    has_departed: bool = True
    delay_seconds: int | None = None
    # The distance from the route's real line, by the timestamp of each live fix since the departure.
    offsets_meters: dict[float, float] = field(default_factory=dict)


@dataclass(slots=True)
class TripBatchResult:
    # By vehicle id, for the vehicles with live fixes whose trip is active after the batch.
    progress: dict[UUID, TripProgress] = field(default_factory=dict)
    # TripSummary and TripUpdate socket records, by organization id.
    records: dict[UUID, list[Record]] = field(default_factory=dict)
