import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/ui';

import { toImageUri } from './compressImage';

interface LetterPreviewProps {
  imageData: string;
  onPress: () => void;
}

/** The top of the page. A press opens all of it. */
export function LetterPreview({ imageData, onPress }: LetterPreviewProps) {
  const { t } = useLingui();
  return (
    <Touchable
      accessibilityLabel={t`Open the letter`}
      feedback="card"
      onPress={onPress}
      className="aspect-[3/2] overflow-hidden rounded-lg border border-border bg-track"
    >
      <Image
        source={{ uri: toImageUri(imageData) }}
        cachePolicy="none"
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute bottom-3 right-3 rounded-full bg-black/55 p-2">
        <Icon name="expand" size={18} color="white" />
      </View>
    </Touchable>
  );
}
