import { plural } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import { formatNumber } from '@/lib';

import { mergeBounds } from './geometry';
import type { Bounds, MapCluster } from './types';

type Cluster = Schemas['MapCluster'];

/** In points, between centers: the size of a touch target. */
const MIN_CLUSTER_DISTANCE = 44;

/** The larger cluster comes first, and keeps its position. */
function mergeClusters(larger: Cluster, smaller: Cluster): Cluster {
  return { ...larger, ...mergeBounds([larger, smaller]), count: larger.count + smaller.count };
}

function createMarker({ lat, lng, count, ...bounds }: Cluster): MapCluster {
  return {
    lat,
    lng,
    bounds,
    label: formatNumber(count),
    accessibilityLabel: plural(count, { one: 'Zoom in to # home', other: 'Zoom in to # homes' }),
  };
}

/** The server does not know the map's size in points, so clusters that would overlap merge here. */
export function createClusters(
  clusters: Cluster[],
  viewport: Bounds,
  mapWidth: number,
): MapCluster[] {
  const pointsPerLngDegree = mapWidth / (viewport.east - viewport.west);
  function hasOverlap(first: Cluster, second: Cluster): boolean {
    // In the Mercator projection, a degree of latitude is longer by 1 / cos(latitude).
    const latDistance = (first.lat - second.lat) / Math.cos((first.lat * Math.PI) / 180);
    const distance = Math.hypot(latDistance, first.lng - second.lng) * pointsPerLngDegree;
    return distance < MIN_CLUSTER_DISTANCE;
  }

  const separateClusters: Cluster[] = [];
  for (const cluster of [...clusters].sort((first, second) => second.count - first.count)) {
    const index = separateClusters.findIndex((other) => hasOverlap(other, cluster));
    if (index === -1) separateClusters.push(cluster);
    else separateClusters[index] = mergeClusters(separateClusters[index]!, cluster);
  }
  return separateClusters.map(createMarker);
}
