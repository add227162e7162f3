import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/theme';

import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { BarTextScale, Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** The height that the tab dock covers at the bottom of the screen; null outside the tabs. */
export const DockHeightContext = createContext<number | null>(null);

/** The padding that lets the end of a scrolling view clear the dock or the home indicator. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  return (use(DockHeightContext) ?? insets.bottom) + SCREEN_MARGIN;
}

/** A deep-linked screen has no history, so it is replaced by `fallback`. */
export function navigateBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** From a pushed screen, `router.navigate` would stack a second set of tabs. */
export function navigateToTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Between the back button and the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Defaults to true outside the tabs. */
  showBack?: boolean;
  backFallback?: Href;
  /** Replaces the back button's navigation. */
  onBack?: () => void;
}

export function Header({
  title,
  subtitle,
  leading,
  actions,
  showBack,
  backFallback,
  onBack = () => navigateBack(backFallback),
}: HeaderProps) {
  const { t } = useLingui();
  const isTab = use(DockHeightContext) !== null;
  const hasBack = showBack ?? !isTab;
  const isLargeText = useIsLargeText();

  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4 py-1.5">
      {hasBack && (
        <IconButton icon="chevron-back" label={t`Back`} className="-ml-3 -mr-2" onPress={onBack} />
      )}
      {leading}
      <View className="flex-1">
        {title ? (
          <Text
            variant={hasBack || isLargeText ? 'title2' : 'title1'}
            accessibilityRole="header"
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="footnote" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions && <View className="-mr-1 flex-row items-center gap-1">{actions}</View>}
    </View>
  );
}

export interface ScreenProps extends PropsWithChildren, HeaderProps {
  /** Replaces the standard header; null removes it. */
  header?: ReactNode;
}

/** The page color, the top inset, the offline banner and a header. Children fill the rest. */
export function Screen({ header, children, ...headerProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      <BarTextScale>{header === undefined ? <Header {...headerProps} /> : header}</BarTextScale>
      {children}
    </View>
  );
}

/** Scrolling content with the screen's margins and 24 points between its children. */
export function ScrollBody({ children, ...props }: ScrollViewProps) {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      {...props}
    >
      <View className="grow gap-6 px-4 pt-2">{children}</View>
    </ScrollView>
  );
}
