// Apart from the other tests of ranking, because a tokenizer that has loaded stays loaded.
import { renderRoute } from '../../../test';
import { createPreferenceSet, stubHomeScreen } from '../../../test/matchFactories';
import { getModelVersion } from './lifestyleModel';

let mockLoadCount = 0;
jest.mock('../../../server/dormer/fit/model/tokenizer.json', () => {
  mockLoadCount += 1;
  return jest.requireActual('../../../server/dormer/fit/model/tokenizer.json');
});

test('tokenizer.json loads on its first use, not with Home', async () => {
  stubHomeScreen([createPreferenceSet()]);
  await renderRoute('/home');
  const loadCountAtHome = mockLoadCount;

  getModelVersion();

  expect([loadCountAtHome, mockLoadCount]).toEqual([0, 1]);
});
