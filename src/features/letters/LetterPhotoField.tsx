import { useLingui } from '@lingui/react/macro';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getDevice } from '@/device';
import { useTheme } from '@/theme';
import { Button, IconCircle, Notice, Text } from '@/ui';

import { compressImage } from './compressImage';
import { LetterCamera } from './LetterCamera';
import { LetterPreview } from './LetterPreview';
import { LetterViewer } from './LetterViewer';

interface LetterPhotoFieldProps {
  imageData: string | undefined;
  onChange: (imageData: string) => void;
}

type Status =
  'idle' | 'capturing' | 'compressing' | 'viewing' | 'cameraDenied' | 'cameraFailed' | 'unreadable';

export function LetterPhotoField({ imageData, onChange }: LetterPhotoFieldProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const [status, setStatus] = useState<Status>('idle');
  const failures: Partial<Record<Status, string>> = {
    cameraFailed: t`The camera isn’t available. Try again, or choose a photo.`,
    unreadable: t`We couldn’t open that image. Try a photo or a screenshot.`,
  };
  const errorMessage = failures[status];

  async function loadPhoto(getUri: () => Promise<string | undefined>) {
    try {
      const uri = await getUri();
      setStatus('compressing');
      if (uri) onChange(await compressImage(uri));
      setStatus('idle');
    } catch {
      setStatus('unreadable');
    }
  }

  async function openCamera() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setStatus(granted ? 'capturing' : 'cameraDenied');
  }

  // The system picker runs outside the app, so it needs no permission.
  async function pickPhoto() {
    return (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri;
  }

  return (
    <View className="gap-3 pb-3">
      {imageData && status !== 'compressing' ? (
        <LetterPreview
          aspectClassName="aspect-[3/2]"
          imageData={imageData}
          onPress={() => setStatus('viewing')}
        />
      ) : (
        <View className="min-h-48 items-center justify-center gap-2 rounded-lg border border-dashed border-border-strong bg-surface p-5">
          {status === 'compressing' ? (
            <ActivityIndicator accessibilityLabel={t`Preparing your photo`} color={colors.accent} />
          ) : (
            <>
              <IconCircle name="document-text-outline" size={56} />
              <Text variant="title3" className="text-center">{t`Add your lender’s letter`}</Text>
              <Text variant="subhead" color="secondary" className="text-center">
                {t`It’s the pre-approval that says how much you can borrow. Have a PDF? Take a screenshot.`}
              </Text>
            </>
          )}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t`Take photo`}
          icon="camera-outline"
          variant="tinted"
          size="small"
          className="grow"
          onPress={openCamera}
        />
        <Button
          label={t`Choose photo`}
          icon="images-outline"
          variant="tinted"
          size="small"
          className="grow"
          onPress={() => loadPhoto(pickPhoto)}
        />
      </View>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {status === 'cameraDenied' && (
        <Notice
          tone="warning"
          title={t`Camera access is off`}
          message={t`Allow it in Settings, or choose a photo that you already have.`}
        >
          <Button
            label={t`Open Settings`}
            variant="secondary"
            size="small"
            className="mt-1 self-start"
            onPress={() => getDevice().openSettings()}
          />
        </Notice>
      )}
      {status === 'capturing' && (
        <LetterCamera
          onCapture={(uri) => loadPhoto(async () => uri)}
          onError={() => setStatus('cameraFailed')}
          onClose={() => setStatus('idle')}
        />
      )}
      {status === 'viewing' && imageData ? (
        <LetterViewer imageData={imageData} onClose={() => setStatus('idle')} />
      ) : null}
    </View>
  );
}
