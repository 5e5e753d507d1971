import shutil
from datetime import date

import pytest

from waybell.fleet.gtfs import GtfsError, read_feed
from waybell.fleet.tests.feeds import FILES, STOP_TIMES_HEADER, replace_text, write_feed

CALENDAR_DATES_HEADER = "service_id,date,exception_type"
FREQUENCIES_HEADER = "trip_id,start_time,end_time,headway_secs"


def convert_to_seconds(*times):
    return [int(hours) * 3600 + int(minutes) * 60 for hours, minutes in (time.split(":") for time in times)]


def read_runs(directory, **replaced_files):
    return {run.id: run for run in read_feed(write_feed(directory, **replaced_files)).runs}


def test_run_has_the_first_departure_and_later_arrivals(tmp_path):
    assert read_runs(tmp_path)["north-1"].stop_times == convert_to_seconds("8:00", "8:05", "8:20")


def test_blank_time_is_interpolated_by_distance_past_midnight(tmp_path):
    assert read_runs(tmp_path)["north-2"].stop_times == convert_to_seconds("23:50", "23:55", "24:10")


def test_interpolation_prefers_shape_distances(tmp_path):
    stop_times = [
        f"{STOP_TIMES_HEADER},shape_dist_traveled",
        "north-1,8:00:00,8:00:00,001,1,0",
        "north-1,,,002,2,7.5",
        "north-1,8:20:00,8:20:00,003,3,10",
    ]

    assert read_runs(tmp_path, stop_times=stop_times)["north-1"].stop_times[1:2] == convert_to_seconds("8:15")


def test_rows_are_ordered_by_numeric_stop_sequence(tmp_path):
    stop_times = [STOP_TIMES_HEADER, *reversed(FILES["stop_times"][1:])]

    assert read_runs(tmp_path, stop_times=stop_times)["north-1"].stop_ids == ("001", "002", "003")


def test_frequencies_repeat_a_trip_until_but_excluding_the_end_time(tmp_path):
    runs = read_runs(tmp_path, frequencies=[FREQUENCIES_HEADER, "south-1,06:00:00,07:00:00,1800"])

    assert [run.stop_times for run_id, run in runs.items() if run_id.startswith("south")] == [
        convert_to_seconds("6:00", "6:20"),
        convert_to_seconds("6:30", "6:50"),
    ]


def test_calendar_dates_alone_define_a_service(tmp_path):
    runs = read_runs(tmp_path, calendar=None, calendar_dates=[CALENDAR_DATES_HEADER, "weekday,20270111,1"])

    assert (runs["north-1"].service.days, runs["north-1"].service.added_dates) == ([], {date(2027, 1, 11)})


def test_date_that_is_both_added_and_removed_is_removed(tmp_path):
    runs = read_runs(tmp_path, calendar_dates=[CALENDAR_DATES_HEADER, "weekday,20270111,2", "weekday,20270111,1"])

    assert (runs["north-1"].service.added_dates, runs["north-1"].service.removed_dates) == (set(), {date(2027, 1, 11)})


def test_stations_and_entrances_are_not_stops(tmp_path):
    stops = [f"{FILES['stops'][0]},location_type", *FILES["stops"][1:], "station,Central,40.7,-111.9,1", "node,,,,3"]

    assert list(read_feed(write_feed(tmp_path, stops=stops)).stops) == ["001", "002", "003"]


def test_zip_with_a_subdirectory_equals_the_directory(tmp_path):
    directory = write_feed(tmp_path / "archive" / "export" / "2027")

    archive_path = shutil.make_archive(tmp_path / "feed", "zip", tmp_path / "archive")

    assert read_feed(tmp_path / archive_path) == read_feed(directory)


@pytest.mark.parametrize(
    "replaced_files",
    [
        pytest.param(replace_text("stops", "stop_id", "\ufeffstop_id"), id="byte order mark"),
        pytest.param({"stops": [f"{line}\r" for line in FILES["stops"]]}, id="CRLF"),
        pytest.param({"stops": ["", *FILES["stops"], ",,,", ""]}, id="blank rows"),
        pytest.param(replace_text("stops", ",", " , "), id="padded values"),
        pytest.param(replace_text("stops", "stop_name", "Stop_Name"), id="header case"),
        pytest.param({"calendar": [*FILES["calendar"], FILES["calendar"][1]]}, id="repeated row"),
        pytest.param({"stop_times": [*FILES["stop_times"], FILES["stop_times"][1]]}, id="repeated stop time"),
        pytest.param(replace_text("stop_times", "9:20:00", "9:20"), id="time without seconds"),
        pytest.param({"frequencies": []}, id="empty optional file"),
    ],
)
def test_equivalent_file_gives_the_same_feed(tmp_path, replaced_files):
    assert read_feed(write_feed(tmp_path / "variant", **replaced_files)) == read_feed(write_feed(tmp_path / "clean"))


