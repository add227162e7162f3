import * as L from 'leaflet';
import { useCallback, useState } from 'react';

/** The extent of the tiles, less the parts whose edge could come on screen. */
const MAX_BOUNDS = L.latLngBounds([-10, -180], [80, -35]);

/** Returns the map, and the ref callback that creates it in its container element. */
export function useLeafletMap(isInteractive: boolean) {
  const [map, setMap] = useState<L.Map | null>(null);

  const attachContainer = useCallback(
    (container: HTMLDivElement) => {
      const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
      const createdMap = L.map(container, {
        center: [39, -96],
        zoom: 3,
        minZoom: 3,
        maxZoom: 17,
        maxBounds: MAX_BOUNDS,
        maxBoundsViscosity: 1,
        bounceAtZoomLimits: false,
        attributionControl: false,
        zoomControl: false,
        trackResize: false,
        keyboard: isInteractive,
        zoomAnimation: isAnimated,
        inertia: isAnimated,
      });
      let isZooming = false;
      createdMap.on('zoomanim zoomend', ({ type }) => (isZooming = type === 'zoomanim'));
      setMap(createdMap);
      return () => {
        setMap(null);
        // Leaflet ends a zoom animation from a timer, which throws if the map has been removed.
        if (isZooming) createdMap.once('zoomend', () => setTimeout(() => createdMap.remove()));
        else createdMap.remove();
      };
    },
    [isInteractive],
  );

  return { map, attachContainer };
}
