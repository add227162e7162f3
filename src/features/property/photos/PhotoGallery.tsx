import { useLingui } from '@lingui/react/macro';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, ThemeScope } from '@/theme';
import { BarTextScale, IconButton, ModalWindow, Photo, Text, Touchable } from '@/ui';

import { resolvePhotoUrl } from '../photoUrl';
import { ZoomablePhoto } from '../ZoomablePhoto';
import { PhotoPager } from './PhotoPager';

const THUMBNAIL_SIZE = 56;
const THUMBNAIL_GAP = 8;

interface ThumbnailsProps {
  photos: readonly string[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

function Thumbnails({ photos, currentIndex, onSelect }: ThumbnailsProps) {
  const { t } = useLingui();
  const { width } = useWindowDimensions();
  const list = useRef<FlatList<string>>(null);

  useEffect(() => {
    const center = SCREEN_MARGIN + (currentIndex + 0.5) * (THUMBNAIL_SIZE + THUMBNAIL_GAP);
    list.current?.scrollToOffset({ offset: Math.max(center - width / 2, 0) });
  }, [currentIndex, width]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={photos}
      extraData={currentIndex}
      keyExtractor={(photo) => photo}
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_, index) => {
        const length = THUMBNAIL_SIZE + THUMBNAIL_GAP;
        return { length, offset: SCREEN_MARGIN + length * index, index };
      }}
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: SCREEN_MARGIN,
      }}
      renderItem={({ item, index }) => {
        const number = index + 1;
        return (
          <Touchable
            accessibilityLabel={t`Show photo ${number}`}
            aria-selected={index === currentIndex}
            onPress={() => onSelect(index)}
            style={{ marginHorizontal: THUMBNAIL_GAP / 2 }}
          >
            <Photo
              uri={resolvePhotoUrl(item)}
              className={`rounded-md ${index === currentIndex ? 'border-2 border-white' : 'opacity-50'}`}
              style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
            />
          </Touchable>
        );
      }}
    />
  );
}

interface PhotoGalleryProps {
  photos: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoGallery({ photos, initialIndex, onClose }: PhotoGalleryProps) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const pager = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [position, photoCount] = [currentIndex + 1, photos.length];

  function renderPhoto(photo: string, index: number) {
    const number = index + 1;
    return (
      <ZoomablePhoto
        uri={resolvePhotoUrl(photo)}
        width={width}
        height={height}
        accessibilityLabel={t`Photo ${number} of ${photoCount}`}
        onZoomChange={setIsZoomed}
      />
    );
  }

  return (
    <ModalWindow onClose={onClose} animationType="fade">
      <ThemeScope scheme="dark">
        <StatusBar style="light" />
        <View className="flex-1 bg-black" onAccessibilityEscape={onClose}>
          <PhotoPager
            ref={pager}
            photos={photos}
            initialIndex={initialIndex}
            onIndexChange={setCurrentIndex}
            renderPhoto={renderPhoto}
            scrollEnabled={!isZoomed}
          />
          <View
            className="absolute inset-x-2 flex-row items-center justify-between"
            style={{ top: insets.top + 4, pointerEvents: 'box-none' }}
          >
            <IconButton icon="close" variant="overlay" label={t`Close photos`} onPress={onClose} />
            <View className="mr-2 rounded-full bg-black/55 px-3 py-1.5">
              <BarTextScale>
                <Text variant="subhead" weight="medium" color="white" aria-live="polite">
                  {t`${position} of ${photoCount}`}
                </Text>
              </BarTextScale>
            </View>
          </View>
          {photoCount > 1 && !isZoomed && (
            <View className="absolute inset-x-0" style={{ bottom: insets.bottom + SCREEN_MARGIN }}>
              <Thumbnails
                photos={photos}
                currentIndex={currentIndex}
                onSelect={(index) => pager.current?.scrollToIndex({ index, animated: false })}
              />
            </View>
          )}
        </View>
      </ThemeScope>
    </ModalWindow>
  );
}
