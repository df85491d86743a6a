import type { ExpenseContent } from '../../api/expenseSchemas.ts';
import { DomainError } from '../../errors.ts';
import { buildTransferContent, EXPENSE_CONTENT_DEFAULTS } from '../expenseContent.ts';
import { splitAmount } from '../splitAmount.ts';
import type { DraftContext, EntryKind, ExpenseDraft } from './draftTypes.ts';
import { type DraftEvaluation, evaluateDraft } from './evaluateDraft.ts';

interface IouParties {
  lenderId: string;
  borrowerId: string;
}

/** Returns null until both people are known. */
export function getIouParties({
  iouDirection,
  iouSubjectId,
  iouCounterpartId,
}: ExpenseDraft): IouParties | null {
  if (!iouSubjectId || !iouCounterpartId) return null;
  return iouDirection === 'lent'
    ? { lenderId: iouSubjectId, borrowerId: iouCounterpartId }
    : { lenderId: iouCounterpartId, borrowerId: iouSubjectId };
}

function buildIouContent(draft: ExpenseDraft, amountMinor: number): ExpenseContent {
  const parties = getIouParties(draft);
  if (!parties)
    throw new DomainError(
      'transfer_parties_invalid',
      'iouSubjectId and iouCounterpartId must not be null',
    );
  return buildTransferContent({
    kind: 'iou',
    fromPersonId: parties.lenderId,
    toPersonId: parties.borrowerId,
    amountMinor,
    currency: draft.currency,
    date: draft.date,
  });
}

function buildExpenseContent(
  draft: ExpenseDraft,
  absoluteMinor: number,
  { payers, split }: DraftEvaluation,
): Omit<ExpenseContent, 'description'> {
  const invalidIds = [...payers.errorCodes.keys(), ...split.errorCodes.keys()];
  if (invalidIds.length > 0)
    throw new DomainError(
      'split_value_invalid',
      `the values of personIds (${invalidIds.join(', ')}) must be non-negative numbers`,
    );

  const sign = draft.isRefund ? -1 : 1;
  return {
    ...EXPENSE_CONTENT_DEFAULTS,
    kind: 'expense',
    amountMinor: sign * absoluteMinor,
    currency: draft.currency,
    date: draft.date,
    payers: [...payers.amountsMinor].map(([personId, paidMinor]) => ({
      personId,
      amountMinor: sign * paidMinor,
    })),
    splitMode: draft.splitMode,
    shares: splitAmount(sign * absoluteMinor, draft.splitMode, split.shares),
    receiptUrl: draft.receiptUrl,
    items: draft.items,
  };
}

/**
 * Builds the content to save, or throws a DomainError. `original` is the content that filled the
 * form; its conversion is kept while the currency is unchanged.
 */
export function buildDraftContent(
  kind: EntryKind,
  draft: ExpenseDraft,
  context: DraftContext,
  original?: ExpenseContent,
): ExpenseContent {
  const evaluation = evaluateDraft(draft, context);
  const { amountMinor } = evaluation;
  if (amountMinor === null)
    throw new DomainError(
      'amount_negative',
      `amountText (${draft.amountText}) must be a positive amount`,
    );

  return {
    ...(kind === 'iou'
      ? buildIouContent(draft, amountMinor)
      : buildExpenseContent(draft, amountMinor, evaluation)),
    description: draft.description.trim(),
    categoryId: draft.categoryId ?? 'other',
    recurrence: draft.recurrence,
    notes: draft.notes.trim(),
    convertedFrom: original?.currency === draft.currency ? original.convertedFrom : null,
  };
}
