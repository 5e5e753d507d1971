from datetime import date, datetime, time
from zoneinfo import ZoneInfo

import pytest

from waybell.fleet.models import ServiceExceptionKind
from waybell.fleet.tests.factories import (
    HolidayFactory,
    RouteFactory,
    RunAssignmentFactory,
    ScheduledRunFactory,
    ServiceExceptionFactory,
    VehicleFactory,
)
from waybell.fleet.timetable import get_timetable

ZONE = ZoneInfo("America/Denver")
SUNDAY, MONDAY, TUESDAY = date(2027, 1, 10), date(2027, 1, 11), date(2027, 1, 12)


@pytest.fixture
def route(organization):
    return RouteFactory(organization=organization)


@pytest.fixture
def vehicle(organization):
    return VehicleFactory(organization=organization)


def get_occurrence(run, service_date):
    return get_timetable(run.organization_id).get_occurrence(run.id, service_date)


def get_local_start(run, service_date):
    return get_occurrence(run, service_date).start_at.astimezone(ZONE).time()


def combine_local(day, hour, minute=0):
    return datetime.combine(day, time(hour, minute), ZONE)


def create_delay(organization, minutes, **fields):
    ServiceExceptionFactory(
        organization=organization, date=MONDAY, kind=ServiceExceptionKind.DELAY, delay_minutes=minutes, **fields
    )


def test_days_count_from_sunday(route):
    run = ScheduledRunFactory(route=route, days=[0])

    assert get_occurrence(run, SUNDAY) is not None
    assert get_occurrence(run, MONDAY) is None


def test_date_range_is_inclusive(route):
    run = ScheduledRunFactory(route=route, start_date=MONDAY, end_date=MONDAY)

    assert [get_occurrence(run, day) is not None for day in (SUNDAY, MONDAY, TUESDAY)] == [False, True, False]


def test_removed_date_has_no_occurrence(route):
    assert get_occurrence(ScheduledRunFactory(route=route, removed_dates=[MONDAY]), MONDAY) is None


def test_added_date_takes_precedence_over_days_and_holidays(organization, route):
    HolidayFactory(organization=organization, date=MONDAY)

    assert get_occurrence(ScheduledRunFactory(route=route, days=[], added_dates=[MONDAY]), MONDAY) is not None


def test_holiday_range_suspends_runs_through_its_last_date(organization, route):
    HolidayFactory(organization=organization, date=SUNDAY, end_date=MONDAY)
    run = ScheduledRunFactory(route=route)

    assert [get_occurrence(run, day) is not None for day in (SUNDAY, MONDAY, TUESDAY)] == [False, False, True]


def test_run_can_operate_on_holidays(organization, route):
    HolidayFactory(organization=organization, date=MONDAY)

    assert get_occurrence(ScheduledRunFactory(route=route, runs_on_holidays=True), MONDAY) is not None


@pytest.mark.parametrize("transition_date", [date(2027, 3, 14), date(2027, 11, 7)])
def test_local_time_is_kept_when_daylight_saving_changes(route, transition_date):
    assert get_local_start(ScheduledRunFactory(route=route), transition_date) == time(8)


def test_cancellation_applies_only_to_its_routes(organization, route):
    cancelled_run, other_run = ScheduledRunFactory(route=route), ScheduledRunFactory(route__organization=organization)
    ServiceExceptionFactory(organization=organization, date=MONDAY, routes=[route])

    assert get_occurrence(cancelled_run, MONDAY).is_cancelled
    assert not get_occurrence(other_run, MONDAY).is_cancelled


def test_delay_shifts_only_its_date(organization, route):
    run = ScheduledRunFactory(route=route)
    create_delay(organization, 120)

    assert (get_local_start(run, MONDAY), get_local_start(run, TUESDAY)) == (time(10), time(8))


def test_early_dismissal_shifts_only_departures_in_its_window(organization, route):
    morning_run = ScheduledRunFactory(route=route)
    afternoon_run = ScheduledRunFactory(route=route, departure_seconds=15 * 3600)
    create_delay(organization, -90, departures_from=time(12))

    assert (get_local_start(morning_run, MONDAY), get_local_start(afternoon_run, MONDAY)) == (time(8), time(13, 30))


def test_overlapping_delays_do_not_add_up(organization, route):
    run = ScheduledRunFactory(route=route)
    create_delay(organization, 60)
    create_delay(organization, 120, routes=[route])

    assert get_local_start(run, MONDAY) == time(10)


def test_assignment_replaces_the_vehicle_on_its_date_only(route, vehicle):
    run = ScheduledRunFactory(route=route, vehicle=vehicle)
    assignment = RunAssignmentFactory(run=run, date=MONDAY)

    assert get_occurrence(run, MONDAY).vehicle_id == assignment.vehicle_id
    assert get_occurrence(run, TUESDAY).vehicle_id == vehicle.id


def test_run_that_crosses_midnight_is_found_on_the_next_date(organization, route):
    ScheduledRunFactory(route=route, departure_seconds=86100)
    now = combine_local(TUESDAY, 0, 2)

    (occurrence,) = get_timetable(organization.id).find_occurrences(now, now)

    assert occurrence.service_date == MONDAY


def test_find_occurrences_filters_by_route_and_vehicle(organization, route, vehicle):
    expected_run = ScheduledRunFactory(route=route, vehicle=vehicle)
    ScheduledRunFactory(route=route)
    ScheduledRunFactory(route__organization=organization, vehicle=vehicle)

    occurrences = get_timetable(organization.id).find_occurrences(
        combine_local(MONDAY, 7), combine_local(MONDAY, 9), route_id=route.id, vehicle_id=vehicle.id
    )

    assert [occurrence.run.id for occurrence in occurrences] == [expected_run.id]


def test_next_occurrence_skips_weekends_and_cancellations(organization, route, vehicle):
    ScheduledRunFactory(route=route, vehicle=vehicle, days=[1, 2, 3, 4, 5])
    ServiceExceptionFactory(organization=organization, date=MONDAY)

    occurrence = get_timetable(organization.id).find_next_occurrence(vehicle.id, combine_local(date(2027, 1, 8), 17))

    assert occurrence.service_date == TUESDAY


def test_spare_vehicle_loses_the_route_on_the_next_date(organization, route):
    assignment = RunAssignmentFactory(run__route=route, date=MONDAY)

    assert get_timetable(organization.id).get_vehicle_route_ids(assignment.vehicle_id, combine_local(TUESDAY, 8)) == []
