from typing import Any

from django.db.models.signals import pre_delete
from django.dispatch import receiver
from django.utils import timezone

from waybell.core.deletion import is_cascade_deletion
from waybell.fleet.models import Vehicle
from waybell.trips.models import TripState
from waybell.trips.services import end_active_trip


@receiver(pre_delete, sender=Vehicle)
def end_trip_of_deleted_vehicle(instance: Vehicle, origin: object, **kwargs: Any) -> None:
    """Save the trip's stop times and trace while they exist, unless the whole organization is being deleted."""
    if not is_cascade_deletion(instance, origin) and instance.trips.filter(state=TripState.ACTIVE).exists():
        end_active_trip(vehicle=instance, now=timezone.now())
