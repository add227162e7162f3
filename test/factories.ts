import { randomUUID } from 'node:crypto';

import { getSystemTimeZone } from '@/lib';
import type { User } from '@/session';

const DISPLAY_NAMES = { buyer: 'Ana Rivera', agent: 'Morgan Lee', operator: 'Olive Park' };

export function createUser(overrides: Partial<User> = {}): User {
  const role = overrides.role ?? 'buyer';
  return {
    id: randomUUID(),
    role,
    displayName: DISPLAY_NAMES[role],
    phone: '+13125550142',
    phoneVerified: true,
    email: `${role}@example.com`,
    emailConfirmed: true,
    hasPassword: true,
    timeZone: getSystemTimeZone(),
    homeLat: null,
    homeLng: null,
    mutedNotificationKinds: [],
    createdAt: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}
