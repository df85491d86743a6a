import type { ExpenseContent } from '../../api/expenseSchemas.ts';
import type { CategoryId, ExpenseKind, SplitMode } from '../expenseEnums.ts';

export type EntryKind = Exclude<ExpenseKind, 'payment'>;

/** A split mode in which each person has a text field. */
export type TypedSplitMode = Exclude<SplitMode, 'equal'>;

export type TextByPersonId = Record<string, string>;

/** The fields of a draft that refer to the people of one group. */
export interface DraftPeople {
  hasSeveralPayers: boolean;
  payerId: string | null;
  payerTexts: TextByPersonId;
  splitMode: SplitMode;
  /** The people in an equal split. */
  includedIds: string[];
  /** Each mode keeps its own text, so that switching modes neither loses nor reinterprets it. */
  splitTexts: Record<TypedSplitMode, TextByPersonId>;
  /** Whether saving also makes this split the group's default. */
  setsDefaultSplit: boolean;
  /** Who lent or borrowed: the user, except in an IOU between two other members. */
  iouSubjectId: string | null;
  iouCounterpartId: string | null;
}

/** An expense or IOU as it is typed. Numbers stay text, so no keystroke is reformatted. */
export interface ExpenseDraft
  extends
    DraftPeople,
    Pick<
      ExpenseContent,
      'description' | 'currency' | 'date' | 'recurrence' | 'notes' | 'receiptUrl' | 'items'
    > {
  amountText: string;
  isRefund: boolean;
  /** Null until the user chooses one. */
  categoryId: CategoryId | null;
  iouDirection: 'lent' | 'borrowed';
}

export interface DraftContext {
  /** Everyone whom the form lists, in id order. */
  personIds: readonly string[];
  /** The locale whose decimal mark the user types. */
  locale: string;
}
