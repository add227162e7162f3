import { View } from 'react-native';

import { Text } from './Text';

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  const lastInitial = initials.length > 1 ? initials.at(-1) : '';
  return `${initials[0]}${lastInitial}`.toUpperCase();
}

const variantsBySize = { 32: 'caption', 44: 'body', 64: 'title2' } as const;

export function Avatar({ name, size = 44 }: { name: string; size?: keyof typeof variantsBySize }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent-tint"
      style={{ width: size, height: size }}
    >
      <Text
        variant={variantsBySize[size]}
        weight="semibold"
        color="accentText"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
