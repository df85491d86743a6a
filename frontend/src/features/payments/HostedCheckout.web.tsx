import type { ReactNode } from 'react';
import type { HostedCheckoutProps } from './hostedCheckoutProps';

/** Opens the provider's page in a new tab. Browsers allow that only directly after a tap. */
export function HostedCheckout({ checkout, renderStatus }: HostedCheckoutProps): ReactNode {
  return renderStatus(() => window.open(checkout.checkoutUrl, '_blank', 'noopener,noreferrer'));
}
