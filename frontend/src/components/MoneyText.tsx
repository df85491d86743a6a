import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import type { ColorName } from '../theme/tokens';
import { AppText, type AppTextProps } from '../ui/AppText';

const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });

export function getBalanceColor(balanceMinor: number): ColorName {
  if (balanceMinor === 0) return 'secondaryText';
  return balanceMinor > 0 ? 'positive' : 'negative';
}

/** An amount in full, with tabular digits. */
export function MoneyText({
  amountMinor,
  currency,
  style,
  ...textProps
}: Money & AppTextProps): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <AppText variant="rowTitle" {...textProps} style={[styles.amount, style]}>
      {formatMoney(amountMinor, currency)}
    </AppText>
  );
}
