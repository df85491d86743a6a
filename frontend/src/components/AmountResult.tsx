import { hasOperator, removeTrailingOperator } from '@tallygrove/core/money/amountOperators';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseAmountInput } from '../i18n/amountInput';
import { useFormatters } from '../i18n/useFormatters';
import { AppText } from '../ui/AppText';

/** A number this long is hard to check without group separators. */
const LONG_DIGIT_RUN = /\d{5}/;

const styles = StyleSheet.create({ result: { fontVariant: ['tabular-nums'] } });

/** The value of a typed expression or long number. */
export function AmountResult({ text, currency }: { text: string; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const expression = removeTrailingOperator(text);
  const result = parseAmountInput(expression, currency);
  if (!result.ok || !(hasOperator(expression) || LONG_DIGIT_RUN.test(expression))) return null;

  return (
    <AppText aria-live="polite" variant="rowTitle" color="primary" style={styles.result}>
      {t('shared.amountResult', { amount: formatMoney(result.amountMinor, currency) })}
    </AppText>
  );
}
