import { View } from 'react-native';

import { Skeleton } from '@/ui';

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

export function PropertySkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="aspect-[3/2] w-full rounded-xl" />
      <Skeleton className="mt-2 h-9 w-1/2" />
      <Skeleton className="h-5 w-3/4" />
      <Skeleton className="mb-4 mt-2 h-24 w-full rounded-lg" />
      <SectionsSkeleton />
    </View>
  );
}
