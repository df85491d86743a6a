import { dequal } from 'dequal';
import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { getOwedMinor, getPaidMinor } from '../balances/personAmounts.ts';

const VALUE_FIELDS = [
  'description',
  'amount',
  'date',
  'categoryId',
  'splitMode',
  'recurrence',
  'paymentMethod',
  'notes',
  'receiptUrl',
  'items',
  'convertedFrom',
] as const;

/** `amount` stands for `amountMinor` and `currency` together. */
type ValueField = (typeof VALUE_FIELDS)[number];

export interface PersonChange {
  field: 'paid' | 'owed';
  personId: string;
}

export type ContentChange = { field: ValueField } | PersonChange;

function getFieldValue(content: ExpenseContent, field: ValueField): unknown {
  return field === 'amount' ? [content.amountMinor, content.currency] : content[field];
}

export function getPersonAmountMinor(
  content: ExpenseContent,
  { field, personId }: PersonChange,
): number {
  return field === 'paid' ? getPaidMinor(content, personId) : getOwedMinor(content, personId);
}

function listPersonChanges(
  field: PersonChange['field'],
  previous: ExpenseContent,
  next: ExpenseContent,
): PersonChange[] {
  const rowsKey = field === 'paid' ? 'payers' : 'shares';
  const personIds = new Set([...previous[rowsKey], ...next[rowsKey]].map((row) => row.personId));
  // The same single person has the full amount in both versions.
  if (personIds.size === 1) return [];

  return [...personIds]
    .map((personId) => ({ field, personId }))
    .filter(
      (change) =>
        previous.currency !== next.currency ||
        getPersonAmountMinor(previous, change) !== getPersonAmountMinor(next, change),
    );
}

function getSplitInput({ splitMode, shares }: ExpenseContent): unknown {
  return [splitMode, new Map(shares.map(({ personId, value }) => [personId, value]))];
}

/** Lists what differs between two versions, without the per-person amounts that follow from a new total. */
export function listContentChanges(
  previous: ExpenseContent,
  next: ExpenseContent,
): ContentChange[] {
  const changedFields = VALUE_FIELDS.filter(
    (field) => !dequal(getFieldValue(previous, field), getFieldValue(next, field)),
  );
  const hasSameSplit = dequal(getSplitInput(previous), getSplitInput(next));
  return [
    ...changedFields.map((field) => ({ field })),
    ...listPersonChanges('paid', previous, next),
    ...(hasSameSplit ? [] : listPersonChanges('owed', previous, next)),
  ];
}
