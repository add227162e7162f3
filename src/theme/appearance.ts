import { colorScheme as systemOverride } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { defineDeviceValue, useStoredValue } from '@/storage';

import type { ColorScheme } from './colors';

export type Appearance = ColorScheme | 'system';

export const storedAppearance = defineDeviceValue<Appearance>('appearance');

export function useAppearance(): Appearance {
  return useStoredValue(storedAppearance) ?? 'system';
}

/** Resolves the chosen appearance, and applies it to native views such as the keyboard. */
export function useAppliedColorScheme(): ColorScheme {
  const appearance = useAppearance();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => systemOverride.set(appearance), [appearance]);
  return appearance === 'system' ? systemScheme : appearance;
}
