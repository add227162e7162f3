import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { NotificationBell } from '@/features/notifications';
import { usePreferenceSetsQuery } from '@/features/preferences';
import { useActiveSet } from '@/features/preferences/activeSet';
import type { PreferenceSet } from '@/features/preferences/queries';
import { PropertyCardSkeletons } from '@/features/property-card';
import { prefetchTriageLists } from '@/features/triage';
import { EmptyState, IconButton, QueryView, Screen, ScrollBody, SegmentedControl } from '@/ui';

import { AllList } from './AllList';
import { MapResults } from './MapResults';
import { MatchedList } from './MatchedList';
import { prefetchDiscoveries, prefetchSetLists, type HomeMode } from './queries';
import { openSetEditor } from './setActions';
import { SetPicker } from './SetPicker';
import { useMatchAlerts } from './useMatchAlerts';

function SetResults({ sets, set }: { sets: PreferenceSet[]; set: PreferenceSet }) {
  const { t } = useLingui();
  const [mode, setMode] = useState<HomeMode>('matched');
  const [narrowedSetId, setNarrowedSetId] = useState<string | null>(null);
  const [showsMap, setShowsMap] = useState(false);
  const { alertedSetIds, clearAlert, isOpeningAlert } = useMatchAlerts();
  if (isOpeningAlert && mode !== 'matched') setMode('matched');
  if (isOpeningAlert && showsMap) setShowsMap(false);

  // Narrowing applies to one set, so another set opens on its prefetched list.
  const isNarrowed = narrowedSetId === set.id;
  const setIsNarrowed = (narrowed: boolean) => setNarrowedSetId(narrowed ? set.id : null);

  const header = (
    <View className="gap-2 px-4 pb-1 pt-1.5">
      <View className="flex-row items-center gap-2">
        <SetPicker sets={sets} activeSet={set} alertedSetIds={alertedSetIds} />
        <IconButton
          variant="surface"
          icon="options-outline"
          label={t`Edit this set`}
          onPress={() => openSetEditor(set.id)}
        />
        <NotificationBell />
      </View>
      <View className="flex-row items-center gap-2">
        <SegmentedControl
          className="flex-1"
          value={mode}
          onChange={setMode}
          options={[
            { value: 'matched', label: t`Matched` },
            { value: 'all', label: t`All` },
          ]}
        />
        <IconButton
          variant="surface"
          icon={showsMap ? 'list' : 'map-outline'}
          label={showsMap ? t`Show list` : t`Show map`}
          onPress={() => setShowsMap(!showsMap)}
        />
      </View>
    </View>
  );

  function renderResults() {
    if (showsMap) {
      return (
        <MapResults
          set={set}
          mode={mode}
          isNarrowed={isNarrowed}
          onClearNarrowing={() => setIsNarrowed(false)}
        />
      );
    }
    if (mode === 'matched') {
      return (
        <MatchedList
          key={set.id}
          set={set}
          hasNewMatches={alertedSetIds.includes(set.id)}
          onRefresh={() => clearAlert(set.id)}
        />
      );
    }
    return (
      <AllList key={set.id} set={set} isNarrowed={isNarrowed} onNarrowedChange={setIsNarrowed} />
    );
  }

  return <Screen header={header}>{renderResults()}</Screen>;
}

export function HomeScreen() {
  const { t } = useLingui();
  const query = usePreferenceSetsQuery();
  const sets = query.data;
  const activeSet = useActiveSet(sets);

  useEffect(prefetchTriageLists, []);
  useEffect(() => sets?.forEach((set) => prefetchSetLists(set.id)), [sets]);
  useEffect(() => {
    if (!sets || !activeSet) return;
    const controller = new AbortController();
    const setIds = [activeSet, ...sets.filter((set) => set !== activeSet)].map((set) => set.id);
    void prefetchDiscoveries(setIds, controller.signal);
    return () => controller.abort();
  }, [sets, activeSet]);

  if (sets && activeSet) return <SetResults sets={sets} set={activeSet} />;
  return (
    <Screen title={t`Home`} actions={<NotificationBell />}>
      <ScrollBody>
        <QueryView query={query} skeleton={<PropertyCardSkeletons />}>
          {() => (
            <EmptyState
              icon="sparkles-outline"
              title={t`Tell us what home looks like`}
              message={t`Pick a place and describe how you live. We’ll find the homes that fit.`}
              action={{ label: t`New set`, onPress: () => router.push('/sets/new') }}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
