import type { SplitMode } from '../expenseEnums.ts';
import type { DraftPeople, ExpenseDraft } from './draftTypes.ts';

/** A split by shares starts with one share for each person in the equal split. */
export function changeSplitMode(
  { splitTexts, includedIds }: ExpenseDraft,
  splitMode: SplitMode,
): Partial<ExpenseDraft> {
  if (splitMode !== 'shares' || Object.keys(splitTexts.shares).length > 0) return { splitMode };
  const shares = Object.fromEntries(includedIds.map((personId) => [personId, '1']));
  return { splitMode, splitTexts: { ...splitTexts, shares } };
}

/** Replaces every reference to the people of the previous group. */
export function changeGroup(draft: ExpenseDraft, people: DraftPeople): ExpenseDraft {
  return { ...draft, ...people, items: draft.items.map((item) => ({ ...item, personIds: [] })) };
}
