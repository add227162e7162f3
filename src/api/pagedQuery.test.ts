import { updatePagedItems } from './pagedQuery';
import { queryClient } from './queryClient';

afterEach(() => queryClient.clear());

test('editing the items of a stale list leaves it stale', async () => {
  queryClient.setQueryData(['homes'], { pages: [{ items: [1] }] }, { updatedAt: 1000 });
  await queryClient.invalidateQueries();

  updatePagedItems<number>(['homes'], (items) => [...items, 2]);

  expect(queryClient.getQueryState(['homes'])).toMatchObject({
    data: { pages: [{ items: [1, 2] }] },
    dataUpdatedAt: 1000,
    isInvalidated: true,
  });
});
