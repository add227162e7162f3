import { defineDeviceValue, useStoredValue } from '@/storage';

const LINK_LIFETIME_MS = 60 * 60_000;

/** The first path segments that an invitation, a shared link or an alert can name. */
const LINKED_SEGMENTS = [
  'agent-link',
  'approval-letter',
  'clients',
  'home',
  'offers',
  'properties',
  'showings',
  'threads',
];

interface PendingLink {
  path: string;
  /** Set if only this account may open the link. */
  userId?: string;
  savedAt: number;
}

/** Stored because Android may end the app while the user reads the sign-in code. */
const storedLink = defineDeviceValue<PendingLink>('pendingLink');

function isCurrent(link: PendingLink | undefined): link is PendingLink {
  return link !== undefined && Date.now() - link.savedAt < LINK_LIFETIME_MS;
}

/** Keeps `path` for after sign-in, if it names a screen that needs an account. */
export function savePendingLink(path: string, userId?: string): void {
  const [, firstSegment = ''] = path.split(/[/?]/);
  if (LINKED_SEGMENTS.includes(firstSegment)) storedLink.set({ path, userId, savedAt: Date.now() });
}

/** Removes the pending link, and returns its path if the account `userId` may open it. */
export function takePendingLink(userId: string): string | undefined {
  const link = storedLink.get();
  storedLink.remove();
  return isCurrent(link) && (link.userId ?? userId) === userId ? link.path : undefined;
}

export function useHasPendingLink(): boolean {
  return isCurrent(useStoredValue(storedLink));
}
