import { useLingui } from '@lingui/react/macro';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, ModalWindow, Text, Touchable } from '@/ui';

interface LetterCameraProps {
  /** Receives the URI of a temporary file. */
  onCapture: (uri: string) => void;
  onError: () => void;
  onClose: () => void;
}

export function LetterCamera({ onCapture, onError, onClose }: LetterCameraProps) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto() {
    setIsReady(false);
    try {
      const photo = await camera.current!.takePictureAsync();
      onCapture(photo.uri);
    } catch {
      onError();
    }
  }

  return (
    <ModalWindow animationType="fade" onClose={onClose}>
      <StatusBar style="light" />
      <View
        className="flex-1 bg-black"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row justify-between px-2 py-1">
          <IconButton icon="close" color="white" label={t`Close camera`} onPress={onClose} />
          <IconButton
            icon={isTorchOn ? 'flash' : 'flash-off-outline'}
            color="white"
            label={isTorchOn ? t`Turn the light off` : t`Turn the light on`}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <View className="flex-1 overflow-hidden">
          <CameraView
            ref={camera}
            facing="back"
            enableTorch={isTorchOn}
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setIsReady(true)}
            onMountError={onError}
          />
          <View className="pointer-events-none m-6 flex-1 rounded-lg border-2 border-white/70" />
        </View>
        <View className="items-center gap-4 px-6 py-5">
          <Text variant="subhead" color="white" className="text-center">
            {t`Lay the letter flat and fit the whole page in the frame.`}
          </Text>
          <Touchable
            accessibilityLabel={t`Capture`}
            feedback="icon"
            disabled={!isReady}
            onPress={takePhoto}
            className="rounded-full border-4 border-white p-1"
          >
            <View className="h-14 w-14 rounded-full bg-white" />
          </Touchable>
        </View>
      </View>
    </ModalWindow>
  );
}
