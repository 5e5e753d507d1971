from datetime import datetime
from typing import TypedDict
from uuid import UUID

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from waybell.accounts.models import OrganizationScopedModel


class AlertCategory(models.TextChoices):
    VEHICLE = "vehicle"
    USER = "user"
    EXPIRY = "expiry"


class AlertType(models.TextChoices):
    SOS = "sos", "SOS"
    STUDENT_NOT_ALIGHTED = "student_not_alighted", "No exit scan"
    OVERSPEED = "overspeed", "Overspeed"
    SIGNAL_LOST = "signal_lost", "Signal lost"
    OFF_ROUTE = "off_route", "Off route"
    RUNNING_LATE = "running_late", "Running late"
    TRIP_NOT_STARTED = "trip_not_started", "Trip not started"
    LOGIN_LOCKED = "login_locked", "Sign-in locked"
    DOCUMENT_EXPIRY = "document_expiry", "Document expiry"


class AlertStatus(models.TextChoices):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


URGENT_TYPES = (AlertType.SOS, AlertType.STUDENT_NOT_ALIGHTED)

NON_VEHICLE_CATEGORIES: dict[str, AlertCategory] = {
    AlertType.LOGIN_LOCKED: AlertCategory.USER,
    AlertType.DOCUMENT_EXPIRY: AlertCategory.EXPIRY,
}


class AlertDetails(TypedDict, total=False):
    """Measured values. Each alert type sets only its own keys."""

    speed_kmh: int
    limit_kmh: int
    distance_meters: int
    delay_seconds: int
    signal_count: int
    last_signal_timestamp: float
    vehicle_count: int
    run_name: str
    student_refs: list[str]
    later_scanned_student_refs: list[str]
    failed_attempt_count: int
    document_name: str
    expires_on: str


class Alert(OrganizationScopedModel):
    type = models.CharField(max_length=32, choices=AlertType)
    episode_key = models.CharField(max_length=128, editable=False)
    message = models.TextField()
    details = models.JSONField(default=dict, blank=True)

    vehicle = models.ForeignKey("fleet.Vehicle", models.SET_NULL, null=True, blank=True, related_name="alerts")
    vehicle_label = models.TextField("vehicle", blank=True)
    route = models.ForeignKey("fleet.Route", models.SET_NULL, null=True, blank=True, related_name="alerts")
    route_name = models.TextField("route", blank=True)
    trip_id = models.UUIDField(null=True, blank=True)
    user_ref = models.TextField("user", blank=True)
    lat = models.FloatField("latitude", null=True, blank=True)
    lng = models.FloatField("longitude", null=True, blank=True)

    created_at = models.DateTimeField("raised", default=timezone.now)
    occurred_at = models.DateTimeField("condition began")
    ended_at = models.DateTimeField("condition ended", null=True, blank=True)
    is_backfilled = models.BooleanField(
        "from a late upload",
        default=False,
        help_text="Found in positions that arrived late. Nobody is notified.",
    )
    escalated_at = models.DateTimeField("sent to all admins", null=True, blank=True)

    status = models.CharField(max_length=16, choices=AlertStatus, default=AlertStatus.OPEN)
    acknowledged_at = models.DateTimeField(null=True, blank=True)
    acknowledged_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, blank=True, related_name="+"
    )
    acknowledged_by_name = models.TextField("acknowledged by", blank=True)
    resolved_at = models.DateTimeField(null=True, blank=True)
    resolved_by = models.ForeignKey(settings.AUTH_USER_MODEL, models.SET_NULL, null=True, blank=True, related_name="+")
    resolved_by_name = models.TextField("resolved by", blank=True)
    version = models.PositiveIntegerField(default=1, editable=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["organization", "type", "episode_key"], name="alert_unique_episode"),
            models.CheckConstraint(
                condition=Q(status="open", acknowledged_at=None, resolved_at=None)
                | Q(status="acknowledged", acknowledged_at__isnull=False, resolved_at=None)
                | Q(status="resolved", resolved_at__isnull=False),
                name="alert_status_matches_history",
            ),
        )
        indexes = (
            models.Index(fields=["organization", "created_at"], name="alert_by_time"),
            models.Index(fields=["organization", "status", "created_at"], name="alert_by_status"),
            models.Index(
                fields=["organization", "type", "created_at"],
                condition=Q(ended_at=None),
                name="alert_ongoing",
            ),
        )

    def __str__(self) -> str:
        subject = self.vehicle_label or self.route_name or self.user_ref
        return f"{self.get_type_display()}: {subject}" if subject else self.get_type_display()

    @property
    def category(self) -> AlertCategory:
        return NON_VEHICLE_CATEGORIES.get(self.type, AlertCategory.VEHICLE)

    @property
    def is_urgent(self) -> bool:
        return self.type in URGENT_TYPES

    @property
    def acted_at(self) -> datetime | None:
        return self.resolved_at or self.acknowledged_at

    @property
    def acted_by_id(self) -> UUID | None:
        return self.resolved_by_id if self.resolved_at else self.acknowledged_by_id
