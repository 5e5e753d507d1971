import pytest

from waybell.fleet.tests.factories import VehicleFactory
from waybell.trips.attendance import AttendanceScan, record_attendance
from waybell.trips.models import Attendance, AttendanceEvent
from waybell.trips.services import transfer_active_trip
from waybell.trips.tasks import review_trips
from waybell.trips.tests.scenarios import Driver, create_route, create_run, get_time, get_trips

BOARDED, ALIGHTED = AttendanceEvent.BOARDED, AttendanceEvent.ALIGHTED


def record_scan(vehicle, at, event=BOARDED, student_ref="S-1"):
    scan = AttendanceScan(vehicle.id, student_ref, event, at)
    return record_attendance(organization_id=vehicle.organization_id, scans=[scan])


def get_attachments():
    return [(scan.trip, scan.stop_index) for scan in Attendance.objects.order_by("at")]


def test_stores_a_resent_scan_once(vehicle):
    assert [record_scan(vehicle, get_time("08:00")) for _ in range(2)] == [1, 0]


def test_stores_a_scan_that_one_request_repeats_once(vehicle):
    scan = AttendanceScan(vehicle.id, "S-1", BOARDED, get_time("08:00"))

    assert record_attendance(organization_id=vehicle.organization_id, scans=[scan, scan]) == 1


def test_ignores_a_vehicle_of_another_organization(organization):
    scan = AttendanceScan(VehicleFactory().id, "S-1", BOARDED, get_time("08:00"))

    assert record_attendance(organization_id=organization.id, scans=[scan]) == 0


def test_attaches_a_scan_to_the_stop_where_the_vehicle_stands(route, vehicle, run):
    driver = Driver(vehicle, get_time("08:00")).drive((2000, 0)).wait(20)

    record_scan(vehicle, driver.now)

    scan, stop = Attendance.objects.get(), route.route_stops.get(index=2).stop
    assert (scan.trip, scan.stop_index, scan.stop, scan.stop_name) == (get_trips(vehicle)[0], 2, stop, stop.name)


def test_attaches_a_late_scan_by_its_own_time(route, vehicle, run):
    create_run(route, "09:00", vehicle=vehicle)
    Driver(vehicle, get_time("08:00")).drive((4000, 0), (0, 0))
    Driver(vehicle, get_time("09:00")).drive((3000, 0))

    record_scan(vehicle, get_time("08:01:40"))

    assert get_attachments() == [(get_trips(vehicle)[0], 1)]


def test_attaches_a_scan_at_the_end_of_a_long_stop_to_that_stop(vehicle, run):
    driver = Driver(vehicle, get_time("08:00")).drive((1000, 0)).wait(400)
    scan_time = driver.now
    driver.drive((4000, 0))

    record_scan(vehicle, scan_time)

    assert Attendance.objects.get().stop_index == 1


def test_attaches_a_scan_made_before_the_trip_to_its_first_stop(vehicle, run):
    record_scan(vehicle, get_time("07:52"))

    Driver(vehicle, get_time("08:00")).drive((500, 0))

    assert get_attachments() == [(get_trips(vehicle)[0], 0)]


def test_moves_a_scan_that_arrived_before_the_positions_to_its_stop(vehicle, run):
    driver = Driver(vehicle, get_time("08:00")).drive((300, 0))
    record_scan(vehicle, get_time("08:03:20"))

    driver.drive((2500, 0))

    assert Attendance.objects.get().stop_index == 2


def test_gives_each_visit_of_a_repeated_stop_its_own_scans(organization):
    loop = [(0, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 0)]
    vehicle = VehicleFactory(organization=organization, routes=[create_route(organization, loop)])
    driver = Driver(vehicle, get_time("08:00")).wait(60).drive(*loop).wait(60)

    record_scan(vehicle, get_time("08:00:30"))
    record_scan(vehicle, driver.now, ALIGHTED)

    assert [stop_index for _, stop_index in get_attachments()] == [0, 4]


def test_separates_alighting_from_boarding_where_one_trip_ends_and_the_next_begins(organization, vehicle, run):
    return_route = create_route(organization, [(4000, 0), (2000, 0), (0, 0)])
    create_run(return_route, "08:12", vehicle=vehicle)
    driver = Driver(vehicle, get_time("08:00")).drive((4000, 0)).wait(180)

    record_scan(vehicle, get_time("08:08"), ALIGHTED)
    record_scan(vehicle, get_time("08:09"), BOARDED, "S-2")
    driver.wait(140).drive((3000, 0))

    first_trip, second_trip = get_trips(vehicle)
    assert get_attachments() == [(first_trip, 4), (second_trip, 0)]


def test_a_boarding_between_the_arrival_and_the_end_of_a_trip_joins_the_next_trip(organization, vehicle, run):
    next_run = create_run(create_route(organization, [(4000, 0), (2000, 0), (0, 0)]), "08:12", vehicle=vehicle)
    driver = Driver(vehicle, get_time("08:00"), interval_seconds=30).drive((3920, 0)).wait(60)

    record_scan(vehicle, driver.now)
    driver.wait(120)

    assert Attendance.objects.get().trip.run == next_run


@pytest.mark.parametrize("line", [None, []], ids=["real_line", "no_line"])
def test_a_boarding_for_the_next_run_does_not_join_a_trip_whose_last_stops_were_left_out(organization, line):
    vehicle = VehicleFactory(organization=organization)
    create_run(create_route(organization, line=line), vehicle=vehicle)
    next_route = create_route(organization, [(2000, 600), (2000, 1200), (2000, 2400)], line)
    next_run = create_run(next_route, "08:10", vehicle=vehicle)
    driver = Driver(vehicle, get_time("08:00"), interval_seconds=20).drive((2000, 0), (2000, 600)).wait(240)

    record_scan(vehicle, driver.now)
    driver.wait(100).drive((2000, 2400))

    scan = Attendance.objects.get()
    assert (scan.trip.run, scan.stop_index) == (next_run, 0)


@pytest.mark.parametrize(("clock", "event"), [("08:09", BOARDED), ("11:00", ALIGHTED), ("06:00", BOARDED)])
def test_keeps_a_scan_that_belongs_to_no_trip(vehicle, run, clock, event):
    Driver(vehicle, get_time("08:00")).drive((4000, 0))

    record_scan(vehicle, get_time(clock), event)

    assert get_attachments() == [(None, None)]


def test_keeps_the_trip_of_a_vehicle_that_students_boarded_but_that_never_departed(vehicle, run):
    driver = Driver(vehicle, get_time("07:55")).wait(60)
    record_scan(vehicle, driver.now)

    review_trips(get_time("09:00"))

    [trip] = get_trips(vehicle)
    assert get_attachments() == [(trip, 0)]


def test_attaches_a_late_scan_of_the_replaced_vehicle_to_the_transferred_trip(organization, vehicle, run):
    driver = Driver(vehicle, get_time("08:00")).drive((1500, 0))
    spare_vehicle = VehicleFactory(organization=organization)
    trip = transfer_active_trip(from_vehicle=vehicle, to_vehicle=spare_vehicle, now=driver.now)

    record_scan(vehicle, get_time("08:01:40"))

    assert get_attachments() == [(trip, 1)]


def test_names_a_stop_that_has_been_deleted(route, vehicle, run):
    Driver(vehicle, get_time("08:00")).drive((4000, 0))
    stop = route.route_stops.get(index=1).stop
    stop.delete()

    record_scan(vehicle, get_time("08:01:40"))

    scan = Attendance.objects.get()
    assert (scan.stop, scan.stop_name) == (None, stop.name)
