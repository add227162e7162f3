import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { springs } from '@/theme';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  uri: string;
  /** The size of the viewport. The photo is contained in it. */
  width: number;
  height: number;
  accessibilityLabel: string;
  cachePolicy?: ImageProps['cachePolicy'];
  onZoomChange?: (isZoomed: boolean) => void;
}

/** Keeps a scaled length of the photo from being dragged out of the viewport's length. */
function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(0, (photoLength - viewportLength) / 2);
  return clamp(offset, -limit, limit);
}

/** Pinch or double-tap to zoom, and drag while zoomed. */
export function ZoomablePhoto({
  uri,
  width,
  height,
  accessibilityLabel,
  cachePolicy,
  onZoomChange,
}: ZoomablePhotoProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(width / height);
  const photoWidth = Math.min(width, height * aspectRatio);
  const photoHeight = photoWidth / aspectRatio;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function reportZoom(nextIsZoomed: boolean) {
    setIsZoomed(nextIsZoomed);
    onZoomChange?.(nextIsZoomed);
  }

  /** Returns the offsets that keep the point (x, y) of the viewport still at `nextScale`. */
  function computeOffsets(nextScale: number, x: number, y: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    const [fromCenterX, fromCenterY] = [x - width / 2, y - height / 2];
    const nextX = fromCenterX + (offsetX.get() - fromCenterX) * ratio;
    const nextY = fromCenterY + (offsetY.get() - fromCenterY) * ratio;
    return {
      x: clampOffset(nextX, photoWidth * nextScale, width),
      y: clampOffset(nextY, photoHeight * nextScale, height),
    };
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange((event) => {
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const offsets = computeOffsets(nextScale, event.focalX, event.focalY);
      scale.set(nextScale);
      offsetX.set(offsets.x);
      offsetY.set(offsets.y);
    })
    .onEnd(() => scheduleOnRN(reportZoom, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, photoWidth * scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, photoHeight * scale.get(), height));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart((event) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offsets = computeOffsets(nextScale, event.x, event.y);
      scale.set(withSpring(nextScale, springs.quick));
      offsetX.set(withSpring(offsets.x, springs.quick));
      offsetY.set(withSpring(offsets.y, springs.quick));
      scheduleOnRN(reportZoom, nextScale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={{ width, height, overflow: 'hidden' }} collapsable={false}>
        <Animated.View style={zoomStyle}>
          <Image
            source={{ uri }}
            style={{ width, height }}
            contentFit="contain"
            // Downscaling to the viewport would blur the photo once it is zoomed.
            allowDownscaling={false}
            cachePolicy={cachePolicy}
            accessible
            accessibilityLabel={accessibilityLabel}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
