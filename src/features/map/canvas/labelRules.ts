import {
  CenteredTextSymbolizer,
  LineLabelPlacement,
  LineLabelSymbolizer,
  Padding,
  type LabelRule,
  type LabelSymbolizer,
  type TextSymbolizerOptions,
} from 'protomaps-leaflet';

import type { MapColors } from './mapColors';
import { createFont, createShieldSymbolizer, matchKinds } from './symbolizers';

/** Labels of `dataLayer` within their own zoom range; of every kind if `kinds` is empty. */
function createPointRule(
  dataLayer: string,
  symbolizer: LabelSymbolizer,
  ...kinds: string[]
): LabelRule {
  return {
    dataSource: 'labels',
    dataLayer,
    symbolizer,
    filter: (zoom, { props }) =>
      zoom >= Number(props.min_zoom) &&
      zoom <= Number(props.max_zoom ?? Infinity) &&
      (kinds.length === 0 || kinds.includes(String(props.kind))),
  };
}

/** Rules in order of priority: where labels collide, the earlier one stays. */
export function createLabelRules(colors: MapColors): LabelRule[] {
  const createText = (padding: number, fill: string, options: TextSymbolizerOptions) =>
    new Padding(
      padding,
      new CenteredTextSymbolizer({
        fill,
        stroke: colors.halo,
        width: 1.25,
        lineHeight: 1.3,
        maxLineChars: 20,
        ...options,
      }),
    );
  const createStreetRule = (minzoom: number, kind: string): LabelRule => ({
    dataSource: 'streets',
    dataLayer: 'street_name',
    minzoom,
    filter: matchKinds(kind),
    symbolizer: new LineLabelSymbolizer({
      font: (zoom) => createFont(zoom < 15 ? 9.5 : 10.5),
      fill: colors.minorLabel,
      stroke: colors.halo,
      width: 2.5,
      position: LineLabelPlacement.Center,
      repeatDistance: 320,
    }),
  });
  const largeCity = createText(7, colors.majorLabel, {
    font: (zoom) => (zoom > 5 ? createFont(16, 'semibold') : createFont(11)),
  });
  const neighborhood = createText(12, colors.minorLabel, {
    font: createFont(9.5, 'semibold'),
    textTransform: 'uppercase',
  });
  const smallFont = { font: createFont(10.5) };
  const airport = createText(4, colors.transitLabel, { font: createFont(10.5, 'semibold') });

  return [
    createPointRule('city', largeCity, 'large'),
    createPointRule('city', createText(9, colors.label, { font: createFont(12.5) }), 'medium'),
    createPointRule('airport', airport),
    createPointRule('shield', createShieldSymbolizer(colors), 'interstate'),
    createPointRule('city', createText(10, colors.label, { font: createFont(11.5) }), 'small'),
    createPointRule(
      'state',
      createText(1, colors.stateLabel, { font: createFont(10, 'semibold') }),
    ),
    createPointRule('local', createText(6, colors.parkLabel, smallFont), 'park'),
    createPointRule('local', neighborhood, 'neighborhood'),
    createPointRule(
      'local',
      createText(6, colors.label, smallFont),
      'college',
      'museum',
      'stadium',
    ),
    createPointRule('local', createText(4, colors.transitLabel, smallFont), 'station'),
    createPointRule('shield', createShieldSymbolizer(colors), 'us', 'state'),
    createStreetRule(13, 'highway'),
    createStreetRule(13, 'major'),
    createStreetRule(14, 'medium'),
    createStreetRule(15, 'minor'),
    createPointRule('zip', createText(8, colors.minorLabel, { font: createFont(10) })),
  ];
}
