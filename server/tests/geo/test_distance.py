import math

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dormer.geo import compute_bounding_box, compute_distance_mi, compute_inscribed_box


def test_distance_between_ohare_and_jfk_matches_the_published_738_miles():
    assert compute_distance_mi(41.9786, -87.9048, 40.6398, -73.7789) == pytest.approx(738, abs=2)


def test_distance_across_the_antimeridian_takes_the_short_way():
    assert compute_distance_mi(0, 179.5, 0, -179.5) == pytest.approx(69.1, abs=0.1)


@settings(derandomize=True)
@given(
    lat=st.floats(-80, 80),
    radius_mi=st.floats(1, 50),
    lat_offset=st.floats(-0.75, 0.75),
    lng_offset=st.floats(-2, 2),
)
def test_point_outside_the_bounding_box_is_outside_the_circle(
    lat, radius_mi, lat_offset, lng_offset
):
    box = compute_bounding_box(lat, -90, radius_mi)
    point_lat, point_lng = lat + lat_offset, -90 + lng_offset

    is_in_box = box.south <= point_lat <= box.north and box.west <= point_lng <= box.east

    assert is_in_box or compute_distance_mi(lat, -90, point_lat, point_lng) > radius_mi - 1e-9


def test_bounding_box_reaches_the_radius_to_the_north():
    box = compute_bounding_box(41.9, -87.6, 10)

    assert math.isclose(compute_distance_mi(41.9, -87.6, box.north, -87.6), 10)


def test_bounding_box_around_a_pole_spans_every_longitude():
    box = compute_bounding_box(90, 0, 5)

    assert (box.west, box.north, box.east) == (-180, 90, 180)


@settings(derandomize=True)
@given(lat=st.floats(-89, 89), radius_mi=st.floats(1, 50))
def test_corners_of_the_inscribed_box_are_inside_the_circle(lat, radius_mi):
    box = compute_inscribed_box(lat, -90, radius_mi)

    assert compute_distance_mi(lat, -90, box.south, box.west) < radius_mi
    assert compute_distance_mi(lat, -90, box.north, box.east) < radius_mi
