// Apart from rerankCachedMatches.test.ts, because a model that has loaded stays loaded.

import { device } from '../../../test';
import {
  cacheMatches,
  createCriteria,
  createEncodedMatch,
  getCachedIds,
  MATCHES_KEY,
} from '../../../test/rankingFactories';
import { rerankCachedMatches } from './rerankCachedMatches';

test('the cached order stays when the runtime fails to load', async () => {
  device.loadModel.mockRejectedValue(new Error('The runtime is missing'));
  cacheMatches([createEncodedMatch({ id: 'a' }), createEncodedMatch({ id: 'b' }, ['porch'])]);

  await rerankCachedMatches(MATCHES_KEY, createCriteria({ lifestyle: 'We want a porch' }));

  expect(getCachedIds()).toEqual(['a', 'b']);
});
