import * as L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';

import { clampRadius, computeCircleBounds } from '../geometry';
import type { SearchCircle } from '../types';
import { createIcon } from './leafletHelpers';

interface CircleOverlayProps {
  map: L.Map;
  circle: SearchCircle;
  isEditable: boolean;
  onChange: (circle: SearchCircle) => void;
}

const METERS_PER_MILE = 1609.344;

function createHandle(className: string): L.Marker {
  const icon = createIcon(L.DomUtil.create('div', `map-handle ${className}`));
  return L.marker([0, 0], { icon, draggable: true, autoPan: true, keyboard: false });
}

function createLayers() {
  return {
    outline: L.circle([0, 0], { radius: 0, className: 'map-circle', interactive: false }),
    centerHandle: createHandle('is-center'),
    edgeHandle: createHandle('is-edge'),
  };
}

function findEastEdge(circle: SearchCircle): L.LatLngTuple {
  return [circle.centerLat, computeCircleBounds(circle).east];
}

function moveCircle(circle: SearchCircle, { lat, lng }: L.LatLng): SearchCircle {
  return { ...circle, centerLat: Number(lat.toFixed(4)), centerLng: Number(lng.toFixed(4)) };
}

/** The search circle. When editable, a tap or the center handle moves it; the edge resizes it. */
export function CircleOverlay({ map, circle, isEditable, onChange }: CircleOverlayProps): null {
  const [{ outline, centerHandle, edgeHandle }] = useState(createLayers);

  const drawCircle = useEffectEvent((shownCircle: SearchCircle) => {
    const center: L.LatLngTuple = [shownCircle.centerLat, shownCircle.centerLng];
    outline.setLatLng(center).setRadius(shownCircle.radiusMi * METERS_PER_MILE);
    centerHandle.setLatLng(center);
    edgeHandle.setLatLng(findEastEdge(shownCircle));
  });
  const previewDrag = useEffectEvent(({ target }: L.LeafletEvent) => {
    if (target === centerHandle) {
      drawCircle(moveCircle(circle, centerHandle.getLatLng()));
    } else {
      const distanceMeters = outline.getLatLng().distanceTo(edgeHandle.getLatLng());
      outline.setRadius(clampRadius(distanceMeters / METERS_PER_MILE) * METERS_PER_MILE);
    }
  });
  const commitDrag = useEffectEvent(() => {
    const radiusMi = clampRadius(outline.getRadius() / METERS_PER_MILE);
    const draggedCircle = moveCircle({ ...circle, radiusMi }, outline.getLatLng());
    // Returns the edge handle to the outline even if the rounded radius did not change.
    drawCircle(draggedCircle);
    onChange(draggedCircle);
  });
  const moveToTap = useEffectEvent(({ latlng }: L.LeafletMouseEvent) => {
    onChange(moveCircle(circle, latlng.wrap()));
  });

  useEffect(() => drawCircle(circle), [circle]);

  useEffect(() => {
    outline.addTo(map);
    return () => void outline.remove();
  }, [map, outline]);

  useEffect(() => {
    if (!isEditable) return;
    const handles = [centerHandle, edgeHandle];
    const dragListeners = {
      drag: (event: L.LeafletEvent) => previewDrag(event),
      dragend: () => commitDrag(),
    };
    const mapListeners = { click: (event: L.LeafletMouseEvent) => moveToTap(event) };
    handles.forEach((handle) => handle.on(dragListeners).addTo(map));
    map.on(mapListeners);
    return () => {
      handles.forEach((handle) => handle.off(dragListeners).remove());
      map.off(mapListeners);
    };
  }, [map, isEditable, centerHandle, edgeHandle]);

  return null;
}
