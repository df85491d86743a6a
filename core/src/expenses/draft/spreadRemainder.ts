import { allocateEqually } from '../../money/allocateAmount.ts';
import type { DraftContext, ExpenseDraft, TextByPersonId } from './draftTypes.ts';
import { evaluateDraft } from './evaluateDraft.ts';
import {
  convertWeightsToShares,
  formatPersonValues,
  parsePersonValues,
  type ValueFormat,
} from './personValues.ts';

function addEqually(
  weights: Map<string, number>,
  amount: number,
  personIds: readonly string[],
): void {
  for (const [personId, part] of allocateEqually(amount, personIds))
    weights.set(personId, (weights.get(personId) ?? 0) + part);
}

/** No weight becomes negative: the others cover the part that one person cannot. */
function subtractEqually(weights: Map<string, number>, amount: number): void {
  const personIds = [...weights].filter(([, weight]) => weight > 0).map(([personId]) => personId);
  if (amount === 0 || personIds.length === 0) return;

  let uncoveredAmount = 0;
  for (const [personId, part] of allocateEqually(amount, personIds)) {
    const weight = weights.get(personId) ?? 0;
    weights.set(personId, Math.max(0, weight - part));
    uncoveredAmount += Math.max(0, part - weight);
  }
  subtractEqually(weights, uncoveredAmount);
}

/**
 * Returns `texts` changed so that their remainder is 0. A positive remainder goes to those of
 * `candidateIds` whose field is empty. When there are none, or it is only a rounding difference, it
 * goes to the people who have a value. A negative remainder comes from those people.
 */
function spreadRemainder(
  texts: TextByPersonId,
  remainder: number,
  candidateIds: readonly string[],
  format: ValueFormat,
): TextByPersonId {
  const weights = new Map(
    parsePersonValues(texts, format).weights.map(({ personId, weight }) => [personId, weight]),
  );
  const emptyIds = format.personIds.filter(
    (personId) => candidateIds.includes(personId) && !texts[personId]?.trim(),
  );
  const isRoundingDifference = remainder < weights.size;

  if (remainder < 0) subtractEqually(weights, -remainder);
  else if (emptyIds.length > 0 && !isRoundingDifference) addEqually(weights, remainder, emptyIds);
  else addEqually(weights, remainder, weights.size > 0 ? [...weights.keys()] : format.personIds);

  const spreadWeights = [...weights].map(([personId, weight]) => ({ personId, weight }));
  return {
    ...texts,
    ...formatPersonValues(convertWeightsToShares(spreadWeights, format.mode), format),
  };
}

export function spreadSplitRemainder(
  draft: ExpenseDraft,
  context: DraftContext,
): Pick<ExpenseDraft, 'splitTexts'> {
  const { splitMode: mode, splitTexts, currency, includedIds } = draft;
  const { remainder } = evaluateDraft(draft, context).split;
  if (mode === 'equal' || remainder === 0) return { splitTexts };
  const texts = spreadRemainder(splitTexts[mode], remainder, includedIds, {
    ...context,
    mode,
    currency,
  });
  return { splitTexts: { ...splitTexts, [mode]: texts } };
}

/** Most members of a larger group paid nothing, so an empty field is filled only in a pair. */
export function spreadPayerRemainder(
  draft: ExpenseDraft,
  context: DraftContext,
): Pick<ExpenseDraft, 'payerTexts'> {
  const { payerTexts, currency } = draft;
  const { remainder } = evaluateDraft(draft, context).payers;
  if (remainder === 0) return { payerTexts };
  const candidateIds = context.personIds.length === 2 ? context.personIds : [];
  return {
    payerTexts: spreadRemainder(payerTexts, remainder, candidateIds, {
      ...context,
      mode: 'exact',
      currency,
    }),
  };
}
