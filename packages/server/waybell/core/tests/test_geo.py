import pytest

from waybell.core.geo import compute_bearing_degrees, compute_distance_meters


def test_one_degree_of_latitude_is_111_kilometers():
    assert compute_distance_meters(40, -111, 41, -111) == pytest.approx(111_195, abs=1)


def test_distance_across_the_antimeridian_is_the_short_one():
    assert compute_distance_meters(0, 179.5, 0, -179.5) == pytest.approx(111_195, abs=1)


@pytest.mark.parametrize(("lat", "lng", "expected_degrees"), [(1, 0, 0), (0, 1, 90), (-1, 0, 180), (0, -1, 270)])
def test_bearing_is_clockwise_from_north(lat, lng, expected_degrees):
    assert compute_bearing_degrees(0, 0, lat, lng) == pytest.approx(expected_degrees)
