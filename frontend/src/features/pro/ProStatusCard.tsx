import type { ReactNode } from 'react';

/** The Pro card of the Account tab: status, expiry and receipt storage, or the offer. */
export function ProStatusCard(): ReactNode {
  return null;
}
