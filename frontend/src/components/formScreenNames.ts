import type { ExpenseKind } from '@tallygrove/core/expenses/expenseEnums';
import type { SignedInParams } from '../navigation/routes';

/** The screen that edits each kind of entry. */
export const FORM_SCREEN_NAMES = {
  expense: 'ExpenseForm',
  iou: 'IouForm',
  payment: 'PaymentForm',
} as const satisfies Record<ExpenseKind, keyof SignedInParams>;
