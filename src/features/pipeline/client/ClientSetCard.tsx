import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { describeArea, describeCriteria, purposeIcons } from '@/features/preferences';
import { featureIcons, featureLabels } from '@/features/property/labels';
import { Card, IconCircle, Tag, Text, useIsLargeText } from '@/ui';

export function ClientSetCard({ set }: { set: Schemas['PreferenceSetResponse'] }) {
  const { t } = useLingui();
  const { matchCount, mustHaves, lifestyle } = set;
  // Unlike the buyer's own summary, this names every ZIP code.
  const area = [describeArea({ ...set, zips: [] }), ...set.zips].filter(Boolean).join(', ');
  const criteria = describeCriteria(set);
  const isLargeText = useIsLargeText();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconCircle name={purposeIcons[set.purpose]} />}
        <View className="flex-1">
          <Text variant="bodyStrong" accessibilityRole="header">
            {set.name}
          </Text>
          <Text variant="footnote" color="secondary">
            {area} · {plural(matchCount, { one: '# match', other: '# matches' })}
          </Text>
        </View>
      </View>
      {criteria.length > 0 && (
        <Text variant="callout" weight="medium">
          {criteria.join(' · ')}
        </Text>
      )}
      {mustHaves.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {mustHaves.map((feature) => (
            <Tag key={feature} label={t(featureLabels[feature])} icon={featureIcons[feature]} />
          ))}
        </View>
      )}
      {lifestyle ? (
        <View className="border-l-2 border-accent pl-3">
          <Text variant="subhead" color="secondary">{`“${lifestyle}”`}</Text>
        </View>
      ) : null}
    </Card>
  );
}
