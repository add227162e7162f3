import { View } from 'react-native';

import { Avatar, Text, useIsLargeText } from '@/ui';

export function PersonHeader({ name, detail }: { name: string; detail: string }) {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && <Avatar name={name} />}
      <View className="flex-1">
        <Text variant="bodyStrong" accessibilityRole="header">
          {name}
        </Text>
        <Text variant="subhead" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}
