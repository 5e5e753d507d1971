from datetime import date
from io import StringIO
from unittest.mock import patch

import pytest
from django.core.management import CommandError, call_command

from waybell.accounts.tests.factories import OrganizationFactory
from waybell.fleet.gtfs import GtfsError, import_gtfs
from waybell.fleet.models import ROUTE_COLORS, Route, ScheduledRun, Stop, StopKind
from waybell.fleet.tests.factories import RouteFactory, ScheduledRunFactory, VehicleFactory
from waybell.fleet.tests.feeds import FILES, replace_text, write_feed
from waybell.fleet.timetable import get_timetable

WITHOUT_SOUTHBOUND_TRIP = {"trips": FILES["trips"][:-1], "stop_times": FILES["stop_times"][:-2]}


@pytest.fixture
def import_feed(organization, tmp_path):
    return lambda **replaced_files: import_gtfs(organization=organization, path=write_feed(tmp_path, **replaced_files))


def get_run(trip_id):
    return ScheduledRun.objects.get(external_id=trip_id)


def get_record_ids():
    return [set(model.objects.values_list("id", flat=True)) for model in (Stop, Route, ScheduledRun)]


def run_command(*arguments):
    output = StringIO()
    call_command("import_gtfs", *arguments, stdout=output, stderr=output)
    return output.getvalue()


def test_each_stop_sequence_becomes_a_route(organization, import_feed):
    import_feed()

    routes = get_timetable(organization.id).routes.values()
    assert [(route.name, [stop.name for stop in route.stops], route.run_count) for route in routes] == [
        ("State Street – South", ["North", "South"], 1),
        ("State Street – Uptown", ["South", "Plaza México", "North"], 2),
    ]


def test_route_has_the_id_short_name_color_and_shape_of_the_feed(import_feed):
    import_feed()

    route = get_run("north-1").route
    assert (route.external_id, route.short_name, route.color) == ("R1", "1", "#AA00BB")
    assert route.polyline == [[40.70, -111.89], [40.72, -111.88], [40.74, -111.89]]


def test_route_without_a_shape_has_no_real_line(import_feed):
    import_feed()

    assert not get_run("south-1").route.has_real_line


def test_white_route_gets_a_default_color(import_feed):
    import_feed(**replace_text("routes", "aa00bb", "FFFFFF"))

    assert get_run("north-1").route.color in ROUTE_COLORS


def test_runs_follow_the_calendar_and_its_exceptions(organization, import_feed):
    import_feed(calendar_dates=["service_id,date,exception_type", "weekday,20270110,1", "weekday,20270111,2"])

    timetable = get_timetable(organization.id)
    assert [len(timetable.get_occurrences(date(2027, 1, day))) for day in (9, 10, 11, 12)] == [0, 3, 0, 3]


def test_importing_again_keeps_every_id(import_feed):
    import_feed()
    expected_ids = get_record_ids()

    import_feed()

    assert get_record_ids() == expected_ids


def test_importing_again_updates_times(import_feed):
    import_feed()

    import_feed(**replace_text("stop_times", "9:20:00", "9:30:00"))

    assert get_run("south-1").stop_times == [32400, 34200]


def test_importing_again_keeps_what_the_feed_does_not_define(organization, import_feed):
    import_feed()
    vehicle = VehicleFactory(organization=organization)
    ScheduledRun.objects.update(vehicle=vehicle)
    Stop.objects.update(kind=StopKind.SCHOOL)

    import_feed()

    assert get_run("north-1").vehicle == vehicle
    assert set(Stop.objects.values_list("kind", flat=True)) == {StopKind.SCHOOL}


def test_importing_again_deletes_runs_and_stop_sequences_that_left_the_feed(import_feed):
    import_feed()

    summary = import_feed(**WITHOUT_SOUTHBOUND_TRIP)

    assert (summary.deleted_route_count, summary.deleted_run_count) == (1, 1)
    assert (Route.objects.count(), ScheduledRun.objects.count()) == (1, 2)


def test_importing_again_keeps_runs_and_routes_that_were_not_imported(organization, import_feed):
    import_feed()
    manual_run = ScheduledRunFactory(route=get_run("south-1").route)
    manual_route = RouteFactory(organization=organization)

    import_feed(**WITHOUT_SOUTHBOUND_TRIP)

    assert ScheduledRun.objects.filter(id=manual_run.id).exists()
    assert Route.objects.filter(id=manual_route.id).exists()


def test_same_feed_in_another_organization_creates_its_own_records(import_feed, tmp_path):
    import_feed()

    import_gtfs(organization=OrganizationFactory(), path=tmp_path)

    assert [len(ids) for ids in get_record_ids()] == [6, 4, 6]


def test_failure_while_storing_leaves_nothing(import_feed):
    with patch.object(ScheduledRun, "__init__", side_effect=RuntimeError), pytest.raises(RuntimeError):
        import_feed()

    assert get_record_ids() == [set(), set(), set()]


def test_feed_in_another_time_zone_is_refused(import_feed):
    with pytest.raises(GtfsError, match=r"America/Chicago.*America/Denver"):
        import_feed(**replace_text("agency", "Denver", "Chicago"))


def test_command_imports_into_the_only_organization(organization, tmp_path):
    output = run_command(write_feed(tmp_path), "--mode", "school")

    assert output == f"Imported 3 stops, 2 routes and 3 runs into {organization.name}.\n"
    assert set(Route.objects.values_list("mode", flat=True)) == {"school"}


def test_command_selects_an_organization_by_name(organization, tmp_path):
    OrganizationFactory()

    run_command(write_feed(tmp_path), "--organization", organization.name.upper())

    assert Route.objects.filter(organization=organization).count() == 2


def test_command_lists_the_organizations_if_the_choice_is_ambiguous(organization, tmp_path):
    OrganizationFactory()

    with pytest.raises(CommandError, match=str(organization.id)):
        run_command(write_feed(tmp_path))


def test_command_warns_of_an_expired_calendar(organization, tmp_path):
    output = run_command(write_feed(tmp_path, **replace_text("calendar", "20270101,20991231", "20160101,20161231")))

    assert "calendar ended on 2016-12-31" in output
