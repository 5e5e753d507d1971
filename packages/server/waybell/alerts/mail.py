"""The e-mail outbox. Its rows commit with their alert, so an outage only delays a message."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.core.mail import EmailMessage
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from waybell.accounts.models import Membership, Role
from waybell.alerts.models import (
    URGENT_TYPES,
    Alert,
    AlertEmail,
    AlertStatus,
    get_default_email_types,
)

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=5)
# An address that still fails after this time is taken to be undeliverable.
MAX_EMAIL_AGE = timedelta(days=3)
# Keeps a burst of mail from occupying a worker that the periodic checks need.
MAX_EMAILS_PER_RUN = 50
KILOMETERS_PER_MILE = 1.609344


def enqueue_alert_emails(*, alerts: Sequence[Alert], now: datetime) -> None:
    memberships = Membership.objects.filter(
        organization_id__in={alert.organization_id for alert in alerts}, user__is_active=True
    ).values_list("organization_id", "user_id", "role", "email_subscription__alert_types")
    emails = []
    for organization_id, user_id, role, chosen_types in memberships:
        alert_types = get_default_email_types(role) if chosen_types is None else chosen_types
        emails += [
            AlertEmail(alert=alert, recipient_id=user_id, next_attempt_at=now)
            for alert in alerts
            if alert.organization_id == organization_id and alert.type in alert_types
        ]
    AlertEmail.objects.bulk_create(emails)


def enqueue_escalation_emails(*, organization_id: UUID, alerts: Sequence[Alert], now: datetime) -> None:
    admins = Membership.objects.filter(organization_id=organization_id, role=Role.ADMIN, user__is_active=True)
    AlertEmail.objects.bulk_create(
        AlertEmail(alert=alert, recipient_id=admin.user_id, is_escalation=True, next_attempt_at=now)
        for alert in alerts
        for admin in admins
    )


def send_due_emails(*, now: datetime) -> None:
    for _ in range(MAX_EMAILS_PER_RUN):
        if not send_next_email(now):
            return


@transaction.atomic
def send_next_email(now: datetime) -> bool:
    """Attempt one due message, urgent ones first. Return False if none is due or the mail server failed.

    The row stays locked during the attempt, so that two workers never send the same message.
    """
    due_emails = (
        AlertEmail.objects.filter(next_attempt_at__lte=now)
        .select_related("alert__organization", "recipient")
        .select_for_update(of=["self"], skip_locked=True)
        .order_by("next_attempt_at")
    )
    email = due_emails.filter(alert__type__in=URGENT_TYPES).first() or due_emails.first()
    if email is None:
        return False
    email.next_attempt_at = None
    error = attempt_delivery(email, now) if is_email_required(email, now) else None
    email.save()
    return error is None or isinstance(error, SMTPRecipientsRefused)


def is_email_required(email: AlertEmail, now: datetime) -> bool:
    alert = email.alert
    if now - alert.created_at > MAX_EMAIL_AGE:
        return False
    if email.is_escalation and alert.status != AlertStatus.OPEN:
        return False
    return Membership.objects.filter(
        organization_id=alert.organization_id, user_id=email.recipient_id, user__is_active=True
    ).exists()


def attempt_delivery(email: AlertEmail, now: datetime) -> Exception | None:
    email.attempt_count += 1
    try:
        build_message(email).send()
    except Exception as error:
        # The error's text is left out because a mail server can quote the message in it.
        logger.warning("Sending alert e-mail %s failed with %s.", email.id, type(error).__name__)
        retry_delay = min(FIRST_RETRY_DELAY * email.attempt_count, MAX_RETRY_DELAY)
        email.next_attempt_at = now + retry_delay
        return error
    email.sent_at = now
    return None


def build_message(email: AlertEmail) -> EmailMessage:
    alert = email.alert
    prefix = "Not acknowledged: " if email.is_escalation else "Urgent: " if alert.is_urgent else ""
    # Labels are user input, and a header cannot contain a line break.
    subject = " ".join(f"{prefix}{alert} ({alert.organization.name})".split())
    context = {"email": email, "alert": alert, "measurements": format_measurements(alert)}
    with timezone.override(alert.organization.zone):
        body = render_to_string("alerts/alert_email.txt", context)
    return EmailMessage(subject, body, to=[email.recipient.email])


def format_measurements(alert: Alert) -> list[str]:
    """Units are a setting of each phone, so the lines give both systems."""
    details = alert.details
    lines = [
        f"{label}: {details[key]} km/h ({details[key] / KILOMETERS_PER_MILE:.0f} mph)"
        for key, label in (("speed_kmh", "Speed"), ("limit_kmh", "Limit"))
        if key in details
    ]
    if "distance_meters" in details:
        kilometers = details["distance_meters"] / 1000
        miles = kilometers / KILOMETERS_PER_MILE
        lines.append(f"Distance from the route: {kilometers:.1f} km ({miles:.1f} mi)")
    if "delay_seconds" in details:
        lines.append(f"Behind schedule: {details['delay_seconds'] / 60:.0f} min")
    if "student_refs" in details:
        lines.append(f"Students: {', '.join(details['student_refs'])}")
    return lines
