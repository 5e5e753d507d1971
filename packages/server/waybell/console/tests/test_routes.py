import json

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from waybell.console.drawing import build_drawing
from waybell.console.tests.pages import get_record_url, get_text, get_url, submit_form
from waybell.fleet.models import Route
from waybell.fleet.tests.factories import RouteFactory, ScheduledRunFactory, StopFactory
from waybell.trips.tests.factories import TripFactory

LINE = [(40.70, -111.89), (40.71, -111.88), (40.72, -111.89)]
GEOJSON_LINE = {"type": "LineString", "coordinates": [[lng, lat, 1300] for lat, lng in LINE]}


def upload_line(console, route, document):
    file = SimpleUploadedFile("line.geojson", json.dumps(document).encode())
    return submit_form(console, get_record_url(route), {"line_source": "file", "line_file": file})


def get_stop_ids(route):
    return list(route.route_stops.values_list("stop_id", flat=True))


@pytest.fixture
def route(organization):
    return RouteFactory(organization=organization)


def test_drawing_has_north_up_and_east_right():
    drawing = build_drawing(line=[], stops=[("Southwest", 40.70, -111.90), ("Northeast", 40.72, -111.88)])

    southwest, northeast = drawing.markers
    assert northeast.x > southwest.x
    assert northeast.y < southwest.y


def test_route_is_added_with_a_repeated_stop(console, organization):
    first, second = StopFactory.create_batch(2, organization=organization)
    rows = {f"route_stops-{index}-stop": stop.pk for index, stop in enumerate([first, second, first])}

    submit_form(console, get_url("fleet_route_add"), {"name": "Loop", "route_stops-TOTAL_FORMS": 3, **rows})

    assert get_stop_ids(Route.objects.get()) == [first.pk, second.pk, first.pk]


def test_stop_picker_tells_stops_with_one_name_apart(console, organization):
    for stop_id in ("N", "S"):
        StopFactory(organization=organization, name="Oak", external_id=stop_id)

    query = {"app_label": "fleet", "model_name": "routestop", "field_name": "stop"}
    results = console.get(get_url("autocomplete"), query).json()["results"]

    assert {result["text"] for result in results} == {"Oak (N)", "Oak (S)"}


def test_route_needs_two_stops(console, route):
    response = submit_form(console, get_record_url(route), {"route_stops-0-DELETE": "on", "route_stops-1-DELETE": "on"})

    assert "A route needs at least two stops" in get_text(response)


def test_dragging_reorders_the_stops(console, route):
    first, second, third = get_stop_ids(route)

    submit_form(console, get_record_url(route), {"route_stops-1-index": 2, "route_stops-2-index": 1})

    assert get_stop_ids(route) == [first, third, second]


def test_removing_a_stop_keeps_the_times_of_the_others(console, route):
    run = ScheduledRunFactory(route=route, stop_times=[100, 200, 300])

    submit_form(console, get_record_url(route), {"route_stops-1-DELETE": "on"})

    run.refresh_from_db()
    assert run.stop_times == [100, 300]


def test_line_comes_from_a_file(console, route):
    response = upload_line(console, route, GEOJSON_LINE)

    assert Route.objects.get().polyline == [list(point) for point in LINE]
    assert "The line follows the roads" in get_text(response)


def test_line_far_from_the_stops_is_refused(console, route):
    response = upload_line(console, route, {"type": "LineString", "coordinates": [[13.4, 52.5], [13.5, 52.6]]})

    assert "km from the route's first stop" in get_text(response)


def test_line_comes_from_a_recorded_trip(console, organization, route):
    trace = [[lat, lng, index * 60] for index, (lat, lng) in enumerate(LINE)]
    trip = TripFactory(vehicle__organization=organization, is_completed=True, trace=trace)

    submit_form(console, get_record_url(route), {"line_source": "trip", "line_trip": trip.pk})

    assert Route.objects.get().polyline == [list(point) for point in LINE]


@pytest.mark.parametrize(("changes", "expected"), [({}, True), ({"line_source": "stops"}, False)])
def test_line_stays_until_another_source_is_chosen(changes, expected, console, organization):
    route = RouteFactory(organization=organization, polyline=LINE)

    submit_form(console, get_record_url(route), changes)

    assert Route.objects.get().has_real_line == expected
