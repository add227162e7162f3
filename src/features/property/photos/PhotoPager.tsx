import type { ReactElement, Ref } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

interface PhotoPagerProps {
  photos: readonly string[];
  initialIndex?: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (photo: string, index: number) => ReactElement;
  scrollEnabled?: boolean;
  ref?: Ref<FlatList<string>>;
}

/** Pages through photos that are each as wide as the window. */
export function PhotoPager({
  photos,
  initialIndex,
  onIndexChange,
  renderPhoto,
  ...listProps
}: PhotoPagerProps) {
  const { width } = useWindowDimensions();

  return (
    <FlatList
      horizontal
      pagingEnabled
      data={photos}
      keyExtractor={(photo) => photo}
      renderItem={({ item, index }) => renderPhoto(item, index)}
      getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      // Android does not always report the end of a scroll's momentum.
      onScroll={({ nativeEvent }) => {
        const index = Math.round(nativeEvent.contentOffset.x / width);
        onIndexChange(Math.min(Math.max(index, 0), photos.length - 1));
      }}
      scrollEventThrottle={32}
      {...listProps}
    />
  );
}
