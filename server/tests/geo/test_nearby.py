from dormer.geo import NearbyPlace, NearbyPlaceKind, list_nearby_places

LINCOLN_PARK = (41.92, -87.65)


def test_nearest_place_in_lincoln_park_is_its_station():
    nearest_place = list_nearby_places(*LINCOLN_PARK)[0]

    assert nearest_place == NearbyPlace(NearbyPlaceKind.STATION, "Armitage", 0.18)


def test_places_are_ordered_by_distance():
    distances = [place.distance_mi for place in list_nearby_places(*LINCOLN_PARK)]

    assert len(distances) > 3
    assert distances == sorted(distances)


def test_dense_area_lists_two_stations_with_different_names():
    places = list_nearby_places(41.8837, -87.6298)

    station_names = [place.name for place in places if place.kind == NearbyPlaceKind.STATION]
    assert len(station_names) == len(set(station_names)) == 2


def test_outside_chicago_only_towns_and_airports_are_listed():
    kinds = {place.kind for place in list_nearby_places(47.63, -122.35)}

    assert kinds == {NearbyPlaceKind.TOWN, NearbyPlaceKind.AIRPORT}


def test_point_in_the_ocean_has_no_nearby_places():
    assert list_nearby_places(30, -40) == []
