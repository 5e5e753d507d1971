from datetime import timedelta

import pytest

from waybell.fleet.tests.factories import VehicleFactory
from waybell.trips.models import StopState, TripState
from waybell.trips.tasks import review_trips
from waybell.trips.tests.scenarios import Driver, get_stop_states, get_time, get_trips, post_readings


@pytest.fixture
def driver(vehicle, run):
    """The vehicle has left on time, and has lost its connection between its first two stops."""
    driver = Driver(vehicle, get_time("08:00")).drive((500, 0))
    driver.is_online = False
    return driver


def upload_buffer_after_a_live_position(driver):
    driver.is_online = True
    driver.wait(driver.interval_seconds)
    post_readings(driver.vehicle, driver.buffer, driver.now)


def test_a_buffer_in_time_order_resumes_the_trip_that_silence_cancelled(driver):
    [started_trip] = get_trips(driver.vehicle)
    driver.drive((4000, 0)).wait(3600)
    review_trips(driver.now)

    post_readings(driver.vehicle, driver.buffer, driver.now)

    [trip] = get_trips(driver.vehicle)
    assert (trip.id, trip.state) == (started_trip.id, TripState.COMPLETED)
    assert get_stop_states(trip) == [StopState.VISITED] * 5


def test_late_positions_join_the_trace_of_an_ended_trip(driver):
    driver.drive((2500, 0))
    driver.is_online = True
    driver.drive((4000, 0))

    upload_buffer_after_a_live_position(driver)

    start_time = get_time("08:00").timestamp()
    assert [point[2] - start_time for point in get_trips(driver.vehicle)[0].trace] == list(range(0, 401, 10))


def test_late_positions_do_not_move_an_active_trip_back(driver):
    driver.drive((2500, 0))

    upload_buffer_after_a_live_position(driver)
    review_trips(driver.now)

    assert get_trips(driver.vehicle)[0].get_tracked_trip().progress_meters == pytest.approx(2500, abs=5)


def test_late_positions_correct_interpolated_stop_times(driver):
    driver.drive((1200, 0)).wait(600).drive((2500, 0))

    upload_buffer_after_a_live_position(driver)
    review_trips(driver.now)

    arrival = get_trips(driver.vehicle)[0].get_stop_events()[1].actual_at
    assert abs(arrival - get_time("08:01:40")) <= timedelta(seconds=10)


def test_late_positions_complete_a_trip_that_the_gap_had_cancelled(driver):
    driver.drive((4000, 0), (4000, 3000)).wait(3600)

    upload_buffer_after_a_live_position(driver)
    review_trips(driver.now)

    [trip] = get_trips(driver.vehicle)
    assert (trip.state, trip.ended_at, len(trip.trace)) == (TripState.COMPLETED, get_time("08:06:40"), 41)


def test_late_positions_merge_the_two_trips_that_the_gap_had_split(driver):
    driver.drive((1500, 0)).wait(1200).drive((2200, 0)).wait(1200)
    driver.is_online = True
    driver.drive((2800, 0))
    _, later_trip = get_trips(driver.vehicle)

    upload_buffer_after_a_live_position(driver)
    review_trips(driver.now)

    [trip] = get_trips(driver.vehicle)
    assert (trip.id, trip.started_at) == (later_trip.id, get_time("08:00"))
    assert get_stop_states(trip)[:3] == [StopState.VISITED] * 3


def test_late_positions_add_a_trip_that_lay_entirely_in_the_gap(organization):
    driver = Driver(VehicleFactory(organization=organization), get_time("09:00"))
    driver.is_online = False
    driver.drive((3000, 0)).wait(900)

    upload_buffer_after_a_live_position(driver)
    review_trips(driver.now)

    [trip] = get_trips(driver.vehicle)
    assert trip.distance_meters == pytest.approx(3000, abs=20)
