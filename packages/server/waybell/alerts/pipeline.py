"""Runs the position detectors. Ingest calls it in its transaction, with the states locked."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from waybell.alerts import drafts
from waybell.alerts.detectors import Episode, Rule, Sample, detect_episodes, end_episode
from waybell.alerts.episodes import (
    EpisodeSlot,
    build_condition_change,
    get_alert_episode_id,
    load_episodes,
    save_episodes,
)
from waybell.alerts.models import Alert, AlertSettings, AlertType
from waybell.alerts.services import raise_alerts, update_alert_conditions
from waybell.alerts.sos import SosSignal, raise_sos_alerts
from waybell.fleet.models import Vehicle
from waybell.fleet.models.live import OFFLINE_THRESHOLD
from waybell.fleet.movement import VehicleMovement
from waybell.trips.progress import TripProgress

__all__ = ["SosSignal", "detect_position_alerts", "raise_sos_alerts"]

# Long enough that a red light or a toll booth does not split one overspeed episode in two.
OVERSPEED_CLEAR_SECONDS = 180
OFF_ROUTE_CLEAR_SECONDS = 60
RUNNING_LATE_CLEAR_SECONDS = 300

# An ongoing alert is rewritten when its peak crosses a multiple of this step.
PEAK_STEPS = {AlertType.OVERSPEED: 10, AlertType.OFF_ROUTE: 250, AlertType.RUNNING_LATE: 300}


class Finding(NamedTuple):
    """A confirmed episode that is new, has changed or has ended."""

    movement: VehicleMovement
    type: AlertType
    episode: Episode
    is_new: bool
    has_ended: bool


def detect_position_alerts(
    movements: Sequence[VehicleMovement], progress: Mapping[UUID, TripProgress], now: datetime
) -> None:
    """progress maps the id of each vehicle that has an active trip to that trip's progress."""
    movements = [movement for movement in movements if movement.live_fixes]
    settings = AlertSettings.load_many(movement.state.organization_id for movement in movements)
    rules = {organization_id: build_rules(value) for organization_id, value in settings.items()}
    episodes = load_episodes([movement.state.vehicle_id for movement in movements])
    changed_episodes: dict[EpisodeSlot, Episode | None] = {}
    findings: list[Finding] = []

    for movement in movements:
        vehicle_id = movement.state.vehicle_id
        trip = progress.get(vehicle_id)
        for alert_type, rule in rules[movement.state.organization_id].items():
            previous = episodes.get((vehicle_id, alert_type))
            values = get_sample_values(alert_type, movement, trip)
            if previous is None and (not values or max(values.values()) <= rule.threshold):
                continue
            trip_id = trip.trip_id if trip and alert_type != AlertType.OVERSPEED else None
            current, ended = advance_episode(previous, movement, values, rule, trip_id)
            if current and current.is_confirmed:
                current = mark_backfill(previous, current, is_stale(movement.state.last_update, now))
            if current != previous:
                changed_episodes[vehicle_id, alert_type] = current
            findings.extend(get_findings(movement, alert_type, previous, current, ended))

    save_episodes(changed_episodes)
    record_findings(findings, progress, settings, now)


def build_rules(settings: AlertSettings) -> dict[AlertType, Rule]:
    late_seconds = settings.running_late_minutes * 60
    return {
        AlertType.OVERSPEED: Rule(
            threshold=settings.speed_limit_kmh,
            confirm_seconds=settings.overspeed_seconds,
            clear_threshold=settings.speed_limit_kmh,
            clear_seconds=OVERSPEED_CLEAR_SECONDS,
        ),
        AlertType.OFF_ROUTE: Rule(
            threshold=settings.off_route_meters,
            confirm_seconds=settings.off_route_seconds,
            clear_threshold=settings.off_route_meters / 2,
            clear_seconds=OFF_ROUTE_CLEAR_SECONDS,
        ),
        AlertType.RUNNING_LATE: Rule(
            threshold=late_seconds,
            confirm_seconds=0,
            clear_threshold=late_seconds / 2,
            clear_seconds=RUNNING_LATE_CLEAR_SECONDS,
        ),
    }


def get_sample_values(
    alert_type: AlertType, movement: VehicleMovement, trip: TripProgress | None
) -> Mapping[float, float]:
    """Return the value that the detector of alert_type measures, by fix timestamp."""
    if alert_type is AlertType.OVERSPEED:
        return {fix.timestamp: fix.speed_kmh for fix in movement.live_fixes}
    if trip is None:
        return {}
    if alert_type is AlertType.OFF_ROUTE:
        return trip.offsets_meters if trip.has_real_line else {}
    # Until it departs, a late run is the subject of trip_not_started.
    if trip.delay_seconds is None or not trip.has_departed:
        return {}
    return {movement.live_fixes[-1].timestamp: trip.delay_seconds}


