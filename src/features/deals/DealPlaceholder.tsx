import { useLingui } from '@lingui/react/macro';
import type { ComponentProps } from 'react';

import { hasErrorStatus } from '@/api';
import { EmptyState, navigateBack, PlaceholderScreen, Screen, ScrollBody } from '@/ui';

/** The screen of a showing, an offer or their forms while it loads or cannot. */
export function DealPlaceholder(props: ComponentProps<typeof PlaceholderScreen>) {
  const { t } = useLingui();
  if (!hasErrorStatus(props.query.error, 403, 404)) return <PlaceholderScreen {...props} />;

  return (
    <Screen title={props.title}>
      <ScrollBody>
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          title={t`No longer available`}
          message={t`It was removed, or it isn’t shared with you anymore.`}
          action={{ label: t`Go back`, onPress: () => navigateBack() }}
        />
      </ScrollBody>
    </Screen>
  );
}
