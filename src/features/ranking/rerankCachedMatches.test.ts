import { queryClient } from '@/api';

import sharedVectors from '../../../server/dormer/fit/model/test_vectors.json';
import { device } from '../../../test';
import { startOnnxSession } from '../../../test/onnxSession';
import {
  cacheMatches,
  createCriteria,
  createEncodedMatch,
  getCachedIds,
  getCachedMatches,
  MATCHES_KEY,
} from '../../../test/rankingFactories';
import { scoreNote } from './lifestyleModel';
import type { RankingCriteria } from './matchScore';
import { rerankCachedMatches } from './rerankCachedMatches';

const noteSession = startOnnxSession('note.onnx');
const fitSession = startOnnxSession('fit.onnx');
beforeEach(() => {
  device.loadModel.mockResolvedValueOnce(noteSession).mockResolvedValueOnce(fitSession);
});
afterAll(() => Promise.all([noteSession.stop(), fitSession.stop()]));

function editSet(criteria: Partial<RankingCriteria>) {
  return rerankCachedMatches(MATCHES_KEY, createCriteria(criteria));
}

test.each(sharedVectors.cases)('note %# gives the fits of the server', async ({ note, fits }) => {
  expect((await scoreNote(note, [], sharedVectors.listingVectors)).fits).toEqual(fits);
});

test('a new note moves the homes that fit it to the top', async () => {
  cacheMatches([createEncodedMatch({ id: 'b' }), createEncodedMatch({ id: 'a' }, ['porch'])]);

  await editSet({ lifestyle: 'We want a porch' });

  expect(getCachedMatches().map(({ property, score }) => [property.id, score])).toEqual([
    ['a', 93],
    ['b', 80],
  ]);
});

test('a removed attribute does not count', async () => {
  cacheMatches([createEncodedMatch({}, ['porch'])]);

  await editSet({ lifestyle: 'We want a porch', removedAttributes: ['porch'] });

  expect(getCachedMatches()[0]?.score).toBe(80);
});

test('equal scores are ordered by listing time, then id', async () => {
  cacheMatches([
    createEncodedMatch({ id: 'b', listedAt: '2027-01-01T00:00:00Z' }),
    createEncodedMatch({ id: 'c', listedAt: '2027-01-01T00:00:00Z' }),
    createEncodedMatch({ id: 'a', listedAt: '2027-01-02T00:00:00Z' }),
  ]);

  await editSet({});

  expect(getCachedIds()).toEqual(['a', 'c', 'b']);
});

test.each<[string, Partial<RankingCriteria>]>([
  ['price', { priceMax: 400_000 }],
  ['beds', { bedsMin: 3 }],
  ['unknown baths', { bathsMin: 1 }],
  ['type', { types: ['house'] }],
  ['ZIP', { zips: ['60657'] }],
  ['circle', { zips: [], centerLat: 41.9, centerLng: -87.6, radiusMi: 5 }],
  ['must-haves', { mustHaves: ['garage', 'pool'] }],
])('a home that fails on %s leaves the list', async (_name, criteria) => {
  const facts = { price: 400_001, beds: 2, baths: null, lat: 42, lng: -87.6 };
  cacheMatches([createEncodedMatch({ ...facts, type: 'condo', features: ['garage'] })]);

  await editSet(criteria);

  expect(getCachedMatches()).toEqual([]);
});

test('a home inside the circle stays', async () => {
  cacheMatches([createEncodedMatch({ id: 'a', lat: 41.95, lng: -87.6 })]);

  await editSet({ zips: [], centerLat: 41.9, centerLng: -87.6, radiusMi: 5 });

  expect(getCachedIds()).toEqual(['a']);
});

test('undoing an edit brings its homes back', async () => {
  cacheMatches([createEncodedMatch({ id: 'a', price: 500_000 })]);

  await editSet({ priceMax: 400_000 });
  await editSet({ priceMax: 600_000 });

  expect(getCachedIds()).toEqual(['a']);
});

test('a reason goes when the note stops asking for it', async () => {
  const match = createEncodedMatch({}, ['porch']);
  match.reasons = ['Porch: “Wide front porch”'];
  match.explanation.lifestyle = [
    { key: 'porch', label: 'Porch', sign: 1, strength: 'normal', status: 'met', quote: 'Porch' },
  ];
  cacheMatches([match]);

  await editSet({ lifestyle: 'We want a sauna' });

  expect(getCachedMatches()[0]?.reasons).toEqual(['Fits your updated set']);
});

test('vectors from another model version keep the cached list', async () => {
  const matches = [{ ...createEncodedMatch({}, ['porch']), fitModelVersion: 'other' }];
  cacheMatches(matches);

  await editSet({ lifestyle: 'We want a porch' });

  expect(getCachedMatches()).toEqual(matches);
});

test('a cache that is cleared while the model runs stays empty', async () => {
  cacheMatches([createEncodedMatch({})]);

  const edit = editSet({ lifestyle: 'We want a porch' });
  queryClient.clear();
  await edit;

  expect(getCachedMatches()).toEqual([]);
});
