import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './layout';

export function SectionLabel({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="secondaryText">
      {title}
    </AppText>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="sm">
      <SectionLabel title={title} />
      {children}
    </Column>
  );
}
