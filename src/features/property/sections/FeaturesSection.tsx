import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Card, Icon, Section, Text, useIsLargeText } from '@/ui';

import { featureIcons, featureLabels } from '../labels';

export function FeaturesSection({ features }: { features: Schemas['Feature'][] }) {
  const { t } = useLingui();
  const columnWidth = useIsLargeText() ? 'w-full' : 'w-1/2';
  if (features.length === 0) return null;

  return (
    <Section title={t`Features`}>
      <Card className="flex-row flex-wrap gap-y-3.5">
        {features.map((feature) => (
          <View key={feature} className={`flex-row items-center gap-2.5 pr-2 ${columnWidth}`}>
            <Icon name={featureIcons[feature]} size={19} color="secondary" />
            <Text variant="subhead" className="flex-1">
              {t(featureLabels[feature])}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
