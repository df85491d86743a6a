import type { ReactNode } from 'react';

export function RecurringBillsScreen(): ReactNode {
  return null;
}
