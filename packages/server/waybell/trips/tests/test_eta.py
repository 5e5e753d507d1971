from datetime import datetime, timedelta

import pytest

from waybell.trips.models import SegmentHistory
from waybell.trips.tasks import delete_unused_histories
from waybell.trips.tests.scenarios import Driver, create_run, get_time, get_trips


def get_trip(api_client, vehicle):
    return api_client.get(f"/trips/{get_trips(vehicle)[-1].id}").json()


def get_seconds_to_next_stop(api_client, driver):
    return (datetime.fromisoformat(get_trip(api_client, driver.vehicle)["etaNextStop"]) - driver.now).total_seconds()


def drive_past_trips(vehicle, clock, *, meters_per_second, days=range(4, 9)):
    for day in days:
        driver = Driver(vehicle, get_time(clock, f"2027-01-{day:02}"), interval_seconds=50)
        driver.drive((4000, 0), meters_per_second=meters_per_second).wait(50)


def test_falls_back_to_the_timetable_for_the_remaining_distance(api_client, route, vehicle):
    create_run(route, segment_seconds=400)

    driver = Driver(vehicle, get_time("08:00")).drive((250, 0), meters_per_second=2.5)

    assert 250 <= get_seconds_to_next_stop(api_client, driver) <= 300


def test_has_no_estimate_without_a_timetable_or_learned_times(api_client, vehicle):
    Driver(vehicle, get_time("08:00")).drive((500, 0))

    trip = get_trip(api_client, vehicle)
    assert (trip["nextStopIndex"], trip["etaNextStop"]) == (1, None)


def test_learns_travel_times_on_a_route_without_a_timetable(api_client, vehicle):
    drive_past_trips(vehicle, "08:00", meters_per_second=5, days=[8])

    driver = Driver(vehicle, get_time("08:00")).drive((1500, 0))

    assert 75 <= get_seconds_to_next_stop(api_client, driver) <= 100


def test_learned_times_outweigh_the_timetable(api_client, vehicle, run):
    drive_past_trips(vehicle, "08:00", meters_per_second=2.5)

    driver = Driver(vehicle, get_time("08:00")).drive((1100, 0))

    # The timetable allows 90 s for the remaining distance, and the earlier trips took 360 s.
    assert get_seconds_to_next_stop(api_client, driver) > 225


def test_prefers_times_learned_at_the_same_time_of_day(api_client, vehicle):
    drive_past_trips(vehicle, "08:00", meters_per_second=10, days=[6])
    drive_past_trips(vehicle, "16:00", meters_per_second=5, days=[7, 8])

    driver = Driver(vehicle, get_time("08:00")).drive((1100, 0))

    assert get_seconds_to_next_stop(api_client, driver) < 100


def test_one_breakdown_hardly_changes_the_learned_time(api_client, vehicle):
    drive_past_trips(vehicle, "08:00", meters_per_second=10)
    Driver(vehicle, get_time("08:00", "2027-01-09"), interval_seconds=50).drive((1500, 0)).wait(1500).drive((4000, 0))

    driver = Driver(vehicle, get_time("08:00")).drive((1100, 0))

    assert get_seconds_to_next_stop(api_client, driver) < 110


def test_estimates_every_remaining_stop_in_order_from_eta_next_stop(api_client, vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((1500, 0))

    trip = get_trip(api_client, vehicle)
    estimates = [event["estimatedAt"] for event in trip["stopEvents"]]
    assert estimates[:3] == [None, None, trip["etaNextStop"]]
    assert estimates[2] < estimates[3] < estimates[4]


def test_a_vehicle_that_waits_at_the_first_stop_is_not_early(api_client, vehicle, run):
    Driver(vehicle, get_time("07:50")).wait(60)

    trip = get_trip(api_client, vehicle)
    assert (trip["nextStopIndex"], trip["delaySeconds"]) == (0, 0)


def test_estimates_count_from_the_planned_departure_while_the_vehicle_waits(api_client, vehicle, run):
    Driver(vehicle, get_time("07:50")).wait(60)

    estimates = [datetime.fromisoformat(event["estimatedAt"]) for event in get_trip(api_client, vehicle)["stopEvents"]]
    assert estimates[:2] == [get_time("08:00"), get_time("08:00") + timedelta(seconds=90)]


def test_a_vehicle_that_waits_past_its_departure_is_late(api_client, vehicle, run):
    Driver(vehicle, get_time("07:58")).wait(420)

    assert get_trip(api_client, vehicle)["delaySeconds"] == 300


def test_the_trip_starts_at_the_departure_and_not_when_the_wait_began(vehicle, run):
    Driver(vehicle, get_time("07:50")).wait(600).drive((500, 0))

    assert [trip.started_at for trip in get_trips(vehicle)] == [get_time("08:00")]


@pytest.mark.parametrize(("departure", "expected_seconds"), [("08:06", 360), ("07:58", -120)])
def test_reports_the_delay_between_stops(api_client, vehicle, run, departure, expected_seconds):
    Driver(vehicle, get_time(departure)).drive((1500, 0))

    assert get_trip(api_client, vehicle)["delaySeconds"] == pytest.approx(expected_seconds, abs=2)


def test_the_delay_grows_while_the_vehicle_stands(api_client, vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((1500, 0)).wait(300)

    assert get_trip(api_client, vehicle)["delaySeconds"] == pytest.approx(300, abs=2)


def test_the_estimate_counts_down_during_a_detour(api_client, vehicle, run):
    driver = Driver(vehicle, get_time("08:00")).drive((1100, 0), (1100, 200), (1800, 200))

    assert get_seconds_to_next_stop(api_client, driver) < 40


def test_deletes_the_learned_times_of_a_deleted_stop(route, vehicle):
    drive_past_trips(vehicle, "08:00", meters_per_second=10, days=[8])
    route.route_stops.get(index=1).stop.delete()

    delete_unused_histories()

    assert SegmentHistory.objects.count() == 2
