import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { featureLabels } from '@/features/property/labels';
import { Button, Checkbox, toggleItem, useIsLargeText } from '@/ui';

import type { SetValues } from '../queries';
import { EditorSection } from './EditorSection';

const FEATURES = Object.keys(featureLabels) as Schemas['Feature'][];
const COLLAPSED_COUNT = 8;

export function MustHavesSection({ control }: { control: Control<SetValues> }) {
  const { t } = useLingui();
  const { value: mustHaves, onChange } = useController({ control, name: 'mustHaves' }).field;
  const [isExpanded, setIsExpanded] = useState(() =>
    mustHaves.some((feature) => FEATURES.indexOf(feature) >= COLLAPSED_COUNT),
  );
  const isLargeText = useIsLargeText();
  const features = isExpanded ? FEATURES : FEATURES.slice(0, COLLAPSED_COUNT);

  return (
    <EditorSection title={t`Must-haves`} subtitle={t`These count most toward a home’s score.`}>
      <View className="flex-row flex-wrap">
        {features.map((feature) => (
          <Checkbox
            key={feature}
            label={t(featureLabels[feature])}
            value={mustHaves.includes(feature)}
            onChange={() => onChange(toggleItem(mustHaves, feature))}
            className={isLargeText ? 'w-full' : 'w-1/2 pr-2'}
          />
        ))}
      </View>
      {!isExpanded && (
        <Button
          label={t`Show more must-haves`}
          variant="text"
          size="small"
          className="-my-2 -ml-3 self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </EditorSection>
  );
}
