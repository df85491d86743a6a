import { ExpenseRow } from '../../components/ExpenseRow';
import type * as native from './SwipeableExpenseRow';

/** Browsers use horizontal swipes for their own history, so a row has no swipe actions there. */
export const SwipeableExpenseRow: typeof native.SwipeableExpenseRow = ExpenseRow;
