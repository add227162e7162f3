import { View } from 'react-native';

import { Card, Skeleton } from '@/ui';

/** The shapes of the editor's first three sections. */
export function EditorSkeleton() {
  return (
    <View className="gap-4">
      <Card className="gap-4 rounded-xl">
        <Skeleton className="h-6 w-20" />
        <View className="flex-row gap-2">
          <Skeleton className="h-9 w-28 rounded-full" />
          <Skeleton className="h-9 w-28 rounded-full" />
        </View>
        <Skeleton className="h-4 w-2/5" />
        <Skeleton className="-mt-2 h-12 rounded-lg" />
      </Card>
      <Card className="gap-3 rounded-xl">
        <Skeleton className="h-6 w-32" />
        <Skeleton className="h-4 w-4/5" />
        <Skeleton className="h-24 rounded-lg" />
      </Card>
      <Card className="gap-4 rounded-xl">
        <Skeleton className="h-6 w-28" />
        <View className="flex-row gap-3">
          <Skeleton className="h-12 flex-1 rounded-lg" />
          <Skeleton className="h-12 flex-1 rounded-lg" />
        </View>
      </Card>
    </View>
  );
}
