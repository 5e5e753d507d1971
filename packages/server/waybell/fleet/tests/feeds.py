"""A small GTFS feed for tests: one route with two trips north and one trip south."""

STOP_TIMES_HEADER = "trip_id,arrival_time,departure_time,stop_id,stop_sequence"
CALENDAR_HEADER = "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date"

FILES = {
    "agency": ["agency_name,agency_timezone", "Valley Transit,America/Denver"],
    "stops": [
        "stop_id,stop_name,stop_lat,stop_lon",
        "001,South,40.70,-111.89",
        "002,Plaza México,40.71,-111.89",
        "003,North,40.74,-111.89",
    ],
    "routes": ["route_id,route_short_name,route_long_name,route_color", "R1,1,State Street,aa00bb"],
    "trips": [
        "route_id,service_id,trip_id,trip_headsign,shape_id",
        "R1,weekday,north-1,Uptown,north",
        "R1,weekday,north-2,Uptown,north",
        "R1,weekday,south-1,,",
    ],
    "stop_times": [
        STOP_TIMES_HEADER,
        "north-1,7:58:00,8:00:00,001,1",
        "north-1,8:05:00,8:06:00,002,2",
        "north-1,8:20:00,8:20:00,003,10",
        "north-2,23:50:00,23:50:00,001,1",
        "north-2,,,002,2",
        "north-2,24:10:00,24:10:00,003,3",
        "south-1,9:00:00,9:00:00,003,1",
        "south-1,9:20:00,9:20:00,001,2",
    ],
    "shapes": [
        "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence",
        "north,40.74,-111.89,10",
        "north,40.70,-111.89,1",
        "north,40.72,-111.88,2",
    ],
    "calendar": [CALENDAR_HEADER, "weekday,1,1,1,1,1,0,0,20270101,20991231"],
}


def write_feed(directory, **replaced_files):
    """Write FILES to directory. A keyword argument replaces a file's lines, or omits the file if it is None."""
    directory.mkdir(parents=True, exist_ok=True)
    for name, lines in (FILES | replaced_files).items():
        if lines is not None:
            (directory / f"{name}.txt").write_text("\n".join(lines) + "\n", encoding="utf-8")
    return directory


def replace_text(name, old, new):
    """Return keyword arguments for write_feed, with old replaced by new in one file."""
    assert old in "\n".join(FILES[name])
    return {name: [line.replace(old, new) for line in FILES[name]]}
