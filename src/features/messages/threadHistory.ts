import type { Schemas } from '@/api';

export type Thread = Schemas['ThreadResponse'];
export type Message = Schemas['MessageResponse'];

/** The cached part of one thread. */
export interface ThreadHistory extends Pick<Schemas['MessagePage'], 'thread' | 'nextCursor'> {
  /** Newest first. */
  items: Message[];
  /** The newest message up to which `items` has no gap. A message just sent may be newer. */
  lastSeen?: Pick<Message, 'id' | 'sequence'>;
  /** When the newest page was last fetched whole, in milliseconds since the epoch. */
  fetchedWholeAt: number;
}

/** Returns the union, newest first. For the same id, `incoming` wins. */
export function mergeMessages(cached: Message[], incoming: Message[]): Message[] {
  const messagesById = new Map([...cached, ...incoming].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((first, second) => second.sequence - first.sequence);
}

/** Adds the newest page to `cached`, or replaces `cached` if messages lie between the two. */
export function mergeNewestPage(
  cached: ThreadHistory | null | undefined,
  page: Schemas['MessagePage'],
  fetchedWholeAt: number,
): ThreadHistory {
  const [newest] = page.items;
  const lastSeen = newest && { id: newest.id, sequence: newest.sequence };
  const oldestSequence = page.items.at(-1)?.sequence ?? 0;
  const isContiguous =
    cached?.thread.linkId === page.thread.linkId &&
    oldestSequence <= (cached.lastSeen?.sequence ?? 0) + 1;

  if (!isContiguous) return { ...page, lastSeen, fetchedWholeAt };
  return {
    thread: page.thread,
    items: mergeMessages(cached.items, page.items),
    nextCursor: cached.nextCursor,
    lastSeen: lastSeen ?? cached.lastSeen,
    fetchedWholeAt,
  };
}
