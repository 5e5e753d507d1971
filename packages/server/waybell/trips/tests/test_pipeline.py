"""What advance_trips gives to ingest and to the alert detectors."""

from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from waybell.fleet.models import VehicleState
from waybell.fleet.movement import Fix, VehicleMovement
from waybell.fleet.tests.factories import VehicleFactory
from waybell.trips.models import Trip
from waybell.trips.pipeline import advance_trips
from waybell.trips.tests.scenarios import convert_point, create_run, get_time


def advance_vehicles(vehicles, east_meters, north_meters=0):
    """Report the vehicles where one that left at 08:00 at 10 m/s is after east_meters."""
    now = get_time("08:00") + timedelta(seconds=east_meters / 10)
    fix = Fix(now.timestamp(), *convert_point((east_meters, north_meters)), speed_kmh=36, heading_deg=90)
    states = VehicleState.objects.filter(vehicle__in=vehicles)
    return advance_trips([VehicleMovement(state, [fix], []) for state in states], now)


def get_records(vehicle, distances_meters):
    results = [advance_vehicles([vehicle], east_meters) for east_meters in distances_meters]
    return [record for result in results for record in result.records.get(vehicle.organization_id, [])]


def test_sends_a_summary_at_the_start_and_the_end_and_updates_between(vehicle, run):
    records = get_records(vehicle, [0, 200, 2000, 4000])

    expected = [("active", True), ("active", False), ("completed", True)]
    assert [(record["state"], "startedAt" in record) for record in records] == expected


def test_each_record_has_a_higher_version(vehicle, run):
    assert [record["version"] for record in get_records(vehicle, [0, 200, 400, 2000, 4000])] == [1, 2, 3, 4]


def test_reports_the_distance_from_the_line(vehicle, run):
    get_records(vehicle, [0, 200])

    progress = advance_vehicles([vehicle], 900, north_meters=400).progress[vehicle.id]

    assert list(progress.offsets_meters.values()) == [pytest.approx(400, abs=2)]


def test_two_vehicles_of_one_batch_get_different_runs(organization, route):
    runs = {create_run(route, "08:00").id, create_run(route, "08:05").id}
    vehicles = VehicleFactory.create_batch(2, organization=organization, routes=[route])

    advance_vehicles(vehicles, 0)
    advance_vehicles(vehicles, 200)

    assert set(Trip.objects.values_list("run_id", flat=True)) == runs


def test_query_count_does_not_grow_with_the_batch(organization, route):
    def count_queries_for_each_step(vehicle_count):
        vehicles = VehicleFactory.create_batch(vehicle_count, organization=organization, routes=[route])
        for vehicle in vehicles:
            create_run(route, vehicle=vehicle)
        advance_vehicles(vehicles, 0)
        query_counts = []
        for east_meters in (200, 400, 1100, 4000):
            with CaptureQueriesContext(connection) as queries:
                advance_vehicles(vehicles, east_meters)
            query_counts.append(len(queries))
        return query_counts

    assert count_queries_for_each_step(1) == count_queries_for_each_step(6)
