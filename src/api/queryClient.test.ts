import { QueryObserver } from '@tanstack/react-query';

import { invalidateQueryKeys, queryClient } from './queryClient';

test('a change during a query’s first load is fetched afterwards', async () => {
  let serverValue = 'before';
  const observer = new QueryObserver(queryClient, {
    queryKey: ['value'],
    queryFn: async () => serverValue,
    gcTime: Infinity,
  });
  const unsubscribe = observer.subscribe(() => {});

  serverValue = 'after';
  await invalidateQueryKeys(['value']);

  expect(observer.getCurrentResult().data).toBe('after');
  unsubscribe();
});
