import { View } from 'react-native';

import { Text } from './Text';

export function BulletList({ items }: { items: readonly string[] }) {
  return (
    <View className="gap-2">
      {items.map((item) => (
        <View key={item} className="flex-row gap-2.5">
          <Text variant="callout" color="muted" aria-hidden>
            •
          </Text>
          <Text variant="callout" color="secondary" className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}
