import { sumBy } from '@tallygrove/core/money/sumBy';
import type { LineKind } from './classifyLabel.ts';
import type { ParsedAmount, ParsedLine } from './parseLine.ts';

export interface Reading extends ParsedAmount {
  /** The weighted fraction of passes that read this amount, from 0 to 1. */
  support: number;
}

/** One printed line, as all passes saw it. */
export interface ReceiptRow {
  name: string;
  kind: LineKind;
  hasTipRate: boolean;
  /** The reading with the most support comes first. */
  readings: Reading[];
}

/** In character heights. */
const MAX_ROW_SPREAD = 0.6;
const MIN_KEYWORD_VOTE_FRACTION = 0.2;
const MALFORMED_AMOUNT_WEIGHT = 0.5;

function groupLinesByPosition(lines: ParsedLine[]): ParsedLine[][] {
  const groups: ParsedLine[][] = [];
  for (const line of lines.toSorted((left, right) => left.position - right.position)) {
    const group = groups.at(-1);
    if (group && line.position - getMeanPosition(group) <= MAX_ROW_SPREAD) group.push(line);
    else groups.push([line]);
  }
  return groups;
}

function getMeanPosition(lines: ParsedLine[]): number {
  return sumBy(lines, (line) => line.position) / lines.length;
}

function countReadings(lines: ParsedLine[], passCount: number): Reading[] {
  const readingByAmount = new Map<number, Reading>();
  for (const { amounts, confidence } of lines) {
    for (const { amountMinor, isWellFormed } of amounts) {
      const weight = ((1 + confidence) / 2) * (isWellFormed ? 1 : MALFORMED_AMOUNT_WEIGHT);
      const previous = readingByAmount.get(amountMinor) ?? { support: 0, isWellFormed: false };
      readingByAmount.set(amountMinor, {
        amountMinor,
        support: previous.support + weight / passCount,
        isWellFormed: previous.isWellFormed || isWellFormed,
      });
    }
  }
  return [...readingByAmount.values()].sort((left, right) => right.support - left.support);
}

/** Returns the most frequent value, or the first of those that tie. */
function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const countVotes = (value: Value): number => values.filter((other) => other === value).length;
  return values.toSorted((left, right) => countVotes(right) - countVotes(left))[0];
}

function mergeLines(lines: ParsedLine[], passCount: number): ReceiptRow {
  const rankedLines = lines.toSorted((left, right) => right.confidence - left.confidence);
  const names = rankedLines.map((line) => line.name).filter((name) => name !== '');
  // Misreading destroys a keyword far more often than it creates one, so a minority is enough.
  const keywordKinds = rankedLines.map((line) => line.kind).filter((kind) => kind !== 'item');
  const kinds = keywordKinds.length / lines.length >= MIN_KEYWORD_VOTE_FRACTION ? keywordKinds : [];
  return {
    name: findMostFrequent(names) ?? '',
    kind: findMostFrequent(kinds) ?? 'item',
    hasTipRate: lines.some((line) => line.hasTipRate),
    readings: countReadings(lines, passCount),
  };
}

/** Aligns the lines of several passes over one photo and lets the passes vote on each row. */
export function mergePasses(passes: ParsedLine[][]): ReceiptRow[] {
  return groupLinesByPosition(passes.flat()).map((lines) => mergeLines(lines, passes.length));
}
