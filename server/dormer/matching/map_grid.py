"""Groups points into the cells of a grid."""

import math
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from dormer.matching.schemas import MapBounds, MapCluster

# The longer side of the viewport spans between this many cells and twice as many.
MIN_CELL_COUNT = 6
# About 10 feet. Homes in one building stay one cluster at every zoom.
MIN_CELL_DEGREES = 2**-15


class GroupedPoints(NamedTuple):
    clusters: list[MapCluster]
    # The points that are alone in their cell.
    single_indexes: NDArray[np.intp]


def compute_bounds(lats: NDArray[np.float64], lngs: NDArray[np.float64]) -> MapBounds:
    return MapBounds(south=lats.min(), west=lngs.min(), north=lats.max(), east=lngs.max())


def group_points(
    lats: NDArray[np.float64], lngs: NDArray[np.float64], viewport: MapBounds
) -> GroupedPoints:
    """Cells are a power of two degrees wide and start at 0, so panning does not move them."""
    span = max(viewport.north - viewport.south, viewport.east - viewport.west)
    cell_degrees = 2 ** math.floor(math.log2(max(span / MIN_CELL_COUNT, MIN_CELL_DEGREES)))
    rows, columns = np.floor(lats / cell_degrees), np.floor(lngs / cell_degrees)
    cell_keys = rows * (720 / cell_degrees) + columns
    order = np.argsort(cell_keys)
    cell_starts = np.flatnonzero(np.diff(cell_keys[order])) + 1

    clusters = []
    single_indexes = []
    for indexes in np.split(order, cell_starts):
        if len(indexes) == 1:
            single_indexes.append(indexes[0])
            continue
        cell_lats, cell_lngs = lats[indexes], lngs[indexes]
        clusters.append(
            MapCluster(
                **dict(compute_bounds(cell_lats, cell_lngs)),
                lat=cell_lats.mean(),
                lng=cell_lngs.mean(),
                count=len(indexes),
            )
        )
    return GroupedPoints(clusters, np.array(single_indexes, np.intp))
