import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/features/compare/limits';
import {
  BarTextScale,
  Button,
  Card,
  Screen,
  SegmentedControl,
  showToast,
  Text,
  toggleItem,
  useAndroidBack,
} from '@/ui';

import { TRIAGE_STATES, triageLabels, type TriageState } from './labels';
import { useTriageCount } from './queries';
import { TriageList } from './TriageList';

function SelectionBar({ propertyIds }: { propertyIds: string[] }) {
  const { t } = useLingui();
  const selectedCount = propertyIds.length;
  const isComplete = selectedCount >= MIN_COMPARED_COUNT;
  const prompt = selectedCount === 0 ? t`Choose two or three homes` : t`Choose another home`;
  return (
    <Card padded={false} className="mx-4 mb-1 mt-2 flex-row items-center gap-3 p-2 pl-4">
      <Text variant="subhead" weight="medium" aria-live="polite" className="flex-1">
        {isComplete ? t`${selectedCount} homes chosen` : prompt}
      </Text>
      <Button
        label={t`Compare`}
        size="small"
        disabled={!isComplete}
        onPress={() => router.push({ pathname: '/compare', params: { ids: propertyIds.join() } })}
      />
    </Card>
  );
}

export function TriageScreen() {
  const { t } = useLingui();
  const [chosenState, setChosenState] = useState<TriageState>();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const viewFirstCount = useTriageCount('viewFirst');
  const savedCount = useTriageCount('saved');
  const state = chosenState ?? (viewFirstCount === 0 && savedCount > 0 ? 'saved' : 'viewFirst');
  const counts = { viewFirst: viewFirstCount, saved: savedCount, dismissed: 0 };
  useAndroidBack(selectedIds ? () => setSelectedIds(null) : undefined);
  // Moving a home changes the counts, which must not switch the list.
  const keepListOpen = useCallback(() => setChosenState(state), [state]);

  function toggleProperty(propertyId: string): void {
    const propertyIds = toggleItem(selectedIds ?? [], propertyId);
    if (propertyIds.length <= MAX_COMPARED_COUNT) setSelectedIds(propertyIds);
    else showToast({ message: t`You can compare up to three homes`, tone: 'neutral' });
  }

  const canCompare = viewFirstCount + savedCount >= MIN_COMPARED_COUNT;
  const compareButton = (
    <Button
      label={selectedIds ? t`Cancel` : t`Compare`}
      accessibilityLabel={selectedIds ? t`Cancel` : t`Choose homes to compare`}
      icon={selectedIds ? undefined : 'swap-horizontal'}
      variant="text"
      size="small"
      onPress={() => setSelectedIds(selectedIds ? null : [])}
    />
  );

  return (
    <Screen title={t`Your homes`} actions={canCompare || selectedIds ? compareButton : undefined}>
      <SegmentedControl
        className="mx-4 mb-1 mt-1"
        options={TRIAGE_STATES.map((value) => ({
          value,
          label: [t(triageLabels[value]), counts[value]].filter(Boolean).join(' · '),
        }))}
        value={state}
        onChange={setChosenState}
      />
      <BarTextScale>{selectedIds && <SelectionBar propertyIds={selectedIds} />}</BarTextScale>
      <TriageList
        key={state}
        state={state}
        selection={selectedIds && { propertyIds: selectedIds, toggleProperty }}
        onOpenMenu={keepListOpen}
      />
    </Screen>
  );
}
