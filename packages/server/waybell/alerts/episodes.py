"""Stores detector episodes between batches, so that any process can continue them."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from waybell.alerts.detectors import Episode, end_episode
from waybell.alerts.drafts import get_vehicle_episode_key
from waybell.alerts.models import AlertDetails, AlertType, VehicleEpisode
from waybell.alerts.services import ConditionChange, EpisodeId, update_alert_conditions
from waybell.fleet.models import VehicleState

# A vehicle id and an alert type.
EpisodeSlot = tuple[UUID, str]

# After this silence an episode counts as having ended at the vehicle's last position.
EPISODE_TIMEOUT = timedelta(minutes=30)


def load_episodes(vehicle_ids: Sequence[UUID]) -> dict[EpisodeSlot, Episode]:
    rows = VehicleEpisode.objects.filter(vehicle_id__any=vehicle_ids).values_list(
        "vehicle_id", "type", *Episode._fields
    )
    return {(row[0], row[1]): Episode._make(row[2:]) for row in rows}


def save_episodes(episodes: Mapping[EpisodeSlot, Episode | None]) -> None:
    """Write each episode, and delete the slots that map to None."""
    VehicleEpisode.objects.bulk_create(
        [
            VehicleEpisode(vehicle_id=vehicle_id, type=alert_type, **episode._asdict())
            for (vehicle_id, alert_type), episode in episodes.items()
            if episode
        ],
        update_conflicts=True,
        unique_fields=["vehicle", "type"],
        update_fields=Episode._fields,
    )
    if empty_slots := [slot for slot, episode in episodes.items() if episode is None]:
        VehicleEpisode.objects.filter(pk__in=empty_slots).delete()


def get_alert_episode_id(state: VehicleState, alert_type: str, episode: Episode) -> EpisodeId:
    occurred_at = datetime.fromtimestamp(episode.start_timestamp, UTC)
    episode_key = get_vehicle_episode_key(state.vehicle_id, occurred_at)
    return EpisodeId(state.organization_id, alert_type, episode_key)


def build_condition_change(alert_type: str, episode: Episode, has_ended: bool) -> ConditionChange:
    peak_value = round(episode.peak_value)
    details_by_type: dict[str, AlertDetails] = {
        AlertType.OVERSPEED: AlertDetails(speed_kmh=peak_value),
        AlertType.OFF_ROUTE: AlertDetails(distance_meters=peak_value),
        AlertType.RUNNING_LATE: AlertDetails(delay_seconds=peak_value),
    }
    ended_at = None
    if has_ended and episode.clear_timestamp is not None:
        ended_at = datetime.fromtimestamp(episode.clear_timestamp, UTC)
    return ConditionChange(
        ended_at, details_by_type[alert_type], is_current=not has_ended and not episode.is_backfilled
    )


def expire_episodes(*, organization_id: UUID, now: datetime) -> None:
    """End the episodes of vehicles that have been silent for EPISODE_TIMEOUT."""
    states = (
        VehicleState.objects.filter(
            organization_id=organization_id,
            last_update__lt=now - EPISODE_TIMEOUT,
            vehicle_id__in=VehicleEpisode.objects.values("vehicle_id"),
        )
        .select_for_update(skip_locked=True)
        .in_bulk()
    )
    episodes = load_episodes(list(states))
    changes = {}
    for (vehicle_id, alert_type), episode in episodes.items():
        state = states[vehicle_id]
        if episode.is_confirmed and state.last_update:
            ended = end_episode(episode, state.last_update.timestamp())
            episode_id = get_alert_episode_id(state, alert_type, ended)
            changes[episode_id] = build_condition_change(alert_type, ended, has_ended=True)
    save_episodes(dict.fromkeys(episodes))
    update_alert_conditions(changes=changes)
