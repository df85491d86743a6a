import type { ReactNode } from 'react';

export function PaymentFormScreen(): ReactNode {
  return null;
}
