import { createMessage, createMessagePage } from '../../../test/messageFactories';
import { mergeNewestPage, type ThreadHistory } from './threadHistory';

function createHistoryPage(
  sequences: number[],
  nextCursor: string | null = null,
  linkId = 'link-1',
) {
  return createMessagePage(
    sequences.map((sequence) => createMessage(sequence)),
    { linkId },
    nextCursor,
  );
}

function listSequences(history: ThreadHistory) {
  return history.items.map((message) => message.sequence);
}

const cached = mergeNewestPage(undefined, createHistoryPage([4, 3], 'before-3'), 0);

test('newer messages join the cached ones, which keep their cursor', () => {
  const history = mergeNewestPage(cached, createHistoryPage([6, 5]), 0);

  expect([listSequences(history), history.nextCursor]).toEqual([[6, 5, 4, 3], 'before-3']);
});

test('an overlapping page repeats no message', () => {
  expect(listSequences(mergeNewestPage(cached, createHistoryPage([5, 4]), 0))).toEqual([5, 4, 3]);
});

test('an empty catch-up keeps the last seen id', () => {
  expect(mergeNewestPage(cached, createHistoryPage([]), 0).lastSeen?.id).toBe('message-4');
});

test('a page beyond a gap replaces the cache, so that paging fills the gap', () => {
  const history = mergeNewestPage(cached, createHistoryPage([9, 8], 'before-8'), 0);

  expect([listSequences(history), history.nextCursor]).toEqual([[9, 8], 'before-8']);
});

test('a page of a new link drops the earlier link’s messages', () => {
  expect(listSequences(mergeNewestPage(cached, createHistoryPage([1], null, 'link-2'), 0))).toEqual(
    [1],
  );
});
