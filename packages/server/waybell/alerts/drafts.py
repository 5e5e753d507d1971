"""Builds the unsaved alert of each type: its episode key, message and measured values.

Two drafts of one episode have the same key, and the database keeps only the first.
"""

from collections.abc import Collection
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from django.template.defaultfilters import pluralize
from django.utils.formats import date_format
from django.utils.text import capfirst

from waybell.accounts.models import User
from waybell.alerts.models import Alert, AlertDetails, AlertType
from waybell.fleet.models import Document, DocumentSubject, Vehicle
from waybell.fleet.plans import RunOccurrence
from waybell.trips.models import Trip


class Incident(NamedTuple):
    """When and where a condition began for a vehicle."""

    vehicle: Vehicle
    occurred_at: datetime
    lat: float | None = None
    lng: float | None = None
    route_id: UUID | None = None
    route_name: str = ""
    trip_id: UUID | None = None


def get_vehicle_episode_key(vehicle_id: UUID, occurred_at: datetime) -> str:
    return f"{vehicle_id}:{int(occurred_at.timestamp())}"


def get_run_episode_key(occurrence: RunOccurrence) -> str:
    return f"{occurrence.run.id}:{occurrence.service_date}"


def parse_run_episode_key(episode_key: str) -> tuple[UUID, date]:
    run_id, service_date = episode_key.split(":")
    return UUID(run_id), date.fromisoformat(service_date)


def build_vehicle_draft(alert_type: AlertType, incident: Incident, message: str, details: AlertDetails) -> Alert:
    vehicle = incident.vehicle
    return Alert(
        organization_id=vehicle.organization_id,
        type=alert_type,
        episode_key=get_vehicle_episode_key(vehicle.pk, incident.occurred_at),
        message=message,
        details=details,
        vehicle=vehicle,
        vehicle_label=vehicle.label,
        route_id=incident.route_id,
        route_name=incident.route_name,
        trip_id=incident.trip_id,
        lat=incident.lat,
        lng=incident.lng,
        occurred_at=incident.occurred_at,
    )


def build_overspeed_draft(incident: Incident, *, speed_kmh: int, limit_kmh: int) -> Alert:
    message = f"{incident.vehicle.label} went over the speed limit."
    details = AlertDetails(speed_kmh=speed_kmh, limit_kmh=limit_kmh)
    return build_vehicle_draft(AlertType.OVERSPEED, incident, message, details)


def build_off_route_draft(incident: Incident, *, distance_meters: int) -> Alert:
    message = f"{incident.vehicle.label} left its route, {incident.route_name}."
    details = AlertDetails(distance_meters=distance_meters)
    return build_vehicle_draft(AlertType.OFF_ROUTE, incident, message, details)


def build_running_late_draft(incident: Incident, *, delay_seconds: int) -> Alert:
    message = f"{incident.vehicle.label} fell behind schedule on {incident.route_name}."
    details = AlertDetails(delay_seconds=delay_seconds)
    return build_vehicle_draft(AlertType.RUNNING_LATE, incident, message, details)


def build_sos_draft(incident: Incident) -> Alert:
    message = f"An SOS was sent from {incident.vehicle.label}."
    details = AlertDetails(signal_count=1, last_signal_timestamp=incident.occurred_at.timestamp())
    return build_vehicle_draft(AlertType.SOS, incident, message, details)


def build_signal_lost_draft(incident: Incident) -> Alert:
    """incident is the last position before the silence."""
    message = f"{incident.vehicle.label} stopped reporting its position during a trip."
    return build_vehicle_draft(AlertType.SIGNAL_LOST, incident, message, AlertDetails())


def build_feed_outage_draft(*, organization_id: UUID, occurred_at: datetime, vehicle_count: int) -> Alert:
    """One signal_lost alert that stands for the whole fleet."""
    return Alert(
        organization_id=organization_id,
        type=AlertType.SIGNAL_LOST,
        episode_key=f"feed:{int(occurred_at.timestamp())}",
        message="Positions stopped arriving from most of the fleet. The tracking feed or the server may be down.",
        details=AlertDetails(vehicle_count=vehicle_count),
        occurred_at=occurred_at,
    )


def build_trip_not_started_draft(
    *,
    organization_id: UUID,
    occurrence: RunOccurrence,
    route_name: str,
    vehicle: Vehicle | None,
) -> Alert:
    """vehicle is None if any of several vehicles could take the run."""
    run_name = occurrence.run.name
    subject = f"{route_name}, {run_name}," if run_name else route_name
    return Alert(
        organization_id=organization_id,
        type=AlertType.TRIP_NOT_STARTED,
        episode_key=get_run_episode_key(occurrence),
        message=f"{subject} did not start on time.",
        details=AlertDetails(run_name=run_name),
        vehicle=vehicle,
        vehicle_label=vehicle.label if vehicle else "",
        route_id=occurrence.run.route_id,
        route_name=route_name,
        occurred_at=occurrence.start_at,
    )


def build_student_not_alighted_draft(trip: Trip, *, student_refs: Collection[str], alert_index: int = 0) -> Alert:
    """trip has ended. alert_index is the number of its earlier alerts of this type."""
    student_count = len(student_refs)
    lat, lng = trip.trace[-1][:2] if trip.trace else (None, None)
    return Alert(
        organization_id=trip.organization_id,
        type=AlertType.STUDENT_NOT_ALIGHTED,
        episode_key=f"{trip.id}:{alert_index}",
        message=(
            f"{student_count} student{pluralize(student_count)} boarded {trip.vehicle_label} and "
            f"had no exit scan when the trip ended. Have someone check every seat."
        ),
        details=AlertDetails(student_refs=sorted(student_refs), later_scanned_student_refs=[]),
        vehicle_id=trip.vehicle_id,
        vehicle_label=trip.vehicle_label,
        route_id=trip.route_id,
        route_name=trip.route_name,
        trip_id=trip.id,
        lat=lat,
        lng=lng,
        occurred_at=trip.ended_at or trip.started_at,
    )


def build_login_locked_draft(
    *, organization_id: UUID, user: User, occurred_at: datetime, failed_attempt_count: int
) -> Alert:
    return Alert(
        organization_id=organization_id,
        type=AlertType.LOGIN_LOCKED,
        episode_key=f"{user.id}:{int(occurred_at.timestamp())}",
        message=f"Sign-in for {user.name} was locked after repeated wrong passwords.",
        details=AlertDetails(failed_attempt_count=failed_attempt_count),
        user_ref=user.email,
        occurred_at=occurred_at,
    )


def build_document_expiry_draft(document: Document, *, today: date, occurred_at: datetime) -> Alert:
    """A document has two episodes: the notice period, and the time from its expiry date."""
    vehicle = document.vehicle
    owner = vehicle.label
    if document.subject == DocumentSubject.DRIVER:
        owner = f"{vehicle.driver_name or 'the driver'} of {vehicle.label}"
    stage = "notice" if today < document.expires_on else "due"
    verb = "expires" if today <= document.expires_on else "expired"
    expiry_date = date_format(document.expires_on, "M j, Y")
    return Alert(
        organization_id=document.organization_id,
        type=AlertType.DOCUMENT_EXPIRY,
        episode_key=f"{document.pk}:{document.expires_on}:{stage}",
        message=f"{capfirst(document.kind)} for {owner} {verb} on {expiry_date}.",
        details=AlertDetails(document_name=capfirst(document.kind), expires_on=document.expires_on.isoformat()),
        vehicle=vehicle,
        vehicle_label=vehicle.label,
        occurred_at=occurred_at,
    )
