"""Past trips on which something went wrong, and their alerts."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from dev.demo.scenario.definitions import Disruption
from dev.demo.scenario.journeys import LONG_DELAY_PEAK_INDEX, SIGNAL_LOSS_SECONDS, Departure
from dev.demo.scenario.scans import build_scans
from dev.demo.seeding.history import PastTrip, list_past_departures
from dev.demo.seeding.organizations import SeededOrganization
from waybell.alerts import drafts
from waybell.alerts.models import Alert, AlertStatus
from waybell.fleet.models import Vehicle

# 40 mph.
SPEED_LIMIT_KMH = 65
# Two blocks.
DETOUR_DISTANCE_METERS = 483


class PastIncident(NamedTuple):
    vehicle_label: str
    disruption: Disruption
    # It happens on the vehicle's last recorded departure before this many hours ago.
    hours_ago: float
    status: AlertStatus


DISTRICT_INCIDENTS = (
    PastIncident("Bus 9", Disruption.OVERSPEED, 0.5, AlertStatus.OPEN),
    PastIncident("Bus 30", Disruption.LONG_DELAY, 1.5, AlertStatus.OPEN),
    PastIncident("Bus 27", Disruption.MISSING_EXIT_SCAN, 1.8, AlertStatus.ACKNOWLEDGED),
    PastIncident("Bus 22", Disruption.DETOUR, 2.6, AlertStatus.ACKNOWLEDGED),
    PastIncident("Van 2", Disruption.OVERSPEED, 3.2, AlertStatus.RESOLVED),
    PastIncident("Bus 5", Disruption.SOS, 20, AlertStatus.RESOLVED),
    PastIncident("Truck 1", Disruption.OVERSPEED, 30, AlertStatus.OPEN),
    PastIncident("Bus 15", Disruption.LONG_DELAY, 50, AlertStatus.RESOLVED),
    PastIncident("Bus 8", Disruption.SIGNAL_LOSS, 70, AlertStatus.RESOLVED),
    PastIncident("Bus 19", Disruption.OVERSPEED, 80, AlertStatus.ACKNOWLEDGED),
    PastIncident("Bus 3", Disruption.DETOUR, 100, AlertStatus.RESOLVED),
    PastIncident("Bus 14", Disruption.MISSING_EXIT_SCAN, 120, AlertStatus.RESOLVED),
    PastIncident("Bus 12", Disruption.LONG_DELAY, 150, AlertStatus.RESOLVED),
    PastIncident("Bus 6", Disruption.OVERSPEED, 200, AlertStatus.RESOLVED),
    PastIncident("Van 1", Disruption.LONG_DELAY, 240, AlertStatus.RESOLVED),
)
COURIER_INCIDENTS = (
    PastIncident("Courier 2", Disruption.OVERSPEED, 1, AlertStatus.OPEN),
    PastIncident("Courier 1", Disruption.LONG_DELAY, 3, AlertStatus.ACKNOWLEDGED),
    PastIncident("Courier 3", Disruption.SIGNAL_LOSS, 40, AlertStatus.RESOLVED),
)


def schedule_incidents(
    seeded: SeededOrganization, incidents: Sequence[PastIncident], now: datetime
) -> dict[Departure, PastIncident]:
    incidents_by_departure = {}
    for incident in incidents:
        latest_timestamp = (now - timedelta(hours=incident.hours_ago)).timestamp()
        departures = list_past_departures(seeded.get_vehicle_definition(incident.vehicle_label), now)
        departure = next(item for item in departures if item.planned_timestamp <= latest_timestamp)
        incidents_by_departure[departure] = incident
    return incidents_by_departure


def build_incident_alert(vehicle: Vehicle, past_trip: PastTrip) -> Alert:
    """Return the unsaved alert for the disruption of past_trip, with the end of its condition."""
    journey, trip = past_trip
    timestamp = journey.disruption_timestamp
    if journey.disruption == Disruption.LONG_DELAY:
        timestamp = int(journey.stop_timestamps[LONG_DELAY_PEAK_INDEX])
    sample = journey.get_sample(timestamp)
    occurred_at = datetime.fromtimestamp(sample.timestamp, UTC)
    incident = drafts.Incident(vehicle, occurred_at, sample.lat, sample.lng, trip.route_id, trip.route_name, trip.id)
    match journey.disruption:
        case Disruption.OVERSPEED:
            alert = drafts.build_overspeed_draft(incident, speed_kmh=round(sample.speed_kmh), limit_kmh=SPEED_LIMIT_KMH)
            alert.ended_at = occurred_at + timedelta(seconds=45)
        case Disruption.DETOUR:
            alert = drafts.build_off_route_draft(incident, distance_meters=DETOUR_DISTANCE_METERS)
            alert.ended_at = occurred_at + timedelta(minutes=3)
        case Disruption.LONG_DELAY:
            alert = drafts.build_running_late_draft(incident, delay_seconds=trip.delay_seconds or 0)
            alert.ended_at = trip.ended_at
        case Disruption.SIGNAL_LOSS:
            alert = drafts.build_signal_lost_draft(incident)
            alert.ended_at = occurred_at + timedelta(seconds=SIGNAL_LOSS_SECONDS)
        case Disruption.SOS:
            alert = drafts.build_sos_draft(incident)
        case Disruption.MISSING_EXIT_SCAN:
            scans = build_scans(journey)
            alighted_refs = {scan.student_ref for scan in scans if scan.event == "alighted"}
            student_refs = {scan.student_ref for scan in scans} - alighted_refs
            alert = drafts.build_student_not_alighted_draft(trip, student_refs=student_refs)
        case _:
            raise ValueError(f"{journey.disruption} raises no alert.")
    return alert
