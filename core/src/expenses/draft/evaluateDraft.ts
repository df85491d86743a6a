import type { ShareInput } from '../../api/expenseSchemas.ts';
import { divideHalfUp } from '../../money/divideHalfUp.ts';
import { parseAmount } from '../../money/parseAmount.ts';
import type { SplitMode } from '../expenseEnums.ts';
import {
  getSplitRemainder,
  splitAmount,
  toHundredths,
  TOTAL_PERCENT_HUNDREDTHS,
} from '../splitAmount.ts';
import type { DraftContext, ExpenseDraft, TextByPersonId } from './draftTypes.ts';
import {
  convertWeightsToShares,
  parsePersonValues,
  type ValueErrorCode,
  type ValueFormat,
} from './personValues.ts';

/** How a draft divides its amount among the payers, or among the people who owe it. */
export interface Allocation {
  /** The people with a positive value. */
  shares: ShareInput[];
  errorCodes: Map<string, ValueErrorCode>;
  /** In the units of `getSplitRemainder`. */
  remainder: number;
  /** Each person's absolute part, also while the remainder is not 0. */
  amountsMinor: Map<string, number>;
}

export interface DraftEvaluation {
  /** The absolute amount, or null unless its text is a positive amount. */
  amountMinor: number | null;
  payers: Allocation;
  split: Allocation;
}

function previewAmounts(
  amountMinor: number,
  mode: SplitMode,
  shares: ShareInput[],
): Map<string, number> {
  if (shares.length > 0 && getSplitRemainder(amountMinor, mode, shares) === 0)
    return new Map(
      splitAmount(amountMinor, mode, shares).map(({ personId, owedMinor }) => [
        personId,
        owedMinor,
      ]),
    );

  const getPercentMinor = (percent: number): number =>
    Number(
      divideHalfUp(
        BigInt(amountMinor) * BigInt(toHundredths(percent)),
        BigInt(TOTAL_PERCENT_HUNDREDTHS),
      ),
    );
  return new Map(
    shares.map(({ personId, value }) => [
      personId,
      mode === 'percent' ? getPercentMinor(value) : value,
    ]),
  );
}

function createAllocation(
  amountMinor: number | null,
  mode: SplitMode,
  shares: ShareInput[],
): Allocation {
  const isTotalUnknown = mode === 'exact' && amountMinor === null;
  return {
    shares,
    errorCodes: new Map(),
    remainder: isTotalUnknown ? 0 : getSplitRemainder(amountMinor ?? 0, mode, shares),
    amountsMinor: previewAmounts(amountMinor ?? 0, mode, shares),
  };
}

function createEqualAllocation(amountMinor: number | null, personIds: string[]): Allocation {
  const shares = personIds.map((personId) => ({ personId, value: 1 }));
  return createAllocation(amountMinor, 'equal', shares);
}

function createTypedAllocation(
  amountMinor: number | null,
  texts: TextByPersonId,
  format: ValueFormat,
): Allocation {
  const { weights, errorCodes } = parsePersonValues(texts, format);
  const shares = convertWeightsToShares(weights, format.mode);
  return { ...createAllocation(amountMinor, format.mode, shares), errorCodes };
}

/** Calculates the live amounts and remainders of a draft in any state. Never throws. */
export function evaluateDraft(draft: ExpenseDraft, context: DraftContext): DraftEvaluation {
  const { currency, splitMode } = draft;
  const amount = parseAmount(draft.amountText, currency, context.locale);
  const amountMinor = amount.ok && amount.amountMinor > 0 ? amount.amountMinor : null;
  const payerIds = context.personIds.filter((personId) => personId === draft.payerId);
  const includedIdSet = new Set(draft.includedIds);
  const includedIds = context.personIds.filter((personId) => includedIdSet.has(personId));
  const format = { ...context, currency };

  return {
    amountMinor,
    payers: draft.hasSeveralPayers
      ? createTypedAllocation(amountMinor, draft.payerTexts, { ...format, mode: 'exact' })
      : createEqualAllocation(amountMinor, payerIds),
    split:
      splitMode === 'equal'
        ? createEqualAllocation(amountMinor, includedIds)
        : createTypedAllocation(amountMinor, draft.splitTexts[splitMode], {
            ...format,
            mode: splitMode,
          }),
  };
}
