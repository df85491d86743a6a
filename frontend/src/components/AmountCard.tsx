import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAmountInput } from '../i18n/amountInput';
import { FONT_FAMILIES } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { BareInput } from '../ui/BareInput';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { FieldError, useFieldStyles } from '../ui/Field';
import { Row } from '../ui/layout';
import type { BaseInputProps } from '../ui/TextInputContext';
import { useSheetState } from '../ui/useSheetState';
import { CurrencySheet } from './CurrencySheet';

const MAX_FONT_SIZE = 44;
const MIN_FONT_SIZE = 20;
/** Longer text shrinks in proportion, so that the whole amount stays visible. */
const FULL_SIZE_CHARACTER_COUNT = 7;

interface AmountCardProps extends Omit<BaseInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  currency: string;
  onChangeCurrency: (currency: string) => void;
  error?: string;
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 60, fontFamily: FONT_FAMILIES.title, fontVariant: ['tabular-nums'] },
});

/** The large amount input with its currency button. Children appear below the input. */
export function AmountCard({
  label,
  currency,
  onChangeCurrency,
  error,
  children,
  ...inputProps
}: AmountCardProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const currencySheet = useSheetState();
  const [isFocused, setIsFocused] = useState(false);
  const sizeFraction = Math.min(1, FULL_SIZE_CHARACTER_COUNT / inputProps.value.length);

  return (
    <Card style={[isFocused && fieldStyles.focused, Boolean(error) && fieldStyles.invalid]}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <Row>
        <BareInput
          aria-label={label}
          inputMode="decimal"
          placeholder={formatAmountInput(0, currency)}
          maxFontSizeMultiplier={1.2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { fontSize: Math.max(MIN_FONT_SIZE, MAX_FONT_SIZE * sizeFraction) },
          ]}
        />
        <Chip
          label={currency}
          icon={ChevronDown}
          accessibilityLabel={`${t('shared.currency.label')}: ${currency}`}
          onPress={currencySheet.open}
        />
      </Row>
      <FieldError message={error} />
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
