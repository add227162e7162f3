import type * as L from 'leaflet';
import { PMTiles } from 'pmtiles';
import { leafletLayer, type SourceOptions } from 'protomaps-leaflet';

import type { ColorScheme } from '@/theme/colors';

import { createLabelRules } from './labelRules';
import { mapPalettes } from './mapColors';
import { createPaintRules } from './paintRules';
import { ScriptChunkSource } from './ScriptChunkSource';

/** A tile of data zoom z is displayed at z + `levelDiff`, and scaled up past `maxDataZoom`. */
function openArchive(name: string, maxDataZoom: number, levelDiff = 0): SourceOptions {
  const urlPrefix = `${process.env.EXPO_BASE_URL || '/'}map/tiles/${name}`;
  return { url: new PMTiles(new ScriptChunkSource(urlPrefix)), maxDataZoom, levelDiff };
}

const sources = {
  overview: openArchive('overview', 2),
  region: openArchive('region', 5),
  local: openArchive('local', 8),
  streets: openArchive('streets', 13, 1),
  labels: openArchive('labels', 8, 2),
};

export function createBaseLayer(scheme: ColorScheme): L.Layer {
  const colors = mapPalettes[scheme];
  const layer = leafletLayer({
    sources,
    paintRules: createPaintRules(colors),
    labelRules: createLabelRules(colors),
    backgroundColor: colors.water,
    noWrap: true,
    updateWhenIdle: false,
    updateWhenZooming: false,
  });
  // The library extends the global L.GridLayer, which its declarations type as `any`.
  return layer as unknown as L.Layer;
}
