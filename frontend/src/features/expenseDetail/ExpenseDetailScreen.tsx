import type { ReactNode } from 'react';

export function ExpenseDetailScreen(): ReactNode {
  return null;
}
