import type { Feature, Filter, LabelSymbolizer, PaintSymbolizer } from 'protomaps-leaflet';

import { fontFamilies } from '@/theme/tokens';

import type { MapColors } from './mapColors';

type Ring = Feature['geom'][number];

/** The zoom from which the nationwide shoreline's vertices become visible as corners. */
const MIN_ROUNDING_ZOOM = 11;
const SHIELD_HEIGHT = 15;
const SHIELD_CLEARANCE = 8;
const SHIELD_REPEAT_DISTANCE = 300;

export function createFont(size: number, weight: 'medium' | 'semibold' = 'medium'): string {
  return `${size}px ${fontFamilies[weight]}, sans-serif`;
}

export function matchKinds(...kinds: string[]): Filter {
  return (_, { props }) => kinds.includes(String(props.kind));
}

/** One pass of Chaikin's corner cutting. `maxCut` keeps long tile edges straight. */
function cutCorners(ring: Ring, maxCut: number): Ring {
  return ring.flatMap((point, index) => {
    const neighbors = [ring[index - 1], ring[index + 1]].filter((neighbor) => !!neighbor);
    if (neighbors.length < 2) return point;
    return neighbors.map((neighbor) => {
      const edge = neighbor.sub(point);
      return point.add(edge.mult(Math.min(0.25, maxCut / edge.mag())));
    });
  });
}

export function roundCorners(symbolizer: PaintSymbolizer): PaintSymbolizer {
  return {
    before: (context, zoom) => symbolizer.before?.(context, zoom),
    draw(context, rings, zoom, feature) {
      const maxCut = 4 * 2 ** (zoom - MIN_ROUNDING_ZOOM);
      const roundedRings =
        zoom < MIN_ROUNDING_ZOOM
          ? rings
          : rings.map((ring) => cutCorners(cutCorners(ring, maxCut), maxCut));
      symbolizer.draw(context, roundedRings, zoom, feature);
    },
  };
}

/** A route number: blue for an interstate, a pill for a state route, a plate for a US route. */
export function createShieldSymbolizer(colors: MapColors): LabelSymbolizer {
  return {
    place(_, geometry, { props }) {
      const anchor = geometry[0]?.[0];
      if (!anchor) return undefined;
      const routeNumber = String(props.name);
      const isInterstate = props.kind === 'interstate';
      const width = Math.max(routeNumber.length * 6 + 8, 17);
      const reachX = width / 2 + SHIELD_CLEARANCE;
      const reachY = SHIELD_HEIGHT / 2 + SHIELD_CLEARANCE;

      function drawShield(context: CanvasRenderingContext2D): void {
        const radii = isInterstate ? [3, 3, 7, 7] : props.kind === 'state' ? 7 : 3;
        context.beginPath();
        context.roundRect(-width / 2, -SHIELD_HEIGHT / 2, width, SHIELD_HEIGHT, radii);
        context.fillStyle = isInterstate ? colors.interstateShield : colors.minorStreet;
        context.strokeStyle = isInterstate ? colors.halo : colors.highwayCasing;
        context.lineWidth = 0.8;
        context.fill();
        context.stroke();
        context.font = createFont(9, 'semibold');
        context.textAlign = 'center';
        context.fillStyle = isInterstate ? colors.interstateShieldText : colors.label;
        context.fillText(routeNumber, 0, 3);
      }

      const { x, y } = anchor;
      return [
        {
          anchor,
          bboxes: [{ minX: x - reachX, minY: y - reachY, maxX: x + reachX, maxY: y + reachY }],
          draw: drawShield,
          deduplicationKey: `${props.kind} ${routeNumber}`,
          deduplicationDistance: SHIELD_REPEAT_DISTANCE,
        },
      ];
    },
  };
}
