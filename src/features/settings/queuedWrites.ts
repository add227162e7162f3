import { t } from '@lingui/core/macro';

import { api, unwrapResponse } from '@/api';
import { defineWrite } from '@/offline';
import { setCurrentUser, type User } from '@/session';

export const setMutedKinds = defineWrite({
  kind: 'settings.mutedNotificationKinds',
  send: (body: Pick<User, 'mutedNotificationKinds'>, headers) =>
    unwrapResponse(api.PATCH('/me', { body, headers })),
  onSent: (user) => setCurrentUser(user),
  describe: () => t`Changing your notifications`,
});
