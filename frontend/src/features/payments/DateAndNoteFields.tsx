import { LIMITS } from '@tallygrove/core/limits';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateChip } from '../../components/DateChip';
import { validateText } from '../../components/validateText';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/layout';
import type { PaymentFormValues } from './paymentFormValues';

/** The last fields of a payment or settlement form. The form is read from a `FormProvider`. */
export function DateAndNoteFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<PaymentFormValues, 'date' | 'notes'>>();
  const { field: dateField } = useController({ control, name: 'date' });
  return (
    <>
      <Row>
        <DateChip value={dateField.value} onChange={dateField.onChange} />
      </Row>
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
