from datetime import UTC, datetime
from urllib.parse import urlencode

from django.test import Client

from waybell.fleet.models import Position, VehicleState

NOW = datetime(2027, 1, 11, 2, 15, 30, tzinfo=UTC)
NOW_TIMESTAMP = int(NOW.timestamp())
DEVICE_ID = "bus-17"
LAT = 40.7608
LNG = -111.891
DEGREES_PER_METER = 1 / 111_195


class Tracker:
    """Sends each wire format with one ingest key."""

    def __init__(self, secret):
        self.osmand_path = f"/ingest/osmand/{secret}"
        self.client = Client(enforce_csrf_checks=True, headers={"Authorization": f"Bearer {secret}"})

    def send_query(self, **parameters):
        """Send a valid OsmAnd query string, changed by parameters. None removes a parameter."""
        defaults = {"id": DEVICE_ID, "lat": LAT, "lon": LNG, "timestamp": NOW_TIMESTAMP}
        query = {name: value for name, value in (defaults | parameters).items() if value is not None}
        return self.client.get(self.osmand_path, query)

    def send_form(self, **parameters):
        return self.client.post(self.osmand_path, urlencode(parameters), "application/x-www-form-urlencoded")

    def send_json(self, path, body):
        return self.client.post(path, body, "application/json")

    def send_forwarded(self, **fields):
        position = {"id": 0, "fixTime": NOW.isoformat(), "valid": True, "latitude": LAT, "longitude": LNG}
        return self.send_json("/ingest/traccar", {"device": {"uniqueId": DEVICE_ID}, "position": position | fields})

    def send_positions(self, *positions):
        return self.send_json("/ingest/positions", {"positions": positions})

    def send_scans(self, *events):
        return self.send_json("/ingest/attendance", {"events": events})


def build_position(seconds_ago=0, meters_north=0, **fields):
    lat = get_lat(meters_north)
    return {"deviceId": DEVICE_ID, "timestamp": NOW_TIMESTAMP - seconds_ago, "lat": lat, "lng": LNG} | fields


def get_lat(meters_north):
    return LAT + meters_north * DEGREES_PER_METER


def load_state(vehicle):
    return VehicleState.objects.get(vehicle=vehicle)


def load_position_ages(vehicle):
    """Return the age in seconds of each stored position, oldest first."""
    times = Position.objects.filter(vehicle=vehicle).order_by("time").values_list("time", flat=True)
    return [(NOW - time).total_seconds() for time in times]


def get_rejection_codes(response):
    assert response.status_code == 200
    return [rejection["code"] for rejection in response.json()["rejections"]]
