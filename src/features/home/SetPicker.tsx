import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { describeArea, describeCriteria, purposeIcons } from '@/features/preferences';
import { selectSet } from '@/features/preferences/activeSet';
import { MAX_SET_COUNT, type PreferenceSet } from '@/features/preferences/queries';
import { setLimitMessage } from '@/features/preferences/queuedWrites';
import {
  Badge,
  Button,
  Icon,
  IconButton,
  IconCircle,
  Notice,
  Sheet,
  Text,
  Touchable,
  UnreadDot,
  useIsLargeText,
} from '@/ui';

import { openSetEditor } from './setActions';

function summarizeSet(set: PreferenceSet, separator = ' · '): string {
  return [describeArea(set), describeCriteria(set).join(' · ')].filter(Boolean).join(separator);
}

interface SetOptionProps {
  set: PreferenceSet;
  isActive: boolean;
  hasNewMatches: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

function SetOption({ set, isActive, hasNewMatches, onSelect, onEdit }: SetOptionProps) {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  const { name } = set;
  const matchCount = plural(set.matchCount, { one: '# match', other: '# matches' });
  const border = isActive ? 'border-accent' : 'border-border';
  return (
    <View className={`flex-row items-center rounded-lg border pr-1 ${border}`}>
      <Touchable
        feedback="row"
        accessibilityRole="radio"
        accessibilityLabel={[name, matchCount, hasNewMatches && t`New matches`]
          .filter(Boolean)
          .join(', ')}
        aria-checked={isActive}
        onPress={onSelect}
        className="flex-1 flex-row items-center gap-3 p-3 pr-0"
      >
        {!isLargeText && (
          <IconCircle name={purposeIcons[set.purpose]} tone={isActive ? 'accent' : 'neutral'} />
        )}
        <View className="flex-1">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="footnote" color="secondary" numberOfLines={isLargeText ? undefined : 3}>
            {summarizeSet(set, '\n')}
          </Text>
          <Text variant="footnote" weight="medium" color="accentText">
            {matchCount}
          </Text>
          {hasNewMatches && (
            <Badge label={t`New matches`} tone="accent" className="mt-1 self-start" />
          )}
        </View>
      </Touchable>
      <IconButton icon="create-outline" label={t`Edit ${name}`} onPress={onEdit} />
    </View>
  );
}

interface SetPickerProps {
  sets: PreferenceSet[];
  activeSet: PreferenceSet;
  /** The sets that have new matches. */
  alertedSetIds: string[];
}

/** Home's title: the active set. Pressing it lists every set. */
export function SetPicker({ sets, activeSet, alertedSetIds }: SetPickerProps) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const [showsLimit, setShowsLimit] = useState(false);
  const navigationAfterClose = useRef<() => void>(undefined);
  const { name } = activeSet;
  const titleVariant = useIsLargeText() ? 'title3' : 'title2';
  const hasAlertInOtherSet = sets.some(
    ({ id }) => id !== activeSet.id && alertedSetIds.includes(id),
  );

  function closeSheet(navigate?: () => void): void {
    navigationAfterClose.current = navigate;
    setIsOpen(false);
    setShowsLimit(false);
  }

  function startNewSet(): void {
    if (sets.length >= MAX_SET_COUNT) setShowsLimit(true);
    else closeSheet(() => router.push('/sets/new'));
  }

  return (
    <>
      <Touchable
        feedback="row"
        accessibilityLabel={
          hasAlertInOtherSet
            ? t`${name}. Switch set. Another set has new matches`
            : t`${name}. Switch set`
        }
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-1 justify-center"
      >
        <View className="flex-row items-center gap-1">
          <Text variant={titleVariant} weight="bold" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Icon name="chevron-down" size={19} color="accentText" />
          {hasAlertInOtherSet && <UnreadDot />}
        </View>
        <Text variant="footnote" color="secondary" numberOfLines={1}>
          {summarizeSet(activeSet)}
        </Text>
      </Touchable>
      <Sheet
        visible={isOpen}
        onClose={() => closeSheet()}
        onClosed={() => navigationAfterClose.current?.()}
        title={t`Your sets`}
        subtitle={t`Each has its own preferences and matches.`}
        footer={
          <>
            {showsLimit && <Notice tone="danger" message={t(setLimitMessage)} />}
            <Button label={t`New set`} icon="add" variant="tinted" onPress={startNewSet} />
          </>
        }
      >
        {sets.map((set) => (
          <SetOption
            key={set.id}
            set={set}
            isActive={set.id === activeSet.id}
            hasNewMatches={alertedSetIds.includes(set.id)}
            onSelect={() => {
              selectSet(set.id);
              closeSheet();
            }}
            onEdit={() => closeSheet(() => openSetEditor(set.id))}
          />
        ))}
      </Sheet>
    </>
  );
}
