import type { ReactNode } from 'react';

import { ErrorState, LoadingState, type QueryState } from './QueryView';
import { Screen, ScrollBody } from './Screen';

interface PlaceholderScreenProps {
  title?: string;
  query: Omit<QueryState<unknown>, 'data'>;
  skeleton?: ReactNode;
}

/** Stands in for a screen whose data has not arrived: its skeleton, or the error with a retry. */
export function PlaceholderScreen({ title, query, skeleton }: PlaceholderScreenProps) {
  return (
    <Screen title={title}>
      <ScrollBody>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <LoadingState skeleton={skeleton} />
        )}
      </ScrollBody>
    </Screen>
  );
}
