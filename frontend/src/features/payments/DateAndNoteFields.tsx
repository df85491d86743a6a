import { LIMITS } from '@tallygrove/core/limits';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/DateField';
import { validateText } from '../../components/validateText';
import { useFormatDay } from '../../i18n/useFormatDay';
import { FormTextField } from '../../ui/FormTextField';
import type { PaymentFormValues } from './paymentFormValues';

/** The last fields of a payment or settlement form. The form is read from a `FormProvider`. */
export function DateAndNoteFields(): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const { control } = useFormContext<Pick<PaymentFormValues, 'date' | 'notes'>>();
  const { field: dateField } = useController({ control, name: 'date' });
  return (
    <>
      <DateField
        label={t('shared.date')}
        value={dateField.value}
        valueText={formatDay(dateField.value)}
        onChange={dateField.onChange}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('payments.notes')}
        placeholder={t('payments.notesPlaceholder')}
        rules={{ validate: (text) => validateText(text, LIMITS.notesLength) }}
        returnKeyType="done"
      />
    </>
  );
}
