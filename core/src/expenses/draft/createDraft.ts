import type { ExpenseContent, ShareInput } from '../../api/expenseSchemas.ts';
import type { GroupData } from '../../api/syncSchemas.ts';
import { isActivePerson } from '../../groups/groupRoles.ts';
import { formatPlainAmount } from '../../money/formatPlainAmount.ts';
import { getDecimalMark } from '../../money/getDecimalMark.ts';
import { resolveDefaultSplit } from '../defaultSplit.ts';
import type { SplitMode } from '../expenseEnums.ts';
import type { DraftPeople, ExpenseDraft } from './draftTypes.ts';
import { formatPersonValues } from './personValues.ts';

function createSplitFields(
  { splitMode, shares }: { splitMode: SplitMode; shares: readonly ShareInput[] },
  currency: string,
  locale: string,
): Pick<ExpenseDraft, 'splitMode' | 'includedIds' | 'splitTexts' | 'setsDefaultSplit'> {
  const splitTexts: ExpenseDraft['splitTexts'] = { exact: {}, percent: {}, shares: {} };
  if (splitMode !== 'equal')
    splitTexts[splitMode] = formatPersonValues(shares, { mode: splitMode, currency, locale });
  const includedIds = shares
    .filter(({ value }) => splitMode === 'equal' || value > 0)
    .map(({ personId }) => personId);
  return { splitMode, includedIds, splitTexts, setsDefaultSplit: false };
}

function createIouFields(
  { kind, payers, shares }: ExpenseContent,
  userPersonId: string | null,
): Pick<ExpenseDraft, 'iouDirection' | 'iouSubjectId' | 'iouCounterpartId'> {
  if (kind !== 'iou')
    return { iouDirection: 'lent', iouSubjectId: userPersonId, iouCounterpartId: null };
  const lenderId = payers[0]?.personId ?? null;
  const borrowerId = shares[0]?.personId ?? null;
  return borrowerId === userPersonId
    ? { iouDirection: 'borrowed', iouSubjectId: borrowerId, iouCounterpartId: lenderId }
    : { iouDirection: 'lent', iouSubjectId: lenderId, iouCounterpartId: borrowerId };
}

export function createEmptyDraft(currency: string, date: string): ExpenseDraft {
  return {
    amountText: '',
    currency,
    isRefund: false,
    description: '',
    categoryId: null,
    date,
    recurrence: 'none',
    notes: '',
    receiptUrl: null,
    items: [],
    hasSeveralPayers: false,
    payerId: null,
    payerTexts: {},
    splitMode: 'equal',
    includedIds: [],
    splitTexts: { exact: {}, percent: {}, shares: {} },
    setsDefaultSplit: false,
    iouDirection: 'lent',
    iouSubjectId: null,
    iouCounterpartId: null,
  };
}

/** The user pays, with the group's default split. An IOU has a counterpart only when one is possible. */
export function createDefaultPeople(
  { group, people }: GroupData,
  userPersonId: string,
  locale: string,
): DraftPeople {
  const otherIds = people
    .filter(isActivePerson)
    .map(({ id }) => id)
    .filter((id) => id !== userPersonId);
  return {
    ...createSplitFields(
      resolveDefaultSplit(group.defaultSplit, people),
      group.defaultCurrency,
      locale,
    ),
    hasSeveralPayers: false,
    payerId: userPersonId,
    payerTexts: {},
    iouSubjectId: userPersonId,
    iouCounterpartId: otherIds.length === 1 ? (otherIds[0] ?? null) : null,
  };
}

export function createDraftFromContent(
  content: ExpenseContent,
  userPersonId: string | null,
  locale: string,
): ExpenseDraft {
  const { amountMinor, currency, payers } = content;
  const hasSeveralPayers = payers.length > 1;
  const paidShares = payers.map((payer) => ({
    personId: payer.personId,
    value: Math.abs(payer.amountMinor),
  }));
  return {
    ...createSplitFields(content, currency, locale),
    ...createIouFields(content, userPersonId),
    amountText: formatPlainAmount(Math.abs(amountMinor), currency, getDecimalMark(locale)),
    currency,
    isRefund: amountMinor < 0,
    description: content.description,
    categoryId: content.categoryId,
    date: content.date,
    recurrence: content.recurrence,
    notes: content.notes,
    receiptUrl: content.receiptUrl,
    items: content.items,
    hasSeveralPayers,
    payerId: payers[0]?.personId ?? null,
    payerTexts: hasSeveralPayers
      ? formatPersonValues(paidShares, { mode: 'exact', currency, locale })
      : {},
  };
}
