'use dom';

import 'leaflet/dist/leaflet.css';
import './mapCanvas.css';

import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import type { DOMProps } from 'expo/dom';
import { useFonts } from 'expo-font';
import { useEffect, type CSSProperties } from 'react';

import { palettes, type ColorScheme } from '@/theme/colors';

import type { Bounds, ControlLabels, MapCluster, MapInsets, MapPin, SearchCircle } from '../types';
import { createBaseLayer } from './baseLayer';
import { CircleOverlay } from './CircleOverlay';
import { HomeMarkers } from './HomeMarkers';
import { fitBounds } from './leafletHelpers';
import { mapPalettes } from './mapColors';
import { useCamera } from './useCamera';
import { useLeafletMap } from './useLeafletMap';
import { useStableValue } from './useStableValue';
import { ZoomControls } from './ZoomControls';

export interface MapCanvasProps {
  scheme: ColorScheme;
  /** The map moves to these bounds when they change. */
  focus: Bounds;
  /** Where the recenter button goes; `focus` by default. */
  recenterBounds?: Bounds;
  insets?: MapInsets;
  /** Without labels the map has no controls. */
  controlLabels?: ControlLabels;
  circle?: SearchCircle | null;
  /** In order of priority for showing a price. */
  pins?: MapPin[];
  clusters?: MapCluster[];
  selectedPinId?: string | null;
  onPinSelect?: (pinId: string | null) => Promise<void>;
  onViewportChange?: (viewport: Bounds) => Promise<void>;
  /** Makes the circle editable. */
  onCircleChange?: (circle: SearchCircle) => Promise<void>;
  dom?: DOMProps;
}

function createCssVariables(scheme: ColorScheme) {
  const colors = palettes[scheme];
  return {
    '--map-land': mapPalettes[scheme].urban,
    '--map-surface': scheme === 'dark' ? colors.thumb : colors.surface,
    '--map-control': colors.surface,
    '--map-border': colors.border,
    '--map-text': colors.primary,
    '--map-inverse-text': colors.surface,
    '--map-accent': colors.accent,
    '--map-on-accent': colors.onAccent,
    '--map-saved': colors.danger,
  } as CSSProperties;
}

/** The Leaflet map. It runs in a WebView, so its props are JSON and its callbacks asynchronous. */
export default function MapCanvas(props: MapCanvasProps) {
  const { scheme, controlLabels, onPinSelect, onViewportChange, onCircleChange } = props;
  const focus = useStableValue(props.focus);
  const insets = useStableValue(props.insets ?? { top: 0, bottom: 0 });
  const circle = useStableValue(props.circle);
  const pins = useStableValue(props.pins ?? []);
  const clusters = useStableValue(props.clusters ?? []);
  const [hasLoadedFonts, fontError] = useFonts({ DMSans_500Medium, DMSans_600SemiBold });
  const canDrawLabels = hasLoadedFonts || fontError !== null;
  const { map, attachContainer } = useLeafletMap(controlLabels !== undefined);
  const isPositioned = useCamera(map, focus, insets, (viewport) => onViewportChange?.(viewport));

  useEffect(() => {
    if (!map || !isPositioned || !canDrawLabels) return;
    const layer = createBaseLayer(scheme).addTo(map);
    return () => void layer.remove();
  }, [map, isPositioned, canDrawLabels, scheme]);

  return (
    <div className="map-root" style={createCssVariables(scheme)}>
      <div ref={attachContainer} className="map-container" />
      {map && circle && (
        <CircleOverlay
          map={map}
          circle={circle}
          isEditable={onCircleChange !== undefined}
          onChange={(changedCircle) => onCircleChange?.(changedCircle)}
        />
      )}
      {map && onPinSelect && (
        <HomeMarkers
          {...{ map, pins, clusters, insets }}
          selectedPinId={props.selectedPinId ?? null}
          onSelect={onPinSelect}
        />
      )}
      {map && controlLabels && (
        <ZoomControls
          map={map}
          labels={controlLabels}
          onRecenter={() => fitBounds(map, props.recenterBounds ?? focus, insets, true)}
        />
      )}
    </div>
  );
}
