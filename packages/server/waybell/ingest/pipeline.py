"""The position pipeline, which every endpoint and every replay goes through."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from waybell.accounts.models import Organization
from waybell.alerts.pipeline import SosSignal, detect_position_alerts, raise_sos_alerts
from waybell.core.changes import Record, publish_changes
from waybell.fleet.models import VehicleState
from waybell.fleet.movement import VehicleMovement
from waybell.ingest.filters import filter_readings
from waybell.ingest.isolation import run_isolated
from waybell.ingest.models import RejectionCode
from waybell.ingest.reports import PositionReport, Reading
from waybell.ingest.serializers import VehicleUpdateSerializer
from waybell.ingest.services import record_rejections, record_unknown_devices
from waybell.ingest.storage import insert_positions, load_fixes_around, lock_states, save_states
from waybell.ingest.values import check_timestamp
from waybell.trips.pipeline import advance_trips


@dataclass(slots=True)
class VehicleInput:
    """What a batch contains for one vehicle."""

    state: VehicleState
    readings: list[Reading] = field(default_factory=list)
    # The time of each SOS alarm, and the position that came with it.
    alarms: list[tuple[float, Reading | RejectionCode | None]] = field(default_factory=list)
    jumps: set[Reading] = field(default_factory=set)


@transaction.atomic
def process_positions(reports: Sequence[PositionReport], now: datetime) -> list[RejectionCode | None]:
    """Store the reports' positions, advance trips, raise alerts, and publish on commit.

    Returns each report's rejection code. It is None for an accepted position, a duplicate and a heartbeat.
    """
    inputs_by_device = {device: VehicleInput(state) for device, state in lock_states(reports).items()}
    report_inputs = [inputs_by_device.get((report.organization_id, report.device_id)) for report in reports]
    codes: list[RejectionCode | None] = []
    for report, vehicle_input in zip(reports, report_inputs, strict=True):
        if vehicle_input is None:
            codes.append(RejectionCode.UNKNOWN_DEVICE)
        elif report.allowed_vehicle_id not in (None, vehicle_input.state.vehicle_id):
            codes.append(RejectionCode.KEY_NOT_ALLOWED)
        else:
            vehicle_input.state.last_contact_at = now
            codes.append(_collect_reading(vehicle_input, report.reading, now))
            if report.sos_timestamp is not None:
                vehicle_input.alarms.append((report.sos_timestamp, report.reading))

    vehicle_inputs = list(inputs_by_device.values())
    movements = _filter_inputs(vehicle_inputs)
    insert_positions(movements)
    changed_states, trip_records = _run_trip_and_alert_logic(movements, now)
    run_isolated(lambda signals: raise_sos_alerts(signals, now), _build_sos_signals(vehicle_inputs, now))
    for state in changed_states:
        state.version += 1
    save_states([vehicle_input.state for vehicle_input in vehicle_inputs])
    _publish_updates(changed_states, trip_records, now)

    for index, (report, vehicle_input) in enumerate(zip(reports, report_inputs, strict=True)):
        if vehicle_input is not None and report.reading in vehicle_input.jumps:
            codes[index] = RejectionCode.IMPLAUSIBLE_JUMP
    _record_rejections(reports, report_inputs, codes, now)
    return codes


def _collect_reading(
    vehicle_input: VehicleInput, reading: Reading | RejectionCode | None, now: datetime
) -> RejectionCode | None:
    if not isinstance(reading, Reading):
        return reading
    code = check_timestamp(reading.timestamp, now)
    if code is None:
        vehicle_input.readings.append(reading)
    return code


def _build_sos_signals(vehicle_inputs: Sequence[VehicleInput], now: datetime) -> list[SosSignal]:
    """An alarm with an unusable time is dated now. Without usable coordinates it gets the vehicle's last ones."""
    signals = []
    for vehicle_input in vehicle_inputs:
        for alarm_timestamp, reading in vehicle_input.alarms:
            timestamp = now.timestamp() if check_timestamp(alarm_timestamp, now) else alarm_timestamp
            if isinstance(reading, Reading) and reading not in vehicle_input.jumps:
                signals.append(SosSignal(vehicle_input.state, timestamp, reading.lat, reading.lng))
            else:
                signals.append(SosSignal(vehicle_input.state, timestamp, lat=None, lng=None))
    return signals


def _filter_inputs(vehicle_inputs: Sequence[VehicleInput]) -> list[VehicleMovement]:
    late_timestamps: dict[UUID, list[float]] = defaultdict(list)
    for vehicle_input in vehicle_inputs:
        state = vehicle_input.state
        for reading in vehicle_input.readings:
            if state.last_update is not None and reading.timestamp < state.last_update.timestamp():
                late_timestamps[state.vehicle_id].append(reading.timestamp)
    stored_fixes = load_fixes_around(late_timestamps)

    movements = []
    for vehicle_input in vehicle_inputs:
        state = vehicle_input.state
        result = filter_readings(state, vehicle_input.readings, stored_fixes.get(state.vehicle_id, ()))
        vehicle_input.jumps = result.jumps
        if result.live_fixes or result.late_fixes:
            movements.append(VehicleMovement(state, result.live_fixes, result.late_fixes))
    return movements


def _run_trip_and_alert_logic(
    movements: Sequence[VehicleMovement], now: datetime
) -> tuple[list[VehicleState], dict[UUID, list[Record]]]:
    """Return the states whose API record changed, and the changed trip records by organization id."""
    previous_trip_references = [(movement.state.current_trip_id, movement.state.route_id) for movement in movements]
    progress = {}
    trip_records: dict[UUID, list[Record]] = defaultdict(list)
    for result in run_isolated(lambda subset: advance_trips(subset, now), movements):
        progress.update(result.progress)
        for organization_id, records in result.records.items():
            trip_records[organization_id] += records
    run_isolated(lambda subset: detect_position_alerts(subset, progress, now), movements)

    changed_states = [
        movement.state
        for movement, trip_reference in zip(movements, previous_trip_references, strict=True)
        if movement.live_fixes or trip_reference != (movement.state.current_trip_id, movement.state.route_id)
    ]
    return changed_states, trip_records


def _publish_updates(states: Sequence[VehicleState], trip_records: Mapping[UUID, list[Record]], now: datetime) -> None:
    states_by_organization: dict[UUID, list[VehicleState]] = defaultdict(list)
    for state in states:
        states_by_organization[state.organization_id].append(state)
    for organization in Organization.objects.filter(id__in={*states_by_organization, *trip_records}):
        with timezone.override(organization.zone):
            serializer = VehicleUpdateSerializer(context={"now": now})
            vehicles = [serializer.to_representation(state) for state in states_by_organization[organization.id]]
        publish_changes(organization.id, vehicles=vehicles, trips=trip_records.get(organization.id, []))


def _record_rejections(
    reports: Sequence[PositionReport],
    report_inputs: Sequence[VehicleInput | None],
    codes: Sequence[RejectionCode | None],
    now: datetime,
) -> None:
    codes_by_vehicle_id = {}
    unknown_device_ids: dict[UUID, set[str]] = defaultdict(set)
    for report, vehicle_input, code in zip(reports, report_inputs, codes, strict=True):
        if vehicle_input is None:
            unknown_device_ids[report.organization_id].add(report.device_id)
        elif code is not None:
            codes_by_vehicle_id[vehicle_input.state.vehicle_id] = code
    record_rejections(codes_by_vehicle_id=codes_by_vehicle_id, now=now)
    for organization_id, device_ids in sorted(unknown_device_ids.items()):
        record_unknown_devices(organization_id=organization_id, device_ids=device_ids, now=now)
