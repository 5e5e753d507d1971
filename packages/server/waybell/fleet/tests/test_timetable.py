from concurrent.futures import ThreadPoolExecutor

from django.db import connection, transaction

from waybell.fleet.models import TimetableVersion
from waybell.fleet.tests.factories import RouteFactory, ScheduledRunFactory, VehicleFactory
from waybell.fleet.timetable import get_timetable


def test_unchanged_timetable_takes_one_query(organization, django_assert_num_queries):
    ScheduledRunFactory(route__organization=organization)
    timetable = get_timetable(organization.id)

    with django_assert_num_queries(1):
        assert get_timetable(organization.id) is timetable


def test_moving_a_stop_updates_the_line_of_its_route(organization):
    route = RouteFactory(organization=organization)
    get_timetable(organization.id)
    stop = route.route_stops.first().stop

    stop.lat = 40.65
    stop.save()

    assert get_timetable(organization.id).routes[route.id].polyline[0] == (40.65, -111.89)


def test_changing_the_time_zone_reloads_the_timetable(organization):
    get_timetable(organization.id)

    organization.time_zone = "Europe/Oslo"
    organization.save()

    assert get_timetable(organization.id).zone.key == "Europe/Oslo"


def test_deleted_vehicle_leaves_its_runs_and_routes(organization):
    run = ScheduledRunFactory(route__organization=organization, vehicle=VehicleFactory(organization=organization))
    get_timetable(organization.id)

    run.vehicle.delete()

    assert get_timetable(organization.id).routes[run.route_id].vehicle_ids == ()


def test_rolled_back_change_does_not_stay_cached(organization):
    with transaction.atomic():
        RouteFactory(organization=organization)
        get_timetable(organization.id)
        transaction.set_rollback(True)

    assert get_timetable(organization.id).routes == {}


def test_organization_without_a_version_row_gets_a_timetable(organization):
    route = RouteFactory(organization=organization)
    TimetableVersion.objects.all().delete()

    assert list(get_timetable(organization.id).routes) == [route.id]


def test_simultaneous_readers_share_one_load(transactional_db, organization):
    def read_timetable(_):
        try:
            return get_timetable(organization.id)
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor:
        timetables = set(executor.map(read_timetable, range(4)))

    assert len(timetables) == 1
