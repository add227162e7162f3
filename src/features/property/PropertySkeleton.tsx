import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, IconButton, LoadingState, navigateBack, Skeleton } from '@/ui';

import { CONTENT_OVERLAP } from './photos/ParallaxPhotos';
import { usePhotoHeight } from './photos/usePhotoHeight';

const KEY_FACT_COUNT = 4;

/** The sections that a card's data does not cover. */
export function SectionsSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-6 w-2/5" />
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-3/4" />
      <Skeleton className="mt-4 h-40 w-full rounded-lg" />
    </View>
  );
}

function PropertySkeleton() {
  const photoHeight = usePhotoHeight(true);
  return (
    <>
      <Skeleton className="rounded-none" style={{ height: photoHeight }} />
      <View
        className="gap-3 rounded-t-2xl bg-page px-4 pt-5"
        style={{ marginTop: -CONTENT_OVERLAP }}
      >
        <Skeleton className="h-5 w-36 rounded-full" />
        <Skeleton className="h-9 w-1/2" />
        <Skeleton className="h-5 w-3/5" />
        <Skeleton className="-mt-1 h-4 w-2/5" />
        <Card className="mb-5 mt-1 flex-row justify-around">
          {Array.from({ length: KEY_FACT_COUNT }, (_, index) => (
            <Skeleton key={index} className="h-14 w-11" />
          ))}
        </Card>
        <SectionsSkeleton />
      </View>
    </>
  );
}

/** Shown when no cached list has the home's card, as after a link or an alert. */
export function PropertyLoadingScreen() {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-page">
      <LoadingState skeleton={<PropertySkeleton />} />
      <View className="absolute left-2" style={{ top: insets.top + 4 }}>
        <IconButton
          icon="chevron-back"
          variant="overlay"
          label={t`Back`}
          onPress={() => navigateBack()}
        />
      </View>
    </View>
  );
}
