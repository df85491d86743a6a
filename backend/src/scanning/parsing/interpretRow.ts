import { isTotalKind, type LineKind } from './classifyLabel.ts';
import { isWithinOneEdit } from './isWithinOneEdit.ts';
import type { Reading, ReceiptRow } from './mergePasses.ts';

export interface InterpretedItem {
  row: ReceiptRow;
  amountMinor: number;
}

/** One way to understand the rows so far. A receipt lists items, then charges, then the total. */
export interface Interpretation {
  section: 'items' | 'charges' | 'footer';
  items: InterpretedItem[];
  /** What the next subtotal or total is expected to be. In the footer, the total. */
  sumMinor: number;
  /** How many amounts make up `sumMinor`. */
  termCount: number;
  /** For each printed subtotal and total, by how much it exceeds the amounts above it. */
  differencesMinor: number[];
  /** True when the total was read from a row that is labelled as a total or a payment. */
  hasLabelledTotal: boolean;
  score: number;
}

type Role = 'item' | 'charge' | 'subtotal' | 'total' | 'skipped';

/** The score for giving a role to a row with each kind of label, when all passes agree on it. */
const ROLE_SCORES: Record<LineKind, Record<Role, number>> = {
  item: { item: 1, charge: -0.2, subtotal: -0.5, total: -0.5, skipped: -0.5 },
  discount: { item: 0.7, charge: 0.6, subtotal: -3, total: -3, skipped: 0 },
  subtotal: { item: -3, charge: -2, subtotal: 0.8, total: -0.3, skipped: -0.4 },
  tax: { item: -1, charge: 0.6, subtotal: -1.5, total: -1, skipped: -0.2 },
  tip: { item: -0.3, charge: 0.5, subtotal: -1.5, total: -1, skipped: -0.2 },
  total: { item: -2, charge: -1, subtotal: -0.8, total: 2, skipped: -0.8 },
  grandTotal: { item: -3, charge: -2, subtotal: -0.8, total: 3, skipped: -1.5 },
  payment: { item: -0.8, charge: -1.5, subtotal: -1.5, total: 0.4, skipped: -0.5 },
  note: { item: -2, charge: -1, subtotal: -3, total: -3, skipped: -0.5 },
};
/** Amounts rarely add up by accident, so a matching sum outweighs most labels. */
const MATCHING_SUM_SCORE = 2.5;
const REPEATED_AMOUNT_SCORE = 1;
const MALFORMED_AMOUNT_SCORE = -1.2;
const MATCHING_SINGLE_TERM_SCORE = 1.7;
/** A sum that differs from the amounts above it by more than this fraction has a misread digit. */
const MAX_PLAUSIBLE_DEVIATION = 0.5;
const IMPLAUSIBLE_SUM_SCORE = -0.5;
/** Enough outvoted readings can be combined into any sum, so each one costs. */
const OUTVOTED_READING_SCORE = -0.4;
const KEYWORD_DOUBT_FACTOR = 0.7;
const COMPUTED_TOTAL_SCORE = 0.15;
const PRINTED_SUBTOTAL_BONUS = 0.45;
const SIMILAR_READING_BONUS = 0.8;

function scoreRole(row: ReceiptRow, role: Role, reading: Reading): number {
  const roleScore = ROLE_SCORES[row.kind][role];
  const formatScore = reading.isWellFormed || row.kind !== 'item' ? 0 : MALFORMED_AMOUNT_SCORE;
  // A keyword is evidence for its role even when the passes disagree on the amount.
  const doubt = (1 - reading.support) * (row.kind === 'item' ? 1 : KEYWORD_DOUBT_FACTOR);
  const dissent = Math.log((row.readings[0] ?? reading).support / reading.support);
  // Doubt shrinks a reward and enlarges a penalty.
  return roleScore - Math.abs(roleScore) * doubt + formatScore + OUTVOTED_READING_SCORE * dissent;
}

