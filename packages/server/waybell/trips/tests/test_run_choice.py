"""When a trip starts, and which run it gets."""

from datetime import date

import pytest

from waybell.fleet.models import ServiceExceptionKind
from waybell.fleet.tests.factories import HolidayFactory, ServiceExceptionFactory, VehicleFactory
from waybell.trips.models import StopState, Trip, TripState
from waybell.trips.tests.scenarios import Driver, create_route, create_run, get_stop_states, get_time, get_trips


def get_planned_departure(trip):
    return trip.get_stop_events()[0].planned_at


def test_setting_off_sets_the_vehicles_trip_and_route(vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((300, 0))

    [trip] = get_trips(vehicle)
    vehicle.state.refresh_from_db()
    assert (vehicle.state.current_trip_id, vehicle.state.route_id) == (trip.id, run.route_id)


@pytest.mark.parametrize(
    ("departure", "expected_name"), [("07:57", "first"), ("08:11", "first"), ("08:18", "second"), ("08:30", "second")]
)
def test_chooses_the_run_that_fits_and_prefers_late_to_early(route, vehicle, departure, expected_name):
    create_run(route, "08:00", name="first")
    create_run(route, "08:20", name="second")

    Driver(vehicle, get_time(departure)).drive((500, 0))

    assert get_trips(vehicle)[0].run_name == expected_name


def test_prefers_the_vehicles_own_run_to_a_nearer_one_of_another_vehicle(organization, route, vehicle, run):
    create_run(route, "08:20", vehicle=VehicleFactory(organization=organization))

    Driver(vehicle, get_time("08:20")).drive((500, 0))

    assert get_trips(vehicle)[0].run == run


def test_gives_two_vehicles_in_a_row_different_runs(organization, route, vehicle):
    first_run, second_run = create_run(route, "08:00"), create_run(route, "08:10")
    follower = VehicleFactory(organization=organization, routes=[route])

    Driver(vehicle, get_time("08:01")).drive((500, 0))
    Driver(follower, get_time("08:03")).drive((500, 0))

    assert (get_trips(vehicle)[0].run, get_trips(follower)[0].run) == (first_run, second_run)


def test_tracks_an_extra_vehicle_without_a_run(organization, route, vehicle):
    create_run(route, "08:00")
    extra_vehicle = VehicleFactory(organization=organization, routes=[route])

    Driver(vehicle, get_time("08:00")).drive((500, 0))
    Driver(extra_vehicle, get_time("08:02")).drive((500, 0))

    [trip] = get_trips(extra_vehicle)
    assert (trip.route, trip.run) == (route, None)


@pytest.mark.parametrize("departure", ["06:30", "07:35", "11:00"])
def test_driving_empty_along_the_route_long_before_or_after_its_run_is_no_trip(vehicle, run, departure):
    Driver(vehicle, get_time(departure)).drive((4000, 0))

    assert get_trips(vehicle) == []


def test_driving_the_route_backward_to_its_first_stop_is_not_a_departure(vehicle, run):
    Driver(vehicle, get_time("07:52"), (4000, 0)).drive((0, 0))

    assert get_trips(vehicle) == []


def test_crossing_the_route_is_no_trip(vehicle, run):
    Driver(vehicle, get_time("08:00"), (2000, -1500)).drive((2000, 1500))

    assert get_trips(vehicle) == []


def test_discards_an_early_pass_of_the_first_stop_when_the_vehicle_returns_to_it(vehicle, run):
    driver = Driver(vehicle, get_time("07:50"), (-500, 0)).drive((1200, 0), (0, 0))

    driver.wait(310).drive((4000, 0))

    [trip] = get_trips(vehicle)
    assert get_stop_states(trip) == [StopState.VISITED] * 5
    assert trip.get_stop_events()[0].actual_at == get_time("08:00")


def test_an_empty_drive_along_the_end_of_the_route_does_not_use_up_the_run(vehicle, run):
    driver = Driver(vehicle, get_time("07:58"), (3000, 0)).drive((4000, 0), (4000, 500), (0, 500), (0, 0))

    driver.drive((4000, 0))

    last_trip = get_trips(vehicle)[-1]
    assert (last_trip.run, get_stop_states(last_trip)) == (run, [StopState.VISITED] * 5)


def test_does_not_join_a_run_in_mid_route_twice(vehicle, run):
    Driver(vehicle, get_time("08:02"), (1500, 0), interval_seconds=30).drive((4000, 0), (2000, 0), (3000, 0))

    assert len(get_trips(vehicle)) == 1


def test_does_not_repeat_a_completed_run(vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((4000, 0), (0, 0), (1500, 0))

    assert len(get_trips(vehicle)) == 1


@pytest.mark.parametrize("start", ["07:00", "07:20"], ids=["on_time", "20_minutes_late"])
def test_serves_three_schools_in_a_row(organization, start):
    # The routes share the road from (1000, 0) to (2000, 0), and each ends at its own school.
    stop_points = [[(0, 0), (1000, 0), (2000, 0), (2000, north_meters)] for north_meters in (1000, -1000, 2000)]
    routes = [create_route(organization, points) for points in stop_points]
    vehicle = VehicleFactory(organization=organization, routes=routes)
    departures = ["07:00", "07:15", "07:30"]
    runs = [create_run(route, time, vehicle=vehicle) for route, time in zip(routes, departures, strict=True)]
    driver = Driver(vehicle, get_time(start), interval_seconds=20)

    for points in stop_points:
        driver.drive(*points).wait(120).drive((2000, 0), (0, 0)).wait(180)

    trips = get_trips(vehicle)
    assert [(trip.run, trip.state) for trip in trips] == [(run, TripState.COMPLETED) for run in runs]


def test_moves_the_trip_to_the_variant_that_the_vehicle_turns_into(organization):
    main_route = create_route(organization)
    shared_stops = [route_stop.stop for route_stop in main_route.route_stops.all()[:3]]
    branch = create_route(organization, [(0, 0), (1000, 0), (2000, 0), (2000, 2000)], first_stops=shared_stops)
    vehicle = VehicleFactory(organization=organization, routes=[main_route, branch])
    create_run(main_route, "08:00")
    branch_run = create_run(branch, "08:02")

    Driver(vehicle, get_time("08:00")).drive((2000, 0), (2000, 2000))

    [trip] = get_trips(vehicle)
    assert (trip.run, trip.state) == (branch_run, TripState.COMPLETED)
    assert get_stop_states(trip) == [StopState.VISITED] * 4


def test_tracks_a_route_without_runs_with_no_planned_times(route, vehicle):
    Driver(vehicle, get_time("13:00")).drive((4000, 0))

    [trip] = get_trips(vehicle)
    assert (trip.route, trip.state, trip.delay_seconds) == (route, TripState.COMPLETED, None)
    assert get_planned_departure(trip) is None


def test_keeps_one_trip_across_midnight(route, vehicle):
    create_run(route, "23:57", vehicle=vehicle, days=[1])

    Driver(vehicle, get_time("23:57")).drive((4000, 0))

    [trip] = get_trips(vehicle)
    assert (trip.service_date, trip.state) == (date(2027, 1, 11), TripState.COMPLETED)
    assert trip.get_stop_events()[-1].planned_at == get_time("00:03:40", "2027-01-12")


def test_starts_a_run_of_the_previous_service_date_after_midnight(route, vehicle):
    create_run(route, "24:30", vehicle=vehicle, days=[1])

    Driver(vehicle, get_time("00:30", "2027-01-12")).drive((500, 0))

    assert get_trips(vehicle)[0].service_date == date(2027, 1, 11)


@pytest.mark.parametrize("day", ["2027-03-14", "2027-11-07"])
def test_keeps_local_times_on_a_daylight_saving_day(vehicle, run, day):
    Driver(vehicle, get_time("08:00", day)).drive((4000, 0))

    [trip] = get_trips(vehicle)
    assert get_planned_departure(trip) == get_time("08:00", day)
    assert abs(trip.delay_seconds) <= 10


def test_has_no_run_on_a_holiday(organization, vehicle, run):
    HolidayFactory(organization=organization, date=date(2027, 1, 11))

    Driver(vehicle, get_time("08:00")).drive((1500, 0))

    [trip] = get_trips(vehicle)
    assert (trip.run, get_planned_departure(trip)) == (None, None)


def test_does_not_wait_for_a_cancelled_run(organization, vehicle, run):
    ServiceExceptionFactory(organization=organization, date=date(2027, 1, 11), kind=ServiceExceptionKind.CANCEL)

    Driver(vehicle, get_time("07:55")).wait(600)

    assert not Trip.objects.exists()


def test_follows_the_planned_times_of_a_delayed_day(organization, vehicle, run):
    ServiceExceptionFactory(
        organization=organization, date=date(2027, 1, 11), kind=ServiceExceptionKind.DELAY, delay_minutes=120
    )

    Driver(vehicle, get_time("10:00")).drive((4000, 0))

    [trip] = get_trips(vehicle)
    assert (trip.run, get_planned_departure(trip)) == (run, get_time("10:00"))


def test_a_late_vehicle_drives_its_routes_in_order(organization, route, vehicle, run):
    later_route = create_route(organization, [(0, 0), (2000, 0), (2000, 2000)])
    create_run(later_route, "08:15", vehicle=vehicle)

    Driver(vehicle, get_time("08:00"), (0, 1000), interval_seconds=60).wait(980).drive((0, 0), (600, 0))

    assert [trip.run for trip in get_trips(vehicle)] == [run]


def test_keeps_the_awaited_run_when_the_departure_is_late(route, vehicle):
    awaited_run = create_run(route, "08:00")
    create_run(route, "08:15")

    Driver(vehicle, get_time("07:55"), interval_seconds=60).wait(17 * 60).drive((600, 0))

    assert [trip.run for trip in get_trips(vehicle)] == [awaited_run]


def test_does_not_repeat_an_unassigned_run_that_the_vehicle_has_completed(route, vehicle):
    create_run(route, "08:00")

    Driver(vehicle, get_time("08:00"), interval_seconds=30).drive((4000, 0), (0, 0), (1500, 0))

    assert len(get_trips(vehicle)) == 1
