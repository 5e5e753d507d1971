"""Stores past alerts, and what the demo's users did about them."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from random import Random

from dev.demo.scenario.definitions import ZONE
from dev.demo.seeding.history import list_past_departures
from dev.demo.seeding.organizations import SeededOrganization
from waybell.accounts.credentials import LOCKOUT_DURATION, MAX_FAILURE_COUNT
from waybell.accounts.models import User
from waybell.alerts import drafts
from waybell.alerts.models import Alert, AlertStatus, AlertType
from waybell.alerts.services import raise_alerts, update_alert_status
from waybell.fleet.models import Document, DocumentSubject, VehicleState
from waybell.fleet.timetable import get_timetable

# How long after the start of its condition the detector raises each type.
DETECTION_DELAYS: dict[str, timedelta] = {
    AlertType.OVERSPEED: timedelta(seconds=30),
    AlertType.OFF_ROUTE: timedelta(seconds=90),
    AlertType.SIGNAL_LOST: timedelta(minutes=5),
    AlertType.STUDENT_NOT_ALIGHTED: timedelta(minutes=5),
    AlertType.TRIP_NOT_STARTED: timedelta(minutes=10),
}
DOCUMENT_NOTICE = timedelta(days=30)
DOCUMENT_KINDS = (
    (DocumentSubject.VEHICLE, "Registration"),
    (DocumentSubject.VEHICLE, "Safety inspection"),
    (DocumentSubject.DRIVER, "Driver's license"),
    (DocumentSubject.DRIVER, "Medical certificate"),
)
# The days until expiry, and the status of the notice, by vehicle label and document kind.
EXPIRING_DOCUMENTS = {
    ("Bus 11", "Safety inspection"): (29, AlertStatus.OPEN),
    ("Bus 16", "Medical certificate"): (26, AlertStatus.ACKNOWLEDGED),
    ("Truck 2", "Registration"): (19, AlertStatus.OPEN),
    ("Courier 3", "Registration"): (27, AlertStatus.OPEN),
}


def store_alert(alert: Alert, status: AlertStatus, responders: Sequence[User]) -> None:
    """Raise the alert in the past. The first of responders acknowledges it, and the last resolves it."""
    raised_at = alert.occurred_at + DETECTION_DELAYS.get(alert.type, timedelta())
    raise_alerts(drafts=[alert], now=raised_at)
    random = Random(raised_at.timestamp())
    if status != AlertStatus.OPEN:
        acknowledged_at = raised_at + timedelta(seconds=random.randint(50, 240))
        update_alert_status(alert_id=alert.id, status=AlertStatus.ACKNOWLEDGED, user=responders[0], now=acknowledged_at)
    if status == AlertStatus.RESOLVED:
        resolved_at = raised_at + timedelta(minutes=random.randint(12, 40))
        update_alert_status(alert_id=alert.id, status=status, user=responders[-1], now=resolved_at)


def create_documents(seeded: SeededOrganization, responders: Sequence[User], now: datetime) -> None:
    today = now.astimezone(ZONE).date()
    for vehicle in seeded.vehicles.values():
        random = Random(vehicle.label)
        for subject, kind in DOCUMENT_KINDS:
            if subject == DocumentSubject.DRIVER and not vehicle.driver_name:
                continue
            remaining_days, status = EXPIRING_DOCUMENTS.get((vehicle.label, kind), (random.randint(60, 720), None))
            document = Document.objects.create(
                organization=seeded.organization,
                vehicle=vehicle,
                subject=subject,
                kind=kind,
                expires_on=today + timedelta(days=remaining_days),
            )
            if status is not None:
                store_alert(_build_expiry_notice(document, document.expires_on - DOCUMENT_NOTICE), status, responders)


def build_offline_alert(seeded: SeededOrganization, vehicle_label: str) -> Alert:
    vehicle = seeded.vehicles[seeded.get_vehicle_definition(vehicle_label)]
    state = VehicleState.objects.get(vehicle=vehicle)
    if state.last_update is None:
        raise ValueError(f"{vehicle_label} has no position.")
    return drafts.build_signal_lost_draft(drafts.Incident(vehicle, state.last_update, state.lat, state.lng))


def build_missed_run_alert(seeded: SeededOrganization, vehicle_label: str, now: datetime) -> Alert:
    """Return an alert for a run of three to five days ago that has no trip."""
    definition = seeded.get_vehicle_definition(vehicle_label)
    latest_timestamp = (now - timedelta(days=3)).timestamp()
    departure = next(
        item for item in list_past_departures(definition, now) if item.planned_timestamp < latest_timestamp
    )
    run = seeded.runs[definition, departure.departure_index + 1]
    occurrence = get_timetable(seeded.organization.id).get_occurrence(run.id, departure.service_date)
    if occurrence is None:
        raise ValueError(f"{run.name} does not operate on {departure.service_date}.")
    return drafts.build_trip_not_started_draft(
        organization_id=seeded.organization.id, occurrence=occurrence, route_name=run.route.name, vehicle=run.vehicle
    )


def build_lockout_alert(seeded: SeededOrganization, user: User, now: datetime) -> Alert:
    occurred_at = datetime.combine(now.astimezone(ZONE).date() - timedelta(days=2), time(6, 42), ZONE)
    alert = drafts.build_login_locked_draft(
        organization_id=seeded.organization.id,
        user=user,
        occurred_at=occurred_at,
        failed_attempt_count=MAX_FAILURE_COUNT,
    )
    alert.ended_at = occurred_at + LOCKOUT_DURATION
    return alert


def _build_expiry_notice(document: Document, notice_date: date) -> Alert:
    occurred_at = datetime.combine(notice_date, time(6), ZONE)
    return drafts.build_document_expiry_draft(document, today=notice_date, occurred_at=occurred_at)
