"""Creates the organization in which a recording plays."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import NAMESPACE_OID, uuid5

from django.db import transaction

from dev.demo.replay.recording import RecordedPosition
from waybell.accounts.models import MAX_NAME_LENGTH, Membership, Mode, Organization, Role, User
from waybell.fleet.calendar import get_service_origin
from waybell.fleet.gtfs import store_feed
from waybell.fleet.gtfs.feed import Feed
from waybell.fleet.models import Route, ScheduledRun, Stop, Vehicle
from waybell.fleet.plans import RunOccurrence
from waybell.fleet.publishing import batch_fleet_changes
from waybell.fleet.timetable import get_timetable


@transaction.atomic
def provision_replay(
    *, name: str, feed: Feed, positions: Sequence[RecordedPosition], offset_seconds: int, admin: User
) -> Organization:
    """Replace any earlier replay of the same name. The organization keeps its id, so open apps stay in it."""
    organization_id = uuid5(NAMESPACE_OID, f"waybell-replay:{name}")
    Organization.objects.filter(id=organization_id).delete()
    organization = Organization.objects.create(
        id=organization_id,
        name=f"{name} replay"[:MAX_NAME_LENGTH],
        logo_text=name[:3].upper(),
        time_zone=feed.time_zone,
        has_school_mode=False,
    )
    Membership.objects.create(user=admin, organization=organization, role=Role.ADMIN)
    store_feed(organization=organization, feed=feed)

    start, end = (datetime.fromtimestamp(position.timestamp, UTC) for position in (positions[0], positions[-1]))
    occurrences = get_timetable(organization.id).find_occurrences(start, end)
    with batch_fleet_changes(organization.id):
        ScheduledRun.objects.filter(organization=organization).delete()
        ScheduledRun.objects.bulk_create(_shift_run(organization, item, offset_seconds) for item in occurrences)
        if occurrences:
            Route.objects.filter(organization=organization, runs=None).delete()
            Stop.objects.filter(organization=organization, route_stops=None).delete()
        _create_vehicles(organization, positions)
    return organization


def _shift_run(organization: Organization, occurrence: RunOccurrence, offset_seconds: int) -> ScheduledRun:
    """Return a run that operates once, offset_seconds after occurrence."""
    start = (occurrence.start_at + timedelta(seconds=offset_seconds)).astimezone(organization.zone)
    service_date = start.date()
    # When daylight saving ends, the service day starts an hour after midnight.
    if start.timestamp() < get_service_origin(service_date, organization.zone):
        service_date -= timedelta(days=1)
    origin = get_service_origin(service_date, organization.zone)
    return ScheduledRun(
        organization=organization,
        route_id=occurrence.run.route_id,
        name=f"{start:%H:%M} departure",
        stop_times=[timestamp + offset_seconds - origin for timestamp in occurrence.get_planned_timestamps()],
        added_dates=[service_date],
    )


def _create_vehicles(organization: Organization, positions: Sequence[RecordedPosition]) -> None:
    """Assign each vehicle to every stop sequence of the GTFS routes on which it was recorded."""
    route_ids_by_vehicle = defaultdict(set)
    for position in positions:
        route_ids_by_vehicle[position.vehicle_id].add(position.route_id)
    for vehicle_id, route_ids in route_ids_by_vehicle.items():
        vehicle = Vehicle.objects.create(
            organization=organization,
            label=f"Bus {vehicle_id}",
            plate=vehicle_id,
            device_id=vehicle_id,
            mode=Mode.FLEET,
        )
        vehicle.routes.set(Route.objects.filter(organization=organization, external_id__in=route_ids))
