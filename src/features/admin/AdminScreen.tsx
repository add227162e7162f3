import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';

import { appendCount } from '@/features/deals/counts';
import { useMarkNotificationsRead } from '@/features/notifications';
import { PillTabs, Screen } from '@/ui';

import { AgentsTab } from './AgentsTab';
import { ConductTab } from './ConductTab';
import { HistoryTab } from './HistoryTab';
import { ListingsTab } from './ListingsTab';
import { useQueueCountsQuery } from './queries';

const TABS = [
  { name: 'agents', label: msg`Agents`, Content: AgentsTab },
  { name: 'listings', label: msg`Listings`, Content: ListingsTab },
  { name: 'conduct', label: msg`Conduct`, Content: ConductTab },
  { name: 'history', label: msg`History`, Content: HistoryTab },
] as const;

export function AdminScreen() {
  const { t } = useLingui();
  const { tab: tabName } = useLocalSearchParams<{ tab?: string }>();
  const counts: Partial<Record<string, number>> | undefined = useQueueCountsQuery().data;
  const tab = TABS.find(({ name }) => name === tabName) ?? TABS[0];
  const totalCount = TABS.reduce((sum, { name }) => sum + (counts?.[name] ?? 0), 0);
  // An operator's notification refers to its queue by the tab's name.
  useMarkNotificationsRead('adminReview', tab.name);

  return (
    <Screen
      title={t`Admin`}
      subtitle={counts && plural(totalCount, { 0: 'All caught up', other: '# to review' })}
    >
      <PillTabs
        options={TABS.map(({ name, label }) => ({
          value: name,
          label: appendCount(t(label), counts?.[name]),
        }))}
        value={tab.name}
        onChange={(name) => router.setParams({ tab: name, agentName: undefined })}
      />
      <tab.Content />
    </Screen>
  );
}
