import type { ExpenseContent, ShareInput } from '@tallygrove/core/api/expenseSchemas';
import type { Person } from '@tallygrove/core/api/groupSchemas';
import type { ReactNode } from 'react';

export type ReceiptValue = Pick<ExpenseContent, 'receiptUrl' | 'items'>;

interface ReceiptFieldProps {
  value: ReceiptValue;
  onChange: (value: ReceiptValue) => void;
  currency: string;
  /** The form's absolute amount, or null while it is empty or invalid. */
  amountMinor: number | null;
  /** Who can be assigned items. */
  people: Person[];
  /** Called with the scanned or corrected total. */
  onChangeTotal: (totalMinor: number) => void;
  /** Called with an exact split of the total once the user has assigned the items. */
  onApplyExactSplit: (shares: ShareInput[]) => void;
  /** The form blocks Save while an upload runs. */
  onChangeUploading: (isUploading: boolean) => void;
}

/** The receipt part of the expense form: attach a photo, scan it, edit and assign its items. */
export function ReceiptField(_props: ReceiptFieldProps): ReactNode {
  return null;
}
