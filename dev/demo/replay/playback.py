"""Posts recorded positions when their shifted time comes."""

import time
from bisect import bisect_right
from collections.abc import Sequence

from dev.demo.clients import IngestClient
from dev.demo.replay.recording import RecordedPosition

# This much of the recording is already past at the start, so that the map is not empty.
BACKLOG_SECONDS = 180
POLL_INTERVAL_SECONDS = 1


def compute_offset_seconds(positions: Sequence[RecordedPosition], now: float) -> int:
    """Return the shift to the present, in whole minutes so that planned times keep their seconds."""
    return int(now - BACKLOG_SECONDS - positions[0].timestamp) // 60 * 60


def play_positions(client: IngestClient, positions: Sequence[RecordedPosition], offset_seconds: int) -> None:
    sent_count = 0
    while sent_count < len(positions):
        due_count = bisect_right(positions, time.time() - offset_seconds, key=lambda position: position.timestamp)
        client.post_positions(
            [
                {
                    "deviceId": position.vehicle_id,
                    "timestamp": position.timestamp + offset_seconds,
                    "lat": position.lat,
                    "lng": position.lng,
                    "speedKmh": position.speed_kmh,
                    "headingDeg": position.heading_deg,
                }
                for position in positions[sent_count:due_count]
            ]
        )
        sent_count = max(sent_count, due_count)
        time.sleep(POLL_INTERVAL_SECONDS)
