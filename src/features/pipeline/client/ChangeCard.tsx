import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { describeArea, describeCriteria } from '@/features/preferences';
import { formatRelativeTime } from '@/lib';
import { Card, Text } from '@/ui';

import { listChangeLines, type ChangeLine } from './changeLog';

type Change = Schemas['PreferenceChangeResponse'];

function ChangeText({ line }: { line: ChangeLine }) {
  const { t } = useLingui();
  const { label } = line;
  if ('note' in line) {
    return (
      <Text variant="callout">
        <Text weight="medium">{line.note ? `${label}:` : label}</Text>{' '}
        <Text color="secondary">{line.note}</Text>
      </Text>
    );
  }
  const { oldText, newText } = line;
  return (
    <Text variant="callout" accessibilityLabel={t`${label} changed from ${oldText} to ${newText}`}>
      <Text weight="medium">{label}</Text> <Text color="muted">{`${oldText} →`}</Text>{' '}
      <Text weight="semibold" color="accentText">
        {newText}
      </Text>
    </Text>
  );
}

function useChangeLines({ oldValues, newValues }: Change): ChangeLine[] {
  const { t } = useLingui();
  if (!newValues) return [{ label: t`Deleted this set`, note: '' }];
  if (oldValues) return listChangeLines(oldValues, newValues);
  const summary = [describeArea(newValues), ...describeCriteria(newValues)].join(' · ');
  return [{ label: t`New set`, note: summary }];
}

export function ChangeCard({ change }: { change: Change }) {
  const lines = useChangeLines(change);
  return (
    <Card className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant="footnote" color="muted" numberOfLines={1} className="flex-1">
          {change.setName}
        </Text>
        <Text variant="footnote" color="muted">
          {formatRelativeTime(change.at)}
        </Text>
      </View>
      {lines.map((line, index) => (
        <ChangeText key={index} line={line} />
      ))}
    </Card>
  );
}
