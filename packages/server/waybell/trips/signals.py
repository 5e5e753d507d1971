from typing import Any

from django.db.models import QuerySet
from django.db.models.signals import pre_delete
from django.dispatch import receiver
from django.utils import timezone

from waybell.fleet.models import Vehicle
from waybell.trips.models import TripState
from waybell.trips.services import end_active_trip


@receiver(pre_delete, sender=Vehicle)
def end_trip_of_deleted_vehicle(instance: Vehicle, origin: object, **kwargs: Any) -> None:
    """Save the trip's stop times and trace while they exist, unless the whole organization is being deleted."""
    origin_model = origin.model if isinstance(origin, QuerySet) else type(origin)
    if origin_model is Vehicle and instance.trips.filter(state=TripState.ACTIVE).exists():
        end_active_trip(vehicle=instance, now=timezone.now())
