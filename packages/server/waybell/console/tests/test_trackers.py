import re
import time

import pytest

from waybell.console.tests.pages import get_record_url, get_text, get_url, submit_form
from waybell.fleet.tests.factories import VehicleFactory
from waybell.ingest.models import IngestKey

# Ingest commits its batches on a connection of its own.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def tracker_url(console):
    response = submit_form(console, get_url("ingest_ingestkey_add"), {"name": "Phones", "speed_unit": "knots"})
    return re.search(r"https://testserver(/ingest/osmand/\w+)", response.content.decode())[1]


@pytest.fixture
def vehicle(organization):
    return VehicleFactory(organization=organization, label="Bus 1", device_id="bus-1")


def send_position(client, tracker_url, **overrides):
    return client.get(tracker_url, {"id": "bus-1", "lat": 40.76, "lon": -111.89, "timestamp": time.time(), **overrides})


def get_status_text(console):
    return get_text(console.get(get_url("console_tracker_changelist")))


def test_url_of_a_new_key_accepts_positions(console, client, vehicle, tracker_url):
    send_position(client, tracker_url)

    assert "Bus 1 bus-1 Reporting Just now" in get_status_text(console)


def test_key_is_not_shown_again(console, tracker_url):
    secret = tracker_url.rpartition("/")[2]

    assert secret not in console.get(get_url("ingest_ingestkey_changelist")).content.decode()


def test_revoked_key_is_refused(console, client, vehicle, tracker_url):
    submit_form(console, get_record_url(IngestKey.objects.get(), "delete"))

    assert send_position(client, tracker_url).status_code == 401


def test_revoked_key_stays_in_the_list(console, tracker_url):
    response = submit_form(console, get_record_url(IngestKey.objects.get(), "delete"))

    assert "All vehicles Revoked" in get_text(response)


def test_status_page_gives_the_reason_for_a_rejection(console, client, vehicle, tracker_url):
    send_position(client, tracker_url, timestamp=time.time() + 86400)

    assert "Positions refused Just now Never The time was in the future" in get_status_text(console)


def test_unknown_device_is_listed_until_a_vehicle_has_its_id(console, client, organization, tracker_url):
    send_position(client, tracker_url, id="mystery-7")
    assert "1 unknown device" in get_status_text(console)

    VehicleFactory(organization=organization, device_id="mystery-7")

    assert "unknown device" not in get_status_text(console)


def test_home_is_a_checklist_until_the_first_position(console, client, vehicle, tracker_url):
    assert "2 of 6 steps done" in get_text(console.get(get_url("index")))

    send_position(client, tracker_url)

    assert "Vehicles reporting 1 of 1" in get_text(console.get(get_url("index")))
