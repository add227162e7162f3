import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';

import { EmptyState, QueryView, Screen, ScrollBody } from '@/ui';

import { EditorSkeleton } from './editor/EditorSkeleton';
import { SetEditor } from './editor/SetEditor';
import { usePreferenceSetsQuery } from './queries';

export function EditSetScreen() {
  const { t } = useLingui();
  const { setId } = useLocalSearchParams<{ setId: string }>();
  const query = usePreferenceSetsQuery();
  const set = query.data?.find(({ id }) => id === setId);

  if (set) return <SetEditor title={t`Edit set`} initialValues={set} set={set} />;
  return (
    <Screen title={t`Edit set`}>
      <ScrollBody>
        <QueryView query={query} skeleton={<EditorSkeleton />}>
          {() => (
            <EmptyState
              icon="albums-outline"
              title={t`This set was deleted`}
              action={{ label: t`Back to Home`, onPress: () => router.dismissTo('/home') }}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
