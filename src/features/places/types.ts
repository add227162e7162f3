export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Place {
  id: string;
  /** "60614", "Portland, OR" or "Wicker Park". */
  label: string;
  /** What contains the place: "Chicago, IL" or "Oregon". */
  detail: string;
  center: Coordinates;
  /** The ZIPs of the place; never empty. */
  zips: string[];
  /** The radius of the circle that covers the place, or null when `zips` describe it better. */
  radiusMi: number | null;
}
