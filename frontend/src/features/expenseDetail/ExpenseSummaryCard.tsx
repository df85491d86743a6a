import { getNetMinor } from '@tallygrove/core/balances/personAmounts';
import { toCalendarDate } from '@tallygrove/core/dates/calendarDate';
import { affectsBalances } from '@tallygrove/core/expenses/expenseStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTile } from '../../components/CategoryTile';
import { getExpenseSummary, getExpenseTitle } from '../../components/expenseText';
import { getBalanceColor } from '../../components/MoneyText';
import { getPersonName } from '../../components/personNames';
import { SyncBadge } from '../../components/SyncBadge';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupExpense } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { LargeMoneyText } from './LargeMoneyText';

function BalanceEffect({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const netMinor = getNetMinor(expense, view.me.id);
  if (netMinor === 0 || expense.kind === 'payment' || expense.deletedAt) return null;

  const creditKey = expense.amountMinor < 0 ? 'youGetBack' : 'youLent';
  const key = netMinor > 0 ? creditKey : 'youOwe';
  return (
    <AppText variant="strong" color={getBalanceColor(netMinor)}>
      {t(`expenseDetail.${key}`, { amount: formatMoney(Math.abs(netMinor), expense.currency) })}
    </AppText>
  );
}

export function ExpenseSummaryCard({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { kind, currency, categoryId, paymentStatus, createdBy } = expense;
  const subject =
    kind === 'expense'
      ? t(`shared.categories.${categoryId}`)
      : getExpenseSummary(view, expense, formatters);

  return (
    <Card gap="md">
      <Row gap="md">
        <CategoryTile categoryId={categoryId} kind={kind} size={52} />
        <Column grows>
          <AppText role="heading" variant="subheading">
            {getExpenseTitle(view, expense)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {[subject, formatters.formatDate(expense.date)].join(' · ')}
          </AppText>
        </Column>
      </Row>
      <Column gap="xs">
        <Row wraps>
          <LargeMoneyText
            color={affectsBalances(expense) ? 'text' : 'secondaryText'}
            amountMinor={Math.abs(expense.amountMinor)}
            currency={currency}
          />
          {expense.amountMinor < 0 && <Badge tone="positive" label={t('expenseDetail.refund')} />}
          {paymentStatus === 'pending' && (
            <Badge tone="warning" label={t('shared.paymentStatuses.pending')} />
          )}
          {paymentStatus === 'failed' && (
            <Badge tone="negative" label={t('shared.paymentStatuses.failed')} />
          )}
          <SyncBadge syncState={view.syncStates.get(expense.id)} />
        </Row>
        <BalanceEffect view={view} expense={expense} />
        <AppText variant="caption" color="secondaryText">
          {t(createdBy === view.me.id ? 'expenseDetail.addedByYou' : 'expenseDetail.addedBy', {
            name: getPersonName(view, createdBy),
            date: formatters.formatDate(toCalendarDate(new Date(expense.createdAt))),
          })}
        </AppText>
      </Column>
    </Card>
  );
}
