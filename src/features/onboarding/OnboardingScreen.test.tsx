import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../test';
import { fillFields, pressButton } from '../../../test/forms';
import { stubHomeScreen } from '../../../test/matchFactories';

test('a typed ZIP opens the first set with that area', async () => {
  stubHomeScreen([]);
  await renderRoute('/onboarding');

  await fillFields({ 'City or ZIP code': '60614' });
  await pressButton(/60614/);

  expect(await screen.findByRole('button', { name: 'Remove 60614' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Main home')).toBeOnTheScreen();
});
