import {
  LineSymbolizer,
  PolygonSymbolizer,
  type Filter,
  type PaintRule,
  type PaintSymbolizer,
} from 'protomaps-leaflet';

import type { MapColors } from './mapColors';
import { matchKinds, roundCorners } from './symbolizers';

type Width = number | ((zoom: number) => number);
type LayerRule = [dataLayer: string, symbolizer: PaintSymbolizer, filter?: Filter];

const STREET_ZOOM = 11;

function createFill(fill: string | ((zoom: number) => string)): PaintSymbolizer {
  return new PolygonSymbolizer({ fill });
}

function createLine(color: string, width: Width): PaintSymbolizer {
  return new LineSymbolizer({ color, width, lineCap: 'round', lineJoin: 'round' });
}

function matchRanks(...ranks: number[]): Filter {
  return (_, { props }) => ranks.includes(Number(props.rank));
}

function getHighwayWidth(zoom: number): number {
  return 1.2 * 1.33 ** (zoom - 8);
}

function getStreetScale(zoom: number): number {
  return 1.6 ** (zoom - 13);
}

function bindRules(dataSource: string, minzoom: number, maxzoom: number, rules: LayerRule[]) {
  return rules.map(([dataLayer, symbolizer, filter]): PaintRule => {
    return { dataSource, minzoom, maxzoom, dataLayer, symbolizer, filter };
  });
}

function createNationwideRules(colors: MapColors): PaintRule[] {
  // The urban polygons are coarse, and at street zooms their gaps would look like parks.
  const land = createFill((zoom) => (zoom >= STREET_ZOOM ? colors.urban : colors.land));
  const water = createFill(colors.water);
  const urban = createFill(colors.urban);
  const borders: LayerRule[] = [
    ['state', createLine(colors.border, (zoom) => (zoom < 6 ? 0.7 : 1.1))],
    ['country', createLine(colors.border, 1.4)],
  ];
  const river = createLine(colors.water, (zoom) => Math.max(1, (zoom - 8) * 1.1));
  const createRoad = (color: string, scale: number, casingWidth: number) =>
    createLine(color, (zoom) => getHighwayWidth(zoom) * scale + casingWidth);

  return [
    ...bindRules('overview', 0, 5, [
      ['land', land],
      ['road', createLine(colors.rail, 0.5)],
      ...borders,
      ['lake', water],
      ['island', land],
    ]),
    // Stays below the local archive, which ends shortly past the national border.
    ...bindRules('region', 6, Infinity, [
      ['land', land],
      ['lake', water],
    ]),
    ...bindRules('region', 6, 7, [
      ['urban', urban],
      ['river', river],
      ...borders,
      ['lake', water],
      ['island', land],
      ['road', createLine(colors.streetCasing, 0.6), matchRanks(2)],
      ['road', createLine(colors.highway, 0.9), matchRanks(0, 1)],
    ]),
    ...bindRules('local', 8, Infinity, [
      ['ocean', water],
      ['land', roundCorners(land)],
      ['urban', urban, (zoom) => zoom < STREET_ZOOM],
      ['river', roundCorners(river)],
      ...borders,
      ['lake', roundCorners(water)],
      ['island', roundCorners(land)],
    ]),
    ...bindRules('local', 8, 8, [
      ['road', createLine(colors.streetCasing, 0.7), matchRanks(2)],
      ['road', createRoad(colors.highway, 1, 0), matchRanks(0, 1)],
    ]),
    ...bindRules('local', 9, Infinity, [
      ['road', createRoad(colors.streetCasing, 0.55, 1), matchRanks(3)],
      ['road', createRoad(colors.streetCasing, 0.8, 1.1), matchRanks(2)],
      ['road', createRoad(colors.street, 0.55, 0), matchRanks(3)],
      ['road', createRoad(colors.street, 0.8, 0), matchRanks(2)],
      ['road', createRoad(colors.highwayCasing, 1, 0.7), matchRanks(0, 1)],
      ['road', createRoad(colors.highway, 1, 0), matchRanks(0, 1)],
    ]),
  ];
}

function createStreetRules(colors: MapColors): PaintRule[] {
  const createStreet = (color: string, width: number, casingWidth = 0) =>
    createLine(color, (zoom) => width * getStreetScale(zoom) + casingWidth);
  const landuseKinds = ['park', 'school', 'hospital', 'sand'] as const;

  return bindRules('streets', STREET_ZOOM, Infinity, [
    ['coverage', createFill(colors.urban)],
    ...landuseKinds.map((kind): LayerRule => [
      'landuse',
      createFill(colors[kind]),
      matchKinds(kind),
    ]),
    ['waterway', createStreet(colors.water, 1.5)],
    ['water', createFill(colors.water)],
    ['apron', createFill(colors.airport)],
    ['runway', createStreet(colors.airport, 3)],
    ['road', createLine(colors.rail, 0.8), matchKinds('rail')],
    [
      'road',
      createLine(colors.minorStreetCasing, (zoom) =>
        zoom < 13 ? 0.5 : 1.4 * getStreetScale(zoom) + 1,
      ),
      matchKinds('minor'),
    ],
    ['road', createStreet(colors.streetCasing, 2.2, 1), matchKinds('medium')],
    ['road', createStreet(colors.streetCasing, 3, 1), matchKinds('major')],
    [
      'road',
      createStreet(colors.minorStreet, 1.4),
      (zoom, { props }) => zoom >= 13 && props.kind === 'minor',
    ],
    ['road', createStreet(colors.street, 2.2), matchKinds('medium')],
    ['road', createStreet(colors.street, 3), matchKinds('major')],
    ['road', createStreet(colors.highway, 1.4), matchKinds('ramp')],
    [
      'road',
      createLine(colors.highwayCasing, (zoom) => getHighwayWidth(zoom) * 0.8 + 0.7),
      matchKinds('highway'),
    ],
    [
      'road',
      createLine(colors.highway, (zoom) => getHighwayWidth(zoom) * 0.8),
      matchKinds('highway'),
    ],
  ]);
}

/** Rules in painting order. */
export function createPaintRules(colors: MapColors): PaintRule[] {
  return [...createNationwideRules(colors), ...createStreetRules(colors)];
}
