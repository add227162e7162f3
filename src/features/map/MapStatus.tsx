import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage, hasErrorCode } from '@/api';
import { shadows, useTheme } from '@/theme';
import { Button, IconCircle, Text, type IconName, type Tone } from '@/ui';

/** The number of homes at the top left of the map; a spinner while `label` is null. */
export function CountPill({ label }: { label: string | null }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  return (
    <View pointerEvents="none" className="absolute left-3 right-[68px] top-3 items-start">
      <View
        className="min-h-9 flex-row items-center gap-2 rounded-xl bg-surface px-3.5 py-1.5"
        style={shadows.thumb}
      >
        {label === null && <ActivityIndicator size="small" color={colors.accent} />}
        <Text variant="subhead" weight="semibold" aria-live="polite" className="shrink">
          {label ?? t`Finding homes…`}
        </Text>
      </View>
    </View>
  );
}

interface MapMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

export function MapMessage({ icon, title, message, tone, children }: MapMessageProps) {
  return (
    <View className="gap-3 rounded-lg bg-surface p-3.5" style={shadows.floating}>
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconCircle name={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="callout" weight="semibold">
            {title}
          </Text>
          {message ? (
            <Text variant="footnote" color="secondary">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

interface MapErrorMessageProps {
  error: unknown;
  /** Whether cached homes are on the map. */
  hasPins?: boolean;
  onRetry: () => unknown;
}

export function MapErrorMessage({ error, hasPins, onRetry }: MapErrorMessageProps) {
  const { t } = useLingui();
  if (hasErrorCode(error, 'offline')) {
    return (
      <MapMessage
        icon="cloud-offline-outline"
        tone="neutral"
        title={t`Not saved on this phone yet`}
        message={t`This will load as soon as you’re back online.`}
      />
    );
  }
  return (
    <MapMessage
      icon="alert-circle-outline"
      tone={hasPins ? 'warning' : 'danger'}
      title={hasPins ? t`Showing only some homes` : t`We couldn’t load this`}
      message={getErrorMessage(error)}
    >
      <Button label={t`Try again`} variant="tinted" size="small" onPress={() => void onRetry()} />
    </MapMessage>
  );
}
