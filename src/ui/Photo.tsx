import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { fadeDurationsMs } from '@/theme';

import { Icon } from './Icon';

interface PhotoProps extends ViewProps {
  uri: string | null | undefined;
  /** Omit it when the text beside the photo already says what it shows. */
  label?: string;
  contentFit?: ImageContentFit;
}

/** Shows a house outline until the image loads, or if it never does. Children are overlays. */
export function Photo({
  uri,
  label,
  contentFit = 'cover',
  className = '',
  children,
  ...props
}: PhotoProps) {
  return (
    <View className={`overflow-hidden bg-track ${className}`} {...props}>
      <View className="absolute inset-0 items-center justify-center opacity-50">
        <Icon name="home-outline" size={28} color="muted" />
      </View>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessible={label !== undefined}
          accessibilityLabel={label}
          contentFit={contentFit}
          transition={fadeDurationsMs.quick}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}
