import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ApiError, getErrorMessage, hasErrorCode } from '@/api';
import { shadows, useTheme } from '@/theme';

import { EmptyState } from './EmptyState';
import { SkeletonPulse, SkeletonRows } from './Skeleton';
import { Text } from './Text';

const SPINNER_DELAY_MS = 2000;

/** The skeleton, joined by a spinner once the wait passes two seconds. */
export function LoadingState({ skeleton = <SkeletonRows /> }: { skeleton?: ReactNode }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View>
      <SkeletonPulse>{skeleton}</SkeletonPulse>
      {isSlow && (
        <View className="absolute inset-x-0 top-16 items-center">
          <View className="rounded-full bg-surface p-3" style={shadows.floating}>
            <ActivityIndicator accessibilityLabel={t`Still loading`} color={colors.accent} />
          </View>
        </View>
      )}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useLingui();
  const action = { label: t`Try again`, onPress: () => void onRetry() };
  const requestId = error instanceof ApiError ? error.requestId : undefined;

  if (hasErrorCode(error, 'offline')) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t`Not saved on this phone yet`}
        message={t`This will load as soon as you’re back online.`}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t`We couldn’t load this`}
      message={getErrorMessage(error)}
      action={action}
    >
      {requestId ? (
        <Text variant="caption" color="muted" selectable className="mt-4 text-center">
          {t`Reference ${requestId}`}
        </Text>
      ) : null}
    </EmptyState>
  );
}

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached data included, or else its error or loading state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState skeleton={skeleton} />;
}
