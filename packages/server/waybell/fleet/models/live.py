"""The tables that ingest writes: each vehicle's latest state and its raw positions."""

from datetime import datetime, timedelta

from django.contrib.postgres.indexes import BrinIndex
from django.db import models

OFFLINE_THRESHOLD = timedelta(minutes=5)
# Below this speed a GPS receiver's speed and heading are mostly noise.
MIN_MOVING_SPEED_KMH = 5.0


class VehicleStatus(models.TextChoices):
    MOVING = "moving"
    IDLE = "idle"
    OFFLINE = "offline"


def get_vehicle_status(last_update: datetime | None, speed_kmh: float, now: datetime) -> VehicleStatus:
    if last_update is None or now - last_update > OFFLINE_THRESHOLD:
        return VehicleStatus.OFFLINE
    return VehicleStatus.MOVING if speed_kmh >= MIN_MOVING_SPEED_KMH else VehicleStatus.IDLE


class VehicleState(models.Model):
    """A vehicle's live state, created with the vehicle.

    The row lock serializes all work on the vehicle's positions, trips and alerts. To avoid
    deadlocks, lock several rows in vehicle_id order, and before any trip or alert row.
    """

    vehicle = models.OneToOneField("fleet.Vehicle", on_delete=models.CASCADE, primary_key=True, related_name="state")
    organization = models.ForeignKey("accounts.Organization", on_delete=models.CASCADE, related_name="+")
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    heading_deg = models.PositiveSmallIntegerField(default=0)
    speed_kmh = models.FloatField(default=0)
    # The time of the newest position, not the time of its receipt.
    last_update = models.DateTimeField(null=True)
    stopped_since = models.DateTimeField(null=True)
    current_trip_id = models.UUIDField(null=True)
    route_id = models.UUIDField(null=True)
    # Incremented by every change to the vehicle's API record. Clients keep the higher version.
    version = models.PositiveBigIntegerField(default=1)
    # The receipt time of the tracker's latest message, including heartbeats and rejected positions.
    last_contact_at = models.DateTimeField(null=True)
    # The latest positions that were rejected as jumps but agree with each other, as lists of
    # [timestamp, lat, lng].
    jump_points = models.JSONField(null=True)

    def __str__(self) -> str:
        return f"State of vehicle {self.vehicle_id}"


class Position(models.Model):
    """An accepted position. The retention task deletes old rows, also those of deleted vehicles."""

    pk = models.CompositePrimaryKey("vehicle_id", "time")
    # No constraint or cascade: either would make deleting a vehicle visit millions of rows.
    vehicle = models.ForeignKey(
        "fleet.Vehicle",
        on_delete=models.DO_NOTHING,
        db_constraint=False,
        db_index=False,
        related_name="positions",
    )
    time = models.DateTimeField()
    lat = models.FloatField()
    lng = models.FloatField()
    speed_kmh = models.FloatField()
    heading_deg = models.PositiveSmallIntegerField()

    class Meta:
        indexes = (BrinIndex(fields=["time"], name="position_time_brin", autosummarize=True),)

    def __str__(self) -> str:
        return f"Position of vehicle {self.vehicle_id} at {self.time.isoformat()}"
