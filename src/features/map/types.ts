export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface SearchCircle {
  centerLat: number;
  centerLng: number;
  radiusMi: number;
}

export interface MapMarker {
  lat: number;
  lng: number;
  label: string;
  accessibilityLabel: string;
}

export interface MapPin extends MapMarker {
  id: string;
  isSaved: boolean;
}

export interface MapCluster extends MapMarker {
  bounds: Bounds;
}

/** The heights, in points, that native views cover at the top and bottom of the map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface ControlLabels {
  zoomIn: string;
  zoomOut: string;
  recenter: string;
}
