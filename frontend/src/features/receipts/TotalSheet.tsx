import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  formatAmountInput,
  parseAmountInput,
  validatePositiveAmount,
} from '../../i18n/amountInput';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';

interface TotalSheetProps {
  isOpen: boolean;
  totalMinor: number | null;
  currency: string;
  onClose: () => void;
  onSave: (totalMinor: number) => void;
}

export function TotalSheet({
  isOpen,
  totalMinor,
  currency,
  onClose,
  onSave,
}: TotalSheetProps): ReactNode {
  const { t } = useTranslation();
  const total = totalMinor === null ? '' : formatAmountInput(totalMinor, currency);
  const { control, handleSubmit, reset } = useForm({ defaultValues: { total } });
  useEffect(() => {
    if (isOpen) reset({ total });
  }, [isOpen, total, reset]);

  const saveTotal = handleSubmit((values) => {
    const amount = parseAmountInput(values.total, currency);
    if (amount.ok) onSave(amount.amountMinor);
  });

  return (
    <Sheet
      title={t('receipts.items.total')}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('shared.done')} onPress={saveTotal} />}
    >
      <FormTextField
        control={control}
        name="total"
        rules={{ validate: (text) => validatePositiveAmount(text, currency) }}
        label={t('receipts.items.receiptTotal')}
        hint={t('receipts.items.totalHint')}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={() => saveTotal()}
      />
    </Sheet>
  );
}
