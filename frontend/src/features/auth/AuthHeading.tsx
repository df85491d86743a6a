import type { ReactNode } from 'react';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/layout';

export function AuthHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </Column>
  );
}
