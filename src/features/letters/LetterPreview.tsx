import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/ui';

import { toImageUri } from './compressImage';

interface LetterPreviewProps {
  imageData: string;
  /** A class that sets the aspect ratio. The page is cropped to it from the top. */
  aspectClassName: string;
  onPress: () => void;
}

export function LetterPreview({ imageData, aspectClassName, onPress }: LetterPreviewProps) {
  const { t } = useLingui();
  return (
    <Touchable
      accessibilityLabel={t`Open the letter`}
      feedback="card"
      onPress={onPress}
      className={`overflow-hidden rounded-lg border border-border bg-track ${aspectClassName}`}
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
