import pytest
from django.db import connection

from waybell.fleet.models import Route, ScheduledRun, ServiceException, Stop, TimetableVersion
from waybell.fleet.services import set_route_stops
from waybell.fleet.tests.factories import (
    RouteFactory,
    ScheduledRunFactory,
    ServiceExceptionFactory,
    StopFactory,
    VehicleFactory,
)


@pytest.fixture
def stops(organization):
    return [StopFactory(organization=organization, lat=lat) for lat in (40.70, 40.71, 40.72, 40.74)]


@pytest.fixture
def run(organization, stops):
    route = RouteFactory(organization=organization, stops=stops)
    return ScheduledRunFactory(route=route, stop_times=[1000, 1200, 1400, 2000])


def get_stop_times(run):
    return ScheduledRun.objects.get(id=run.id).stop_times


def test_inserted_stop_gets_a_time_in_proportion_to_distance(organization, stops, run):
    set_route_stops(route=run.route, stops=[*stops[:3], StopFactory(organization=organization, lat=40.725), stops[3]])

    assert get_stop_times(run) == [1000, 1200, 1400, 1550, 2000]


def test_appended_stop_gets_a_time_at_the_assumed_speed(organization, stops, run):
    set_route_stops(route=run.route, stops=[*stops, StopFactory(organization=organization, lat=40.75)])

    assert get_stop_times(run) == [1000, 1200, 1400, 2000, 2159]


def test_reordered_stops_keep_times_in_order(stops, run):
    set_route_stops(route=run.route, stops=[stops[0], stops[2], stops[1], stops[3]])

    stop_times = get_stop_times(run)
    assert stop_times == sorted(stop_times)
    assert (len(stop_times), stop_times[0], stop_times[-1]) == (4, 1000, 2000)


def test_replacing_every_stop_keeps_the_departure_time(organization, run):
    set_route_stops(route=run.route, stops=StopFactory.create_batch(2, organization=organization))

    assert get_stop_times(run)[0] == 1000


def test_deleting_stops_removes_their_times(stops, run):
    Stop.objects.filter(id__in=[stops[0].id, stops[2].id]).delete()

    assert get_stop_times(run) == [1200, 2000]


def test_deleting_a_stop_renumbers_the_route(stops, run):
    stops[1].delete()

    assert list(run.route.route_stops.values_list("index", flat=True)) == [0, 1, 2]


def test_route_without_stops_loses_its_runs(run):
    set_route_stops(route=run.route, stops=[])

    assert not ScheduledRun.objects.exists()


@pytest.mark.parametrize("route_count", [1, 2])
def test_cancellation_of_deleted_routes_does_not_spread_to_all_routes(route_count, organization):
    routes = RouteFactory.create_batch(route_count, organization=organization)
    ServiceExceptionFactory(organization=organization, routes=routes)

    Route.objects.all().delete()

    assert not ServiceException.objects.exists()


def test_cancellation_outlives_one_of_its_routes(organization):
    deleted_route, kept_route = RouteFactory.create_batch(2, organization=organization)
    ServiceExceptionFactory(organization=organization, routes=[deleted_route, kept_route])

    deleted_route.delete()

    assert list(ServiceException.objects.get().routes.all()) == [kept_route]


def test_deleting_an_organization_leaves_no_fleet_rows(organization, run):
    VehicleFactory(organization=organization, routes=[run.route])

    organization.delete()

    connection.check_constraints()
    assert not TimetableVersion.objects.exists()
