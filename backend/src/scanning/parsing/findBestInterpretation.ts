import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isTotalKind } from './classifyLabel.ts';
import { interpretRow, type Interpretation } from './interpretRow.ts';
import type { ReceiptRow } from './mergePasses.ts';

/** The search runs on the request thread, so a longer receipt gets a narrower beam. */
const STATE_BUDGET_PER_SECTION = 2000;
const MIN_BEAM_WIDTH = 3;

const EMPTY_INTERPRETATION: Interpretation = {
  section: 'items',
  items: [],
  sumMinor: 0,
  termCount: 0,
  differencesMinor: [],
  hasLabelledTotal: false,
  score: 0,
};

/** Keeps the best state for each of a section's best sums, in descending order of score. */
function pruneStates(states: Interpretation[], beamWidth: number): Interpretation[] {
  const sumsBySection = { items: new Set(), charges: new Set(), footer: new Set() };
  const keptStates: Interpretation[] = [];
  for (const state of states.toSorted((left, right) => right.score - left.score)) {
    const sums = sumsBySection[state.section];
    if (sums.size === beamWidth || sums.has(state.sumMinor)) continue;
    sums.add(state.sumMinor);
    keptStates.push(state);
  }
  return keptStates;
}

function isRelevantRow({ kind, readings: [bestReading] }: ReceiptRow): boolean {
  return bestReading ? bestReading.amountMinor !== 0 : isTotalKind(kind);
}

/**
 * Chooses a role and a reading for each row by beam search, so that the labels, the votes of the
 * passes and the receipt's own arithmetic agree best.
 */
export async function findBestInterpretation(rows: ReceiptRow[]): Promise<Interpretation> {
  const relevantRows = rows.filter(isRelevantRow);
  const beamWidth = Math.max(
    MIN_BEAM_WIDTH,
    Math.round(STATE_BUDGET_PER_SECTION / relevantRows.length),
  );
  let states = [EMPTY_INTERPRETATION];
  for (const row of relevantRows) {
    await yieldToEventLoop();
    states = pruneStates(
      states.flatMap((state) => interpretRow(state, row)),
      beamWidth,
    );
  }
  return states[0] ?? EMPTY_INTERPRETATION;
}
