import { appendOperator } from '@tallygrove/core/money/amountOperators';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { formatAmountInput } from '../i18n/amountInput';
import { FONT_FAMILIES, TEXT_STYLES } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { BareInput } from '../ui/BareInput';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { FieldError, useFieldStyles } from '../ui/Field';
import { Row } from '../ui/layout';
import { useSheetState } from '../ui/useSheetState';
import { AmountOperatorRow } from './AmountOperatorRow';
import { AmountResult } from './AmountResult';
import { type CurrencySelection, CurrencySheet } from './CurrencySheet';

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
  /** Without it the currency is fixed. */
  onChangeCurrency?: (currency: string) => void;
  error?: string;
}

const styles = StyleSheet.create({
  // As tall as the result, so that the input stays in place when one appears.
  header: { minHeight: TEXT_STYLES.rowTitle.lineHeight, rowGap: 0 },
  input: { flex: 1, minHeight: 60, fontFamily: FONT_FAMILIES.title, fontVariant: ['tabular-nums'] },
});

/** Long text shrinks, so that the whole amount stays visible. */
function getFontSize(text: string, inputWidth: number): number {
  const fittingSize = Math.floor(inputWidth / (Math.max(1, text.length) * DIGIT_WIDTH_FRACTION));
  return Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, fittingSize));
}

function CurrencyChip({ value, onSelect }: CurrencySelection): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  return (
    <>
      <Chip
        label={value}
        trailingIcon={ChevronDown}
        accessibilityLabel={`${t('shared.currency.label')}: ${value}`}
        onPress={sheet.open}
      />
      <CurrencySheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={value}
        onSelect={onSelect}
      />
    </>
  );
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
  const fieldStyles = useFieldStyles();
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
      <Row wraps justify="space-between" style={styles.header}>
        <AppText aria-hidden variant="label" color="secondaryText">
          {label}
        </AppText>
        <AmountResult text={value} currency={currency} />
      </Row>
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
        {onChangeCurrency ? (
          <CurrencyChip value={currency} onSelect={onChangeCurrency} />
        ) : (
          <AppText variant="rowTitle" color="secondaryText">
            {currency}
          </AppText>
        )}
      </Row>
      <FieldError message={error} />
      <AmountOperatorRow onPressOperator={typeOperator} />
      {children}
    </Card>
  );
}
