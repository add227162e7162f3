import { Trans, useLingui } from '@lingui/react/macro';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { addAlpha, useTheme } from '@/theme';
import { BarTextScale, Icon, Photo, Text } from '@/ui';

import { resolvePhotoUrl } from '../photoUrl';
import { PhotoGallery } from './PhotoGallery';
import { PhotoPager } from './PhotoPager';

/** How far the content's rounded top covers the photo. */
export const CONTENT_OVERLAP = 24;

const PARALLAX_RATE = 0.4;
const MAX_DOT_COUNT = 8;

interface ParallaxPhotosProps {
  photos: readonly string[];
  /** More than `photos.length` while only the card's photos are known. */
  photoCount: number;
  height: number;
  scrollOffset: SharedValue<number>;
}

function PageDots({ count, currentIndex }: { count: number; currentIndex: number }) {
  return (
    <View className="flex-row gap-1">
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 rounded-full ${index === currentIndex ? 'w-4 bg-white' : 'w-1.5 bg-white/60'}`}
        />
      ))}
    </View>
  );
}

function MissingPhotos() {
  return (
    <View className="flex-1 items-center justify-end gap-2 bg-night pb-14">
      <Icon name="home-outline" size={40} color="amber" />
      <BarTextScale>
        <Text variant="subhead" weight="medium" color="white">
          <Trans>No photos for this home</Trans>
        </Text>
      </BarTextScale>
    </View>
  );
}

export function ParallaxPhotos({ photos, photoCount, height, scrollOffset }: ParallaxPhotosProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [currentIndex, setCurrentIndex] = useState(0);
  const [galleryIndex, setGalleryIndex] = useState<number>();
  const position = currentIndex + 1;
  const [shade, clear] = [addAlpha(colors.black, 0.38), addAlpha(colors.black, 0)];

  const parallaxStyle = useAnimatedStyle(() => {
    const offset = isMotionReduced ? 0 : scrollOffset.get();
    // Pulled past the top, the photo stretches to fill the gap.
    const stretch = Math.max(-offset, 0);
    const translateY = stretch > 0 ? -stretch / 2 : Math.min(offset, height) * PARALLAX_RATE;
    return { transform: [{ translateY }, { scale: 1 + stretch / height }] };
  });

  function renderPhoto(photo: string, index: number) {
    const number = index + 1;
    return (
      <Pressable
        role="button"
        accessibilityLabel={t`Open photo ${number} of ${photoCount}`}
        onPress={() => setGalleryIndex(index)}
      >
        <Photo uri={resolvePhotoUrl(photo)} style={{ width, height }} />
      </Pressable>
    );
  }

  return (
    <View style={{ height }}>
      <Animated.View style={[{ height }, parallaxStyle]}>
        {photos.length === 0 ? (
          <MissingPhotos />
        ) : (
          <PhotoPager photos={photos} onIndexChange={setCurrentIndex} renderPhoto={renderPhoto} />
        )}
        <LinearGradient
          colors={[shade, clear, clear, shade]}
          locations={[0, 0.3, 0.7, 1]}
          style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
        />
      </Animated.View>
      {photoCount > 1 && (
        <View
          aria-hidden
          className="absolute inset-x-4 items-center justify-center"
          style={{ bottom: CONTENT_OVERLAP + 12, minHeight: 24, pointerEvents: 'none' }}
        >
          {photoCount <= MAX_DOT_COUNT && (
            <PageDots count={photoCount} currentIndex={currentIndex} />
          )}
          <View className="absolute right-0 flex-row items-center gap-1 rounded-full bg-black/60 px-2.5 py-1">
            <Icon name="images-outline" size={13} color="white" />
            <BarTextScale>
              <Text variant="caption" weight="medium" color="white">
                {t`${position} / ${photoCount}`}
              </Text>
            </BarTextScale>
          </View>
        </View>
      )}
      {galleryIndex !== undefined && (
        <PhotoGallery
          photos={photos}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(undefined)}
        />
      )}
    </View>
  );
}
