"""student_not_alighted."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from waybell.alerts.checks.context import CheckContext
from waybell.alerts.drafts import build_student_not_alighted_draft
from waybell.alerts.models import Alert, AlertDetails, AlertStatus, AlertType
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
    upload_timeout = timedelta(minutes=context.settings.exit_scan_minutes)
    # After a server outage, card readers first get the same time to upload their buffers.
    if context.now - context.state.running_since < upload_timeout:
        return
    window_start = max(context.state.exit_scans_checked_at - RECHECK_WINDOW, context.now - MAX_AGE)
    trips = Trip.objects.filter(
        organization_id=context.organization_id, ended_at__range=(window_start, context.now - upload_timeout)
    ).exclude(route__scans_boarding_only=True)
    student_refs = find_students_without_exit_scan(trips)
    alerts = list(context.get_alerts(AlertType.STUDENT_NOT_ALIGHTED).filter(trip_id__in=student_refs))
    drafts = []
    for trip in Trip.objects.filter(id__in=student_refs):
        trip_alerts = [alert for alert in alerts if alert.trip_id == trip.id]
        if student_refs[trip.id] - get_reported_student_refs(trip, trip_alerts):
            drafts.append(
                build_student_not_alighted_draft(trip, student_refs=student_refs[trip.id], alert_index=len(trip_alerts))
            )
    raise_alerts(drafts=drafts, now=context.now)
    context.state.exit_scans_checked_at = context.now


def get_reported_student_refs(trip: Trip, alerts: Iterable[Alert]) -> set[str]:
    """Return the students that alerts list, except in an alert that was closed before the trip resumed."""
    return {
        student_ref
        for alert in alerts
        if is_pending(alert) or (trip.ended_at and alert.created_at >= trip.ended_at)
        for student_ref in alert.details["student_refs"]
    }


def is_pending(alert: Alert) -> bool:
    return alert.ended_at is None and alert.status != AlertStatus.RESOLVED


def select_last_boardings() -> QuerySet[Attendance]:
    """Return the boarding scans after which the student has no scan on any vehicle."""
    later_scans = Attendance.objects.filter(
        Q(at__gt=OuterRef("at")) | Q(event=AttendanceEvent.ALIGHTED),
        organization_id=OuterRef("organization_id"),
        student_ref=OuterRef("student_ref"),
        at__gte=OuterRef("at"),
    )
    return Attendance.objects.filter(~Exists(later_scans), event=AttendanceEvent.BOARDED)


def find_students_without_exit_scan(trips: QuerySet[Trip]) -> dict[UUID, set[str]]:
    """Return, by trip id, the students whose last scan is boarding that trip."""
    student_refs = defaultdict(set)
    for trip_id, student_ref in select_last_boardings().filter(trip__in=trips).values_list("trip_id", "student_ref"):
        student_refs[trip_id].add(student_ref)
    return dict(student_refs)


def update_exit_scan_alerts(context: CheckContext) -> None:
    """Record scans that arrived after an alert. The alert keeps every student that it listed."""
    alerts = context.get_ongoing_alerts(AlertType.STUDENT_NOT_ALIGHTED).filter(created_at__gte=context.now - MAX_AGE)
    changes = {}
    for alert in alerts:
        listed_refs = set(alert.details["student_refs"])
        # Late positions can move a listed student's boarding to another trip, which is not a later scan.
        boardings = select_last_boardings().filter(
            Q(trip_id__in=[alert.trip_id]) | Q(student_ref__in=listed_refs, at__lte=alert.occurred_at),
            organization_id=context.organization_id,
        )
        missing_refs = set(boardings.values_list("student_ref", flat=True))
        # Nobody reads a resolved alert again, so further students get a new one.
        if is_pending(alert):
            listed_refs |= missing_refs
        details = AlertDetails(
            student_refs=sorted(listed_refs), later_scanned_student_refs=sorted(listed_refs - missing_refs)
        )
        if details != alert.details:
            ended_at = None if listed_refs & missing_refs else context.now
            changes[get_episode_id(alert)] = ConditionChange(ended_at, details)
    update_alert_conditions(changes=changes)
