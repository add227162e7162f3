import { Redirect } from 'expo-router';

import { useAgentProfileQuery, type AgentProfile } from '@/features/agent-onboarding/queries';
import { findPendingCode } from '@/features/auth/pendingCode';
import { usePreferenceSetsQuery } from '@/features/preferences/queries';
import { useSession } from '@/session';
import { LoadingState, Screen, ScrollBody } from '@/ui';

function getGuestRoute(): string {
  const pendingCode = findPendingCode();
  if (!pendingCode) return '/welcome';
  return pendingCode.purpose === 'signIn' ? '/verify' : '/reset-password';
}

/** The screen that holds an agent back from the tabs. An unknown profile holds nobody back. */
export function findLicenseRoute(profile: AgentProfile | null | undefined): string | undefined {
  if (profile === null) return '/agent-onboarding';
  return profile && profile.status !== 'approved' ? '/agent-status' : undefined;
}

function EntryLoadingScreen() {
  return (
    <Screen showBack={false}>
      <ScrollBody>
        <LoadingState />
      </ScrollBody>
    </Screen>
  );
}

function BuyerEntry() {
  const { data: sets, isFetching } = usePreferenceSetsQuery();
  // A cached empty list may predate a set that was made on another phone.
  if (isFetching && !sets?.length) return <EntryLoadingScreen />;
  return <Redirect href={sets?.length === 0 ? '/onboarding' : '/home'} />;
}

function AgentEntry() {
  const { data: profile, isPending } = useAgentProfileQuery();
  if (isPending) return <EntryLoadingScreen />;
  return <Redirect href={findLicenseRoute(profile) ?? '/pipeline'} />;
}

/** Sends the user to the first screen that their account's state allows. */
export function EntryScreen() {
  const user = useSession((session) => session.user);
  if (!user) return <Redirect href={getGuestRoute()} />;
  if (!user.phoneVerified) return <Redirect href="/verify" />;
  if (user.role === 'buyer') return <BuyerEntry />;
  if (user.role === 'agent') return <AgentEntry />;
  return <Redirect href="/admin" />;
}
