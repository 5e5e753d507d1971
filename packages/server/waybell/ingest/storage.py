"""The pipeline's reads and writes. Each takes one query, whatever the number of vehicles."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import UTC, datetime
from uuid import UUID

from django.db.models import F, Q

from waybell.fleet.models import Position, VehicleState
from waybell.fleet.movement import Fix, VehicleMovement
from waybell.ingest.reports import PositionReport

DeviceKey = tuple[UUID, str]  # organization id and device id

# A late reading is compared with the stored fixes of its own time bucket and of the two adjacent ones.
HISTORY_BUCKET_SECONDS = 120
UPDATED_STATE_FIELDS = [
    field.name for field in VehicleState._meta.concrete_fields if field.name not in {"vehicle", "organization"}
]


def lock_states(reports: Iterable[PositionReport]) -> dict[DeviceKey, VehicleState]:
    device_ids_by_organization: dict[UUID, set[str]] = defaultdict(set)
    for report in reports:
        device_ids_by_organization[report.organization_id].add(report.device_id)
    condition = Q(pk__in=[])
    for organization_id, device_ids in device_ids_by_organization.items():
        condition |= Q(vehicle__organization_id=organization_id, vehicle__device_id__any=device_ids)
    states = (
        VehicleState.objects.filter(condition)
        # Repeats the condition of the partial index on device_id, so that PostgreSQL can use it.
        .exclude(vehicle__device_id="")
        .annotate(device_id=F("vehicle__device_id"))
        .order_by("pk")
        .select_for_update(of=["self"], no_key=True)
    )
    return {(state.organization_id, state.device_id): state for state in states}


def load_fixes_around(timestamps_by_vehicle_id: Mapping[UUID, Iterable[float]]) -> dict[UUID, list[Fix]]:
    """Return each vehicle's stored fixes within at least HISTORY_BUCKET_SECONDS of its timestamps, in time order."""
    vehicle_ids_by_bucket: dict[int, set[UUID]] = defaultdict(set)
    for vehicle_id, timestamps in timestamps_by_vehicle_id.items():
        for timestamp in timestamps:
            vehicle_ids_by_bucket[int(timestamp // HISTORY_BUCKET_SECONDS)].add(vehicle_id)
    if not vehicle_ids_by_bucket:
        return {}

    conditions = [
        Q(vehicle_id__in=vehicle_ids, time__range=(_get_bucket_start(bucket - 1), _get_bucket_start(bucket + 2)))
        for bucket, vehicle_ids in vehicle_ids_by_bucket.items()
    ]
    rows = (
        Position.objects.filter(Q(*conditions, _connector=Q.OR))
        .order_by("time")
        .values_list("vehicle_id", "time", "lat", "lng", "speed_kmh", "heading_deg")
    )
    fixes_by_vehicle_id: dict[UUID, list[Fix]] = defaultdict(list)
    for vehicle_id, time, lat, lng, speed_kmh, heading_deg in rows:
        fixes_by_vehicle_id[vehicle_id].append(Fix(time.timestamp(), lat, lng, speed_kmh, heading_deg))
    return fixes_by_vehicle_id


def insert_positions(movements: Iterable[VehicleMovement]) -> None:
    positions = [
        Position(
            vehicle_id=movement.state.vehicle_id,
            time=datetime.fromtimestamp(fix.timestamp, UTC),
            lat=fix.lat,
            lng=fix.lng,
            speed_kmh=fix.speed_kmh,
            heading_deg=fix.heading_deg,
        )
        for movement in movements
        for fix in (*movement.late_fixes, *movement.live_fixes)
    ]
    Position.objects.bulk_create(positions, ignore_conflicts=True)


def save_states(states: Sequence[VehicleState]) -> None:
    """The rows are locked, so this upsert only updates. It is many times faster than bulk_update."""
    VehicleState.objects.bulk_create(
        states, update_conflicts=True, unique_fields=["vehicle"], update_fields=UPDATED_STATE_FIELDS
    )


def _get_bucket_start(bucket: int) -> datetime:
    return datetime.fromtimestamp(bucket * HISTORY_BUCKET_SECONDS, UTC)
