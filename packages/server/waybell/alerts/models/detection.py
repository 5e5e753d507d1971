"""Detector thresholds, and the detector state that outlives a process."""

from collections.abc import Iterable
from uuid import UUID

from django.core.validators import BaseValidator, MaxValueValidator, MinValueValidator
from django.db import models

from waybell.alerts.models.alert import AlertType


def build_range_validators(minimum: int, maximum: int) -> list[BaseValidator]:
    return [MinValueValidator(minimum), MaxValueValidator(maximum)]


class AlertSettings(models.Model):
    """An organization without a row uses the field defaults."""

    organization = models.OneToOneField(
        "accounts.Organization", models.CASCADE, primary_key=True, related_name="alert_settings"
    )
    speed_limit_kmh = models.PositiveSmallIntegerField(
        "speed limit (km/h)",
        default=100,
        validators=build_range_validators(10, 250),
        help_text="100 km/h is 62 mph.",
    )
    overspeed_seconds = models.PositiveSmallIntegerField(
        "time over the limit (seconds)",
        default=30,
        validators=build_range_validators(5, 600),
        help_text="A shorter burst raises no alert.",
    )
    off_route_meters = models.PositiveSmallIntegerField(
        "distance from the route (meters)",
        default=250,
        validators=build_range_validators(50, 10_000),
        help_text="Applies to routes whose line follows the roads.",
    )
    off_route_seconds = models.PositiveSmallIntegerField(
        "time off the route (seconds)",
        default=90,
        validators=build_range_validators(5, 1800),
        help_text="A shorter detour raises no alert.",
    )
    running_late_minutes = models.PositiveSmallIntegerField(
        "running late after (minutes)",
        default=10,
        validators=build_range_validators(2, 120),
        help_text="How far a trip may fall behind its timetable.",
    )
    trip_not_started_minutes = models.PositiveSmallIntegerField(
        "trip not started after (minutes)",
        default=10,
        validators=build_range_validators(2, 120),
        help_text="Counted from the run's planned departure.",
    )
    signal_lost_minutes = models.PositiveSmallIntegerField(
        "signal lost after (minutes)",
        default=5,
        validators=build_range_validators(2, 25),
        help_text="Time without a position during a trip.",
    )
    exit_scan_minutes = models.PositiveSmallIntegerField(
        "wait for exit scans (minutes)",
        default=5,
        validators=build_range_validators(1, 60),
        help_text="Time that card readers get to upload their scans after a trip ends.",
    )
    document_notice_days = models.PositiveSmallIntegerField(
        "notice before a document expires (days)",
        default=30,
        validators=build_range_validators(1, 365),
        help_text="A second alert follows on the expiry date.",
    )
    escalation_minutes = models.PositiveSmallIntegerField(
        "e-mail all admins after (minutes)",
        default=5,
        validators=build_range_validators(1, 120),
        help_text="Applies to SOS and missing exit scans that nobody has acknowledged.",
    )

    class Meta:
        verbose_name = "alert settings"
        verbose_name_plural = "alert settings"

    def __str__(self) -> str:
        return "Alert settings"

    @classmethod
    def load(cls, organization_id: UUID) -> "AlertSettings":
        return cls.load_many([organization_id])[organization_id]

    @classmethod
    def load_many(cls, organization_ids: Iterable[UUID]) -> dict[UUID, "AlertSettings"]:
        defaults = {key: AlertSettings(organization_id=key) for key in set(organization_ids)}
        return defaults | cls.objects.in_bulk(defaults)


class VehicleEpisode(models.Model):
    """A stored `detectors.Episode`. The row exists only while the episode lasts.

    Writers hold the lock on the vehicle's `VehicleState`.
    """

    pk = models.CompositePrimaryKey("vehicle", "type")
    vehicle = models.ForeignKey("fleet.Vehicle", models.CASCADE, related_name="+", db_index=False)
    type = models.CharField(max_length=32, choices=AlertType)
    start_timestamp = models.FloatField()
    lat = models.FloatField()
    lng = models.FloatField()
    peak_value = models.FloatField()
    trip_id = models.UUIDField(null=True)
    is_confirmed = models.BooleanField()
    clear_timestamp = models.FloatField(null=True)
    is_backfilled = models.BooleanField(default=False)

    def __str__(self) -> str:
        return f"{self.type} of vehicle {self.vehicle_id}"


class CheckState(models.Model):
    """Progress of an organization's periodic checks. Its row lock serializes the workers."""

    organization = models.OneToOneField("accounts.Organization", models.CASCADE, primary_key=True, related_name="+")
    checked_at = models.DateTimeField()
    # The first check after the latest gap in checks, which indicates a server outage.
    running_since = models.DateTimeField()
    # The latest check at which the position feed was down for most of the fleet.
    feed_down_at = models.DateTimeField(null=True)
    exit_scans_checked_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Checks of organization {self.organization_id}"
