import pytest

from waybell.console.tests.pages import get_record_url, get_text, get_url, submit_form
from waybell.fleet.models import ScheduledRun
from waybell.fleet.tests.factories import RouteFactory, ScheduledRunFactory


def add_run(console, route, *times):
    changes = {"name": "Morning", **{f"stop_times_{index}": time for index, time in enumerate(times)}}
    return submit_form(console, f"{get_url('fleet_scheduledrun_add')}?route={route.pk}", changes)


@pytest.fixture
def route(organization):
    return RouteFactory(organization=organization)


def test_run_is_added_with_an_estimate_for_an_empty_time(console, route):
    add_run(console, route, "7:00 AM", "", "7:10")

    run = ScheduledRun.objects.get()
    assert (run.route, run.stop_times, run.days) == (route, [25200, 25500, 25800], [1, 2, 3, 4, 5])


def test_run_crosses_midnight(console, route):
    add_run(console, route, "23:50", "00:00", "00:10")

    assert ScheduledRun.objects.get().stop_times == [85800, 86400, 87000]


def test_run_with_a_missing_pm_is_refused(console, route):
    assert "add PM" in get_text(add_run(console, route, "12:50", "1:05", "1:15"))


def test_saving_a_run_keeps_its_seconds_and_listed_dates(console, route):
    run = ScheduledRunFactory(route=route, stop_times=[90015, 90130, 90245], days=[], added_dates=["2027-05-01"])

    submit_form(console, get_record_url(run), {"name": "Renamed"})

    run.refresh_from_db()
    assert (run.name, run.stop_times, len(run.added_dates)) == ("Renamed", [90015, 90130, 90245], 1)
