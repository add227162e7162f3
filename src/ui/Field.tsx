import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only, and reserves no line for a hint or error. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label, a control, and a reserved line for the hint or error so that nothing shifts. */
export function Field({
  label,
  hideLabel = false,
  hint,
  error,
  counter,
  className = '',
  children,
}: PropsWithChildren<FieldProps & { counter?: string }>) {
  const message = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className={className}>
      {!hideLabel && (
        <Text variant="subhead" weight="medium" className="mb-1.5">
          {label}
        </Text>
      )}
      {children}
      {!hideLabel || message || counter ? (
        <View className="min-h-[26px] flex-row gap-3 py-1">
          <Text variant="footnote" color={error ? 'danger' : 'muted'} className="flex-1">
            {message}
          </Text>
          {counter ? (
            <Text variant="footnote" color="muted">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

export function getInputClassName(hasError: boolean, isFocused: boolean): string {
  const restingBorder = isFocused ? 'border-accent' : 'border-border-strong';
  const border = hasError ? 'border-danger' : restingBorder;
  return `min-h-[50px] flex-row items-center gap-2 rounded-lg border bg-surface px-3.5 ${border}`;
}
