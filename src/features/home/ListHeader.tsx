import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { PropertyCardSkeletons } from '@/features/property-card';
import { BarTextScale, Skeleton, Text } from '@/ui';

interface ListHeaderProps extends PropsWithChildren {
  title: string;
  order: string;
}

/** The count and the sort order, with an optional control at the end. */
export function ListHeader({ title, order, children }: ListHeaderProps) {
  return (
    <View className="-mt-1.5 mb-0.5 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <BarTextScale>
        <Text variant="subhead" weight="semibold" aria-live="polite">
          {title}
        </Text>
        {children ?? (
          <Text variant="footnote" color="muted">
            {order}
          </Text>
        )}
      </BarTextScale>
    </View>
  );
}

/** The header and the cards of a list that is loading. */
export function ListSkeleton() {
  return (
    <>
      <Skeleton className="mb-4 mt-2 h-4 w-24" />
      <PropertyCardSkeletons />
    </>
  );
}
