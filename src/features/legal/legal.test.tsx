import { screen } from 'expo-router/testing-library';

import { renderRoute } from '../../../test';

test.each([
  ['/legal/terms', 'Fair housing and conduct'],
  ['/legal/privacy', 'Who else sees it'],
  ['/legal/credits', '© OpenStreetMap contributors'],
])('a guest can read %s', async (url, expectedText) => {
  await renderRoute(url, null);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