def advance_episode(
    episode: Episode | None,
    movement: VehicleMovement,
    values: Mapping[float, float],
    rule: Rule,
    trip_id: UUID | None,
) -> tuple[Episode | None, list[Episode]]:
    ended_with_trip = []
    if episode and episode.trip_id != trip_id:
        if episode.is_confirmed:
            ended_with_trip.append(end_episode(episode, movement.live_fixes[0].timestamp))
        episode = None
    samples = (
        Sample(fix.timestamp, values[fix.timestamp], fix.lat, fix.lng)
        for fix in movement.live_fixes
        if fix.timestamp in values
    )
    current, ended = detect_episodes(episode, samples, rule, trip_id)
    return current, ended_with_trip + ended


def is_stale(observed_at: datetime | None, now: datetime) -> bool:
    return observed_at is not None and now - observed_at > OFFLINE_THRESHOLD


def has_alert(previous: Episode | None, episode: Episode) -> bool:
    """Return whether episode was already confirmed as previous."""
    return previous is not None and previous.is_confirmed and previous.start_timestamp == episode.start_timestamp


def mark_backfill(previous: Episode | None, current: Episode, is_position_stale: bool) -> Episode:
    """An episode from buffered positions stays backfilled until a recent position shows that it still holds."""
    if not has_alert(previous, current):
        return current._replace(is_backfilled=is_position_stale)
    if not is_position_stale and current.clear_timestamp is None:
        return current._replace(is_backfilled=False)
    return current


def get_findings(
    movement: VehicleMovement,
    alert_type: AlertType,
    previous: Episode | None,
    current: Episode | None,
    ended: list[Episode],
) -> Iterator[Finding]:
    for episode in ended:
        yield Finding(movement, alert_type, episode, is_new=not has_alert(previous, episode), has_ended=True)
    if current is None or not current.is_confirmed:
        return
    step = PEAK_STEPS[alert_type]
    if previous is None or not has_alert(previous, current):
        yield Finding(movement, alert_type, current, is_new=True, has_ended=False)
    elif current.peak_value // step > previous.peak_value // step or current.is_backfilled != previous.is_backfilled:
        yield Finding(movement, alert_type, current, is_new=False, has_ended=False)


def record_findings(
    findings: Sequence[Finding],
    progress: Mapping[UUID, TripProgress],
    settings: Mapping[UUID, AlertSettings],
    now: datetime,
) -> None:
    vehicles = Vehicle.objects.in_bulk({finding.movement.state.vehicle_id for finding in findings if finding.is_new})
    new_drafts = []
    changes = {}
    for finding in findings:
        state = finding.movement.state
        change = build_condition_change(finding.type, finding.episode, finding.has_ended)
        if not finding.is_new:
            changes[get_alert_episode_id(state, finding.type, finding.episode)] = change
            continue
        draft = build_draft(
            finding,
            vehicles[state.vehicle_id],
            progress.get(state.vehicle_id),
            settings[state.organization_id],
        )
        draft.ended_at = change.ended_at
        draft.is_backfilled = is_stale(change.ended_at or state.last_update, now)
        new_drafts.append(draft)
    raise_alerts(drafts=new_drafts, now=now)
    update_alert_conditions(changes=changes)


def build_draft(finding: Finding, vehicle: Vehicle, trip: TripProgress | None, settings: AlertSettings) -> Alert:
    episode = finding.episode
    occurred_at = datetime.fromtimestamp(episode.start_timestamp, UTC)
    incident = drafts.Incident(vehicle, occurred_at, episode.lat, episode.lng)
    if trip:
        incident = incident._replace(route_id=trip.route_id, route_name=trip.route_name, trip_id=trip.trip_id)
    peak_value = round(episode.peak_value)
    if finding.type is AlertType.OVERSPEED:
        limit_kmh = settings.speed_limit_kmh
        return drafts.build_overspeed_draft(incident, speed_kmh=peak_value, limit_kmh=limit_kmh)
    if finding.type is AlertType.OFF_ROUTE:
        return drafts.build_off_route_draft(incident, distance_meters=peak_value)
    return drafts.build_running_late_draft(incident, delay_seconds=peak_value)
