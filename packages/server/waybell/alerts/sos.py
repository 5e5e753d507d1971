"""Turns tracker alarms into sos alerts."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import NamedTuple

from waybell.alerts.drafts import Incident, build_sos_draft
from waybell.alerts.models import Alert, AlertDetails, AlertStatus, AlertType
from waybell.alerts.services import (
    ConditionChange,
    get_episode_id,
    raise_alerts,
    update_alert_conditions,
)
from waybell.fleet.models import Vehicle, VehicleState
from waybell.trips.models import Trip

# Trackers repeat an alarm, and people press the button more than once.
SOS_REPEAT_SECONDS = 300


class SosSignal(NamedTuple):
    state: VehicleState  # Locked by the caller
    timestamp: float  # Unix seconds
    lat: float | None
    lng: float | None


def raise_sos_alerts(signals: Sequence[SosSignal], now: datetime) -> None:
    """Raise an alert for each signal that does not repeat an earlier one, however old it is."""
    for signal in sorted(signals, key=lambda signal: signal.timestamp):
        alert = find_repeated_alert(signal)
        if alert is None:
            raise_alerts(drafts=[build_sos_draft(build_incident(signal))], now=now)
        elif signal.timestamp > alert.details["last_signal_timestamp"]:
            details = AlertDetails(
                signal_count=alert.details["signal_count"] + 1,
                last_signal_timestamp=signal.timestamp,
            )
            change = ConditionChange(details=details)
            update_alert_conditions(changes={get_episode_id(alert): change})


def find_repeated_alert(signal: SosSignal) -> Alert | None:
    """Return the alert whose episode includes signal.

    A resolved alert does not absorb a later signal, which may be a new emergency.
    """
    candidates = Alert.objects.filter(
        vehicle_id=signal.state.vehicle_id,
        type=AlertType.SOS,
        occurred_at__lte=datetime.fromtimestamp(signal.timestamp + SOS_REPEAT_SECONDS, UTC),
        details__last_signal_timestamp__gte=signal.timestamp - SOS_REPEAT_SECONDS,
    )
    for alert in candidates.order_by("occurred_at"):
        is_later = signal.timestamp > alert.details["last_signal_timestamp"]
        if not (is_later and alert.status == AlertStatus.RESOLVED):
            return alert
    return None


def build_incident(signal: SosSignal) -> Incident:
    state = signal.state
    has_coordinates = signal.lat is not None and signal.lng is not None
    incident = Incident(
        vehicle=Vehicle.objects.get(pk=state.vehicle_id),
        occurred_at=datetime.fromtimestamp(signal.timestamp, UTC),
        lat=signal.lat if has_coordinates else state.lat,
        lng=signal.lng if has_coordinates else state.lng,
    )
    if state.current_trip_id and (trip := Trip.objects.filter(pk=state.current_trip_id).first()):
        return incident._replace(route_id=trip.route_id, route_name=trip.route_name, trip_id=trip.id)
    return incident
