import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { addAlpha, fixedColors } from '@/theme';
import { IconCircle, Text, type IconName } from '@/ui';

interface IntroProps {
  title: string;
  message: string;
}

const PHOTO_HEIGHT_RATIO = 0.22;

export function PhotoIntro({ photo, title, message }: IntroProps & { photo: number }) {
  const { height } = useWindowDimensions();
  return (
    <View
      className="mb-2 justify-end overflow-hidden rounded-xl bg-night p-4"
      style={{ minHeight: height * PHOTO_HEIGHT_RATIO }}
    >
      <Image source={photo} contentPosition={{ top: '40%' }} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[addAlpha(fixedColors.night, 0), addAlpha(fixedColors.night, 0.94)]}
        locations={[0.2, 0.9]}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="title1" color="white" accessibilityRole="header">
        {title}
      </Text>
      <Text variant="subhead" color="white">
        {message}
      </Text>
    </View>
  );
}

export function IconIntro({ icon, title, message }: IntroProps & { icon: IconName }) {
  return (
    <View className="mb-4 gap-2">
      <IconCircle name={icon} size={56} />
      <Text variant="title1" accessibilityRole="header" className="mt-2">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
