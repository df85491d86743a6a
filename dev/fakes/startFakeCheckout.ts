import type { PaymentProvider } from '@tallygrove/backend/payments/paymentProvider';

interface FakeCheckout {
  paymentProvider: PaymentProvider | null;
  close(): Promise<void>;
}

/** `host` is the interface to listen on; `apiUrl` receives the callbacks. */
export async function startFakeCheckout(_options: {
  host: string;
  apiUrl: string;
}): Promise<FakeCheckout> {
  return { paymentProvider: null, close: async () => {} };
}
