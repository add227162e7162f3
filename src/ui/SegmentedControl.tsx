import { useCallback, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { SCREEN_MARGIN, shadows } from '@/theme';

import { UnreadDot } from './Badge';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  hasDot?: boolean;
}

interface TabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  className = '',
}: TabsProps<Value>) {
  return (
    <View role="tablist" className={`flex-row rounded-lg bg-track px-1 ${className}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 py-1 active:opacity-70"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-md px-1 ${isSelected ? 'bg-thumb' : ''}`}
              style={isSelected && shadows.thumb}
            >
              <Text
                variant="subhead"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primary' : 'secondary'}
                maxFontSizeMultiplier={1.5}
                className="shrink text-center"
              >
                {option.label}
              </Text>
              {option.hasDot && <UnreadDot />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

/** A scrolling row of tabs that spans the screen's width and keeps the selected one in view. */
export function PillTabs<Value extends string | number>({
  options,
  value,
  onChange,
  className = '',
}: TabsProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  const scrollToSelection = useCallback(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - 4 * SCREEN_MARGIN) });
  }, [selectedOffset]);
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
                setOffsets((current) => ({ ...current, [option.value]: layout.x }))
              }
              className="py-1"
            >
              <View
                className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-4 py-1 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
              >
                <Text variant="subhead" weight="medium" color={isSelected ? 'surface' : 'primary'}>
                  {option.label}
                </Text>
                {option.hasDot && <UnreadDot />}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
