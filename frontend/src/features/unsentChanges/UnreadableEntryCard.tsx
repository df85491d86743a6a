import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { copyWithToast } from '../../components/textSharing';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { DiscardButton } from './DiscardButton';

export function UnreadableEntryCard({ id, text }: { id: string; text: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <AppText variant="strong">{t('unsentChanges.unreadableTitle')}</AppText>
      <ErrorNotice message={t('unsentChanges.unreadableReason')} />
      <Row wraps>
        <Button grows label={t('shared.copy')} onPress={() => copyWithToast(text)} />
        <DiscardButton entryId={id} title={t('unsentChanges.unreadableTitle')} />
      </Row>
    </Card>
  );
}
