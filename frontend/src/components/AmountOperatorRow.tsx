import {
  AMOUNT_OPERATORS,
  hasOperator,
  removeTrailingOperator,
} from '@tallygrove/core/money/amountOperators';
import Divide from 'lucide-react-native/icons/divide';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseAmountInput } from '../i18n/amountInput';
import { useFormatters } from '../i18n/useFormatters';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

const OPERATOR_ICONS = { plus: Plus, minus: Minus, multiply: X, divide: Divide };
const KEY_SIZE = 36;
const KEY_INSET = (TOUCH_TARGET_SIZE - KEY_SIZE) / 2;
/** A number this long is hard to check without group separators. */
const LONG_DIGIT_RUN = /\d{5}/;

interface AmountOperatorRowProps {
  text: string;
  currency: string;
  onPressOperator: (symbol: string) => void;
}

const styles = StyleSheet.create({
  row: { rowGap: 0, marginBottom: -KEY_INSET },
  keys: { gap: 0, marginLeft: -KEY_INSET },
  key: { padding: KEY_INSET, borderRadius: RADII.pill },
  result: { paddingVertical: SPACING.xs, fontVariant: ['tabular-nums'] },
});

/** The operators that a phone's decimal pad lacks, and the result of the typed expression. */
export function AmountOperatorRow({
  text,
  currency,
  onPressOperator,
}: AmountOperatorRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const expression = removeTrailingOperator(text);
  const result = parseAmountInput(expression, currency);

  return (
    <Row wraps justify="space-between" style={styles.row}>
      <Row style={styles.keys}>
        {AMOUNT_OPERATORS.map(({ name, symbol }) => (
          <Touchable
            key={name}
            aria-label={t(`expenseForm.operators.${name}`)}
            onPress={() => onPressOperator(symbol)}
            style={styles.key}
          >
            <IconCircle icon={OPERATOR_ICONS[name]} size={KEY_SIZE} />
          </Touchable>
        ))}
      </Row>
      {result.ok && (hasOperator(expression) || LONG_DIGIT_RUN.test(expression)) && (
        <AppText aria-live="polite" variant="rowTitle" color="primary" style={styles.result}>
          {t('expenseForm.result', { amount: formatMoney(result.amountMinor, currency) })}
        </AppText>
      )}
    </Row>
  );
}
