import type { AmountErrorCode } from '@tallygrove/core/money/parseAmount';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '../../components/AmountCard';
import { parseAmountInput, validatePositiveAmount } from '../../i18n/amountInput';
import { isEdit } from './resolveEntrySource';
import type { EntryFormState } from './useEntryForm';

/** The other errors also describe unfinished input, such as `12+`, so they wait for Save. */
const IMMEDIATE_ERROR_CODES: AmountErrorCode[] = [
  'too_many_decimals',
  'too_large',
  'ambiguous_separator',
];

interface AmountFieldProps {
  entry: EntryFormState;
  onSubmit: () => void;
}

export function AmountField({ entry, onSubmit }: AmountFieldProps): ReactNode {
  const { form, draft, source, updateDraft } = entry;
  const { t } = useTranslation();
  const { field } = useController({
    control: form.control,
    name: 'amountText',
    rules: { validate: (text, { currency }) => validatePositiveAmount(text, currency) },
  });
  const isRefund = entry.kind === 'expense' && draft.isRefund;
  const amount = parseAmountInput(field.value, draft.currency);
  const showsError =
    form.formState.isSubmitted || (!amount.ok && IMMEDIATE_ERROR_CODES.includes(amount.errorCode));

  return (
    <AmountCard
      ref={field.ref}
      label={t(isRefund ? 'expenseForm.refundAmount' : 'expenseForm.amount')}
      value={field.value}
      onChangeText={field.onChange}
      currency={draft.currency}
      onChangeCurrency={(currency) => updateDraft({ currency })}
      error={showsError ? validatePositiveAmount(field.value, draft.currency) : undefined}
      autoFocus={!isEdit(source)}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}
