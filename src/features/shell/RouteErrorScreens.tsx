import { t } from '@lingui/core/macro';
import { router, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { EmptyState, Screen, ScrollBody } from '@/ui';

import { AppProviders } from './AppProviders';

/** With tabs beneath this screen, replacing it would stack a second set of tabs. */
function returnToStart(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace('/');
}

function createStartAction() {
  return { label: t`Back to Dormer`, onPress: returnToStart };
}

export function WrongRoleScreen() {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon="lock-closed-outline"
          title={t`This page isn’t for your account`}
          message={t`Buyers, agents and staff each have their own pages, and this link leads to someone else’s.`}
          action={createStartAction()}
        />
      </ScrollBody>
    </Screen>
  );
}

export function NotFoundScreen() {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon="compass-outline"
          title={t`We can’t find that page`}
          message={t`The link may be incomplete or out of date.`}
          action={createStartAction()}
        />
      </ScrollBody>
    </Screen>
  );
}

/** Replaces the root layout after a render error, so it mounts the providers itself. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);

  return (
    <AppProviders>
      <Screen header={null}>
        <ScrollBody>
          <EmptyState
            icon="construct-outline"
            tone="danger"
            title={t`Something went wrong`}
            message={t`Dormer couldn’t show this page. Everything you saved is safe.`}
            action={{ label: t`Try again`, onPress: () => void retry() }}
          />
        </ScrollBody>
      </Screen>
    </AppProviders>
  );
}
