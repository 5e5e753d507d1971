from django.conf import settings
from django.db import models

from waybell.accounts.models import OrganizationScopedModel

MAX_DEVICE_ID_LENGTH = 128


class SpeedUnit(models.TextChoices):
    KNOTS = "knots", "Knots (Traccar Client)"
    METERS_PER_SECOND = "mps", "Meters per second (OsmAnd)"
    KILOMETERS_PER_HOUR = "kmh", "Kilometers per hour"
    MILES_PER_HOUR = "mph", "Miles per hour"


class RejectionCode(models.TextChoices):
    UNKNOWN_DEVICE = "unknown_device", "No vehicle has this device ID"
    KEY_NOT_ALLOWED = "key_not_allowed", "The tracker's key is limited to another vehicle"
    INVALID_RECORD = "invalid_record", "A required field was missing or unreadable"
    NO_FIX = "no_fix", "The tracker had no GPS fix"
    INVALID_COORDINATES = "invalid_coordinates", "The coordinates were unreadable or out of range"
    INVALID_TIMESTAMP = "invalid_timestamp", "The time was missing or unreadable"
    FUTURE_TIMESTAMP = "future_timestamp", "The time was in the future; check the tracker's clock"
    EXPIRED_TIMESTAMP = "expired_timestamp", "The time was too far in the past"
    IMPLAUSIBLE_JUMP = "implausible_jump", "The position was too far from the previous one"


class IngestKey(OrganizationScopedModel):
    """A tracker's credential. The key itself is shown once, and only its hash is stored."""

    name = models.CharField(max_length=80)
    key_hash = models.CharField(max_length=64, editable=False)
    key_prefix = models.CharField("starts with", max_length=12, editable=False)
    # CASCADE, because SET_NULL would extend a limited key to every vehicle.
    vehicle = models.ForeignKey(
        "fleet.Vehicle",
        on_delete=models.CASCADE,
        null=True,
        blank=True,
        related_name="ingest_keys",
        help_text="Limits the key to one vehicle. Leave empty for a key that serves all vehicles.",
    )
    speed_unit = models.CharField(
        max_length=8,
        choices=SpeedUnit,
        default=SpeedUnit.KNOTS,
        help_text="The unit in which a phone tracker sends its speed.",
    )
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.SET_NULL,
        null=True,
        editable=False,
        related_name="+",
    )
    created_at = models.DateTimeField(auto_now_add=True)
    revoked_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        verbose_name = "tracker key"
        constraints = (models.UniqueConstraint(fields=["key_hash"], name="ingest_key_hash_unique"),)

    def __str__(self) -> str:
        return self.name


class DeviceRejection(models.Model):
    """Why a vehicle's tracker was last rejected. VehicleState has the time of its last contact."""

    vehicle = models.OneToOneField(
        "fleet.Vehicle", on_delete=models.CASCADE, primary_key=True, related_name="last_rejection"
    )
    code = models.CharField(max_length=32, choices=RejectionCode)
    rejected_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.get_code_display()


class UnknownDevice(OrganizationScopedModel):
    """A device id that reported with a valid key while no vehicle had it."""

    device_id = models.CharField("device ID", max_length=MAX_DEVICE_ID_LENGTH)
    first_seen_at = models.DateTimeField("first seen")
    last_seen_at = models.DateTimeField("last seen")

    class Meta:
        constraints = (models.UniqueConstraint(fields=["organization", "device_id"], name="unknown_device_unique"),)

    def __str__(self) -> str:
        return self.device_id
