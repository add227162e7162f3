import { View } from 'react-native';

import { AvatarRowSkeleton } from '@/features/deals/DealSkeletons';
import { Card, Skeleton } from '@/ui';

export function ReviewCardSkeletons() {
  return (
    <View className="gap-3">
      {[0, 1].map((index) => (
        <Card key={index} className="gap-3.5">
          <AvatarRowSkeleton />
          <Skeleton className="h-3.5 w-3/5" />
          <Skeleton className="h-3.5 w-2/5" />
          <Skeleton className="h-3.5 w-1/2" />
          <Skeleton className="mt-1 h-11 rounded-md" />
        </Card>
      ))}
    </View>
  );
}
