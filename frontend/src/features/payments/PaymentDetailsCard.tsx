import type { Person } from '@tallygrove/core/api/groupSchemas';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { copyWithToast } from '../../components/textSharing';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';

/** The recipient's own instructions, such as an IBAN. Renders nothing when they have none. */
export function PaymentDetailsCard({ recipient }: { recipient: Person | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!recipient?.paymentDetails) return null;
  const { name, paymentDetails } = recipient;
  return (
    <Card variant="muted">
      <Row>
        <Column grows gap="xs">
          <AppText variant="label" color="secondaryText">
            {t('payments.paymentDetails', { name })}
          </AppText>
          <AppText selectable>{paymentDetails}</AppText>
        </Column>
        <IconButton
          icon={Copy}
          color="primary"
          label={t('shared.copy')}
          onPress={() => copyWithToast(paymentDetails)}
        />
      </Row>
    </Card>
  );
}
