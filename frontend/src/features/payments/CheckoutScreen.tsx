import { getPaymentTransfer } from '@tallygrove/core/repayment/transfers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useExpense } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { CheckoutStatus } from './CheckoutStatus';
import { PendingCheckout } from './PendingCheckout';

/** Also the provider's return page. It shows only the synced status, so opening it confirms nothing. */
export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const entry = useExpense(route.params.expenseId);
  const status = entry?.expense.paymentStatus;
  if (!entry || !status || status === 'recorded') return <UnavailableScreen />;

  const { view, expense } = entry;
  const { groupId, currency } = expense;
  const { fromPersonId, toPersonId } = getPaymentTransfer(expense);
  const isPayer = fromPersonId === view.me.id;
  if (status === 'pending' && isPayer) return <PendingCheckout view={view} expense={expense} />;

  const canRetry = status === 'failed' && isPayer;
  const openPaymentForm = (): void =>
    navigation.replace('PaymentForm', {
      groupId,
      fromPersonId,
      toPersonId,
      currency,
      paymentMethod: 'online',
    });
  const footer = (
    <>
      {canRetry && <Button isLarge label={t('shared.retry')} onPress={openPaymentForm} />}
      <Button
        isLarge={!canRetry}
        variant={canRetry ? 'ghost' : 'primary'}
        label={t('shared.done')}
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <CheckoutStatus view={view} expense={expense} status={status} />
    </Screen>
  );
}