function scoreSum(state: Interpretation, row: ReceiptRow, { amountMinor }: Reading): number {
  const deviationMinor = Math.abs(amountMinor - state.sumMinor);
  if (deviationMinor > state.sumMinor * MAX_PLAUSIBLE_DEVIATION) return IMPLAUSIBLE_SUM_SCORE;
  if (deviationMinor > 0) return 0;
  if (state.termCount > 1) return MATCHING_SUM_SCORE;
  // Two items often have the same price.
  if (row.kind === 'item') return 0;
  return state.section === 'items' ? MATCHING_SINGLE_TERM_SCORE : REPEATED_AMOUNT_SCORE;
}

function addItem(state: Interpretation, row: ReceiptRow, reading: Reading): Interpretation {
  return {
    ...state,
    items: [...state.items, { row, amountMinor: reading.amountMinor }],
    sumMinor: state.sumMinor + reading.amountMinor,
    termCount: state.termCount + 1,
    score: state.score + scoreRole(row, 'item', reading),
  };
}

function addCharge(state: Interpretation, row: ReceiptRow, reading: Reading): Interpretation {
  return {
    ...state,
    section: 'charges',
    sumMinor: state.sumMinor + reading.amountMinor,
    termCount: state.termCount + 1,
    score: state.score + scoreRole(row, 'charge', reading),
  };
}

function applyPrintedSum(
  state: Interpretation,
  row: ReceiptRow,
  reading: Reading,
  role: 'subtotal' | 'total',
): Interpretation {
  return {
    ...state,
    section: role === 'total' ? 'footer' : 'charges',
    sumMinor: reading.amountMinor,
    termCount: 1,
    differencesMinor: [...state.differencesMinor, reading.amountMinor - state.sumMinor],
    hasLabelledTotal: role === 'total' && (isTotalKind(row.kind) || row.kind === 'payment'),
    score: state.score + scoreRole(row, role, reading) + scoreSum(state, row, reading),
  };
}

/** Takes the running sum as the total, for a total row whose amount is illegible. */
function applyComputedTotal(state: Interpretation, row: ReceiptRow): Interpretation {
  const isSimilar = row.readings.some(({ amountMinor }) =>
    isWithinOneEdit(String(amountMinor), String(state.sumMinor)),
  );
  const hasSubtotal = state.differencesMinor.length > 0;
  const score =
    COMPUTED_TOTAL_SCORE +
    (hasSubtotal ? PRINTED_SUBTOTAL_BONUS : 0) +
    (isSimilar ? SIMILAR_READING_BONUS : 0);
  return { ...state, section: 'footer', score: state.score + score };
}

/** An equal amount below the total confirms it; a different amount due disputes it. */
function applyFooterRow(state: Interpretation, row: ReceiptRow): Interpretation {
  const repetition = row.readings.find(({ amountMinor }) => amountMinor === state.sumMinor);
  if (!repetition) return row.kind === 'grandTotal' ? skipRow(state, row) : state;
  return { ...state, score: state.score + REPEATED_AMOUNT_SCORE * repetition.support };
}

function skipRow(state: Interpretation, row: ReceiptRow): Interpretation {
  const support = row.readings.find((reading) => reading.isWellFormed)?.support ?? 0;
  return { ...state, score: state.score + ROLE_SCORES[row.kind].skipped * support };
}

/** Returns every way to continue `state` with `row`. */
export function interpretRow(state: Interpretation, row: ReceiptRow): Interpretation[] {
  if (state.section === 'footer') return [applyFooterRow(state, row)];

  const nextStates = [skipRow(state, row)];
  for (const reading of row.readings.filter(({ amountMinor }) => amountMinor !== 0)) {
    if (state.section === 'items') nextStates.push(addItem(state, row, reading));
    if (Math.abs(reading.amountMinor) < state.sumMinor) {
      nextStates.push(addCharge(state, row, reading));
    }
    if (reading.amountMinor > 0) {
      nextStates.push(
        applyPrintedSum(state, row, reading, 'subtotal'),
        applyPrintedSum(state, row, reading, 'total'),
      );
    }
  }
  if (isTotalKind(row.kind) && state.sumMinor > 0) nextStates.push(applyComputedTotal(state, row));
  return nextStates;
}
