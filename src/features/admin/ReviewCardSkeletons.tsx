import { View } from 'react-native';

import { Card, Skeleton } from '@/ui';

export function ReviewCardSkeletons() {
  return (
    <View className="gap-3">
      {[0, 1].map((index) => (
        <Card key={index} className="gap-3.5">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-11 w-11 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-2/5" />
              <Skeleton className="h-3 w-3/5" />
            </View>
          </View>
          <Skeleton className="h-3.5 w-3/5" />
          <Skeleton className="h-3.5 w-2/5" />
          <Skeleton className="h-3.5 w-1/2" />
          <Skeleton className="mt-1 h-11 rounded-md" />
        </Card>
      ))}
    </View>
  );
}
