import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/layout';
import { Logo } from '../../ui/Logo';

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={{ gap: 12, marginTop: SPACING.xxl, marginBottom: SPACING.md }}>
      <Logo size={48} />
      <AppText variant="heading" color="primary">
        {t('shared.appName')}
      </AppText>
    </Row>
  );
}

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
