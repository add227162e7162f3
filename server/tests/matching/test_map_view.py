import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from dormer.matching.map_grid import group_points
from dormer.matching.map_view import MAX_UNCLUSTERED_COUNT
from dormer.matching.schemas import MapBounds
from tests.listings.factories import PropertyFactory
from tests.matching.helpers import create_homes
from tests.triage.factories import TriageFactory

VIEWPORT = {"south": 41.9, "west": -87.7, "north": 42, "east": -87.6}
points = st.lists(st.tuples(st.floats(41.9, 42), st.floats(-87.7, -87.6)), min_size=1)


@pytest.fixture
def get_view(buyer_client):
    def get_map_view(preference_set, **query):
        return buyer_client.get(f"/preference-sets/{preference_set.id}/map", query=query).json

    return get_map_view


def test_pin_has_price_and_triage_state(buyer, create_set, get_view):
    TriageFactory(buyer_id=buyer.id)

    (pin,) = get_view(create_set())["pins"]

    assert (pin["price"], pin["triageState"]) == (400_000, "saved")


def test_home_outside_the_viewport_is_left_out(create_set, get_view):
    PropertyFactory(lat=41.89)

    view = get_view(create_set(), **VIEWPORT)

    assert view == {"pins": [], "clusters": [], "totalCount": 0, "bounds": None}


def test_home_without_coordinates_has_no_pin(create_set, get_view):
    PropertyFactory(lat=None, lng=None, geo_verified=False)

    assert get_view(create_set())["pins"] == []


def test_unverified_point_does_not_stretch_the_bounds(create_set, get_view):
    home = PropertyFactory()
    PropertyFactory(lat=0, lng=0, geo_verified=False)

    assert get_view(create_set())["bounds"]["south"] == home.lat


def test_crowded_viewport_has_clusters_and_pins_for_lone_homes(create_set, get_view):
    create_homes(MAX_UNCLUSTERED_COUNT)
    lone_home = PropertyFactory(lat=41.99)

    view = get_view(create_set(), **VIEWPORT)

    assert [cluster["count"] for cluster in view["clusters"]] == [MAX_UNCLUSTERED_COUNT]
    assert [pin["propertyId"] for pin in view["pins"]] == [str(lone_home.id)]


@given(points)
def test_each_point_is_in_one_cluster_or_alone(coordinates):
    clusters, single_indexes = group_points(*np.array(coordinates).T, MapBounds(**VIEWPORT))

    assert sum(cluster.count for cluster in clusters) + len(single_indexes) == len(coordinates)


@given(points)
def test_panning_does_not_move_clusters(coordinates):
    lats, lngs = np.array(coordinates).T
    panned_viewport = VIEWPORT | {"south": 41.87, "north": 41.97}

    clusters = group_points(lats, lngs, MapBounds(**VIEWPORT)).clusters

    assert group_points(lats, lngs, MapBounds(**panned_viewport)).clusters == clusters
