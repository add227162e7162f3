import { useLingui } from '@lingui/react/macro';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { addAlpha, SCREEN_MARGIN, shadows, springs, useTheme } from '@/theme';
import { Icon, Text, Touchable, UnreadDot, type IconName } from '@/ui';

import type { TabDefinition } from './tabs';
import { useTabDots } from './useTabDots';

const DOCK_HEIGHT = 58;
const DOCK_PADDING = 6;
const MIN_ITEM_WIDTH = 44;
const MAX_ITEM_WIDTH = 54;
const MAX_ACTIVE_WIDTH = 118;
const MIN_SIDE_MARGIN = 12;

function useDockOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);
}

/** The distance from the bottom of the screen to the top of the dock. */
export function useDockHeight(): number {
  return useDockOffset() + DOCK_HEIGHT;
}

/** On a narrow phone, the active item gives up width so that the others keep their 44 points. */
function useItemWidths(tabCount: number) {
  const availableWidth = useWindowDimensions().width - 2 * (MIN_SIDE_MARGIN + DOCK_PADDING);
  const inactiveCount = tabCount - 1;
  const activeWidth = Math.min(MAX_ACTIVE_WIDTH, availableWidth - inactiveCount * MIN_ITEM_WIDTH);
  const inactiveWidth = Math.min(MAX_ITEM_WIDTH, (availableWidth - activeWidth) / inactiveCount);
  return { activeWidth, inactiveWidth };
}

interface DockItemProps {
  tab: TabDefinition;
  isActive: boolean;
  hasDot: boolean;
  width: number;
  onPress: () => void;
}

function DockItem({ tab, isActive, hasDot, width, onPress }: DockItemProps) {
  const { t } = useLingui();
  const label = t(tab.label);
  const widthStyle = useAnimatedStyle(() => ({
    width: withSpring(width, springs.quick),
  }));

  return (
    <Animated.View style={widthStyle}>
      <Touchable
        accessibilityRole="tab"
        accessibilityLabel={hasDot ? t`${label}, needs attention` : label}
        aria-selected={isActive}
        onPress={onPress}
        className={`h-11 flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full ${isActive ? 'bg-accent-tint' : ''}`}
      >
        <View>
          <Icon
            name={isActive ? tab.icon : (`${tab.icon}-outline` as IconName)}
            color={isActive ? 'accentText' : 'secondary'}
          />
          {hasDot && !isActive && <UnreadDot className="absolute -right-1 -top-0.5" />}
        </View>
        {isActive && (
          <Text
            variant="footnote"
            weight="semibold"
            color="accentText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {label}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

export function TabDock({
  state,
  navigation,
  tabs,
}: BottomTabBarProps & { tabs: TabDefinition[] }) {
  const { colors } = useTheme();
  const dots = useTabDots();
  const bottom = useDockOffset();
  const { activeWidth, inactiveWidth } = useItemWidths(tabs.length);

  function openTab(route: (typeof state.routes)[number]) {
    // A second press on the open tab scrolls its PagedList to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center pt-2"
      pointerEvents="box-none"
      style={{ paddingBottom: bottom }}
    >
      <LinearGradient
        colors={[addAlpha(colors.page, 0), colors.page]}
        locations={[0, 0.75]}
        pointerEvents="none"
        style={StyleSheet.absoluteFill}
      />
      <View
        role="tablist"
        testID="tab-dock"
        className="flex-row items-center rounded-full border border-border bg-surface"
        style={[shadows.floating, { height: DOCK_HEIGHT, paddingHorizontal: DOCK_PADDING }]}
      >
        {state.routes.map((route, index) => {
          const tab = tabs.find(({ name }) => name === route.name);
          if (!tab) return null;
          return (
            <DockItem
              key={route.key}
              tab={tab}
              isActive={index === state.index}
              hasDot={dots[tab.name] === true}
              width={index === state.index ? activeWidth : inactiveWidth}
              onPress={() => openTab(route)}
            />
          );
        })}
      </View>
    </View>
  );
}
