import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState, PlaceholderScreen, Screen, ScrollBody } from '@/ui';

import { EditorSkeleton } from './editor/EditorSkeleton';
import { SetEditor } from './editor/SetEditor';
import { EMPTY_SET_VALUES } from './editor/setForm';
import { decodeArea, type AreaParams } from './openNewSet';
import { MAX_SET_COUNT, usePreferenceSetsQuery } from './queries';
import { setLimitMessage } from './queuedWrites';

function NewSetForm({ setCount }: { setCount: number }) {
  const { t } = useLingui();
  const params = useLocalSearchParams<AreaParams>();
  // Saving adds to the list, which must not replace the form while it is still on screen.
  const [initialSetCount] = useState(setCount);

  if (initialSetCount >= MAX_SET_COUNT) {
    return (
      <Screen title={t`New set`}>
        <ScrollBody>
          <EmptyState
            icon="albums-outline"
            title={t`You’ve reached the limit`}
            message={t(setLimitMessage)}
            action={{ label: t`Back to Home`, onPress: () => router.dismissTo('/home') }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  const isFirstSet = initialSetCount === 0;
  return (
    <SetEditor
      title={isFirstSet ? t`Describe your home` : t`New set`}
      initialValues={{
        ...EMPTY_SET_VALUES,
        ...decodeArea(params),
        name: isFirstSet ? t`Main home` : '',
      }}
    />
  );
}

export function NewSetScreen() {
  const { t } = useLingui();
  const query = usePreferenceSetsQuery();

  if (query.data) return <NewSetForm setCount={query.data.length} />;
  return <PlaceholderScreen title={t`New set`} query={query} skeleton={<EditorSkeleton />} />;
}
