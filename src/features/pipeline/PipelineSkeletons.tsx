import { View } from 'react-native';

import { AvatarRowSkeleton } from '@/features/deals/DealSkeletons';
import { Card, Divider, Skeleton } from '@/ui';

export function ClientCardSkeletons() {
  return (
    <View className="gap-3">
      {[0, 1, 2, 3].map((index) => (
        <Card key={index} className="gap-3">
          <AvatarRowSkeleton />
          <Divider />
          <View className="flex-row justify-between py-0.5">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3.5 w-12" />
          </View>
        </Card>
      ))}
    </View>
  );
}

export function SetCardSkeleton() {
  return (
    <Card className="gap-3">
      <AvatarRowSkeleton />
      <Skeleton className="h-4 w-4/5" />
      <View className="flex-row gap-1.5">
        <Skeleton className="h-7 w-24 rounded-full" />
        <Skeleton className="h-7 w-32 rounded-full" />
      </View>
    </Card>
  );
}

export function PreferencesSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-5 w-32" />
      <Card className="gap-3">
        <Skeleton className="h-3 w-1/3" />
        <Skeleton className="h-4 w-3/5" />
      </Card>
      <Skeleton className="mt-4 h-5 w-36" />
      <SetCardSkeleton />
    </View>
  );
}

export function ActivitySkeleton() {
  return [0, 1, 2].map((index) => (
    <View key={index} className="flex-row gap-3">
      <View className="items-center">
        <Skeleton className="h-8 w-8 rounded-full" />
        <Skeleton className="my-1 w-0.5 flex-1" />
      </View>
      <View className="flex-1 gap-3.5 pb-5 pt-2">
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-[108px] rounded-lg" />
      </View>
    </View>
  ));
}