@pytest.mark.parametrize(
    ("replaced_files", "expected_warning"),
    [
        (replace_text("stop_times", "8:05:00,8:06:00", "7:55:00,7:55:00"), "goes back in time from 08:00 to 07:55"),
        (replace_text("stop_times", "8:06:00,002,2", "8:06:00,002,1"), "repeats a stop_sequence"),
        (replace_text("stop_times", "9:20:00,9:20:00", ","), "without a first or last time"),
        ({"stop_times": FILES["stop_times"][:-1]}, "'south-1' has fewer than two stops"),
        ({"calendar_dates": [CALENDAR_DATES_HEADER, "Weekday,20270111,2"]}, "'Weekday' is only in calendar_dates"),
        ({"shapes": None}, "Shape 'north' is not in shapes.txt"),
    ],
)
def test_small_fault_is_repaired_with_a_warning(tmp_path, replaced_files, expected_warning):
    feed = read_feed(write_feed(tmp_path, **replaced_files))

    (warning,) = feed.warnings
    assert expected_warning in warning
    assert all(run.stop_times == sorted(run.stop_times) for run in feed.runs)


@pytest.mark.parametrize(
    ("replaced_files", "expected_message"),
    [
        ({"stops": None}, "The feed has no stops.txt"),
        ({"stop_times": None}, "must contain one stop_times.txt"),
        ({"stop_times": [STOP_TIMES_HEADER]}, "no trip with at least two stops"),
        ({"calendar": None}, "neither calendar.txt nor calendar_dates.txt"),
        (replace_text("agency", "America/Denver", "Mountain"), "agency.txt, line 2: agency_timezone is 'Mountain'"),
        (replace_text("stops", ",", ";"), "stops.txt has no column stop_id.*separated by commas"),
        (replace_text("stops", "40.71", "nan"), "stops.txt, line 3: stop_lat is 'nan'"),
        (replace_text("stops", "40.71,-111.89", "-111.89,40.71"), "stops.txt, line 3: .*swapped"),
        (replace_text("stops", "Plaza México", "Plaza, México"), "stops.txt, line 3: The row has more values"),
        (replace_text("stops", "Plaza", "Pla\0za"), "stops.txt, line 3: .*NUL"),
        (replace_text("stops", "003,", "002,"), "stops.txt, line 4: stop_id '002' is also on line 3"),
        (replace_text("stop_times", ",003,10", ",3,10"), "stop_times.txt, line 4: stop_id '3' is not in stops.txt"),
        (replace_text("stop_times", "9:20:00", "9:20 AM"), "stop_times.txt, line 9: arrival_time is '9:20 AM'"),
        (replace_text("stop_times", "24:10:00", "00:10:00"), "line 7: .*back in time.*24:00:00"),
        (replace_text("stop_times", "24:10:00", "48:10:00"), "must end before 48:00:00"),
        (replace_text("trips", "R1,weekday,south", "R1,sunday,south"), "trips.txt, line 4: service_id 'sunday'"),
        (replace_text("calendar", "20270101", "1/1/2027"), "calendar.txt, line 2: start_date is '1/1/2027'"),
        ({"frequencies": [FREQUENCIES_HEADER, "south-1,6:00:00,7:00:00,0"]}, "headway_secs is 0"),
    ],
)
def test_invalid_feed_is_refused_with_its_cause(tmp_path, replaced_files, expected_message):
    with pytest.raises(GtfsError, match=expected_message):
        read_feed(write_feed(tmp_path, **replaced_files))


def test_file_in_another_encoding_is_refused(tmp_path):
    (write_feed(tmp_path) / "stops.txt").write_text("\n".join(FILES["stops"]), encoding="cp1252")

    with pytest.raises(GtfsError, match=r"stops\.txt is not UTF-8"):
        read_feed(tmp_path)


def test_path_that_does_not_exist_is_refused(tmp_path):
    with pytest.raises(GtfsError, match="neither a directory nor a zip file"):
        read_feed(tmp_path / "missing.zip")


def test_shape_loses_points_on_a_straight_road_but_keeps_its_turnarounds(tmp_path):
    latitudes = (40.70, 40.71, 40.73, 40.72, 40.74)
    shapes = [FILES["shapes"][0], *(f"north,{lat},-111.89,{index}" for index, lat in enumerate(latitudes))]

    feed = read_feed(write_feed(tmp_path, shapes=shapes))

    assert [lat for lat, _ in feed.shapes["north"]] == [40.70, 40.73, 40.72, 40.74]
