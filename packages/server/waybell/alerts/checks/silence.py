"""signal_lost, and the outage rule that it shares with trip_not_started.

When most of a fleet falls silent together, the cause is the feed or the server. One alert then
replaces the alerts for single vehicles and runs.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from django.db.models import F, Max

from waybell.alerts import drafts
from waybell.alerts.checks.context import CheckContext
from waybell.alerts.checks.runs import find_unstarted_runs, raise_trip_not_started_alerts
from waybell.alerts.models import Alert, AlertType
from waybell.alerts.services import end_alerts, raise_alerts
from waybell.fleet.models import VehicleState
from waybell.fleet.models.live import MIN_MOVING_SPEED_KMH
from waybell.trips.matching.ending import is_on_final_approach
from waybell.trips.matching.plans import get_catalog
from waybell.trips.models import Trip

# Fewer silent vehicles or unstarted runs than this are reported one by one.
MIN_OUTAGE_SIZE = 4


class Silence(NamedTuple):
    """Vehicles on a trip, without those whose silence already has an alert."""

    on_trip_count: int
    # Silent for half the timeout. Trackers report at different moments, so in an outage the
    # first reaches the timeout before the others.
    silent_drafts: list[Alert]
    timed_out_drafts: list[Alert]

    @property
    def is_fleet_wide(self) -> bool:
        return len(self.silent_drafts) >= MIN_OUTAGE_SIZE and len(self.silent_drafts) * 2 > self.on_trip_count


def check_silence(context: CheckContext) -> None:
    end_signal_lost_alerts(context)
    timeout = timedelta(minutes=context.settings.signal_lost_minutes)
    silence = measure_silence(context, timeout)
    unstarted_runs = find_unstarted_runs(context)
    states = VehicleState.objects.filter(organization_id=context.organization_id)
    last_update = states.aggregate(value=Max("last_update"))["value"]
    is_feed_silent = last_update is None or context.now - last_update > timeout

    ongoing_alerts = context.get_ongoing_alerts(AlertType.SIGNAL_LOST)
    if outage_alert := ongoing_alerts.filter(details__has_key="vehicle_count").first():
        context.state.feed_down_at = context.now
        if not is_feed_silent and not silence.is_fleet_wide:
            end_alerts(alerts=[outage_alert], ended_at=context.now)
    elif silence.timed_out_drafts and silence.is_fleet_wide:
        silent_since = max(draft.occurred_at for draft in silence.silent_drafts)
        raise_outage_alert(context, silent_since, len(silence.silent_drafts))
    elif is_feed_silent and len(unstarted_runs) >= MIN_OUTAGE_SIZE:
        raise_outage_alert(context, unstarted_runs[0].start_at, states.count())
    else:
        raise_alerts(drafts=silence.timed_out_drafts, now=context.now)
        raise_trip_not_started_alerts(context, unstarted_runs)


def measure_silence(context: CheckContext, timeout: timedelta) -> Silence:
    trip_states = VehicleState.objects.filter(organization_id=context.organization_id, current_trip_id__isnull=False)
    silent_states = trip_states.filter(last_update__lt=context.now - timeout / 2)
    silent_drafts = build_signal_lost_drafts(context, list(silent_states.select_related("vehicle")))
    reported_keys = set(
        context.get_alerts(AlertType.SIGNAL_LOST)
        .filter(episode_key__in=[draft.episode_key for draft in silent_drafts])
        .values_list("episode_key", flat=True)
    )
    silent_drafts = [draft for draft in silent_drafts if draft.episode_key not in reported_keys]
    timed_out_drafts = [
        draft for draft in silent_drafts if context.now - max(draft.occurred_at, context.monitored_since) > timeout
    ]
    return Silence(trip_states.count() - len(reported_keys), silent_drafts, timed_out_drafts)


def is_silence_expected(context: CheckContext, state: VehicleState, trip: Trip) -> bool:
    """Trackers go silent when they park, and are often switched off just before the last stop."""
    if trip.route_id is None:
        return state.speed_kmh < MIN_MOVING_SPEED_KMH
    tracked_trip = trip.get_tracked_trip()
    plan = get_catalog(context.timetable).get_trip_plan(tracked_trip) if tracked_trip else None
    return tracked_trip is not None and plan is not None and is_on_final_approach(tracked_trip, plan.line)


def build_signal_lost_drafts(context: CheckContext, states: Sequence[VehicleState]) -> list[Alert]:
    departed_trips = Trip.objects.filter(has_departed=True).select_related("vehicle__matcher_record")
    trips = departed_trips.defer("stops", "trace").in_bulk([state.current_trip_id for state in states])
    signal_lost_drafts = []
    for state in states:
        trip = trips.get(state.current_trip_id)
        if trip is None or state.last_update is None or is_silence_expected(context, state, trip):
            continue
        incident = drafts.Incident(
            state.vehicle,
            state.last_update,
            state.lat,
            state.lng,
            route_id=trip.route_id,
            route_name=trip.route_name,
            trip_id=trip.id,
        )
        signal_lost_drafts.append(drafts.build_signal_lost_draft(incident))
    return signal_lost_drafts


def raise_outage_alert(context: CheckContext, occurred_at: datetime, vehicle_count: int) -> None:
    context.state.feed_down_at = context.now
    draft = drafts.build_feed_outage_draft(
        organization_id=context.organization_id,
        occurred_at=occurred_at,
        vehicle_count=vehicle_count,
    )
    raise_alerts(drafts=[draft], now=context.now)


def end_signal_lost_alerts(context: CheckContext) -> None:
    """End the alerts of vehicles that report again."""
    alerts = context.get_ongoing_alerts(AlertType.SIGNAL_LOST).filter(vehicle__state__last_update__gt=F("occurred_at"))
    end_alerts(alerts=alerts, ended_at=context.now)
