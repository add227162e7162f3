"""Radius search over a fixed set of points."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import ArrayLike, NDArray

from dormer.geo.distance import EARTH_RADIUS_MI


def convert_to_unit_vectors(points: ArrayLike) -> NDArray[np.float64]:
    """Convert (lat, lng) in degrees to Cartesian vectors, one per column."""
    lat, lng = np.radians(np.asarray(points, dtype=np.float64)).T
    return np.array([np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat)])


class PointIndex:
    """Points sorted by latitude, so that a search measures only one latitude band."""

    def __init__(self, points: Sequence[tuple[float, float]]) -> None:
        coordinates = np.array(points)
        self._source_indexes = np.argsort(coordinates[:, 0], kind="stable")
        self._latitudes = coordinates[self._source_indexes, 0]
        self._vectors = convert_to_unit_vectors(coordinates[self._source_indexes])

    def find_within(self, lat: float, lng: float, radius_mi: float) -> list[tuple[int, float]]:
        """Return (index into `points`, miles) of each point within `radius_mi`, nearest first."""
        lat_delta = np.degrees(radius_mi / EARTH_RADIUS_MI)
        start, stop = np.searchsorted(self._latitudes, [lat - lat_delta, lat + lat_delta])
        offsets = self._vectors[:, start:stop] - convert_to_unit_vectors([(lat, lng)])
        chords = np.linalg.norm(offsets, axis=0)
        distances = 2 * EARTH_RADIUS_MI * np.arcsin(np.minimum(chords / 2, 1))
        hits = np.flatnonzero(distances <= radius_mi)
        hits = hits[np.argsort(distances[hits], kind="stable")]
        source_indexes = self._source_indexes[start + hits]
        return list(zip(source_indexes.tolist(), distances[hits].tolist(), strict=True))
