import { View } from 'react-native';

import { Skeleton } from '@/ui';

export function PropertyCardSkeletons() {
  return (
    <View className="gap-4">
      {Array.from({ length: 2 }, (_, index) => (
        <View key={index} className="overflow-hidden rounded-xl bg-surface">
          <Skeleton className="aspect-[3/2] rounded-none" />
          <View className="gap-2.5 p-4">
            <Skeleton className="h-6 w-2/5" />
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="mt-1 h-9 rounded-md" />
          </View>
        </View>
      ))}
    </View>
  );
}

export function PropertyRowSkeletons({ count = 4 }: { count?: number }) {
  return (
    <View className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 rounded-lg bg-surface p-2.5">
          <Skeleton className="h-[88px] w-[88px] rounded-md" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-5 w-2/5" />
            <Skeleton className="h-3.5 w-4/5" />
            <Skeleton className="h-3.5 w-3/5" />
          </View>
        </View>
      ))}
    </View>
  );
}
