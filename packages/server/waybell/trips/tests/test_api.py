from datetime import date, timedelta

import pytest
import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext

from waybell.fleet.tests.factories import ServiceExceptionFactory, StopFactory, VehicleFactory
from waybell.trips.tests.factories import AttendanceFactory, TripFactory
from waybell.trips.tests.scenarios import Driver, create_route, create_run, get_time, get_trips


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(get_time("08:02:30"), tick=False):
        yield


def get_stop(route, index):
    return route.route_stops.get(index=index).stop


def get_ids(page):
    return [record["id"] for record in page["results"]]


def test_lists_an_active_trip_with_its_live_progress(api_client, route, vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((1500, 0))

    [record] = api_client.get("/trips", {"state": "active"}).json()["results"]

    assert record | {"version": None} == {
        "id": str(get_trips(vehicle)[0].id),
        "version": None,
        "vehicleId": str(vehicle.id),
        "vehicleLabel": vehicle.label,
        "routeId": str(route.id),
        "routeName": route.name,
        "runId": str(run.id),
        "runName": run.name,
        "state": "active",
        "startedAt": "2027-01-11T08:00:00-07:00",
        "endedAt": None,
        "nextStopId": str(get_stop(route, 2).id),
        "nextStopIndex": 2,
        "etaNextStop": "2027-01-11T08:03:05-07:00",
        "delaySeconds": 0,
        "distanceMeters": 0,
        "stopCount": 5,
    }


def test_filters_trips_by_vehicle_and_states(api_client, organization, vehicle):
    completed_trip = TripFactory(vehicle=vehicle, is_completed=True)
    TripFactory(vehicle=vehicle)
    TripFactory(vehicle__organization=organization, is_completed=True)

    page = api_client.get("/trips", {"vehicleId": vehicle.id, "state": ["completed", "cancelled"]}).json()

    assert get_ids(page) == [str(completed_trip.id)]


def test_pages_trips_newest_first(api_client, vehicle):
    trips = [TripFactory(vehicle=vehicle, started_at=get_time("08:00") - timedelta(days=index)) for index in range(3)]

    first_page = api_client.get("/trips", {"pageSize": 2}).json()
    second_page = api_client.get("/trips", {"pageSize": 2, "cursor": first_page["next"]}).json()

    assert get_ids(first_page) + get_ids(second_page) == [str(trip.id) for trip in trips]
    assert second_page["next"] is None


@pytest.mark.parametrize(
    "url",
    ["/trips?vehicleId=7", "/trips?state=late", "/attendance", "/attendance?studentRef=S-1&date=monday"],
)
def test_rejects_invalid_parameters(api_client, url):
    response = api_client.get(url)

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


def test_returns_the_trace_of_an_active_trip(api_client, vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((1500, 0))

    trip = api_client.get(f"/trips/{get_trips(vehicle)[0].id}").json()

    assert trip["trace"][0] == [40.7, -111.9, get_time("08:00").timestamp()]
    assert (len(trip["trace"]), trip["distanceMeters"]) == (16, pytest.approx(1500, abs=2))


def test_names_a_deleted_stop_of_a_past_trip(api_client, route, vehicle, run):
    Driver(vehicle, get_time("07:55")).drive((4000, 0))
    stop = get_stop(route, 1)
    stop.delete()

    event = api_client.get(f"/trips/{get_trips(vehicle)[0].id}").json()["stopEvents"][1]

    assert (event["stopId"], event["stopName"], event["state"]) == (None, stop.name, "visited")


def test_lists_the_scans_of_a_trip(api_client, vehicle):
    scan = AttendanceFactory(trip__vehicle=vehicle)
    AttendanceFactory(trip__vehicle=vehicle)

    records = api_client.get("/attendance", {"tripId": scan.trip_id}).json()

    assert [record["id"] for record in records] == [str(scan.id)]


def test_finds_a_student_in_any_letter_case_on_the_local_date(api_client, vehicle):
    for day, clock in [("2027-01-10", "23:30"), ("2027-01-11", "23:30")]:
        AttendanceFactory(trip__vehicle=vehicle, student_ref="S-7", at=get_time(clock, day))

    records = api_client.get("/attendance", {"studentRef": "s-7", "date": "2027-01-11"}).json()

    assert [record["at"] for record in records] == ["2027-01-11T23:30:00-07:00"]


def test_lists_passed_arriving_and_scheduled_runs_at_a_stop(api_client, organization, route, vehicle, run):
    create_run(route, "07:30", vehicle=vehicle)
    create_run(route, "15:00", vehicle=vehicle)
    Driver(vehicle, get_time("07:30")).drive((4000, 0), (0, 0))
    Driver(vehicle, get_time("08:00")).drive((1500, 0))

    arrivals = api_client.get(f"/stops/{get_stop(route, 2).id}/arrivals").json()

    assert [(item["state"], item["plannedAt"][11:16], bool(item["estimatedAt"])) for item in arrivals] == [
        ("passed", "07:33", False),
        ("arriving", "08:03", True),
        ("scheduled", "15:03", False),
    ]


def test_lists_both_visits_of_a_stop_on_a_loop(api_client, organization):
    route = create_route(organization, [(0, 0), (1000, 0), (0, 0)])
    create_run(route, "09:00")

    arrivals = api_client.get(f"/stops/{get_stop(route, 0).id}/arrivals").json()

    assert [item["stopIndex"] for item in arrivals] == [0, 2]


def test_marks_the_arrival_of_a_cancelled_run(api_client, organization, route, run):
    ServiceExceptionFactory(organization=organization, date=date(2027, 1, 11))

    arrivals = api_client.get(f"/stops/{get_stop(route, 2).id}/arrivals").json()

    assert [item["state"] for item in arrivals] == ["cancelled"]


def test_lists_the_state_of_each_run_of_a_vehicle_today(api_client, route, vehicle, run):
    for departure in ("05:00", "07:30", "15:00"):
        create_run(route, departure, vehicle=vehicle)
    Driver(vehicle, get_time("07:30")).drive((4000, 0), (0, 0))
    Driver(vehicle, get_time("08:00")).drive((1500, 0))

    runs = api_client.get(f"/vehicles/{vehicle.id}/runs").json()

    assert [item["state"] for item in runs] == ["missed", "completed", "active", "upcoming"]


def test_adds_the_next_run_if_none_remains_today(api_client, route, vehicle):
    create_run(route, "07:00", vehicle=vehicle, days=[3])

    runs = api_client.get(f"/vehicles/{vehicle.id}/runs").json()

    assert [(item["state"], item["plannedStartAt"]) for item in runs] == [("upcoming", "2027-01-13T07:00:00-07:00")]


def test_lists_an_unassigned_run_that_the_vehicle_drives(api_client, route, vehicle):
    create_run(route, "08:00")
    Driver(vehicle, get_time("08:00")).drive((1500, 0))

    runs = api_client.get(f"/vehicles/{vehicle.id}/runs").json()

    assert [item["tripId"] for item in runs] == [str(get_trips(vehicle)[0].id)]


def test_hides_the_records_of_another_organization(api_client):
    scan = AttendanceFactory(student_ref="S-1", at=get_time("08:00"))
    urls = [
        f"/trips/{scan.trip_id}",
        f"/attendance?tripId={scan.trip_id}",
        f"/vehicles/{scan.vehicle_id}/runs",
        f"/stops/{StopFactory().id}/arrivals",
    ]

    assert [api_client.get(url).status_code for url in urls] == [404] * 4
    assert api_client.get("/trips", {"vehicleId": scan.vehicle_id}).json()["results"] == []
    assert api_client.get("/attendance", {"studentRef": "S-1"}).json() == []


@pytest.mark.parametrize(
    "url", ["/trips", "/attendance?studentRef=S-1", "/stops/{stop.id}/arrivals", "/vehicles/{vehicle.id}/runs"]
)
def test_query_count_does_not_grow_with_rows(api_client, organization, route, vehicle, url):
    url = url.format(stop=get_stop(route, 3), vehicle=vehicle)

    def count_queries_after_adding_trips(trip_count):
        for _ in range(trip_count):
            create_run(route, vehicle=vehicle)
            other_vehicle = VehicleFactory(organization=organization, routes=[route])
            create_run(route, vehicle=other_vehicle)
            Driver(other_vehicle, get_time("08:00")).drive((300, 0))
            AttendanceFactory(trip=get_trips(other_vehicle)[0], student_ref="S-1")
        with CaptureQueriesContext(connection) as queries:
            assert api_client.get(url).json()
        return len(queries)

    assert count_queries_after_adding_trips(1) == count_queries_after_adding_trips(4)
