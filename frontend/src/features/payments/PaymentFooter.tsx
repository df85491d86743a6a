import type { PaymentMethod } from '@tallygrove/core/expenses/expenseEnums';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import type { AsyncAction } from '../../components/useAsyncAction';
import { useIsOffline } from '../../store/hooks';
import { Button } from '../../ui/Button';

interface PaymentFooterProps {
  method: PaymentMethod;
  submit: AsyncAction<[]>;
  saveLabel?: string;
}

/** The button that saves a payment or starts its checkout, below the reason when it cannot. */
export function PaymentFooter({ method, submit, saveLabel }: PaymentFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isCheckout = method === 'online';
  return (
    <>
      <ErrorNotice message={submit.errorMessage} />
      {isCheckout && <OfflineNotice message={t('payments.onlineOffline')} />}
      <Button
        isLarge
        icon={isCheckout ? CreditCard : undefined}
        label={isCheckout ? t('payments.payOnline') : (saveLabel ?? t('payments.save'))}
        disabled={isCheckout && isOffline}
        isBusy={submit.isRunning}
        onPress={submit.run}
      />
    </>
  );
}
