import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '../../components/CurrencyField';
import { FieldError } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { Segments } from '../../ui/Segments';
import { TextField } from '../../ui/TextField';
import type { RateInput, RateSource } from './rateInput';

const MAX_RATE_LENGTH = 20;

interface RateFieldsProps {
  fromCurrency: string;
  rateSources: RateSource[];
  input: RateInput;
  /** The error of the visible text field. */
  error: string | undefined;
  onChange: (changes: Partial<RateInput>) => void;
}

export function RateFields({
  fromCurrency,
  rateSources,
  input,
  error,
  onChange,
}: RateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { toCurrency, rateSource, isRateInverted } = input;
  const typedPair = isRateInverted
    ? { base: toCurrency, quote: fromCurrency }
    : { base: fromCurrency, quote: toCurrency };

  return (
    <>
      <Column gap="sm">
        <CurrencyField
          label={t('conversion.to')}
          value={toCurrency}
          onChange={(currency) => onChange({ toCurrency: currency })}
        />
        {toCurrency === fromCurrency && (
          <FieldError message={t('conversion.sameCurrency', { currency: fromCurrency })} />
        )}
      </Column>
      <Segments
        label={t('conversion.rateSource')}
        options={rateSources.map((value) => ({
          value,
          label: t(`conversion.rateSources.${value}`),
        }))}
        value={rateSource}
        onChange={(value) => onChange({ rateSource: value })}
      />
      {rateSource === 'own' && (
        <TextField
          label={t('conversion.ownRate.label', typedPair)}
          value={input.rateText}
          onChangeText={(rateText) => onChange({ rateText })}
          error={error}
          inputMode="decimal"
          returnKeyType="done"
          maxLength={MAX_RATE_LENGTH}
          autoFocus
          trailing={
            <IconButton
              icon={ArrowUpDown}
              label={t('conversion.ownRate.invert')}
              onPress={() => onChange({ isRateInverted: !isRateInverted })}
            />
          }
        />
      )}
      {rateSource === 'charged' && (
        <TextField
          label={t('conversion.charged.label', { currency: toCurrency })}
          hint={t('conversion.charged.hint')}
          value={input.chargedText}
          onChangeText={(chargedText) => onChange({ chargedText })}
          error={error}
          inputMode="decimal"
          returnKeyType="done"
          autoFocus
        />
      )}
    </>
  );
}
