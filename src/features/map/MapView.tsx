import { useLingui } from '@lingui/react/macro';
import type { DOMProps } from 'expo/dom';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';

import MapCanvas, { type MapCanvasProps } from './canvas/MapCanvas';
import { mapPalettes } from './canvas/mapColors';

interface MapViewProps extends Omit<MapCanvasProps, 'scheme' | 'controlLabels' | 'dom'> {
  /** A static map takes no gestures, so it can sit in a scrolling view. */
  isStatic?: boolean;
}

const webViewProps: DOMProps = {
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
  automaticallyAdjustContentInsets: false,
  style: { flex: 1 },
};

/** The themed map, filling its parent. The parent also shows `MapAttribution`. */
export function MapView({ isStatic = false, ...canvasProps }: MapViewProps) {
  const { t } = useLingui();
  const { scheme } = useTheme();
  const controlLabels = { zoomIn: t`Zoom in`, zoomOut: t`Zoom out`, recenter: t`Show whole area` };

  return (
    <View
      testID="map"
      aria-hidden={isStatic}
      pointerEvents={isStatic ? 'none' : 'auto'}
      style={[StyleSheet.absoluteFill, { backgroundColor: mapPalettes[scheme].urban }]}
    >
      <MapCanvas
        {...canvasProps}
        scheme={scheme}
        controlLabels={isStatic ? undefined : controlLabels}
        dom={webViewProps}
      />
    </View>
  );
}
