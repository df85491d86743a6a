import { getNetMinor } from '@tallygrove/core/balances/personAmounts';
import { toCalendarDate } from '@tallygrove/core/dates/calendarDate';
import { affectsBalances } from '@tallygrove/core/expenses/expenseStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTile } from '../../components/CategoryTile';
import { ExpenseBadges } from '../../components/ExpenseBadges';
import { getEffectKey, getExpenseSummary, getExpenseTitle } from '../../components/expenseText';
import { getBalanceColor, MoneyText } from '../../components/MoneyText';
import { getPersonName } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupExpense } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';

function BalanceEffect({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const netMinor = getNetMinor(expense, view.me.id);
  if (netMinor === 0 || expense.kind === 'payment' || expense.deletedAt) return null;

  const key = getEffectKey(expense, netMinor);
  return (
    <AppText variant="strong" color={getBalanceColor(netMinor)}>
      {t(`expenseDetail.${key}`, { amount: formatMoney(Math.abs(netMinor), expense.currency) })}
    </AppText>
  );
}

export function ExpenseSummaryCard({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { kind, currency, categoryId, createdBy } = expense;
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
          <MoneyText
            variant="title"
            color={affectsBalances(expense) ? 'text' : 'secondaryText'}
            amountMinor={Math.abs(expense.amountMinor)}
            currency={currency}
          />
          {expense.amountMinor < 0 && <Badge tone="positive" label={t('expenseDetail.refund')} />}
          <ExpenseBadges view={view} expense={expense} />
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
