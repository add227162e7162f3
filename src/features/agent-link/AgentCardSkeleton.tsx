import { View } from 'react-native';

import { Card, Skeleton } from '@/ui';

export function AgentCardSkeleton() {
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3.5">
        <Skeleton className="h-16 w-16 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-5 w-3/5" />
          <Skeleton className="h-3.5 w-4/5" />
          <Skeleton className="h-3 w-1/2" />
        </View>
      </View>
      <Skeleton className="h-12 rounded-lg" />
    </Card>
  );
}
