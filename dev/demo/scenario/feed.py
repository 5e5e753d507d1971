"""What the demo's trackers and card readers send in a period of time."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import lru_cache

from dev.demo.scenario.definitions import ZONE, DemoOrganization, DemoVehicle, Disruption, Duty
from dev.demo.scenario.journeys import Departure, Journey, Sample, plan_journey
from dev.demo.scenario.scans import Scan, build_scans

REPORT_INTERVAL_SECONDS = 5
PARKED_REPORT_INTERVAL_SECONDS = 30
# Positions older than this are sent at BACKLOG_INTERVAL_SECONDS, so that a backlog takes less time to process.
BACKLOG_AGE_SECONDS = 60
BACKLOG_INTERVAL_SECONDS = 15
# A vehicle's backlog starts this long before its current journey, while it waits at the first stop.
BACKLOG_LEAD_SECONDS = 45
MAX_GAP_SECONDS = 3 * 3600


@dataclass
class Feed:
    """Messages with the device id of their vehicle. Each vehicle's messages are in time order."""

    positions: list[tuple[str, Sample]] = field(default_factory=list)
    scans: list[tuple[str, Scan]] = field(default_factory=list)
    sos_alarms: list[tuple[str, Sample]] = field(default_factory=list)


def build_feed(organization: DemoOrganization, *, after: int | None, until: int) -> Feed:
    """Return the messages later than after, up to the Unix time until.

    If after is None, each vehicle's messages start with its current journey. If after is more than MAX_GAP_SECONDS
    ago, the journeys between the one that it interrupted and the current one are left out.
    """
    feed = Feed()
    for vehicle in organization.vehicles:
        if vehicle.duty is not None:
            for period in _get_periods(vehicle, vehicle.duty, after, until):
                _add_messages(feed, vehicle, vehicle.duty, *period)
        elif vehicle.parking_point is not None and not vehicle.is_offline:
            timestamp = until - until % PARKED_REPORT_INTERVAL_SECONDS
            if after is None or timestamp > after:
                feed.positions.append((vehicle.device_id, Sample(timestamp, *vehicle.parking_point, 0, 0)))
    return feed


def find_current_journey(vehicle: DemoVehicle, duty: Duty, timestamp: int) -> Journey:
    """Return the latest journey that has started by timestamp."""
    journeys = (
        plan_live_journey(departure)
        for departure in iterate_departures_backwards(vehicle, duty, timestamp)
        if departure.planned_timestamp <= timestamp
    )
    return next(journey for journey in journeys if journey.start_timestamp <= timestamp)


def iterate_departures_backwards(vehicle: DemoVehicle, duty: Duty, timestamp: int) -> Iterator[Departure]:
    """Yield departures without end, from the last one of timestamp's date."""
    service_date = datetime.fromtimestamp(timestamp, ZONE).date()
    while True:
        for departure_index in reversed(range(duty.departure_count)):
            yield Departure(vehicle, duty, service_date, departure_index)
        service_date -= timedelta(days=1)


@lru_cache(maxsize=256)
def plan_live_journey(departure: Departure) -> Journey:
    hour, seconds_into_hour = divmod(departure.duty.get_departure_seconds(departure.departure_index), 3600)
    is_first_of_hour = seconds_into_hour < departure.duty.interval_minutes * 60
    disruption = departure.vehicle.disruptions_by_hour.get(hour) if is_first_of_hour else None
    return plan_journey(departure, disruption or (Disruption.DELAY if departure.vehicle.is_always_late else None))


def _get_periods(vehicle: DemoVehicle, duty: Duty, after: int | None, until: int) -> list[tuple[int, int]]:
    if after is not None and until - after <= MAX_GAP_SECONDS:
        return [(after, until)]
    current_period = (int(find_current_journey(vehicle, duty, until).start_timestamp) - BACKLOG_LEAD_SECONDS, until)
    if after is None:
        return [current_period]
    # Finishing the interrupted journey gives its students their exit scans.
    interrupted_journey = find_current_journey(vehicle, duty, after + BACKLOG_LEAD_SECONDS)
    return [(after, int(interrupted_journey.end_timestamp)), current_period]


def _add_messages(feed: Feed, vehicle: DemoVehicle, duty: Duty, after: int, until: int) -> None:
    # Students board at the first stop shortly before their journey starts.
    journeys = [find_current_journey(vehicle, duty, until + BACKLOG_LEAD_SECONDS)]
    while journeys[-1].start_timestamp > after:
        journeys.append(find_current_journey(vehicle, duty, int(journeys[-1].start_timestamp) - 1))

    for timestamp in _get_report_timestamps(after, until):
        journey = next(journey for journey in journeys if journey.start_timestamp <= timestamp)
        if journey.has_signal(timestamp):
            feed.positions.append((vehicle.device_id, journey.get_sample(timestamp)))

    for journey in reversed(journeys):
        feed.scans += [(vehicle.device_id, scan) for scan in build_scans(journey) if after < scan.timestamp <= until]
        if journey.disruption == Disruption.SOS and after < journey.disruption_timestamp <= until:
            feed.sos_alarms.append((vehicle.device_id, journey.get_sample(journey.disruption_timestamp)))


def _get_report_timestamps(after: int, until: int) -> list[int]:
    first_timestamp = after - after % REPORT_INTERVAL_SECONDS + REPORT_INTERVAL_SECONDS
    return [
        timestamp
        for timestamp in range(first_timestamp, until + 1, REPORT_INTERVAL_SECONDS)
        if until - timestamp <= BACKLOG_AGE_SECONDS or timestamp % BACKLOG_INTERVAL_SECONDS == 0
    ]
