import type { Checkout } from '@tallygrove/core/api/paymentSchemas';
import { useQuery } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import { useIsOffline } from '../../store/hooks';
import type { GroupExpense } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/confirmation';
import { Screen } from '../../ui/Screen';
import { CheckoutStatus } from './CheckoutStatus';
import { HostedCheckout } from './HostedCheckout';

/** The payer's view of a pending payment, which they can continue or cancel. */
export function PendingCheckout({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const isOffline = useIsOffline();
  const refreshControl = useSyncRefreshControl();
  const { id, groupId } = expense;
  const checkout = useQuery({
    queryKey: ['checkout', groupId, id],
    queryFn: () =>
      session.api.request<Checkout>({ url: `/payments/${id}/checkout`, params: { groupId } }),
    enabled: !isOffline,
    staleTime: Infinity,
  });

  const cancel = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('payments.checkout.cancelTitle'),
      message: t('payments.checkout.cancelMessage'),
      confirmLabel: t('payments.checkout.cancelConfirm'),
      cancelLabel: t('payments.checkout.cancelKeep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await requestAndSync(session, {
      method: 'POST',
      url: `/payments/${id}/cancel`,
      data: { groupId },
    });
  });

  function renderStatus(openCheckout: () => void): ReactNode {
    const footer = (
      <>
        <OfflineNotice message={t('payments.onlineOffline')} />
        {checkout.error && !isOffline && <ErrorNotice message={getErrorMessage(checkout.error)} />}
        <Button
          isLarge
          icon={CreditCard}
          label={t('payments.checkout.open')}
          disabled={isOffline}
          isBusy={checkout.isFetching}
          onPress={openCheckout}
        />
        <Button
          variant="destructiveGhost"
          label={t('payments.checkout.cancel')}
          disabled={isOffline}
          isBusy={cancel.isRunning}
          onPress={cancel.run}
        />
      </>
    );
    return (
      <Screen footer={footer} refreshControl={refreshControl}>
        <CheckoutStatus view={view} expense={expense} status="pending" />
      </Screen>
    );
  }

  if (!checkout.data) return renderStatus(() => void checkout.refetch());
  return <HostedCheckout checkout={checkout.data} renderStatus={renderStatus} />;
}
