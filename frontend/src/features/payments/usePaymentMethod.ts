import { PAYMENT_METHODS, type PaymentMethod } from '@tallygrove/core/expenses/expenseEnums';
import { useServerInfo } from '../../session/useServerInfo';
import { useIsOffline } from '../../store/hooks';

export interface PaymentMethodState {
  methods: PaymentMethod[];
  /** The selection, or cash when the selection is no longer offered. */
  method: PaymentMethod;
}

/** Offers `online` only when `allowsCheckout` is true and the server has a payment provider. */
export function usePaymentMethod(
  selectedMethod: PaymentMethod,
  allowsCheckout: boolean,
): PaymentMethodState {
  const serverInfo = useServerInfo();
  const isOffline = useIsOffline();
  // After an offline launch the server's settings are unknown, and the method must explain itself.
  const hasProvider = serverInfo?.hasOnlinePayments ?? (isOffline || selectedMethod === 'online');
  const methods = PAYMENT_METHODS.filter(
    (method) => method !== 'online' || (allowsCheckout && hasProvider),
  );
  return { methods, method: methods.includes(selectedMethod) ? selectedMethod : 'cash' };
}
