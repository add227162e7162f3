import { createClusters } from './clusters';

const VIEWPORT = { south: 41.8, west: -87.7, north: 42, east: -87.6 };

function createCluster(lng: number, count: number) {
  return { lat: 41.9, lng, count, south: 41.9, north: 41.9, west: lng, east: lng };
}

// An eighth of the viewport's width apart: 40 points at 320, and 49 at 390.
const clusters = [createCluster(-87.65, 5), createCluster(-87.6625, 20)];

test('clusters that would overlap become one that covers both', () => {
  expect(createClusters(clusters, VIEWPORT, 320)).toMatchObject([
    { label: '25', lng: -87.6625, bounds: { west: -87.6625, east: -87.65 } },
  ]);
});

test('the same clusters stay separate on a wider map', () => {
  expect(createClusters(clusters, VIEWPORT, 390)).toHaveLength(2);
});
