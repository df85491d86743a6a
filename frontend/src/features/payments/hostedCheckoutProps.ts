import type { Checkout } from '@tallygrove/core/api/paymentSchemas';
import type { ReactNode } from 'react';

export interface HostedCheckoutProps {
  checkout: Checkout;
  /** Renders the app's own page, which shows whenever the provider's page does not. */
  renderStatus: (openCheckout: () => void) => ReactNode;
}
