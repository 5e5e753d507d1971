from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from waybell.core.periodic import periodic_task
from waybell.fleet.models import Position
from waybell.ingest.models import UnknownDevice

UNKNOWN_DEVICE_RETENTION = timedelta(days=7)


# The short interval keeps each deletion small: 240,000 rows at 400 positions/s.
@periodic_task(timedelta(minutes=10))
def delete_expired_positions() -> None:
    """Ended trips keep their own copy of the trace, so they outlive the raw positions."""
    Position.objects.filter(time__lt=timezone.now() - settings.POSITION_RETENTION).delete()


@periodic_task(timedelta(hours=1))
def delete_expired_unknown_devices() -> None:
    UnknownDevice.objects.filter(last_seen_at__lt=timezone.now() - UNKNOWN_DEVICE_RETENTION).delete()
