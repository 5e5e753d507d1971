"""student_not_alighted."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q

from waybell.alerts.checks.context import CheckContext
from waybell.alerts.drafts import build_student_not_alighted_draft
from waybell.alerts.models import AlertDetails, AlertType
from waybell.alerts.services import (
    ConditionChange,
    get_episode_id,
    raise_alerts,
    update_alert_conditions,
)
from waybell.trips.models import Attendance, AttendanceEvent, Trip

# A trip is checked repeatedly for this long: a boarding scan can be uploaded late, and an
# abandoned trip is cancelled well after its ended_at.
RECHECK_WINDOW = timedelta(hours=3)
# Trips and alerts older than this are no longer checked, whatever the length of an outage.
MAX_AGE = timedelta(days=2)


def check_exit_scans(context: CheckContext) -> None:
    update_exit_scan_alerts(context)
    grace = timedelta(minutes=context.settings.exit_scan_minutes)
    # After a server outage, card readers first get the same time to upload their buffers.
    if context.now - context.state.running_since < grace:
        return
    window_start = max(context.state.exit_scans_checked_at - RECHECK_WINDOW, context.now - MAX_AGE)
    reported_alerts = context.get_alerts(AlertType.STUDENT_NOT_ALIGHTED).filter(created_at__gte=window_start)
    trips = (
        Trip.objects.filter(
            organization_id=context.organization_id,
            ended_at__range=(window_start, context.now - grace),
        )
        .exclude(route__scans_boarding_only=True)
        .exclude(id__in=reported_alerts.exclude(trip_id=None).values("trip_id"))
    )
    student_refs = find_students_without_exit_scan(trips.values_list("id", flat=True))
    drafts = [
        build_student_not_alighted_draft(trip, student_refs=student_refs[trip.id])
        for trip in Trip.objects.filter(id__in=student_refs)
    ]
    raise_alerts(drafts=drafts, now=context.now)
    context.state.exit_scans_checked_at = context.now


def find_students_without_exit_scan(trip_ids: Iterable[UUID]) -> dict[UUID, set[str]]:
    """Return, by trip id, the students whose last scan on any vehicle is boarding that trip."""
    later_scans = Attendance.objects.filter(
        Q(at__gt=OuterRef("at")) | Q(event=AttendanceEvent.ALIGHTED),
        organization_id=OuterRef("organization_id"),
        student_ref=OuterRef("student_ref"),
        at__gte=OuterRef("at"),
    )
    last_scans = Attendance.objects.filter(~Exists(later_scans), trip_id__in=trip_ids, event=AttendanceEvent.BOARDED)
    student_refs = defaultdict(set)
    for trip_id, student_ref in last_scans.values_list("trip_id", "student_ref"):
        student_refs[trip_id].add(student_ref)
    return dict(student_refs)


def update_exit_scan_alerts(context: CheckContext) -> None:
    """Record scans that arrived after an alert. The alert keeps every student that it listed."""
    alerts = context.get_ongoing_alerts(AlertType.STUDENT_NOT_ALIGHTED).filter(created_at__gte=context.now - MAX_AGE)
    alerts_by_trip = {alert.trip_id: alert for alert in alerts if alert.trip_id}
    missing_refs_by_trip = find_students_without_exit_scan(list(alerts_by_trip))
    changes = {}
    for trip_id, alert in alerts_by_trip.items():
        missing_refs = missing_refs_by_trip.get(trip_id, set())
        listed_refs = missing_refs.union(alert.details["student_refs"])
        details = AlertDetails(
            student_refs=sorted(listed_refs),
            later_scanned_student_refs=sorted(listed_refs - missing_refs),
        )
        if details != alert.details:
            ended_at = None if missing_refs else context.now
            changes[get_episode_id(alert)] = ConditionChange(ended_at, details)
    update_alert_conditions(changes=changes)
