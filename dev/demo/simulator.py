"""Drives the demo's vehicles through the ingest endpoints of the server at SERVER_URL.

Positions are a function of the time alone, so after a restart the simulator sends what the server has missed.
"""

import contextlib
import logging
import sys
import time
from datetime import UTC, datetime

from dev.demo.clients import IngestClient, RequestRefusedError, ServerClient
from dev.demo.credentials import CREDENTIALS
from dev.demo.scenario import ORGANIZATIONS
from dev.demo.scenario.definitions import DemoOrganization
from dev.demo.scenario.feed import REPORT_INTERVAL_SECONDS, Feed, build_feed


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


def fetch_resume_timestamp(server: ServerClient, organization: DemoOrganization) -> int | None:
    """Return the time up to which the server has positions of every driven vehicle, or None if it is unknown."""
    try:
        tokens = server.send_request("POST", "/auth/login", json=CREDENTIALS["users"][organization.login_name]).json()
        vehicles = server.send_request("GET", "/vehicles", token=tokens["sessionToken"]).json()
        server.send_request("POST", "/auth/logout", json={"refreshToken": tokens["refreshToken"]})
    except RequestRefusedError:
        # The demo user's password or membership has been changed.
        return None
    driven_labels = {vehicle.label for vehicle in organization.vehicles if vehicle.duty is not None}
    updates = [item["lastUpdate"] for item in vehicles if item["label"] in driven_labels and item["lastUpdate"]]
    return min((int(datetime.fromisoformat(update).timestamp()) for update in updates), default=None)


def run_simulator() -> None:
    server = ServerClient()
    clients = {organization: IngestClient(server, organization.ingest_key) for organization in ORGANIZATIONS}
    sent_until = {organization: fetch_resume_timestamp(server, organization) for organization in ORGANIZATIONS}
    while True:
        for organization, client in clients.items():
            now = int(time.time())
            feed = build_feed(organization, after=sent_until[organization], until=now)
            post_feed(client, feed)
            sent_until[organization] = now
        time.sleep(REPORT_INTERVAL_SECONDS - time.time() % REPORT_INTERVAL_SECONDS)


if __name__ == "__main__":
    logging.basicConfig(format="%(message)s")
    try:
        with contextlib.suppress(KeyboardInterrupt):
            run_simulator()
    except RequestRefusedError as error:
        sys.exit(f"{error}\nThe simulator needs a database that `npm run manage -- seed_demo` has filled.")
