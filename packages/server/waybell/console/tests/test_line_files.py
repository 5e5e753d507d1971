import json

import pytest

from waybell.console.line_files import LineError, read_line_file

LINE = [(40.70, -111.89), (40.71, -111.88), (40.72, -111.89)]
GEOJSON_LINE = {"type": "LineString", "coordinates": [[lng, lat, 1300] for lat, lng in LINE]}


def build_gpx(template, tag):
    points = "".join(f'<{tag} lat="{lat}" lon="{lng}"/>' for lat, lng in LINE)
    return f'<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1">{template.format(points)}</gpx>'


def read_geojson(document):
    return read_line_file(file_name="line.geojson", content=json.dumps(document).encode())


@pytest.mark.parametrize(("template", "tag"), [("<trk><trkseg>{}</trkseg></trk>", "trkpt"), ("<rte>{}</rte>", "rtept")])
def test_gpx_line_is_read(template, tag):
    assert read_line_file(file_name="LINE.GPX", content=build_gpx(template, tag).encode()) == LINE


def test_gpx_with_only_waypoints_is_refused():
    with pytest.raises(LineError, match="No line was found"):
        read_line_file(file_name="line.gpx", content=build_gpx("{}", "wpt").encode())


def test_geojson_line_is_found_among_other_features():
    geometries = [{"type": "Point", "coordinates": [0, 0]}, None, GEOJSON_LINE]
    features = [{"type": "Feature", "geometry": geometry} for geometry in geometries]

    assert read_geojson({"type": "FeatureCollection", "features": features}) == LINE


def test_points_on_a_straight_road_are_dropped():
    coordinates = [[-111.89, 40.7 + index / 1000] for index in range(11)]

    assert read_geojson({"type": "LineString", "coordinates": coordinates}) == [(40.7, -111.89), (40.71, -111.89)]


def test_line_that_returns_on_the_same_road_keeps_its_turning_points():
    line = [(40.70, -111.89), (40.72, -111.89), (40.71, -111.89), (40.73, -111.89)]

    assert read_geojson({"type": "LineString", "coordinates": [[lng, lat] for lat, lng in line]}) == line


@pytest.mark.parametrize(
    ("document", "expected_message"),
    [
        ({"type": "MultiLineString", "coordinates": [[[0, 0], [1, 1]], [[5, 5], [6, 6]]]}, "do not join up"),
        ({"type": "LineString", "coordinates": [[424000, 4512000], [424100, 4512100]]}, "not in degrees"),
        ({"type": "LineString", "coordinates": "none"}, "not a GeoJSON line"),
        ({**GEOJSON_LINE, "type": "linestring"}, "“linestring” is not a GeoJSON type"),
        ([1, 2], "not a GeoJSON line"),
    ],
)
def test_unusable_geojson_is_refused(document, expected_message):
    with pytest.raises(LineError, match=expected_message):
        read_geojson(document)
