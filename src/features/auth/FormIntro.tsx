import { View } from 'react-native';

import { IconCircle, Text, type IconName } from '@/ui';

import { useIsShortWindow } from './useIsShortWindow';

interface IconIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Lets a long email address wrap before its "@" and not in the middle of a word. */
function addEmailBreaks(text: string): string {
  return text.replaceAll('@', '\u200B@');
}

export function IconIntro({ icon, title, message }: IconIntroProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="mb-4 gap-4">
      {!isShortWindow && <IconCircle name={icon} size={56} />}
      <View className="gap-2">
        <Text variant="title1" accessibilityRole="header">
          {title}
        </Text>
        <Text color="secondary">{addEmailBreaks(message)}</Text>
      </View>
    </View>
  );
}
