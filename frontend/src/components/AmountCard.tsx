import { appendOperator } from '@tallygrove/core/money/amountOperators';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { formatAmountInput } from '../i18n/amountInput';
import { FONT_FAMILIES } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { BareInput } from '../ui/BareInput';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { FieldError, useFieldStyles } from '../ui/Field';
import { Row } from '../ui/layout';
import { useSheetState } from '../ui/useSheetState';
import { AmountOperatorRow } from './AmountOperatorRow';
import { CurrencySheet } from './CurrencySheet';

const MAX_FONT_SIZE = 44;
const MIN_FONT_SIZE = 16;
/** The width of a tabular digit as a fraction of the font size. */
const DIGIT_WIDTH_FRACTION = 0.62;

interface AmountCardProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<Pick<TextInput, 'focus'>>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  currency: string;
  onChangeCurrency: (currency: string) => void;
  error?: string;
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 60, fontFamily: FONT_FAMILIES.title, fontVariant: ['tabular-nums'] },
});

/** Long text shrinks, so that the whole amount stays visible. */
function getFontSize(text: string, inputWidth: number): number {
  const fittingSize = Math.floor(inputWidth / (Math.max(1, text.length) * DIGIT_WIDTH_FRACTION));
  return Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, fittingSize));
}

/** The large amount input with its currency button and operators. Children appear below them. */
export function AmountCard({
  ref,
  label,
  currency,
  onChangeCurrency,
  error,
  children,
  ...inputProps
}: AmountCardProps): ReactNode {
  const { value, onChangeText } = inputProps;
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const currencySheet = useSheetState();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [inputWidth, setInputWidth] = useState(Infinity);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  function typeOperator(symbol: string): void {
    onChangeText(appendOperator(value, symbol));
    inputRef.current?.focus();
  }

  return (
    <Card style={[isFocused && fieldStyles.focused, Boolean(error) && fieldStyles.invalid]}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <Row>
        <BareInput
          ref={inputRef}
          aria-label={label}
          inputMode="decimal"
          autoComplete="off"
          placeholder={formatAmountInput(0, currency)}
          allowFontScaling={false}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onLayout={({ nativeEvent }) => setInputWidth(nativeEvent.layout.width)}
          style={[styles.input, { fontSize: getFontSize(value, inputWidth) }]}
        />
        <Chip
          label={currency}
          icon={ChevronDown}
          accessibilityLabel={`${t('shared.currency.label')}: ${currency}`}
          onPress={currencySheet.open}
        />
      </Row>
      <FieldError message={error} />
      <AmountOperatorRow text={value} currency={currency} onPressOperator={typeOperator} />
      {children}
      <CurrencySheet
        isOpen={currencySheet.isOpen}
        onClose={currencySheet.close}
        value={currency}
        onSelect={onChangeCurrency}
      />
    </Card>
  );
}
