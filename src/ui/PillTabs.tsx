import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { UnreadDot } from './Badge';
import type { TabsProps } from './SegmentedControl';
import { BarTextScale, Text } from './Text';
import { Touchable } from './Touchable';

/** A scrolling row of tabs that spans the screen's width and centers the selected one. */
export function PillTabs<Value extends string | number>({
  options,
  value,
  onChange,
  className = '',
}: TabsProps<Value>) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [centers, setCenters] = useState<Partial<Record<Value, number>>>({});
  const scrollOffset = Math.max(0, (centers[value] ?? 0) - windowWidth / 2);

  const scrollToSelection = useCallback(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <View role="tablist" className={className}>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToSelection}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              accessibilityRole="tab"
              accessibilityLabel={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setCenters((current) => ({
                  ...current,
                  [option.value]: layout.x + layout.width / 2,
                }))
              }
              className="py-1"
            >
              <View
                className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-4 py-1 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
              >
                <BarTextScale>
                  <Text
                    variant="subhead"
                    weight="medium"
                    color={isSelected ? 'surface' : 'primary'}
                  >
                    {option.label}
                  </Text>
                </BarTextScale>
                {option.hasDot && <UnreadDot />}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
