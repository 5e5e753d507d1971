from datetime import datetime
from typing import Any

from django.db import models
from django.db.models import Case, QuerySet, Value, When

from waybell.fleet.models.live import OFFLINE_THRESHOLD


class TrackerStatus(models.TextChoices):
    REPORTING = "reporting", "Reporting"
    REJECTED = "rejected", "Positions refused"
    NO_POSITION = "no_position", "No recent position"
    SILENT = "silent", "Silent"
    NEVER_CONNECTED = "never_connected", "Never connected"
    NO_DEVICE_ID = "no_device_id", "No device ID"


def annotate_tracker_status(vehicles: QuerySet[Any], now: datetime) -> QuerySet[Any]:
    """Give each vehicle a status attribute, which holds a TrackerStatus value."""
    recent_time = now - OFFLINE_THRESHOLD
    return vehicles.annotate(
        status=Case(
            When(device_id="", then=Value(TrackerStatus.NO_DEVICE_ID)),
            When(state__last_update__gte=recent_time, then=Value(TrackerStatus.REPORTING)),
            When(last_rejection__rejected_at__gte=recent_time, then=Value(TrackerStatus.REJECTED)),
            When(state__last_contact_at__gte=recent_time, then=Value(TrackerStatus.NO_POSITION)),
            When(state__last_contact_at=None, state__last_update=None, then=Value(TrackerStatus.NEVER_CONNECTED)),
            default=Value(TrackerStatus.SILENT),
        )
    )
