import type { ReactNode } from 'react';
import { AppText } from '../../ui/AppText';
import { Column, useIsLargeText } from '../../ui/layout';

export function AuthHeading({ title, message }: { title: string; message: string }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="sm">
      <AppText role="heading" variant={isLargeText ? 'subheading' : 'title'}>
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </Column>
  );
}
