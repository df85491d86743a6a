import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useColors } from '../../theme/ThemeContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import type { ReceiptTask } from './useReceiptTask';

interface ReceiptTaskCardProps {
  task: ReceiptTask;
  receiptUrl: string | null;
  onCancel: () => void;
}

const styles = StyleSheet.create({ card: { padding: 12 }, row: { gap: 12 } });

/** The progress or the failure of an upload or a scan. */
export function ReceiptTaskCard({ task, receiptUrl, onCancel }: ReceiptTaskCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { step, photoUri, uploadedFraction = 0, failure } = task;
  const failureTitle = step === 'scanning' ? t('receipts.notScanned') : t('receipts.notAttached');

  return (
    <Card gap="sm" style={styles.card}>
      <Row style={styles.row}>
        <ReceiptThumbnail receiptUrl={receiptUrl} photoUri={photoUri} />
        <Column grows gap="sm">
          <Row>
            {!failure && step !== 'uploading' && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )}
            <AppText variant="strong" aria-live="polite">
              {failure ? failureTitle : t(`receipts.${step}`)}
            </AppText>
          </Row>
          {!failure && step === 'uploading' && (
            <ProgressBar label={t('receipts.uploading')} fraction={uploadedFraction} />
          )}
        </Column>
        <IconButton icon={X} label={t('shared.cancel')} isFilled onPress={onCancel} />
      </Row>
      <ErrorNotice message={failure?.message} />
      {failure?.retry && (
        <Button
          variant="bordered"
          icon={RotateCw}
          label={t('shared.retry')}
          onPress={failure.retry}
        />
      )}
    </Card>
  );
}
