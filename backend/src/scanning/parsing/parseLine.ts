import { LIMITS } from '@tallygrove/core/limits';
import { classifyLabel, isIdentifierLabel, type LineKind } from './classifyLabel.ts';
import { findAmount } from './findAmount.ts';
import type { TextLine } from './textLine.ts';

export interface AmountFormat {
  currencyDecimals: number;
  printedDecimals: number;
}

export interface ParsedAmount {
  amountMinor: number;
  isWellFormed: boolean;
}

export interface ParsedLine extends TextLine {
  name: string;
  kind: LineKind;
  hasTipRate: boolean;
  /** Alternative readings of the line's one amount. */
  amounts: ParsedAmount[];
}

const TIP_RATE = /(?<![\d.,])(?:1[058]|2[025]|30)(?:[.,]0+)? ?%/;
const LEADING_PUNCTUATION = /^[^\p{L}\d(#]+/u;
const TRAILING_PUNCTUATION = /[^\p{L}\d)%]+$/u;
const TRAILING_UNIT_PRICE = /(?:^|\s)(?:\d+ ?[x×*@] ?)?\p{Sc}?\d+[.,]\d{2,3}$/u;

function extractName(label: string): string {
  const name = label
    .replace(TRAILING_PUNCTUATION, '')
    .replace(TRAILING_UNIT_PRICE, '')
    .replace(LEADING_PUNCTUATION, '')
    .replace(/\s+/g, ' ')
    .slice(0, LIMITS.receiptItemNameLength)
    .replace(TRAILING_PUNCTUATION, '');
  return /\p{L}{2}/u.test(name) ? name : '';
}

export function parseLine(line: TextLine, format: AmountFormat): ParsedLine {
  const { label, candidates } = findAmount(line.text, format.printedDecimals);
  const kind = classifyLabel(label);
  const hasDecimalMark =
    format.printedDecimals > 0 && candidates.some((candidate) => candidate.isWellFormed);
  const isIdentifier = !hasDecimalMark && isIdentifierLabel(label);
  const minorUnitFactor = 10 ** (format.currencyDecimals - format.printedDecimals);
  const amounts = candidates
    .map(({ value, isWellFormed }) => ({
      amountMinor: Math.round((kind === 'discount' ? -Math.abs(value) : value) * minorUnitFactor),
      isWellFormed,
    }))
    .filter(({ amountMinor }) => Math.abs(amountMinor) <= LIMITS.amountMinor);
  return {
    ...line,
    name: extractName(label),
    kind,
    hasTipRate: TIP_RATE.test(label),
    amounts: isIdentifier ? [] : amounts,
  };
}
