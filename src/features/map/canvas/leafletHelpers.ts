import * as L from 'leaflet';

import { getDetailZoom } from '../geometry';
import type { Bounds, MapInsets, MapMarker } from '../types';

const FIT_PADDING = 28;

export function convertToLatLngBounds({ south, west, north, east }: Bounds): L.LatLngBounds {
  return L.latLngBounds([south, west], [north, east]);
}

export function createPadding({ top, bottom }: MapInsets, margin = FIT_PADDING) {
  return {
    paddingTopLeft: L.point(margin, top + margin),
    paddingBottomRight: L.point(margin, bottom + margin),
  };
}

/** Shows `bounds` between the insets, no closer than the tiles have detail. */
export function fitBounds(map: L.Map, bounds: Bounds, insets: MapInsets, animate: boolean): void {
  const latLngBounds = convertToLatLngBounds(bounds);
  const maxZoom = getDetailZoom(latLngBounds.getCenter());
  map.fitBounds(latLngBounds, { ...createPadding(insets, 12), maxZoom, animate });
}

/** An icon that CSS sizes and centers on its coordinate. */
export function createIcon(content: HTMLElement): L.DivIcon {
  return L.divIcon({ className: 'map-anchor', html: content, iconSize: [0, 0] });
}

/** Labels are assigned as text, so listing data is never parsed as HTML. */
export function createButtonMarker(className: string, source: MapMarker) {
  const button = L.DomUtil.create('button', className);
  button.type = 'button';
  button.setAttribute('aria-label', source.accessibilityLabel);
  L.DomUtil.create('span', '', button).textContent = source.label;
  const marker = L.marker([source.lat, source.lng], { icon: createIcon(button), keyboard: false });
  return { marker, button };
}
