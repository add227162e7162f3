import { plural, t } from '@lingui/core/macro';

import { usePendingWriteCount } from '@/offline';
import { signOut } from '@/session';
import { confirmAction, GroupedList, GroupedRow } from '@/ui';

function confirmLosingWrites(writeCount: number): Promise<boolean> {
  return confirmAction({
    title: plural(writeCount, {
      one: '# change hasn’t been sent',
      other: '# changes haven’t been sent',
    }),
    message: t`Signing out now discards what you did offline. Stay signed in, and it’s sent as soon as you’re back online.`,
    confirmLabel: t`Discard and sign out`,
    cancelLabel: t`Stay signed in`,
    destructive: true,
  });
}

export function SignOutGroup() {
  const writeCount = usePendingWriteCount();

  async function requestSignOut() {
    if (writeCount === 0 || (await confirmLosingWrites(writeCount))) await signOut();
  }

  return (
    <GroupedList>
      <GroupedRow
        icon="log-out-outline"
        title={t`Sign out`}
        trailing={null}
        onPress={requestSignOut}
      />
    </GroupedList>
  );
}
