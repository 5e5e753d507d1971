from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from waybell.fleet.models import VehicleState
from waybell.fleet.tests.factories import (
    RouteFactory,
    RunAssignmentFactory,
    ScheduledRunFactory,
    SiteFactory,
    StopFactory,
    VehicleFactory,
)

# Monday, 07:00 in the organization's time zone.
NOW = datetime(2027, 1, 11, 14, 0, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def update_state(vehicle, **fields):
    VehicleState.objects.filter(vehicle=vehicle).update(**fields)


def get_only_vehicle(api_client):
    (vehicle,) = api_client.get("/vehicles").json()
    return vehicle


def test_vehicle_has_its_live_state_in_the_organization_time_zone(api_client, organization):
    site = SiteFactory(organization=organization)
    vehicle = VehicleFactory(organization=organization, label="Bus 7", plate="EX 1", site=site, driver_name="Ana Ruiz")
    update_state(vehicle, lat=40.76, lng=-111.89, heading_deg=90, speed_kmh=36, last_update=NOW, version=5)

    assert get_only_vehicle(api_client) == {
        "id": str(vehicle.id),
        "orgId": str(organization.id),
        "plate": "EX 1",
        "label": "Bus 7",
        "mode": "school",
        "routeId": None,
        "routeIds": [],
        "siteId": str(site.id),
        "status": "moving",
        "lat": 40.76,
        "lng": -111.89,
        "headingDeg": 90,
        "speedKmh": 36,
        "lastUpdate": "2027-01-11T07:00:00-07:00",
        "stoppedSince": None,
        "currentTripId": None,
        "driverName": "Ana Ruiz",
        "driverPhone": None,
        "version": 5,
    }


def test_vehicle_that_never_reported_is_offline_without_coordinates(api_client, organization):
    VehicleFactory(organization=organization)

    vehicle = get_only_vehicle(api_client)

    assert (vehicle["status"], vehicle["lat"], vehicle["lng"]) == ("offline", None, None)


def test_vehicle_that_went_silent_is_offline_without_speed(api_client, organization):
    update_state(VehicleFactory(organization=organization), speed_kmh=50, last_update=NOW - timedelta(minutes=6))

    vehicle = get_only_vehicle(api_client)

    assert (vehicle["status"], vehicle["speedKmh"]) == ("offline", 0)


def test_stationary_vehicle_is_idle(api_client, organization):
    update_state(VehicleFactory(organization=organization), speed_kmh=0, last_update=NOW)

    assert get_only_vehicle(api_client)["status"] == "idle"


def test_route_id_is_the_first_assigned_route_without_runs(api_client, organization):
    second_route = RouteFactory(organization=organization, name="A")
    first_route = RouteFactory(organization=organization, name="B")
    VehicleFactory(organization=organization, routes=[first_route, second_route])

    vehicle = get_only_vehicle(api_client)

    assert vehicle["routeId"] == str(first_route.id)
    assert vehicle["routeIds"] == [str(first_route.id), str(second_route.id)]


def test_route_id_follows_the_next_run_without_a_new_position(api_client, organization, time_machine):
    vehicle = VehicleFactory(organization=organization)
    first_run = ScheduledRunFactory(route__organization=organization, vehicle=vehicle, stop_times=[25200, 25260, 25320])
    second_run = ScheduledRunFactory(route__organization=organization, vehicle=vehicle)
    assert get_only_vehicle(api_client)["routeId"] == str(first_run.route_id)

    time_machine.shift(timedelta(minutes=3))

    assert get_only_vehicle(api_client)["routeId"] == str(second_run.route_id)


def test_route_id_is_the_route_of_the_current_trip(api_client, organization):
    vehicle = VehicleFactory(organization=organization)
    ScheduledRunFactory(route__organization=organization, vehicle=vehicle)
    trip_route = RouteFactory(organization=organization)
    update_state(vehicle, current_trip_id=uuid4(), route_id=trip_route.id)

    assert get_only_vehicle(api_client)["routeId"] == str(trip_route.id)


def test_route_id_ignores_a_deleted_route_of_the_current_trip(api_client, organization):
    update_state(VehicleFactory(organization=organization), current_trip_id=uuid4(), route_id=uuid4())

    assert get_only_vehicle(api_client)["routeId"] is None


def test_spare_vehicle_has_the_route_of_the_run_that_it_takes_over(api_client, organization):
    assignment = RunAssignmentFactory(run__route__organization=organization, date=NOW.date())

    vehicle = get_only_vehicle(api_client)

    assert vehicle["routeIds"] == [vehicle["routeId"]] == [str(assignment.run.route_id)]


def test_route_lists_a_repeated_stop_at_each_visit(api_client, organization):
    terminus, far_stop = StopFactory.create_batch(2, organization=organization)
    RouteFactory(organization=organization, stops=[terminus, far_stop, terminus])

    (route,) = api_client.get("/routes").json()

    assert route["stopIds"] == [str(terminus.id), str(far_stop.id), str(terminus.id)]


def test_route_without_a_real_line_joins_its_stops(api_client, organization):
    RouteFactory(organization=organization)

    (route,) = api_client.get("/routes").json()

    assert route["polyline"] == [[40.70, -111.89], [40.71, -111.89], [40.72, -111.89]]


def test_route_counts_its_runs(api_client, organization):
    ScheduledRunFactory.create_batch(2, route=RouteFactory(organization=organization))

    assert api_client.get("/routes").json()[0]["runCount"] == 2


def test_stop_lists_each_route_once(api_client, organization):
    stop = StopFactory(organization=organization)
    route = RouteFactory(organization=organization, stops=[stop, stop])

    assert api_client.get("/stops").json()[0]["routeIds"] == [str(route.id)]


def test_site_lists_its_vehicles(api_client, organization):
    vehicle = VehicleFactory(organization=organization, site=SiteFactory(organization=organization))
    VehicleFactory(organization=organization)

    assert api_client.get("/sites").json()[0]["vehicleIds"] == [str(vehicle.id)]


def test_schedules_have_one_record_for_each_stop_of_each_run(api_client, organization):
    route = RouteFactory(organization=organization)
    ScheduledRunFactory(route=route, name="Night", departure_seconds=86100)
    ScheduledRunFactory(route=route, name="Morning")
    ScheduledRunFactory(route__organization=organization)

    schedules = api_client.get(f"/schedules?routeId={route.id}").json()

    assert [(item["runName"], item["stopIndex"], item["plannedTime"]) for item in schedules] == [
        ("Morning", 0, "08:00"),
        ("Morning", 1, "08:05"),
        ("Morning", 2, "08:10"),
        ("Night", 0, "23:55"),
        ("Night", 1, "00:00"),
        ("Night", 2, "00:05"),
    ]
    assert len({item["id"] for item in schedules}) == 6


def test_schedule_of_a_run_with_only_single_dates_has_their_weekdays(api_client, organization):
    run = ScheduledRunFactory(route__organization=organization, days=[], added_dates=[NOW.date()])

    assert api_client.get(f"/schedules?routeId={run.route_id}").json()[0]["days"] == [1]


@pytest.mark.parametrize("query", ["", "?routeId=7"])
def test_schedules_require_a_valid_route_id(api_client, query):
    response = api_client.get(f"/schedules{query}")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["routeId"])


def test_schedules_of_another_organization_are_not_found(api_client):
    response = api_client.get(f"/schedules?routeId={ScheduledRunFactory().route_id}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def create_fleet(organization):
    route = RouteFactory(organization=organization)
    vehicle = VehicleFactory(organization=organization, site=SiteFactory(organization=organization), routes=[route])
    ScheduledRunFactory(route=route, vehicle=vehicle)


@pytest.mark.parametrize("path", ["/vehicles", "/routes", "/stops", "/sites"])
def test_list_omits_other_organizations(api_client, path):
    create_fleet(SiteFactory().organization)

    assert api_client.get(path).json() == []


@pytest.mark.parametrize("path", ["/vehicles", "/routes", "/stops", "/sites"])
def test_query_count_does_not_grow_with_rows(api_client, organization, path, django_assert_num_queries):
    create_fleet(organization)
    with CaptureQueriesContext(connection) as queries:
        api_client.get(path)
    expected_count = len(queries)
    for _ in range(3):
        create_fleet(organization)

    with django_assert_num_queries(expected_count):
        api_client.get(path)
