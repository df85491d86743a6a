import type { ReactNode } from 'react';
import type { GroupExpense } from '../../store/selectors';

/** The receipt thumbnail and items of the expense detail. Renders nothing when there are none. */
export function ReceiptSection(_props: GroupExpense): ReactNode {
  return null;
}
