import { AMOUNT_OPERATORS } from '@tallygrove/core/money/amountOperators';
import Divide from 'lucide-react-native/icons/divide';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

const OPERATOR_ICONS = { plus: Plus, minus: Minus, multiply: X, divide: Divide };
const KEY_SIZE = 36;
const KEY_INSET = (TOUCH_TARGET_SIZE - KEY_SIZE) / 2;

const styles = StyleSheet.create({
  keys: { gap: 0, marginBottom: -KEY_INSET, marginLeft: -KEY_INSET },
  key: { padding: KEY_INSET, borderRadius: RADII.pill },
});

/** The operators that a phone's decimal pad lacks. */
export function AmountOperatorRow({
  onPressOperator,
}: {
  onPressOperator: (symbol: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.keys}>
      {AMOUNT_OPERATORS.map(({ name, symbol }) => (
        <Touchable
          key={name}
          aria-label={t(`shared.operators.${name}`)}
          onPress={() => onPressOperator(symbol)}
          style={styles.key}
        >
          <IconCircle icon={OPERATOR_ICONS[name]} size={KEY_SIZE} />
        </Touchable>
      ))}
    </Row>
  );
}
