import { useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api';
import { Icon, Text } from '@/ui';

import { listFactsWithIcons } from './propertyText';

const MIN_WIDTH_FOR_ICONS = 360;

export function PropertyFacts({ property }: { property: Schemas['PropertySummary'] }) {
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
      {listFactsWithIcons(property).map(({ icon, label }) => (
        <View key={icon} className="flex-row items-center gap-1.5">
          {showsIcons && <Icon name={icon} size={15} color="secondary" />}
          <Text variant="subhead" weight="medium">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
