"""What a tracker said, independent of its wire format."""

from typing import NamedTuple
from uuid import UUID

from waybell.ingest.models import RejectionCode


class Reading(NamedTuple):
    """A well-formed position that has not been compared with the vehicle's other positions."""

    timestamp: float  # Unix seconds
    lat: float
    lng: float
    speed_kmh: float | None = None
    heading_deg: float | None = None


class PositionReport(NamedTuple):
    """One tracker message."""

    organization_id: UUID
    device_id: str
    # A RejectionCode if the position is unusable, and None for a heartbeat.
    reading: Reading | RejectionCode | None
    # The time of the SOS alarm that the message carries, in Unix seconds.
    sos_timestamp: float | None = None
    # The only vehicle that the sender's key allows.
    allowed_vehicle_id: UUID | None = None
