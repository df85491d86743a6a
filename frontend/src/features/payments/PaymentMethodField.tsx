import type { PaymentMethod } from '@tallygrove/core/expenses/expenseEnums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../ui/Field';
import { Segments } from '../../ui/Segments';
import type { PaymentMethodState } from './usePaymentMethod';

export function PaymentMethodField({
  methods,
  method,
  onChange,
}: PaymentMethodState & { onChange: (method: PaymentMethod) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      label={t('payments.method')}
      hint={method === 'online' ? t('payments.onlineHint') : undefined}
    >
      <Segments
        label={t('payments.method')}
        options={methods.map((value) => ({ value, label: t(`shared.paymentMethods.${value}`) }))}
        value={method}
        onChange={onChange}
      />
    </Field>
  );
}
