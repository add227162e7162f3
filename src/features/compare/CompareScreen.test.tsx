import { screen } from '@testing-library/react-native';

import { createPage, createProblem, createProperty, renderRoute, stubApi } from '../../../test';
import { stubTriage } from '../../../test/matchFactories';

const oak = createProperty({ address: '1 Oak St' });
const elm = createProperty({ address: '2 Elm St' });
const url = `/compare?ids=${oak.id},${elm.id}`;

test('homes from different lists are compared', async () => {
  stubTriage({ viewFirst: [oak], saved: [elm] });

  await renderRoute(url);

  expect(await screen.findByRole('button', { name: '2 Elm St' })).toBeOnTheScreen();
});

test('a list that fails to load offers a retry, not the empty state', async () => {
  const emptyPage = { ...createPage([]), counts: { viewFirst: 0, saved: 2, dismissed: 0 } };
  stubApi('get', '/triage', ({ query }) =>
    query.state === 'saved' ? createProblem(500, 'internal_server_error') : emptyPage,
  );

  await renderRoute(url);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
