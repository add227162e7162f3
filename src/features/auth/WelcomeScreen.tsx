import { Trans, useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSession } from '@/session';
import { addAlpha, fadeDurationsMs, fixedColors } from '@/theme';
import { Button, Icon, Text, Touchable } from '@/ui';

import { useHasPendingLink } from './pendingLink';
import { useIsShortWindow } from './useIsShortWindow';

const { night } = fixedColors;

function WelcomePhoto() {
  return (
    <View className="-mb-8 min-h-48 grow">
      <Image
        source={require('@assets/brand/welcome.webp')}
        contentPosition={{ left: '34%', top: '20%' }}
        transition={fadeDurationsMs.slow}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[night, addAlpha(night, 0), addAlpha(night, 0), night]}
        locations={[0, 0.3, 0.55, 0.94]}
        style={[StyleSheet.absoluteFill, { top: -1, bottom: -1 }]}
      />
    </View>
  );
}

/** The tagline, or else why the user sees Welcome and not the screen that they expected. */
function WelcomeMessage({ variant }: { variant: 'body' | 'subhead' }) {
  const { t } = useLingui();
  const hasExpired = useSession((session) => session.hasExpired);
  const hasPendingLink = useHasPendingLink();

  if (!hasExpired && !hasPendingLink) {
    return (
      <Text variant={variant} color="white" className="mb-4 opacity-80">
        {t`See why each home matches, and take it to an offer with your agent.`}
      </Text>
    );
  }
  return (
    <View className="mb-4 flex-row items-center gap-3">
      <Icon name={hasExpired ? 'lock-closed' : 'link'} color="amber" />
      <Text variant={variant} weight="medium" color="white" className="flex-1">
        {hasExpired
          ? t`You were signed out. Sign in again to pick up where you left off.`
          : t`Sign in or create an account, and we’ll open your link.`}
      </Text>
    </View>
  );
}

function openSignUp(role: 'buyer' | 'agent') {
  router.push({ pathname: '/sign-up', params: { role } });
}

export function WelcomeScreen() {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsShortWindow();

  return (
    <ScrollView
      bounces={false}
      className="flex-1 bg-night"
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: insets.top + 16,
        paddingBottom: insets.bottom + 12,
      }}
    >
      {isFocused && <StatusBar style="light" />}
      <View className="z-10 -mb-4 flex-row items-center gap-2 px-6">
        <Image source={require('@assets/brand/mark.png')} style={{ width: 34, height: 34 }} />
        <Text variant="title2" weight="bold" color="white">
          <Trans>Dormer</Trans>
        </Text>
      </View>
      <WelcomePhoto />
      <View className="gap-2 px-6">
        <Text variant={isCompact ? 'title1' : 'display'} color="white" accessibilityRole="header">
          <Trans>
            Find the home that fits <Text color="amber">how you live.</Text>
          </Trans>
        </Text>
        <WelcomeMessage variant={isCompact ? 'subhead' : 'body'} />
        <Button
          label={t`Find a home`}
          variant="light"
          size={isCompact ? 'medium' : 'large'}
          onPress={() => openSignUp('buyer')}
        />
        <Button
          label={t`I’m a real estate agent`}
          variant="translucent"
          size={isCompact ? 'medium' : 'large'}
          onPress={() => openSignUp('agent')}
        />
        <Touchable
          accessibilityLabel={t`Sign in`}
          onPress={() => router.push('/sign-in')}
          className="min-h-12 justify-center"
        >
          <Text variant="callout" color="white" className="text-center">
            <Trans>
              Already have an account?{' '}
              <Text weight="semibold" color="amber">
                Sign in
              </Text>
            </Trans>
          </Text>
        </Touchable>
      </View>
    </ScrollView>
  );
}
