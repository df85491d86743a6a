import { useNavigation } from '@react-navigation/native';
import type { Money } from '@tallygrove/core/balances/calculateBalances';
import { getNetMinor } from '@tallygrove/core/balances/personAmounts';
import { getParticipantIds } from '@tallygrove/core/expenses/expenseContent';
import { affectsBalances } from '@tallygrove/core/expenses/expenseStatus';
import { listEntryDebts } from '@tallygrove/core/repayment/directDebts';
import { getNetTransferMinor } from '@tallygrove/core/repayment/transfers';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { i18n } from '../i18n/i18n';
import { useFormatters } from '../i18n/useFormatters';
import type { GroupExpense } from '../store/selectors';
import type { ColorName } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row, SplitRow } from '../ui/layout';
import { CategoryTile } from './CategoryTile';
import { ExpenseBadges } from './ExpenseBadges';
import { getEffectKey, getExpenseCaption, getExpenseTitle } from './expenseText';
import { getBalanceColor, MoneyText } from './MoneyText';
import { getGroupTitle } from './personNames';

/** A longer amount leaves too little width for the description beside it. */
const MAX_TRAILING_AMOUNT_LENGTH = 11;

const styles = StyleSheet.create({
  card: { minHeight: 68, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  badges: { maxWidth: '100%' },
  wideEffect: { flexGrow: 1, maxWidth: '100%' },
});

/** What an entry means for the user, such as "you lent" and an amount. */
interface ExpenseEffect {
  label?: string;
  amount?: Money & { color: ColorName };
}

/** Returns what the entry makes `friendPersonId`, or else everyone, owe the user. */
function getOwedToUserMinor({ view, expense }: GroupExpense, friendPersonId?: string): number {
  if (!friendPersonId) return getNetMinor(expense, view.me.id);
  const parties = { fromPersonId: friendPersonId, toPersonId: view.me.id };
  return getNetTransferMinor(listEntryDebts(expense), parties);
}

function getExpenseEffect({ view, expense }: GroupExpense, friendPersonId?: string): ExpenseEffect {
  const { currency, amountMinor } = expense;
  if (expense.kind === 'payment') {
    const color = affectsBalances(expense) ? 'text' : 'secondaryText';
    return { amount: { currency, amountMinor, color } };
  }

  const netMinor = getOwedToUserMinor({ view, expense }, friendPersonId);
  if (netMinor === 0) {
    const isInvolved = getParticipantIds(expense).has(view.me.id);
    return { label: i18n.t(`shared.expenseRow.${isInvolved ? 'noBalance' : 'notInvolved'}`) };
  }
  return {
    label: i18n.t(`shared.expenseRow.${getEffectKey(expense, netMinor)}`),
    amount: { currency, amountMinor: Math.abs(netMinor), color: getBalanceColor(netMinor) },
  };
}

/** Puts the effect at the right of `children`, or below them when its amount is long. */
function EffectLayout({
  label,
  amount,
  badges,
  children,
}: PropsWithChildren<ExpenseEffect & { badges: ReactNode }>): ReactNode {
  const { formatMoney } = useFormatters();
  const amountLength = amount ? formatMoney(amount.amountMinor, amount.currency).length : 0;
  const effect = (
    <>
      {label && (
        <AppText variant="caption" color="secondaryText" align="right">
          {label}
        </AppText>
      )}
      {amount && <MoneyText {...amount} />}
    </>
  );

  if (amountLength <= MAX_TRAILING_AMOUNT_LENGTH)
    return (
      <SplitRow trailing={effect}>
        {children}
        {badges}
      </SplitRow>
    );
  return (
    <>
      {children}
      <Row wraps gap="xs">
        {badges}
        <Row wraps gap="xs" align="baseline" justify="flex-end" style={styles.wideEffect}>
          {effect}
        </Row>
      </Row>
    </>
  );
}

export interface ExpenseRowProps extends GroupExpense {
  /** For a list that mixes groups. */
  showsGroup?: boolean;
  /** Limits the effect to the debt between the user and this person. */
  friendPersonId?: string;
}

/** One expense, IOU or payment with its effect on the user. A tap opens its detail. */
export const ExpenseRow = memo(function ExpenseRow({
  view,
  expense,
  showsGroup,
  friendPersonId,
}: ExpenseRowProps): ReactNode {
  const navigation = useNavigation();
  const formatters = useFormatters();

  const openDetail = (): void => navigation.navigate('ExpenseDetail', { expenseId: expense.id });
  const badges = (
    <Row wraps gap="xs" style={styles.badges}>
      {showsGroup && <Badge label={getGroupTitle(view)} />}
      <ExpenseBadges view={view} expense={expense} />
    </Row>
  );

  return (
    <Card onPress={openDetail} style={styles.card}>
      <CategoryTile categoryId={expense.categoryId} kind={expense.kind} />
      <Column grows>
        <EffectLayout {...getExpenseEffect({ view, expense }, friendPersonId)} badges={badges}>
          <AppText variant="strong" numberOfLines={2}>
            {getExpenseTitle(view, expense)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {getExpenseCaption(view, expense, formatters)}
          </AppText>
        </EffectLayout>
      </Column>
    </Card>
  );
});
