import type { ShareInput } from '../../api/expenseSchemas.ts';
import { LIMITS } from '../../limits.ts';
import type { PersonWeight } from '../../money/allocateAmount.ts';
import { evaluateExpression } from '../../money/evaluateExpression.ts';
import { formatPlainAmount } from '../../money/formatPlainAmount.ts';
import { getDecimalMark } from '../../money/getDecimalMark.ts';
import { type AmountErrorCode, parseAmount } from '../../money/parseAmount.ts';
import type { DraftContext, TextByPersonId, TypedSplitMode } from './draftTypes.ts';

export type ValueErrorCode = AmountErrorCode | 'negative';

/** How to read one text field per person. Payers use the mode `exact`. */
export interface ValueFormat extends DraftContext {
  mode: TypedSplitMode;
  currency: string;
}

interface ParsedValues {
  /** The positive values as integers: minor units for `exact`, otherwise hundredths. */
  weights: PersonWeight[];
  errorCodes: Map<string, ValueErrorCode>;
}

function parseWeight(
  text: string,
  { mode, currency, locale }: ValueFormat,
): number | AmountErrorCode {
  if (mode === 'exact') {
    const amount = parseAmount(text, currency, locale);
    return amount.ok ? amount.amountMinor : amount.errorCode;
  }
  const hundredths = evaluateExpression(text.replace(/%$/, ''), 2, locale);
  return typeof hundredths === 'number' && hundredths > LIMITS.shareValue * 100
    ? 'too_large'
    : hundredths;
}

/** An empty field counts as 0. */
export function parsePersonValues(texts: TextByPersonId, format: ValueFormat): ParsedValues {
  const weights: PersonWeight[] = [];
  const errorCodes = new Map<string, ValueErrorCode>();
  for (const personId of format.personIds) {
    const text = texts[personId]?.trim();
    if (!text) continue;
    const weight = parseWeight(text, format);
    if (typeof weight === 'string') errorCodes.set(personId, weight);
    else if (weight < 0) errorCodes.set(personId, 'negative');
    else if (weight > 0) weights.push({ personId, weight });
  }
  return { weights, errorCodes };
}

export function convertWeightsToShares(
  weights: readonly PersonWeight[],
  mode: TypedSplitMode,
): ShareInput[] {
  return weights.map(({ personId, weight }) => ({
    personId,
    value: mode === 'exact' ? weight : weight / 100,
  }));
}

/** Returns text that `parsePersonValues` reads back exactly. */
export function formatPersonValues(
  shares: readonly ShareInput[],
  { mode, currency, locale }: Omit<ValueFormat, 'personIds'>,
): TextByPersonId {
  const decimalMark = getDecimalMark(locale);
  const formatValue = (value: number): string =>
    mode === 'exact'
      ? formatPlainAmount(value, currency, decimalMark)
      : String(value).replace('.', decimalMark);
  return Object.fromEntries(shares.map(({ personId, value }) => [personId, formatValue(value)]));
}
