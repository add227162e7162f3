import math
from zoneinfo import available_timezones

import pytest

from dormer.geo import (
    compute_distance_mi,
    find_zip,
    is_geo_verified,
    list_zips_centered_in_circle,
    list_zips_touching_circle,
    load_zip_areas,
)
from dormer.geo.zips import MAX_ZIP_RADIUS_MI

LINCOLN_PARK = (41.9214, -87.6513)


def test_zip_with_a_leading_zero_has_its_city_and_state():
    area = find_zip("02134")

    assert (area.city, area.state) == ("Allston", "MA")


def test_unknown_zip_is_not_found():
    assert find_zip("00000") is None


@pytest.mark.parametrize(
    ("zip_code", "expected_radius_mi"),
    [("60614", 2.28), ("98109", 1.82), ("83716", 36.62), ("10118", 1.25)],
)
def test_radius_follows_the_land_area(zip_code, expected_radius_mi):
    assert find_zip(zip_code).radius_mi == expected_radius_mi


def test_no_radius_exceeds_the_search_margin():
    assert max(area.radius_mi for area in load_zip_areas().values()) <= MAX_ZIP_RADIUS_MI


@pytest.mark.parametrize(
    ("zip_code", "expected_zone"),
    [
        ("85004", "America/Phoenix"),
        ("79901", "America/Denver"),
        ("32501", "America/Chicago"),
        ("00901", "America/Puerto_Rico"),
    ],
)
def test_time_zone_follows_the_zip_and_not_its_state(zip_code, expected_zone):
    assert find_zip(zip_code).time_zone == expected_zone


def test_every_time_zone_is_known_to_zoneinfo():
    assert {area.time_zone for area in load_zip_areas().values()} <= available_timezones()


def test_home_a_mile_from_the_zip_center_is_verified():
    assert is_geo_verified("60614", 41.9250, -87.6670)


def test_home_near_only_the_census_point_is_verified():
    area = find_zip("83716")

    assert compute_distance_mi(area.lat, area.lng, 43.9, -115.1) > area.radius_mi
    assert is_geo_verified("83716", 43.9, -115.1)


@pytest.mark.parametrize(
    ("lat", "lng"),
    [
        (41.80, -87.60),
        (-87.6513, 41.9214),
        (41.9214, 87.6513),
        (0, 0),
        (None, None),
        (math.nan, -87.6513),
        (41.9214, math.inf),
    ],
)
def test_wrong_or_missing_coordinates_are_unverified(lat, lng):
    assert not is_geo_verified("60614", lat, lng)


@pytest.mark.parametrize("zip_code", ["00000", None])
def test_unknown_or_missing_zip_is_unverified(zip_code):
    assert not is_geo_verified(zip_code, *LINCOLN_PARK)


@pytest.mark.parametrize("point", [LINCOLN_PARK, (43.9, -115.1), (64.8, -147.7)])
def test_circle_touches_every_zip_that_verifies_its_center(point):
    verifying_zips = {code for code in load_zip_areas() if is_geo_verified(code, *point)}

    assert verifying_zips
    assert verifying_zips <= set(list_zips_touching_circle(*point, 1))


def test_circle_does_not_touch_a_distant_zip():
    assert "60615" not in list_zips_touching_circle(*LINCOLN_PARK, 2)


def test_zips_centered_in_a_circle_start_with_the_nearest():
    assert list_zips_centered_in_circle(*LINCOLN_PARK, 1.4)[:2] == ["60614", "60657"]


def test_circle_in_the_ocean_touches_no_zip():
    assert list_zips_touching_circle(30, -40, 50) == []
