import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { useAgentProfileQuery } from '@/features/agent-onboarding/queries';
import { useCurrentUser } from '@/session';
import { DockHeightContext } from '@/ui';

import { findLicenseRoute } from './EntryScreen';
import { RoleGuard } from './GroupLayouts';
import { TabDock, useDockHeight } from './TabDock';
import { tabs } from './tabs';

export function TabLayout() {
  const { role } = useCurrentUser();
  const dockHeight = useDockHeight();
  const roleTabs = tabs.filter((tab) => tab.roles.includes(role));
  const licenseRoute = findLicenseRoute(useAgentProfileQuery({ enabled: role === 'agent' }).data);

  if (licenseRoute) return <Redirect href={licenseRoute} />;
  return (
    <DockHeightContext value={dockHeight}>
      <Tabs
        // Android back returns to the navigator's first route, which must be this role's first tab.
        backBehavior="firstRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabDock {...props} tabs={roleTabs} />}
        screenLayout={({ route, children }) => (
          <RoleGuard roles={tabs.find((tab) => tab.name === route.name)?.roles ?? []}>
            {children}
          </RoleGuard>
        )}
      >
        {roleTabs.map((tab) => (
          <Tabs.Screen key={tab.name} name={tab.name} />
        ))}
      </Tabs>
    </DockHeightContext>
  );
}
