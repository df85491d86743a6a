import type { AmountRange } from '@tallygrove/core/search/searchFilters';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CurrencyField } from '../../components/CurrencyField';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Column, Row } from '../../ui/layout';
import {
  type AmountRangeInput,
  toAmountRange,
  toAmountRangeInput,
  validateBound,
  validateUpperBound,
} from './amountRangeInput';

/** Multiplied by the font scale, so that the fields stack when the text is large. */
const MIN_FIELD_WIDTH = 130;

interface AmountRangeFormProps {
  initialRange: AmountRange;
  onSubmit: (range: AmountRange | null) => void;
}

export function AmountRangeForm({ initialRange, onSubmit }: AmountRangeFormProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const boundStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  const { control, handleSubmit, setFocus } = useForm<AmountRangeInput>({
    defaultValues: toAmountRangeInput(initialRange),
  });
  const submitForm = handleSubmit((input) => onSubmit(toAmountRange(input)));

  return (
    <Column gap="md">
      <Row wraps align="flex-start">
        <Column style={boundStyle}>
          <FormTextField
            control={control}
            name="minText"
            rules={{ validate: validateBound }}
            label={t('search.minAmount')}
            inputMode="decimal"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('maxText')}
          />
        </Column>
        <Column style={boundStyle}>
          <FormTextField
            control={control}
            name="maxText"
            rules={{ validate: validateUpperBound }}
            label={t('search.maxAmount')}
            inputMode="decimal"
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
          />
        </Column>
      </Row>
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <CurrencyField
            label={t('shared.currency.label')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Row wraps>
        <Button
          grows
          variant="bordered"
          label={t('search.anyAmount')}
          onPress={() => onSubmit(null)}
        />
        <Button grows label={t('search.apply')} onPress={() => submitForm()} />
      </Row>
    </Column>
  );
}
