import { useLingui } from '@lingui/react/macro';
import { useState, type PropsWithChildren } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomablePhoto } from '@/features/property/ZoomablePhoto';
import { BarTextScale, Header, ModalWindow } from '@/ui';

import { toImageUri } from './compressImage';

interface LetterViewerProps extends PropsWithChildren {
  imageData: string;
  onClose: () => void;
}

/** The whole letter, zoomable. Children go below it. */
export function LetterViewer({ imageData, onClose, children }: LetterViewerProps) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const [viewport, setViewport] = useState<LayoutRectangle>();

  return (
    <ModalWindow animationType="fade" onClose={onClose}>
      <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
        <BarTextScale>
          <Header
            title={t`Approval letter`}
            subtitle={t`Pinch or double-tap to zoom`}
            showBack
            onBack={onClose}
          />
        </BarTextScale>
        <View
          className="flex-1 bg-track"
          onLayout={(event) => setViewport(event.nativeEvent.layout)}
        >
          {viewport && (
            <View className="absolute">
              <ZoomablePhoto
                uri={toImageUri(imageData)}
                width={viewport.width}
                height={viewport.height}
                cachePolicy="none"
                accessibilityLabel={t`Photo of the approval letter`}
              />
            </View>
          )}
        </View>
        {children}
      </View>
    </ModalWindow>
  );
}
