import type { ReceiptItem } from '@tallygrove/core/api/expenseSchemas';
import { LIMITS } from '@tallygrove/core/limits';
import { type ReactNode, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  formatAmountInput,
  parseAmountInput,
  validatePositiveAmount,
} from '../../i18n/amountInput';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';

interface ItemSheetProps {
  isOpen: boolean;
  /** Undefined for a new item. */
  item: ReceiptItem | undefined;
  currency: string;
  onClose: () => void;
  onSave: (item: ReceiptItem) => void;
  onDelete: () => void;
}

interface ItemValues {
  name: string;
  price: string;
  /** The decimal keypad has no minus sign. */
  isDiscount: boolean;
}

function toItemValues(item: ReceiptItem | undefined, currency: string): ItemValues {
  if (!item) return { name: '', price: '', isDiscount: false };
  return {
    name: item.name,
    price: formatAmountInput(Math.abs(item.amountMinor), currency),
    isDiscount: item.amountMinor < 0,
  };
}

export function ItemSheet({
  isOpen,
  item,
  currency,
  onClose,
  onSave,
  onDelete,
}: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setFocus } = useForm({
    defaultValues: toItemValues(item, currency),
  });
  const { field: discountField } = useController({ control, name: 'isDiscount' });
  useEffect(() => {
    if (isOpen) reset(toItemValues(item, currency));
  }, [isOpen, item, currency, reset]);

  const focusPrice = (): void => setFocus('price');
  const saveItem = handleSubmit(({ name, price, isDiscount }) => {
    const amount = parseAmountInput(price, currency);
    if (!amount.ok) return;
    onSave({
      name: name.trim(),
      amountMinor: isDiscount ? -amount.amountMinor : amount.amountMinor,
      personIds: item?.personIds ?? [],
    });
  });

  return (
    <Sheet
      title={item ? t('receipts.items.edit') : t('receipts.items.add')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Row wraps>
          {item && (
            <Button
              variant="destructiveGhost"
              label={t('receipts.items.delete')}
              grows
              onPress={onDelete}
            />
          )}
          <Button label={t('shared.done')} grows onPress={saveItem} />
        </Row>
      }
    >
      <Column gap="md">
        <FormTextField
          control={control}
          name="name"
          label={t('receipts.items.name')}
          maxLength={LIMITS.receiptItemNameLength}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={focusPrice}
        />
        <FormTextField
          control={control}
          name="price"
          rules={{ validate: (price) => validatePositiveAmount(price, currency) }}
          label={t('receipts.items.price')}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          onSubmitEditing={() => saveItem()}
        />
      </Column>
      <SwitchRow
        label={t('receipts.items.isDiscount')}
        value={discountField.value}
        onChange={discountField.onChange}
      />
    </Sheet>
  );
}
