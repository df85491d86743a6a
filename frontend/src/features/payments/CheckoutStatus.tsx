import { getPaymentTransfer } from '@tallygrove/core/repayment/transfers';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GroupExpense } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconCircle } from '../../ui/IconCircle';
import { Column } from '../../ui/layout';
import { TONE_COLORS } from '../../ui/tones';
import { TransferSummary } from '../settleUp/TransferSummary';

const STATUS_STYLES = {
  pending: { icon: Clock, tone: 'warning' },
  confirmed: { icon: CircleCheck, tone: 'positive' },
  failed: { icon: CircleX, tone: 'negative' },
} as const;

const styles = StyleSheet.create({ status: { paddingTop: SPACING.xl } });

export function CheckoutStatus({
  view,
  expense,
  status,
}: GroupExpense & { status: keyof typeof STATUS_STYLES }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_STYLES[status];
  const { fill, content } = TONE_COLORS[tone];
  return (
    <>
      <Column aria-live="polite" gap="sm" align="center" style={styles.status}>
        <IconCircle icon={icon} size={80} color={content} fill={fill} />
        <AppText role="heading" variant="heading" align="center">
          {t(`payments.checkout.${status}Title`)}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t(`payments.checkout.${status}Message`)}
        </AppText>
      </Column>
      <Card>
        <TransferSummary
          view={view}
          transfer={getPaymentTransfer(expense)}
          currency={expense.currency}
          amountColor="text"
        />
      </Card>
    </>
  );
}
