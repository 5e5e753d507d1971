"""trip_not_started."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from waybell.alerts.checks.context import CheckContext
from waybell.alerts.drafts import (
    build_trip_not_started_draft,
    get_run_episode_key,
    parse_run_episode_key,
)
from waybell.alerts.models import AlertType
from waybell.alerts.services import (
    ConditionChange,
    get_episode_id,
    raise_alerts,
    update_alert_conditions,
)
from waybell.fleet.models import Vehicle
from waybell.fleet.plans import RunOccurrence
from waybell.trips.models import Trip

# A run that is shorter than the threshold has ended by its deadline. It is checked for this long.
SHORT_RUN_WINDOW = timedelta(minutes=5)
# A trip that starts later than this after the alert does not end it.
LATE_START_WINDOW = timedelta(hours=12)


def find_unstarted_runs(context: CheckContext) -> list[RunOccurrence]:
    """Return the overdue runs that have a vehicle and have not departed, by planned start."""
    threshold = timedelta(minutes=context.settings.trip_not_started_minutes)
    window_start = context.now - threshold - SHORT_RUN_WINDOW
    overdue_runs = [
        occurrence
        for occurrence in context.timetable.find_occurrences(window_start, context.now)
        if not occurrence.is_cancelled
        and get_vehicle_ids(context, occurrence)
        and is_overdue(context, occurrence, threshold)
    ]
    started_runs = set(
        Trip.objects.filter(
            has_departed=True,
            run_id__in=[occurrence.run.id for occurrence in overdue_runs],
            service_date__in={occurrence.service_date for occurrence in overdue_runs},
        ).values_list("run_id", "service_date")
    )
    return [
        occurrence for occurrence in overdue_runs if (occurrence.run.id, occurrence.service_date) not in started_runs
    ]


def is_overdue(context: CheckContext, occurrence: RunOccurrence, threshold: timedelta) -> bool:
    """A run that began in an outage gets the threshold anew, and is dropped once it has ended."""
    if context.now < max(occurrence.start_at, context.monitored_since) + threshold:
        return False
    return occurrence.start_at >= context.monitored_since or context.now < occurrence.end_at


def get_vehicle_ids(context: CheckContext, occurrence: RunOccurrence) -> Sequence[UUID]:
    if occurrence.vehicle_id:
        return [occurrence.vehicle_id]
    return context.timetable.routes[occurrence.run.route_id].vehicle_ids


def raise_trip_not_started_alerts(context: CheckContext, occurrences: Sequence[RunOccurrence]) -> None:
    reported_keys = set(
        context.get_alerts(AlertType.TRIP_NOT_STARTED)
        .filter(episode_key__in=[get_run_episode_key(occurrence) for occurrence in occurrences])
        .values_list("episode_key", flat=True)
    )
    candidates = [
        (occurrence, get_vehicle_ids(context, occurrence))
        for occurrence in occurrences
        if get_run_episode_key(occurrence) not in reported_keys
    ]
    vehicles = Vehicle.objects.in_bulk({vehicle_ids[0] for _, vehicle_ids in candidates})
    drafts = [
        build_trip_not_started_draft(
            organization_id=context.organization_id,
            occurrence=occurrence,
            route_name=context.timetable.routes[occurrence.run.route_id].name,
            vehicle=vehicles.get(vehicle_ids[0]) if len(vehicle_ids) == 1 else None,
        )
        for occurrence, vehicle_ids in candidates
    ]
    raise_alerts(drafts=drafts, now=context.now)


def check_late_starts(context: CheckContext) -> None:
    """End the alerts of runs that have started since."""
    alerts = context.get_ongoing_alerts(AlertType.TRIP_NOT_STARTED).filter(
        created_at__gte=context.now - LATE_START_WINDOW
    )
    changes = {}
    alerts_by_run = {parse_run_episode_key(alert.episode_key): alert for alert in alerts}
    trips = Trip.objects.filter(
        has_departed=True,
        run_id__in={run_id for run_id, _ in alerts_by_run},
        service_date__in={service_date for _, service_date in alerts_by_run},
    )
    for run_id, service_date, started_at in trips.values_list("run_id", "service_date", "started_at"):
        if service_date and (alert := alerts_by_run.get((run_id, service_date))):
            ended_at = max(started_at, alert.occurred_at)
            changes[get_episode_id(alert)] = ConditionChange(ended_at=ended_at)
    update_alert_conditions(changes=changes)
