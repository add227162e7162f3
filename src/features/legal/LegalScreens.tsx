import { useLingui } from '@lingui/react/macro';

import { BulletList, Card, Screen, ScrollBody, Section, Text } from '@/ui';

import type { LegalDocument } from './legalDocument';
import { privacyPolicy } from './privacyPolicy';
import { termsOfUse } from './termsOfUse';

function LegalScreen({ document }: { document: LegalDocument }) {
  const { t } = useLingui();
  return (
    <Screen title={t(document.title)}>
      <ScrollBody>
        <Card>
          <Text weight="medium">{t(document.summary)}</Text>
        </Card>
        {document.sections.map(({ title, points }) => (
          <Section key={title.id} title={t(title)}>
            <BulletList items={points.map((point) => t(point))} />
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}

export function TermsScreen() {
  return <LegalScreen document={termsOfUse} />;
}

export function PrivacyScreen() {
  return <LegalScreen document={privacyPolicy} />;
}
