import type { PropsWithChildren } from 'react';

import { Card, Section } from '@/ui';

interface EditorSectionProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

export function EditorSection({ title, subtitle, children }: EditorSectionProps) {
  return (
    <Card className="mb-2 rounded-xl">
      <Section title={title} subtitle={subtitle}>
        {children}
      </Section>
    </Card>
  );
}
