import { View } from 'react-native';

import { Card, Skeleton } from '@/ui';

export function DealCardSkeletons() {
  return (
    <View className="gap-3">
      <Skeleton className="my-1 h-5 w-28" />
      {[0, 1, 2].map((index) => (
        <Card key={index} padded={false} className="gap-4 p-3">
          <View className="flex-row gap-3">
            <Skeleton className="h-[88px] w-[88px] rounded-md" />
            <View className="flex-1 justify-center gap-2.5">
              <Skeleton className="h-5 w-24 rounded-full" />
              <Skeleton className="h-4 w-4/5" />
              <Skeleton className="h-3 w-1/2" />
            </View>
          </View>
          <Skeleton className="h-4 w-3/5" />
        </Card>
      ))}
    </View>
  );
}

function HomeRowSkeleton() {
  return (
    <Card padded={false} className="flex-row items-center gap-3 p-2.5">
      <Skeleton className="h-[88px] w-[88px] rounded-md" />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-5 w-2/5" />
        <Skeleton className="h-3 w-4/5" />
        <Skeleton className="h-3 w-3/5" />
      </View>
    </Card>
  );
}

/** A round picture beside a name and one line. */
export function AvatarRowSkeleton() {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className="h-11 w-11 rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-2/5" />
        <Skeleton className="h-3 w-3/5" />
      </View>
    </View>
  );
}

/** A status above a large time or amount. */
export function SummaryCardSkeleton() {
  return (
    <Card className="gap-3">
      <Skeleton className="h-5 w-24 rounded-full" />
      <Skeleton className="h-9 w-1/2" />
      <Skeleton className="h-4 w-2/5" />
      <Skeleton className="mt-2 h-4 w-3/4" />
    </Card>
  );
}

export function DealDetailSkeleton() {
  return (
    <View className="gap-3">
      <SummaryCardSkeleton />
      <HomeRowSkeleton />
      <Skeleton className="mt-4 h-5 w-24" />
      <Card className="gap-6">
        {[0, 1, 2].map((index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Skeleton className="h-6 w-6 rounded-full" />
            <Skeleton className="h-4 w-1/2" />
          </View>
        ))}
      </Card>
    </View>
  );
}

export function DealFormSkeleton() {
  return (
    <View className="gap-6">
      <HomeRowSkeleton />
      {[0, 1, 2].map((index) => (
        <View key={index} className="gap-2.5">
          <Skeleton className="h-4 w-1/3" />
          <Skeleton className="h-14 rounded-lg" />
        </View>
      ))}
    </View>
  );
}
