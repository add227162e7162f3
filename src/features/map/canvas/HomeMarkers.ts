import * as L from 'leaflet';
import { useEffect, useEffectEvent, useMemo } from 'react';

import type { MapCluster, MapInsets, MapPin } from '../types';
import { convertToLatLngBounds, createButtonMarker, createPadding } from './leafletHelpers';
import { selectLabeledItems } from './pinLayout';

interface HomeMarkersProps {
  map: L.Map;
  pins: MapPin[];
  clusters: MapCluster[];
  selectedPinId: string | null;
  insets: MapInsets;
  onSelect: (pinId: string | null) => void;
}

const TAP_RADIUS = 22;
const PIN_HEIGHT = 30;
const CLUSTER_SIZE = 40;
const CLUSTER_Z_OFFSET = 4000;
const LABELED_Z_OFFSET = 2000;
const SELECTED_Z_OFFSET = 6000;

function estimatePinWidth({ label, isSaved }: MapPin): number {
  return label.length * 8 + (isSaved ? 36 : 22);
}

/** Dots are smaller than a fingertip, so a tap on the map selects the nearest pin in reach. */
function findNearestPin(map: L.Map, pins: MapPin[], point: L.Point): MapPin | undefined {
  const measureDistance = (pin: MapPin) => map.latLngToContainerPoint(pin).distanceTo(point);
  return pins
    .filter((pin) => measureDistance(pin) <= TAP_RADIUS)
    .sort((a, b) => measureDistance(a) - measureDistance(b))[0];
}

/** Price pins and clusters. A pin whose price has no room shrinks to a dot. */
export function HomeMarkers({
  map,
  pins,
  clusters,
  selectedPinId,
  insets,
  onSelect,
}: HomeMarkersProps): null {
  const selectPin = useEffectEvent(onSelect);
  const zoomToCluster = useEffectEvent((cluster: MapCluster) => {
    const bounds = convertToLatLngBounds(cluster.bounds);
    map.fitBounds(bounds, { ...createPadding(insets), maxZoom: map.getZoom() + 3 });
  });
  const pinMarkers = useMemo(
    () =>
      pins.map((pin) => ({
        pin,
        ...createButtonMarker(pin.isSaved ? 'map-pin is-saved' : 'map-pin', pin),
      })),
    [pins],
  );
  const revealPin = useEffectEvent((pinId: string | null, visibleInsets: MapInsets) => {
    const pin = pins.find(({ id }) => id === pinId);
    if (pin) map.panInside(pin, createPadding(visibleInsets, 44));
  });

  useEffect(() => {
    const markers = clusters.map((cluster) =>
      createButtonMarker('map-cluster', cluster)
        .marker.setZIndexOffset(CLUSTER_Z_OFFSET)
        .on('click', () => zoomToCluster(cluster)),
    );
    const group = L.layerGroup(markers).addTo(map);
    return () => void group.remove();
  }, [map, clusters]);

  useEffect(() => {
    const group = L.featureGroup(pinMarkers.map(({ marker }) => marker)).addTo(map);
    group.on('click', ({ propagatedFrom }) => {
      selectPin(pinMarkers.find(({ marker }) => marker === propagatedFrom)?.pin.id ?? null);
    });
    function selectNearestPin({ containerPoint }: L.LeafletMouseEvent): void {
      selectPin(findNearestPin(map, pins, containerPoint)?.id ?? null);
    }
    map.on('click', selectNearestPin);
    return () => {
      map.off('click', selectNearestPin);
      group.clearLayers().remove();
    };
  }, [map, pins, pinMarkers]);

  useEffect(() => {
    function layOutPins(): void {
      const items = pinMarkers.map((entry) => {
        const { x, y } = map.project(entry.pin);
        return { ...entry, x, y, width: estimatePinWidth(entry.pin), height: PIN_HEIGHT };
      });
      const clusterBoxes = clusters.map((cluster) => {
        const { x, y } = map.project(cluster);
        return { x, y, width: CLUSTER_SIZE, height: CLUSTER_SIZE };
      });
      const labeledItems = selectLabeledItems(items, clusterBoxes);
      for (const item of items) {
        const isSelected = item.pin.id === selectedPinId;
        const isLabeled = isSelected || labeledItems.has(item);
        item.button.classList.toggle('is-dot', !isLabeled);
        item.button.setAttribute('aria-pressed', String(isSelected));
        item.marker.setZIndexOffset(
          isSelected ? SELECTED_Z_OFFSET : isLabeled ? LABELED_Z_OFFSET : 0,
        );
      }
    }
    layOutPins();
    map.on('zoomend', layOutPins);
    return () => void map.off('zoomend', layOutPins);
  }, [map, pinMarkers, clusters, selectedPinId]);

  useEffect(() => revealPin(selectedPinId, insets), [selectedPinId, insets]);

  return null;
}
