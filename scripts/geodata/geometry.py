"""Geometry helpers shared by the builders."""

import math
from typing import Any

import numpy as np
import shapely

Feature = tuple[shapely.Geometry, dict[str, Any]]


def project_coordinates(coordinates: np.ndarray) -> np.ndarray:
    """Convert (lng, lat) to Web Mercator coordinates in the unit square, y pointing south."""
    x = (coordinates[:, 0] + 180) / 360
    y = (1 - np.arcsinh(np.tan(np.radians(coordinates[:, 1]))) / math.pi) / 2
    return np.column_stack([x, y])


def unproject_coordinates(coordinates: np.ndarray) -> np.ndarray:
    """Invert `project_coordinates`."""
    lng = coordinates[:, 0] * 360 - 180
    lat = np.degrees(np.arctan(np.sinh(math.pi * (1 - 2 * coordinates[:, 1]))))
    return np.column_stack([lng, lat])


def repair_polygon(polygon: Any) -> Any:
    """Return a valid version of one polygon, or of each in a sequence."""
    return shapely.make_valid(polygon, method="structure", keep_collapsed=False)


def select_intersecting(geometries: list[shapely.Geometry], area: shapely.Geometry) -> np.ndarray:
    """Return the geometries whose bounding box intersects that of `area`."""
    index = shapely.STRtree(geometries)
    return index.geometries[index.query(area)]
