import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { addAlpha, fixedColors } from '@/theme';
import { FormScreen, Text } from '@/ui';

import { useIsShortWindow } from './useIsShortWindow';

interface PhotoBandProps {
  title: string;
  message: string;
}

const BAND_HEIGHT_RATIO = 0.18;

function PhotoBand({ title, message }: PhotoBandProps) {
  const { height } = useWindowDimensions();
  const { night } = fixedColors;
  return (
    <View
      className="mb-2 justify-end overflow-hidden rounded-xl bg-night p-4"
      style={{ minHeight: height * BAND_HEIGHT_RATIO }}
    >
      <Image
        source={require('@assets/brand/sign-in.webp')}
        contentPosition={{ top: '45%' }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[addAlpha(night, 0), addAlpha(night, 0.82), night]}
        locations={[0.15, 0.65, 1]}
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

/** The frame of sign-in and sign-up. A short window gets a plain title in place of the photo. */
export function PhotoFormScreen({
  title,
  message,
  children,
  ...screenProps
}: ComponentProps<typeof FormScreen> & PhotoBandProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <FormScreen title={isShortWindow ? title : undefined} {...screenProps}>
      {!isShortWindow && <PhotoBand title={title} message={message} />}
      {children}
    </FormScreen>
  );
}
