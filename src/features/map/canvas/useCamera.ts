import type * as L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Bounds, MapInsets } from '../types';
import { fitBounds } from './leafletHelpers';

function readViewport(map: L.Map): Bounds {
  const bounds = map.getBounds();
  return {
    south: bounds.getSouth(),
    west: Math.max(bounds.getWest(), -180),
    north: bounds.getNorth(),
    east: Math.min(bounds.getEast(), 180),
  };
}

/**
 * Fits the map to `focus` whenever it changes, and reports the viewport after each move.
 * Returns whether the first fit has happened.
 */
export function useCamera(
  map: L.Map | null,
  focus: Bounds,
  insets: MapInsets,
  onViewportChange: (viewport: Bounds) => void,
): boolean {
  const [fittedFocus, setFittedFocus] = useState<Bounds | null>(null);
  const [isZooming, setIsZooming] = useState(false);
  const reportViewport = useEffectEvent(onViewportChange);
  const fitNewFocus = useEffectEvent((sizedMap: L.Map) => {
    if (fittedFocus === focus) return;
    fitBounds(sizedMap, focus, insets, fittedFocus !== null);
    setFittedFocus(focus);
  });

  useEffect(() => {
    if (!map) return;
    const listeners = {
      moveend: () => reportViewport(readViewport(map)),
      zoomanim: () => setIsZooming(true),
      zoomend: () => setIsZooming(false),
    };
    map.on(listeners);
    return () => void map.off(listeners);
  }, [map]);

  useEffect(() => {
    // Leaflet ignores a new view while a zoom is animating.
    if (!map || isZooming) return;
    // Observing also reports the current size. A WebView can start, or be hidden, at size zero.
    const observer = new ResizeObserver(() => {
      if (map.getContainer().clientHeight === 0) return;
      map.invalidateSize();
      fitNewFocus(map);
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, focus, isZooming]);

  return fittedFocus !== null;
}
