"""Stores the travel times between stops that arrival estimates learn from."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from waybell.trips.eta import Samples, SegmentKey, get_segment_key
from waybell.trips.matching.plans import TripPlan
from waybell.trips.models import SegmentHistory

MAX_SAMPLE_COUNT = 40


class SegmentSample(NamedTuple):
    organization_id: UUID
    key: SegmentKey
    arrival_time: int
    travel_seconds: int


def extract_samples(
    organization_id: UUID, plan: TripPlan, arrival_times: Sequence[int | None], first_stop_index: int = 1
) -> Iterator[SegmentSample]:
    """Yield a sample for each stop from first_stop_index on that was visited directly after the stop before it."""
    for index in range(max(1, first_stop_index), len(arrival_times)):
        start_time, end_time = arrival_times[index - 1], arrival_times[index]
        if start_time is not None and end_time is not None:
            yield SegmentSample(organization_id, get_segment_key(plan, index), end_time, end_time - start_time)


def load_histories(keys: Collection[SegmentKey]) -> dict[SegmentKey, Samples]:
    rows = SegmentHistory.objects.filter(
        from_stop_id__in={key[0] for key in keys}, to_stop_id__in={key[1] for key in keys}
    ).values_list("from_stop_id", "to_stop_id", "samples")
    return {(from_stop_id, to_stop_id): samples for from_stop_id, to_stop_id, samples in rows}


def save_samples(samples: Sequence[SegmentSample], histories: Mapping[SegmentKey, Samples]) -> None:
    """Add samples to histories, as loaded for their keys. Of two concurrent additions to a segment, one is lost."""
    rows: dict[SegmentKey, SegmentHistory] = {}
    for organization_id, key, arrival_time, travel_seconds in samples:
        if key not in rows:
            rows[key] = SegmentHistory(
                organization_id=organization_id, from_stop_id=key[0], to_stop_id=key[1], samples=histories.get(key, [])
            )
        rows[key].samples = sorted([*rows[key].samples, [arrival_time, travel_seconds]])[-MAX_SAMPLE_COUNT:]
    # Concurrent batches lock the rows in the same order, and so cannot deadlock.
    SegmentHistory.objects.bulk_create(
        [rows[key] for key in sorted(rows)],
        update_conflicts=True,
        unique_fields=["from_stop_id", "to_stop_id"],
        update_fields=["samples"],
    )
