import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, RefreshControl, View } from 'react-native';

import { SCREEN_MARGIN, useTheme } from '@/theme';

import { Button } from './Button';
import { QueryView, type QueryState } from './QueryView';
import { useBottomClearance } from './Screen';
import { Text } from './Text';

/** The part of `usePagedQuery`'s result that the list reads. */
interface PagedQuery<Item> extends QueryState<unknown> {
  items: readonly Item[];
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  isRefreshing: boolean;
  loadNextPage: () => void;
  refresh: () => void;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  /** Replaces `query.items`, for a list that is filtered or reordered on the phone. */
  items?: readonly Item[];
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Shown after the last page. */
  endMessage?: string;
  gap?: number;
  /** False for rows that span the screen's width. */
  padded?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

function PageFooter({ query, endMessage }: { query: PagedQuery<unknown>; endMessage?: string }) {
  const { t } = useLingui();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <View className="py-6">
        <ActivityIndicator accessibilityLabel={t`Loading more`} color={colors.muted} />
      </View>
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        label={t`Couldn’t load more. Try again`}
        variant="text"
        className="mt-3"
        onPress={query.loadNextPage}
      />
    );
  }
  if (query.hasNextPage || !endMessage) return null;
  return (
    <Text variant="footnote" color="muted" className="py-6 text-center">
      {endMessage}
    </Text>
  );
}

/** A list with its loading, empty, error and offline states, pull to refresh and paging. */
export function PagedList<Item>({
  query,
  items = query.items,
  empty,
  skeleton,
  endMessage,
  gap = 12,
  padded = true,
  ref,
  ...listProps
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const paddingBottom = useBottomClearance();
  const renderSeparator = useCallback(() => <View style={{ height: gap }} />, [gap]);
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current!, []);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      contentContainerStyle={{
        paddingHorizontal: padded ? SCREEN_MARGIN : 0,
        paddingTop: padded ? 8 : 0,
        paddingBottom,
      }}
      // Otherwise a row inserted at the top stays hidden above the first visible one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={renderSeparator}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <PageFooter query={query} endMessage={items.length > 0 ? endMessage : undefined} />
      }
      refreshControl={
        <RefreshControl
          refreshing={query.isRefreshing}
          onRefresh={query.refresh}
          tintColor={colors.muted}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={0.5}
      {...listProps}
    />
  );
}
