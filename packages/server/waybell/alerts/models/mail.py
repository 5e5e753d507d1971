"""E-mail preferences, and the outbox."""

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from waybell.accounts.models import Role
from waybell.alerts.models.alert import URGENT_TYPES, Alert, AlertType
from waybell.core.models import UuidModel


def get_default_email_types(role: str) -> list[str]:
    return list(URGENT_TYPES) if role == Role.ADMIN else []


class EmailSubscription(models.Model):
    """A membership without a row receives `get_default_email_types(role)`."""

    membership = models.OneToOneField(
        "accounts.Membership", models.CASCADE, primary_key=True, related_name="email_subscription"
    )
    alert_types = ArrayField(
        models.CharField(max_length=32, choices=AlertType),
        verbose_name="alerts by e-mail",
        default=list,
        blank=True,
    )

    def __str__(self) -> str:
        return "Alerts by e-mail"


class AlertEmail(UuidModel):
    """One message to one user, written in the same transaction as its alert."""

    alert = models.ForeignKey(Alert, models.CASCADE, related_name="emails", db_index=False)
    recipient = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    is_escalation = models.BooleanField("escalation", default=False)
    # Null once the message is sent or abandoned.
    next_attempt_at = models.DateTimeField("next attempt", null=True)
    attempt_count = models.PositiveIntegerField("attempts", default=0)
    sent_at = models.DateTimeField("sent", null=True, blank=True)

    class Meta:
        verbose_name = "alert e-mail"
        constraints = (
            models.UniqueConstraint(
                fields=["alert", "recipient", "is_escalation"], name="alert_email_unique_recipient"
            ),
        )
        indexes = (
            models.Index(
                fields=["next_attempt_at"],
                condition=Q(next_attempt_at__isnull=False),
                name="alert_email_pending",
            ),
        )

    def __str__(self) -> str:
        return f"E-mail to {self.recipient}"
