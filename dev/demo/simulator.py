"""Drives the demo's vehicles through the ingest endpoints of the server at SERVER_URL.

Positions are a function of the time alone, so the simulator keeps no state and can be restarted at any moment.
"""

import contextlib
import logging
import sys
import time
from datetime import UTC, datetime

from dev.demo.ingest_client import IngestClient, IngestRefusedError
from dev.demo.scenario import ORGANIZATIONS
from dev.demo.scenario.feed import REPORT_INTERVAL_SECONDS, Feed, build_feed

# After a longer pause, such as a suspended computer, each vehicle resumes with its current journey.
MAX_BACKLOG_SECONDS = 3600


def post_feed(client: IngestClient, feed: Feed) -> None:
    client.post_positions(
        [
            {
                "deviceId": device_id,
                "timestamp": sample.timestamp,
                "lat": sample.lat,
                "lng": sample.lng,
                "speedKmh": sample.speed_kmh,
                "headingDeg": sample.heading_deg,
            }
            for device_id, sample in feed.positions
        ]
    )
    client.post_attendance(
        [
            {
                "deviceId": device_id,
                "studentRef": scan.student_ref,
                "event": scan.event,
                "at": datetime.fromtimestamp(scan.timestamp, UTC).isoformat(),
            }
            for device_id, scan in feed.scans
        ]
    )
    for device_id, sample in feed.sos_alarms:
        client.post_osmand(
            {"id": device_id, "timestamp": sample.timestamp, "lat": sample.lat, "lon": sample.lng, "alarm": "sos"}
        )


def run_simulator() -> None:
    clients = {organization: IngestClient(organization.ingest_key) for organization in ORGANIZATIONS}
    sent_until: int | None = None
    while True:
        now = int(time.time())
        if sent_until is not None and now - sent_until > MAX_BACKLOG_SECONDS:
            sent_until = None
        for organization, client in clients.items():
            post_feed(client, build_feed(organization, after=sent_until, until=now))
        sent_until = now
        time.sleep(REPORT_INTERVAL_SECONDS - time.time() % REPORT_INTERVAL_SECONDS)


if __name__ == "__main__":
    logging.basicConfig(format="%(message)s")
    try:
        with contextlib.suppress(KeyboardInterrupt):
            run_simulator()
    except IngestRefusedError as error:
        sys.exit(f"{error}\nThe simulator needs a database that `npm run manage -- seed_demo` has filled.")
