import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { Schemas } from '@/api';
import type { QueuedWrite } from '@/offline';

import type { OutgoingMessage } from './queuedWrites';
import type { Message } from './threadHistory';

export type DeliveryState = 'received' | 'pending' | 'failed' | 'sent' | 'read';

export interface Bubble {
  id: string;
  text: string;
  property?: Schemas['PropertySummary'] | null;
  at: Date;
  state: DeliveryState;
  /** The queued write of a pending or failed message. */
  write?: QueuedWrite<OutgoingMessage>;
  startsDay: boolean;
  /** The last of consecutive, similar bubbles. It carries their time and state. */
  endsGroup: boolean;
}

type BubbleContent = Omit<Bubble, 'startsDay' | 'endsGroup'>;

const MAX_GROUP_GAP_MINUTES = 5;

function isSameGroup(older: BubbleContent, newer: BubbleContent | undefined): boolean {
  return (
    newer?.state === older.state &&
    older.state !== 'failed' &&
    isSameDay(older.at, newer.at) &&
    differenceInMinutes(newer.at, older.at) < MAX_GROUP_GAP_MINUTES
  );
}

interface BubbleSources {
  userId: string;
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  writes: QueuedWrite<OutgoingMessage>[];
  receiptSequence: number;
}

/** Lists stored and queued messages, newest first. A message that is both appears once. */
export function listBubbles({
  userId,
  messages,
  writes,
  receiptSequence,
}: BubbleSources): Bubble[] {
  const storedIds = new Set(messages.map((message) => message.id));
  const queued = writes
    .filter((write) => !storedIds.has(write.payload.id))
    .map((write): BubbleContent => ({
      ...write.payload,
      at: new Date(write.queuedAt),
      state: write.refusal ? 'failed' : 'pending',
      write,
    }));
  const stored = messages.map(({ id, text, property, ...message }): BubbleContent => {
    const ownState = message.sequence <= receiptSequence ? 'read' : 'sent';
    const state = message.senderId === userId ? ownState : 'received';
    return { id, text, property, at: new Date(message.sentAt), state };
  });

  return [...queued.reverse(), ...stored].map((bubble, index, bubbles) => {
    const older = bubbles[index + 1];
    return {
      ...bubble,
      startsDay: !older || !isSameDay(older.at, bubble.at),
      endsGroup: !isSameGroup(bubble, bubbles[index - 1]),
    };
  });
}
