"""The input that ingest passes to trip and alert logic."""

from dataclasses import dataclass
from typing import NamedTuple

from waybell.fleet.models.live import VehicleState


class Fix(NamedTuple):
    """An accepted position. Speed and heading are derived if the tracker did not send them."""

    timestamp: float  # Unix seconds
    lat: float
    lng: float
    speed_kmh: float
    heading_deg: int


@dataclass(slots=True)
class VehicleMovement:
    """One vehicle's new fixes in a batch. They are already stored as Position rows.

    Both lists are in time order and contain no fix that an earlier batch delivered. At least one
    of them is not empty.
    """

    # Locked, and already updated to the last of live_fixes. Ingest saves it.
    state: VehicleState
    # Newer than every earlier fix, though a buffered upload can still be hours old.
    live_fixes: list[Fix]
    # Older than a fix that an earlier batch delivered.
    late_fixes: list[Fix]
