import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { compareExpensesByDate } from '@tallygrove/core/expenses/compareExpensesByDate';
import { negateAmount } from '@tallygrove/core/money/negateAmount';
import type { BalanceExplanation } from '@tallygrove/core/repayment/explainBalance';
import type {
  TransferAdjustment,
  TransferExplanation,
} from '@tallygrove/core/repayment/explainTransfer';
import type { ItemizedTotal } from '@tallygrove/core/repayment/itemizeTotal';
import type { TransferParties } from '@tallygrove/core/repayment/repaymentTypes';
import { orientParties } from '@tallygrove/core/repayment/transfers';
import { getPersonName } from '../../components/personNames';
import { i18n } from '../../i18n/i18n';
import type { GroupView } from '../../store/appStore';
import { describeDebt, describePayment } from './transferText';

/** One signed addend of a section's total. */
export interface TermItem {
  type: 'term';
  key: string;
  title: string;
  subtitle?: string;
  amountMinor: number;
  entries: ItemizedTotal['entries'];
}

export interface EntryItem {
  type: 'entry';
  key: string;
  expense: Expense;
  amountMinor: number;
}

export interface TotalItem {
  type: 'total';
  key: string;
  title: string;
  amountMinor: number;
}

export type ExplanationItem =
  { type: 'heading'; key: string; title: string } | TermItem | EntryItem | TotalItem;

const BALANCE_TERMS = [
  { name: 'paid', isSubtracted: false },
  { name: 'share', isSubtracted: true },
  { name: 'lent', isSubtracted: false },
  { name: 'borrowed', isSubtracted: true },
  { name: 'sent', isSubtracted: false },
  { name: 'received', isSubtracted: true },
] as const;

function negateTotal({ totalMinor, entries }: ItemizedTotal): ItemizedTotal {
  return {
    totalMinor: negateAmount(totalMinor),
    entries: entries.map((entry) => ({ ...entry, amountMinor: negateAmount(entry.amountMinor) })),
  };
}

function buildItemizedTerm(
  key: string,
  title: string,
  { totalMinor, entries }: ItemizedTotal,
): TermItem {
  const count = entries.length;
  const subtitle = count > 0 ? i18n.t('settleUp.explanation.entryCount', { count }) : undefined;
  return { type: 'term', key, title, subtitle, amountMinor: totalMinor, entries };
}

/** Shows the debt with a third person and the plan's transfer with them as separate terms. */
function buildAdjustmentTerms(
  view: GroupView,
  fromPersonId: string,
  { personId, directMinor, plannedMinor }: TransferAdjustment,
): TermItem[] {
  const parties = { fromPersonId, toPersonId: personId };
  const isReplaced = Math.sign(plannedMinor) !== Math.sign(directMinor);
  const effect = directMinor > 0 ? 'debtAdded' : 'debtSubtracted';
  const terms: TermItem[] = [
    {
      type: 'term',
      key: `debt/${personId}`,
      title: describeDebt(view, orientParties(parties, directMinor)),
      subtitle: isReplaced ? i18n.t(`settleUp.explanation.${effect}`) : undefined,
      amountMinor: directMinor,
      entries: [],
    },
    {
      type: 'term',
      key: `transfer/${personId}`,
      title: describePayment(view, orientParties(parties, plannedMinor)),
      subtitle: i18n.t('settleUp.explanation.separatePayment'),
      amountMinor: negateAmount(plannedMinor),
      entries: [],
    },
  ];
  return terms.filter(({ amountMinor }) => amountMinor !== 0);
}

export function buildTransferItems(
  view: GroupView,
  parties: TransferParties,
  { direct, adjustments, plannedMinor }: TransferExplanation,
): ExplanationItem[] {
  const directTitle = describeDebt(view, orientParties(parties, direct.totalMinor));
  const isOnlyRerouted = direct.entries.length === 0 && adjustments.length > 0;
  return [
    {
      type: 'heading',
      key: 'transferHeading',
      title: i18n.t('settleUp.explanation.transferHeading'),
    },
    ...(isOnlyRerouted ? [] : [buildItemizedTerm('direct', directTitle, direct)]),
    ...adjustments.flatMap((adjustment) =>
      buildAdjustmentTerms(view, parties.fromPersonId, adjustment),
    ),
    {
      type: 'total',
      key: 'transferTotal',
      title: i18n.t('settleUp.explanation.transferTotal'),
      amountMinor: plannedMinor,
    },
  ];
}

/** Returns no items when the person has no entries in the currency. */
export function buildBalanceItems(
  view: GroupView,
  personId: string,
  explanation: BalanceExplanation,
): ExplanationItem[] {
  const terms = BALANCE_TERMS.map(({ name, isSubtracted }) =>
    buildItemizedTerm(
      name,
      i18n.t(`settleUp.explanation.${name}`),
      isSubtracted ? negateTotal(explanation[name]) : explanation[name],
    ),
  ).filter(({ entries }) => entries.length > 0);
  if (terms.length === 0) return [];

  const title =
    personId === view.me.id
      ? i18n.t('settleUp.explanation.yourBalance')
      : i18n.t('settleUp.explanation.personBalance', { name: getPersonName(view, personId) });
  return [
    { type: 'heading', key: 'balanceHeading', title },
    ...terms,
    {
      type: 'total',
      key: 'balanceTotal',
      title: i18n.t('settleUp.explanation.balanceTotal'),
      amountMinor: explanation.balanceMinor,
    },
  ];
}

/** Inserts the entries of each expanded term after it, newest first. */
export function expandTerms(items: ExplanationItem[], expandedKeys: string[]): ExplanationItem[] {
  return items.flatMap((item): ExplanationItem[] => {
    if (item.type !== 'term' || !expandedKeys.includes(item.key)) return [item];
    const entryItems = item.entries
      .map((entry): EntryItem => ({
        type: 'entry',
        key: `${item.key}/${entry.expense.id}`,
        ...entry,
      }))
      .sort((left, right) => compareExpensesByDate(right.expense, left.expense));
    return [item, ...entryItems];
  });
}
