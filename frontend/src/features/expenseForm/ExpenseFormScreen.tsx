import type { ReactNode } from 'react';

export function ExpenseFormScreen(): ReactNode {
  return null;
}
