import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Column, useIsLargeText } from '../ui/layout';
import { getBalanceColor, MoneyText } from './MoneyText';

/** Words above absolute amounts, which take the colour of their sign. */
export function LabelledAmounts({
  label,
  amounts,
}: {
  label: string;
  amounts: Money[];
}): ReactNode {
  const isLargeText = useIsLargeText();
  if (amounts.length === 0) return null;
  return (
    <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
      <AppText variant="caption" color="secondaryText" align="right">
        {label}
      </AppText>
      {amounts.map(({ currency, amountMinor }) => (
        <MoneyText
          key={currency}
          currency={currency}
          amountMinor={Math.abs(amountMinor)}
          color={getBalanceColor(amountMinor)}
          align="right"
        />
      ))}
    </Column>
  );
}

interface BalanceSummaryProps {
  /** One person's non-zero balances. Positive is owed to them. */
  balances: Money[];
  /** The labels default to those for the user. */
  owedLabel?: string;
  owingLabel?: string;
}

/** The right-hand side of a group, friend or member row: one line per currency. */
export function BalanceSummary({
  balances,
  owedLabel,
  owingLabel,
}: BalanceSummaryProps): ReactNode {
  const { t } = useTranslation();
  if (balances.length === 0)
    return (
      <AppText variant="chip" color="secondaryText">
        {t('shared.balance.settled')}
      </AppText>
    );
  return (
    <Column gap="sm" style={balances.length > 1 && { paddingVertical: SPACING.xs }}>
      <LabelledAmounts
        label={owedLabel ?? t('shared.balance.youAreOwed')}
        amounts={balances.filter(({ amountMinor }) => amountMinor > 0)}
      />
      <LabelledAmounts
        label={owingLabel ?? t('shared.balance.youOwe')}
        amounts={balances.filter(({ amountMinor }) => amountMinor < 0)}
      />
    </Column>
  );
}
