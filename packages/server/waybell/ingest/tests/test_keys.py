import pytest

from waybell.accounts.tests.factories import OrganizationFactory
from waybell.fleet.tests.factories import VehicleFactory
from waybell.ingest.models import DeviceRejection, IngestKey, UnknownDevice
from waybell.ingest.services import (
    MAX_UNKNOWN_DEVICE_COUNT,
    create_ingest_key,
    exclude_provisioned_devices,
    revoke_ingest_key,
)
from waybell.ingest.tests.trackers import DEVICE_ID, LAT, Tracker, build_position, load_state

SEND_METHODS = [Tracker.send_query, Tracker.send_forwarded, Tracker.send_positions, Tracker.send_scans]


@pytest.mark.parametrize("send", SEND_METHODS)
def test_unknown_key_gets_401(vehicle, send):
    response = send(Tracker("unknown"))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


@pytest.mark.parametrize("send", SEND_METHODS)
def test_revocation_applies_to_next_request(tracker, send):
    assert send(tracker).status_code == 200

    revoke_ingest_key(key=IngestKey.objects.get())

    assert send(tracker).status_code == 401


def test_session_token_is_not_an_ingest_key(api_client):
    assert api_client.post("/ingest/positions", {"positions": []}).status_code == 401


def test_secret_is_not_stored(organization):
    _, secret = create_ingest_key(organization=organization, name="Depot")

    assert secret not in str(IngestKey.objects.values().get())


def test_key_cannot_be_limited_to_vehicle_of_another_organization(organization):
    with pytest.raises(ValueError, match="is not in organization"):
        create_ingest_key(organization=organization, name="Depot", vehicle=VehicleFactory())


def test_key_does_not_reach_same_device_id_in_another_organization(tracker, vehicle):
    other_vehicle = VehicleFactory(organization=OrganizationFactory(), device_id=DEVICE_ID)

    tracker.send_query()

    assert (load_state(vehicle).lat, load_state(other_vehicle).lat) == (LAT, None)


def test_limited_key_moves_its_vehicle(organization, vehicle):
    _, secret = create_ingest_key(organization=organization, name="Bus 17", vehicle=vehicle)

    Tracker(secret).send_query()

    assert load_state(vehicle).lat == LAT


def test_limited_key_cannot_move_another_vehicle(organization, vehicle):
    _, secret = create_ingest_key(
        organization=organization, name="Other", vehicle=VehicleFactory(organization=organization)
    )

    response = Tracker(secret).send_query(alarm="sos")

    assert response.status_code == 404
    assert load_state(vehicle).lat is None
    assert DeviceRejection.objects.get(vehicle=vehicle).code == "key_not_allowed"


def test_unknown_device_gets_404_and_is_recorded(tracker):
    response = tracker.send_query(id="new-bus")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
    assert UnknownDevice.objects.get().device_id == "new-bus"


def test_keeps_only_most_recent_unknown_devices(tracker, clock):
    tracker.send_positions(*(build_position(deviceId=f"old-{index}") for index in range(500)))
    clock.shift(1)

    tracker.send_query(id="new-bus")

    assert UnknownDevice.objects.count() == MAX_UNKNOWN_DEVICE_COUNT
    assert UnknownDevice.objects.filter(device_id="new-bus").exists()


def test_provisioned_device_is_no_longer_listed_as_unknown(tracker, organization):
    tracker.send_positions(build_position(deviceId="new-bus"), build_position(deviceId="other-bus"))

    VehicleFactory(organization=organization, device_id="new-bus")

    assert exclude_provisioned_devices(UnknownDevice.objects.all()).get().device_id == "other-bus"
