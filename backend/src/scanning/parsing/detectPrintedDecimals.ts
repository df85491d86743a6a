import { classifyLabel, isTotalKind } from './classifyLabel.ts';
import { findAmount } from './findAmount.ts';
import type { TextLine } from './textLine.ts';

const COMMON_DECIMALS = 2;
const MIN_AMOUNT_COUNT = 2;

function findAmountLabels(lines: TextLine[], decimals: number): string[] {
  return lines
    .map((line) => findAmount(line.text, decimals))
    .filter((match) => match.candidates.some((candidate) => candidate.isWellFormed))
    .map((match) => match.label);
}

function isPrintedWithDecimals(lines: TextLine[], decimals: number): boolean {
  const labels = findAmountLabels(lines, decimals);
  // Every receipt has whole numbers, so only a whole total is evidence for zero decimals.
  if (decimals > 0 && labels.length >= MIN_AMOUNT_COUNT) return true;
  return labels.map(classifyLabel).some(isTotalKind);
}

/**
 * Returns the number of fraction digits that the receipt prints. It can differ from the currency's:
 * rupiah and forint prices are printed whole, and some tills add ",00" to any currency.
 */
export function detectPrintedDecimals(passes: TextLine[][], currencyDecimals: number): number {
  const candidates = [Math.max(currencyDecimals, COMMON_DECIMALS), COMMON_DECIMALS, 0];
  return (
    candidates.find((decimals) => passes.some((lines) => isPrintedWithDecimals(lines, decimals))) ??
    currencyDecimals
  );
}
