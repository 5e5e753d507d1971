"""Publishes every save and deletion of a fleet record, whichever code made it."""

from typing import Any

from django.db.models.signals import m2m_changed, post_delete, post_save, pre_delete
from django.dispatch import receiver

from waybell.accounts.models import Organization, OrganizationScopedModel
from waybell.core.deletion import is_cascade_deletion
from waybell.fleet.models import (
    Holiday,
    Route,
    RunAssignment,
    ScheduledRun,
    ServiceException,
    Site,
    Stop,
    Vehicle,
    VehicleState,
)
from waybell.fleet.publishing import publish_site_change, publish_timetable_change, publish_vehicles
from waybell.fleet.services import remove_route_from_exceptions, remove_stop_from_routes
from waybell.fleet.timetable import invalidate_timetable

TIMETABLE_MODELS = (Route, Stop, ScheduledRun, Holiday, ServiceException, RunAssignment)


@receiver(post_save, sender=Vehicle)
def handle_vehicle_save(instance: Vehicle, created: bool, **kwargs: Any) -> None:
    if created:
        VehicleState.objects.create(vehicle_id=instance.id, organization_id=instance.organization_id)
    publish_vehicles(instance.organization_id, [instance.id])


@receiver(post_save, sender=Site)
def handle_site_save(instance: Site, **kwargs: Any) -> None:
    publish_site_change(instance.organization_id)


@receiver(post_save, sender=Organization)
def handle_organization_save(instance: Organization, **kwargs: Any) -> None:
    """The timetable contains the organization's time zone."""
    invalidate_timetable(instance.id)


@receiver(pre_delete, sender=Stop)
def handle_stop_deletion(instance: Stop, origin: object, **kwargs: Any) -> None:
    if not is_cascade_deletion(instance, origin):
        remove_stop_from_routes(stop=instance)


@receiver(pre_delete, sender=Route)
def handle_route_deletion(instance: Route, origin: object, **kwargs: Any) -> None:
    if not is_cascade_deletion(instance, origin):
        remove_route_from_exceptions(route=instance)


@receiver(m2m_changed, sender=Vehicle.routes.through)
@receiver(m2m_changed, sender=ServiceException.routes.through)
def handle_route_selection_change(instance: OrganizationScopedModel, action: str, **kwargs: Any) -> None:
    if action.startswith("post_"):
        publish_timetable_change(instance.organization_id)


def handle_timetable_save(instance: OrganizationScopedModel, **kwargs: Any) -> None:
    publish_timetable_change(instance.organization_id)


def handle_deletion(instance: OrganizationScopedModel, origin: object, **kwargs: Any) -> None:
    """In a cascade, the handler of the record that caused it publishes."""
    if not is_cascade_deletion(instance, origin):
        publish_timetable_change(instance.organization_id)


for model in TIMETABLE_MODELS:
    post_save.connect(handle_timetable_save, sender=model)
for deleted_model in (*TIMETABLE_MODELS, Vehicle, Site):
    post_delete.connect(handle_deletion, sender=deleted_model)
