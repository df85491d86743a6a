import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { IconCircle } from '../../ui/IconCircle';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { useIsReceiptGone } from './useIsReceiptGone';

interface ReceiptCardProps {
  receiptUrl: string;
  onRemove?: () => void;
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 12, paddingVertical: SPACING.xs } });

/** An uploaded receipt, which opens the viewer. */
export function ReceiptCard({ receiptUrl, onRemove }: ReceiptCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGone = useIsReceiptGone(receiptUrl);
  const openViewer = (): void => navigation.navigate('ReceiptViewer', { receiptUrl });

  return (
    <Card style={styles.card}>
      <Row>
        <Column grows>
          {isGone ? (
            <ListRow
              leading={<IconCircle icon={ImageOff} size={48} color="secondaryText" />}
              title={t('receipts.goneTitle')}
              subtitle={t('receipts.goneMessage')}
            />
          ) : (
            <ListRow
              leading={<ReceiptThumbnail receiptUrl={receiptUrl} />}
              title={t('receipts.view')}
              subtitle={t('receipts.attached')}
              onPress={openViewer}
            />
          )}
        </Column>
        {onRemove && (
          <IconButton
            icon={Trash}
            label={t('receipts.remove')}
            color="negative"
            isFilled
            onPress={onRemove}
          />
        )}
      </Row>
    </Card>
  );
}
