"""Tells open apps about changes to fleet records. Signals call these functions; bulk writes must call them."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from waybell.core.changes import publish_changes
from waybell.fleet.models import Vehicle, VehicleState
from waybell.fleet.records import build_vehicle_records
from waybell.fleet.serializers import VehicleSerializer
from waybell.fleet.timetable import get_timetable, invalidate_timetable

_batched_organization_id: ContextVar[UUID | None] = ContextVar("batched_organization_id", default=None)


@transaction.atomic
def publish_vehicles(organization_id: UUID, vehicle_ids: Collection[UUID]) -> None:
    """Increment the versions of the vehicles, and publish their full records on commit."""
    states = VehicleState.objects.filter(vehicle_id__in=vehicle_ids).order_by("vehicle_id")
    locked_ids = list(states.select_for_update().values_list("vehicle_id", flat=True))
    states.update(version=F("version") + 1)
    if _batched_organization_id.get() == organization_id:
        return
    timetable = get_timetable(organization_id)
    vehicles = Vehicle.objects.filter(id__in=locked_ids)
    with timezone.override(timetable.zone):
        records = build_vehicle_records(vehicles, organization_id, timetable, timezone.now())
        publish_changes(organization_id, vehicles=VehicleSerializer.serialize_many(records), refetch=["sites"])


def publish_site_change(organization_id: UUID) -> None:
    if _batched_organization_id.get() != organization_id:
        publish_changes(organization_id, refetch=["sites"])


def publish_timetable_change(organization_id: UUID) -> None:
    """Invalidate the cached timetable, and make apps refetch every resource that depends on it."""
    if _batched_organization_id.get() == organization_id:
        return
    invalidate_timetable(organization_id)
    publish_changes(organization_id, refetch=["vehicles", "routes", "stops", "sites", "schedules", "trips"])


@contextmanager
def batch_fleet_changes(organization_id: UUID) -> Iterator[None]:
    """Run the block in a transaction, and publish all of its changes to fleet records as one refetch.

    get_timetable does not reflect the changes until the block ends.
    """
    with transaction.atomic():
        token = _batched_organization_id.set(organization_id)
        try:
            yield
        finally:
            _batched_organization_id.reset(token)
        publish_timetable_change(organization_id)
