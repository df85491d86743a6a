import { useNavigation } from '@react-navigation/native';
import { getNetMinor } from '@tallygrove/core/balances/personAmounts';
import { getParticipantIds } from '@tallygrove/core/expenses/expenseContent';
import { affectsBalances } from '@tallygrove/core/expenses/expenseStatus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import type { GroupExpense } from '../store/selectors';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row, SplitRow } from '../ui/layout';
import { LabelledAmounts } from './BalanceSummary';
import { CategoryTile } from './CategoryTile';
import { getExpenseSummary, getExpenseTitle } from './expenseText';
import { MoneyText } from './MoneyText';
import { getGroupTitle } from './personNames';
import { SyncBadge } from './SyncBadge';

const styles = StyleSheet.create({
  card: { minHeight: 68, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
});

function ExpenseEffect({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const { currency, amountMinor } = expense;
  if (expense.kind === 'payment') {
    return (
      <MoneyText
        amountMinor={amountMinor}
        currency={currency}
        color={affectsBalances(expense) ? 'text' : 'secondaryText'}
      />
    );
  }

  const netMinor = getNetMinor(expense, view.me.id);
  if (netMinor === 0) {
    const isInvolved = getParticipantIds(expense).has(view.me.id);
    return (
      <AppText variant="caption" color="secondaryText">
        {t(isInvolved ? 'shared.expenseRow.noBalance' : 'shared.expenseRow.notInvolved')}
      </AppText>
    );
  }
  const creditLabel = t(
    amountMinor < 0 ? 'shared.expenseRow.youGetBack' : 'shared.expenseRow.youLent',
  );
  return (
    <LabelledAmounts
      label={netMinor > 0 ? creditLabel : t('shared.expenseRow.youOwe')}
      amounts={[{ currency, amountMinor: netMinor }]}
    />
  );
}

export interface ExpenseRowProps extends GroupExpense {
  /** For a list that mixes groups. */
  showsGroup?: boolean;
  /** Runs before the detail screen opens, for example to close a sheet. */
  onOpen?: () => void;
}

/** One expense, IOU or payment with its effect on the user. A tap opens its detail. */
export const ExpenseRow = memo(function ExpenseRow({
  view,
  expense,
  showsGroup,
  onOpen,
}: ExpenseRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { paymentStatus } = expense;

  function openDetail(): void {
    onOpen?.();
    navigation.navigate('ExpenseDetail', { expenseId: expense.id });
  }

  return (
    <Card onPress={openDetail} style={styles.card}>
      <CategoryTile categoryId={expense.categoryId} kind={expense.kind} />
      <Column grows>
        <SplitRow trailing={<ExpenseEffect view={view} expense={expense} />}>
          <AppText variant="strong" numberOfLines={2}>
            {getExpenseTitle(view, expense)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {[
              formatters.formatDayAndMonth(expense.date),
              getExpenseSummary(view, expense, formatters),
            ].join(' · ')}
          </AppText>
          <Row wraps gap="xs">
            {showsGroup && <Badge label={getGroupTitle(view)} />}
            {paymentStatus === 'pending' && (
              <Badge tone="warning" label={t('shared.paymentStatuses.pending')} />
            )}
            {paymentStatus === 'failed' && (
              <Badge tone="negative" label={t('shared.paymentStatuses.failed')} />
            )}
            <SyncBadge syncState={view.syncStates.get(expense.id)} />
          </Row>
        </SplitRow>
      </Column>
    </Card>
  );
});
