import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Icon, Text } from '@/ui';

import { listFactsWithIcons } from './propertyText';

export function PropertyFacts({ property }: { property: Schemas['PropertySummary'] }) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {listFactsWithIcons(property).map(({ icon, label }) => (
        <View key={icon} className="flex-row items-center gap-1.5">
          <Icon name={icon} size={15} color="secondary" />
          <Text variant="subhead" weight="medium">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
