import type { Schemas } from '@/api';

import { createUser } from './factories';

type Message = Schemas['MessageResponse'];
type Thread = Schemas['ThreadResponse'];

export const buyer = createUser();
export const agent = createUser({ role: 'agent' });
export const THREAD_ID = `${buyer.id}_${agent.id}`;

/** A message from the agent, unless `overrides` say otherwise. */
export function createMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    threadId: THREAD_ID,
    sequence,
    senderId: agent.id,
    text: `Message ${sequence}`,
    propertyId: null,
    property: null,
    sentAt: '2027-01-04T15:00:00Z',
    readAt: null,
    ...overrides,
  };
}

/** The thread as the buyer sees it. */
export function createThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: THREAD_ID,
    linkId: 'link-1',
    buyerId: buyer.id,
    since: '2027-01-01T15:00:00Z',
    counterpart: agent,
    lastMessage: null,
    unreadCount: 0,
    receiptSequence: 0,
    ...overrides,
  };
}

export function createMessagePage(
  items: Message[],
  thread: Partial<Thread> = {},
  nextCursor: string | null = null,
): Schemas['MessagePage'] {
  return { items, nextCursor, thread: createThread({ lastMessage: items[0] ?? null, ...thread }) };
}

export function createThreadPage(items: Thread[]): Schemas['ThreadPage'] {
  const unreadCount = items.reduce((total, thread) => total + thread.unreadCount, 0);
  return { items, nextCursor: null, unreadCount };
}
