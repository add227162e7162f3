import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Icon, Text } from '@/ui';

const SHARED_DATA = [
  { icon: 'person-outline', text: msg`Your name, phone number and email` },
  {
    icon: 'options-outline',
    text: msg`Your preference sets, with their notes, changes and matches`,
  },
  { icon: 'heart-outline', text: msg`The homes you open, save and dismiss` },
  { icon: 'document-text-outline', text: msg`Your showings, offers, drafts and approval letter` },
] as const;

/** What linking discloses to the agent and to the agent's CRM. */
export function SharedDataList({ title }: { title: string }) {
  const { t } = useLingui();
  return (
    <View className="gap-3">
      <Text variant="bodyStrong" accessibilityRole="header">
        {title}
      </Text>
      {SHARED_DATA.map(({ icon, text }) => (
        <View key={icon} className="flex-row gap-3">
          <Icon name={icon} size={19} color="accentText" />
          <Text variant="callout" className="flex-1">
            {t(text)}
          </Text>
        </View>
      ))}
      <Text variant="footnote" color="muted">
        {t`If they use a client management system (CRM), it receives your contact details, preference changes, showing requests and offers. It never receives your letter or messages. No other agent sees any of this.`}
      </Text>
    </View>
  );
}
