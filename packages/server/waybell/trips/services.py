"""Changes to trips that no position causes."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from django.db import transaction

from waybell.core.changes import publish_changes
from waybell.fleet.models import Vehicle, VehicleState
from waybell.fleet.publishing import publish_vehicles
from waybell.trips.batch import TripBatch
from waybell.trips.matching.ending import is_overdue
from waybell.trips.models import Trip
from waybell.trips.traces import load_traces


@contextmanager
def edit_trips(organization_id: UUID, vehicle_ids: Collection[UUID], now: datetime) -> Iterator[TripBatch]:
    """Lock the vehicles and yield their matchers. Afterwards, save and publish the changes."""
    with transaction.atomic():
        locked_states = VehicleState.objects.filter(organization_id=organization_id, vehicle_id__in=vehicle_ids)
        states = list(locked_states.order_by("vehicle_id").select_for_update())
        batch = TripBatch(states)
        yield batch
        result = batch.save(now)
        for state in states:
            state.save(update_fields=["current_trip_id", "route_id"])
        publish_changes(organization_id, trips=result.records.get(organization_id, []))
        publish_vehicles(organization_id, vehicle_ids)


def transfer_active_trip(*, from_vehicle: Vehicle, to_vehicle: Vehicle, now: datetime) -> Trip | None:
    """Continue the active trip of from_vehicle on to_vehicle, whose own trip is abandoned.

    A trip that has not departed or has no route is ended instead, and None is returned.
    """
    if from_vehicle.id == to_vehicle.id or from_vehicle.organization_id != to_vehicle.organization_id:
        raise ValueError("to_vehicle must be another vehicle of the organization of from_vehicle.")
    with transaction.atomic():
        with edit_trips(from_vehicle.organization_id, [from_vehicle.id, to_vehicle.id], now) as batch:
            items = {item.vehicle_state.vehicle_id: item for item in batch.vehicles}
            source, target = items[from_vehicle.id].matcher, items[to_vehicle.id].matcher
            trip = source.active_trip
            if trip is None:
                return None
            if not trip.has_departed or trip.route_id is None:
                source.abandon_trip()
                return None
            if target.active_trip:
                target.abandon_trip()

            row = Trip.objects.get(id=trip.id)
            load_traces([row])
            row.replaced_vehicle_id, row.transferred_at = from_vehicle.id, now
            row.save()
            trip.is_awaiting_vehicle, trip.progress_at = True, now.timestamp()
            source.state.trip, target.state.trip = None, trip
            target.state.recent_fixes = []
            items[to_vehicle.id].mark_trip_stored(trip)
        # Apps index active trips by vehicle, and no record tells them that from_vehicle has none.
        publish_changes(from_vehicle.organization_id, refetch=["trips"])
        return Trip.objects.get(id=trip.id)


def review_trip(*, organization_id: UUID, vehicle_id: UUID, now: datetime) -> None:
    """Apply timetable changes to the vehicle's trip, and end the trip if it is overdue at now."""
    with edit_trips(organization_id, [vehicle_id], now) as batch:
        for item in batch.vehicles:
            if is_overdue(item.matcher.state, item.matcher.plan, now.timestamp()):
                item.matcher.expire_trip()


def end_active_trip(*, vehicle: Vehicle, now: datetime) -> None:
    with edit_trips(vehicle.organization_id, [vehicle.id], now) as batch:
        for item in batch.vehicles:
            if item.matcher.active_trip:
                item.matcher.abandon_trip()
