"""The state machine behind overspeed, off_route and running_late. It performs no I/O.

    none ──value above threshold──▶ pending ──for confirm_seconds──▶ confirmed
      ▲                                │                                 │
      └───────value not above──────────┘                                 │
      └───────────value at or below clear_threshold for clear_seconds────┘

One confirmed episode is one alert.
"""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

# Samples further apart than this do not show that the condition held between them.
MAX_SAMPLE_GAP_SECONDS = 180


class Rule(NamedTuple):
    threshold: float
    confirm_seconds: float
    clear_threshold: float
    clear_seconds: float


class Sample(NamedTuple):
    timestamp: float
    value: float
    lat: float
    lng: float


class Episode(NamedTuple):
    start_timestamp: float
    lat: float
    lng: float
    peak_value: float
    # Set for conditions that cannot outlast a trip.
    trip_id: UUID | None = None
    is_confirmed: bool = False
    # The first of the latest consecutive samples at or below the clear threshold.
    clear_timestamp: float | None = None
    # Set by the caller while only old, buffered positions have shown the condition.
    is_backfilled: bool = False


class Detection(NamedTuple):
    current: Episode | None
    # Confirmed episodes that ended, each at its clear_timestamp.
    ended: list[Episode]


def detect_episodes(
    episode: Episode | None, samples: Iterable[Sample], rule: Rule, trip_id: UUID | None = None
) -> Detection:
    """Advance episode through samples, which are in time order."""
    ended = []
    for sample in samples:
        if episode is None or not episode.is_confirmed:
            episode = advance_pending_episode(episode, sample, rule, trip_id)
            continue
        episode = advance_confirmed_episode(episode, sample, rule)
        clear_timestamp = episode.clear_timestamp
        if clear_timestamp is not None and sample.timestamp - clear_timestamp >= rule.clear_seconds:
            ended.append(episode)
            episode = None
    return Detection(episode, ended)


def advance_pending_episode(
    episode: Episode | None, sample: Sample, rule: Rule, trip_id: UUID | None
) -> Episode | None:
    if sample.value <= rule.threshold:
        return None
    max_pending_seconds = rule.confirm_seconds + MAX_SAMPLE_GAP_SECONDS
    if episode is None or sample.timestamp - episode.start_timestamp > max_pending_seconds:
        episode = Episode(sample.timestamp, sample.lat, sample.lng, sample.value, trip_id)
    elif sample.value > episode.peak_value:
        episode = episode._replace(peak_value=sample.value, lat=sample.lat, lng=sample.lng)
    if sample.timestamp - episode.start_timestamp >= rule.confirm_seconds:
        return episode._replace(is_confirmed=True)
    return episode


def advance_confirmed_episode(episode: Episode, sample: Sample, rule: Rule) -> Episode:
    if sample.value <= rule.clear_threshold:
        return end_episode(episode, sample.timestamp)
    return episode._replace(peak_value=max(episode.peak_value, sample.value), clear_timestamp=None)


def end_episode(episode: Episode, timestamp: float) -> Episode:
    """Set clear_timestamp to timestamp, unless the condition cleared earlier."""
    if episode.clear_timestamp is not None:
        return episode
    return episode._replace(clear_timestamp=timestamp)
