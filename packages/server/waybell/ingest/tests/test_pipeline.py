from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from waybell.core.renderers import encode_json
from waybell.fleet.models import Position
from waybell.fleet.tests.factories import VehicleFactory
from waybell.ingest import pipeline
from waybell.ingest.models import DeviceRejection
from waybell.ingest.tasks import delete_expired_positions
from waybell.ingest.tests.trackers import LAT, NOW, build_position, load_position_ages, load_state
from waybell.trips.models import Trip


def build_drive(device_id):
    return [
        build_position(300 - index * 30, index * 300, deviceId=device_id, speedKmh=36, headingDeg=0)
        for index in range(11)
    ]


def raise_python_error():
    raise ZeroDivisionError


def raise_database_error():
    Position.objects.create(vehicle_id=uuid4(), time=NOW)


def violate_deferred_constraint():
    DeviceRejection.objects.create(vehicle_id=uuid4(), rejected_at=NOW)


@pytest.fixture
def published_vehicles(monkeypatch):
    records = []
    monkeypatch.setattr(pipeline, "publish_changes", lambda _, vehicles, trips: records.extend(vehicles))
    return records


def test_resending_a_batch_changes_nothing(tracker, vehicle, api_client, published_vehicles):
    positions = [*build_drive(vehicle.device_id), build_position(145, meters_north=30_000)]
    first_response = tracker.send_positions(*positions)
    expected_records = [api_client.get(path).json() for path in ("/vehicles", "/trips")]
    published_vehicles.clear()

    second_response = tracker.send_positions(*positions)

    assert second_response.json() == first_response.json()
    assert [api_client.get(path).json() for path in ("/vehicles", "/trips")] == expected_records
    assert (Position.objects.count(), published_vehicles) == (11, [])


def test_sorts_and_deduplicates_positions_within_a_batch(tracker, vehicle):
    tracker.send_positions(build_position(0), build_position(20, 200), build_position(0), build_position(20, 200))

    assert load_position_ages(vehicle) == [20, 0]
    assert load_state(vehicle).lat == LAT


def test_published_update_matches_vehicle_record(tracker, api_client, published_vehicles):
    tracker.send_positions(build_position(speedKmh=36, headingDeg=90))

    (update,) = published_vehicles
    record = api_client.get("/vehicles").json()[0]
    assert encode_json(update) == encode_json({name: record[name] for name in update})


def test_position_increments_version(tracker, vehicle):
    previous_version = load_state(vehicle).version

    tracker.send_positions(build_position())

    assert load_state(vehicle).version == previous_version + 1


@pytest.mark.parametrize("fail", [raise_python_error, raise_database_error, violate_deferred_constraint])
def test_trip_failure_keeps_positions_and_other_vehicles_trips(tracker, vehicle, organization, monkeypatch, fail):
    other_vehicles = VehicleFactory.create_batch(2, organization=organization)
    advance_trips = pipeline.advance_trips

    def advance_trips_and_fail(movements, now):
        result = advance_trips(movements, now)
        if any(movement.state.vehicle_id == vehicle.id for movement in movements):
            fail()
        return result

    monkeypatch.setattr(pipeline, "advance_trips", advance_trips_and_fail)

    tracker.send_positions(
        *(position for each in [vehicle, *other_vehicles] for position in build_drive(each.device_id))
    )

    assert Position.objects.count() == 33
    assert {trip.vehicle for trip in Trip.objects.all()} == set(other_vehicles)
    assert load_state(vehicle).current_trip_id is None


def test_alert_failure_is_logged_and_keeps_position(tracker, vehicle, monkeypatch, caplog):
    monkeypatch.setattr(pipeline, "detect_position_alerts", lambda *_: raise_python_error())

    tracker.send_positions(build_position())

    assert load_state(vehicle).lat == LAT
    assert f"failed for vehicle {vehicle.id}" in caplog.text


def test_failed_commit_gets_503_and_stores_nothing(tracker, monkeypatch):
    monkeypatch.setattr(pipeline, "save_states", lambda _: raise_database_error())

    response = tracker.send_query()

    assert (response.status_code, response["Retry-After"]) == (503, "5")
    assert not Position.objects.exists()


def test_query_count_does_not_grow_with_vehicles(tracker, organization):
    def count_queries(vehicle_count):
        vehicles = VehicleFactory.create_batch(vehicle_count, organization=organization)
        drives = [build_drive(vehicle.device_id) for vehicle in vehicles]
        tracker.send_positions(*(position for drive in drives for position in drive[:-1]))
        with CaptureQueriesContext(connection) as queries:
            tracker.send_positions(*(drive[-1] for drive in drives))
        return len(queries)

    assert count_queries(20) == count_queries(2)


def test_retention_deletes_only_expired_positions(tracker, vehicle, clock, settings):
    tracker.send_positions(build_position(seconds_ago=120), build_position())
    clock.shift(settings.POSITION_RETENTION - timedelta(seconds=60))

    delete_expired_positions()

    assert load_position_ages(vehicle) == [0]
