import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/theme';

import { BulletList } from './BulletList';
import { Button } from './Button';
import { NativeModal } from './NativeModal';
import { resolveConfirmation, type ConfirmationOptions } from './overlayStore';
import { BarTextScale, Text } from './Text';

function cancelConfirmation() {
  resolveConfirmation(false);
}

export function ConfirmationDialog({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  destructive,
}: ConfirmationOptions) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <NativeModal onClose={cancelConfirmation}>
      <View
        className="flex-1 items-center justify-center px-4"
        style={{
          paddingTop: insets.top + SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
      >
        <Pressable
          aria-hidden
          onPress={cancelConfirmation}
          className="absolute inset-0 bg-black/50"
        />
        <View
          role="alertdialog"
          className="w-full max-w-[342px] shrink gap-5 rounded-2xl border border-border bg-surface p-6"
        >
          <ScrollView persistentScrollbar className="grow-0" contentContainerClassName="gap-3">
            <Text variant="title2" accessibilityRole="header">
              {title}
            </Text>
            {message ? (
              <Text variant="callout" color="secondary">
                {message}
              </Text>
            ) : null}
            {details && <BulletList items={details} />}
          </ScrollView>
          <View className="gap-2">
            <BarTextScale>
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                onPress={() => resolveConfirmation(true)}
              />
              <Button
                label={cancelLabel ?? t`Cancel`}
                variant="secondary"
                onPress={cancelConfirmation}
              />
            </BarTextScale>
          </View>
        </View>
      </View>
    </NativeModal>
  );
}
