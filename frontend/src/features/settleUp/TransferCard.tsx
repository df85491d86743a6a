import { useNavigation } from '@react-navigation/native';
import { getPendingMinor } from '@tallygrove/core/repayment/getPendingMinor';
import { hasParty } from '@tallygrove/core/repayment/transfers';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { type TransferProps, TransferSummary } from './TransferSummary';
import { describeTransfer } from './transferText';

const styles = StyleSheet.create({ explanationButton: { paddingHorizontal: SPACING.xs } });

export function TransferCard({ view, transfer, currency }: TransferProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { fromPersonId, toPersonId, amountMinor } = transfer;
  const params = { groupId: view.group.id, fromPersonId, toPersonId, currency };
  const pendingMinor = getPendingMinor(view.expenses, currency, transfer);
  const sentence = describeTransfer(view, transfer, formatMoney(amountMinor, currency));

  return (
    <Card gap="md">
      <TransferSummary view={view} transfer={transfer} currency={currency} />
      {pendingMinor > 0 && (
        <Notice
          tone="warning"
          icon={Clock}
          message={t('settleUp.pendingAmount', { amount: formatMoney(pendingMinor, currency) })}
        />
      )}
      <Row wraps gap="xs">
        <Button
          grows
          variant={hasParty(transfer, view.me.id) ? 'primary' : 'bordered'}
          label={t('settleUp.recordPayment')}
          accessibilityLabel={`${t('settleUp.recordPayment')}: ${sentence}`}
          onPress={() => navigation.navigate('PaymentForm', params)}
        />
        <Button
          grows
          variant="ghost"
          label={t('settleUp.why')}
          accessibilityLabel={`${t('settleUp.why')} ${sentence}`}
          onPress={() => navigation.navigate('TransferExplanation', params)}
          style={styles.explanationButton}
        />
      </Row>
    </Card>
  );
}
