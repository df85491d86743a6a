import type { ReceiptRow } from './mergePasses.ts';

const SUMMED_SUBTOTAL_WEIGHT = 0.8;

/** An amount that stands alone on a line belongs to the label on the line above. */
function joinWrappedRows(rows: ReceiptRow[]): ReceiptRow[] {
  const joinedRows: ReceiptRow[] = [];
  for (const row of rows) {
    const previousRow = joinedRows.at(-1);
    const hasLabel = row.name !== '' || row.kind !== 'item' || row.hasTipRate;
    if (!hasLabel && previousRow?.readings.length === 0) {
      joinedRows[joinedRows.length - 1] = { ...previousRow, readings: row.readings };
    } else {
      joinedRows.push(row);
    }
  }
  return joinedRows;
}

/** One tip rate is a charge; a list of them is a suggestion. */
function markTipSuggestion(row: ReceiptRow, index: number, rows: ReceiptRow[]): ReceiptRow {
  const isTipRate = (candidate: ReceiptRow | undefined): boolean => {
    if (!candidate?.hasTipRate) return false;
    return candidate.kind === 'item'
      ? candidate.name === ''
      : ['tip', 'total'].includes(candidate.kind);
  };
  const isSuggestion = isTipRate(row) && (isTipRate(rows[index - 1]) || isTipRate(rows[index + 1]));
  return isSuggestion ? { ...row, kind: 'note' } : row;
}

/** Two adjacent subtotals, such as food and drinks, may stand for their sum. */
function addSummedSubtotal(row: ReceiptRow, index: number, rows: ReceiptRow[]): ReceiptRow {
  const previousRow = rows[index - 1];
  if (row.kind !== 'subtotal' || previousRow?.kind !== 'subtotal') return row;
  const [reading] = row.readings;
  const [previousReading] = previousRow.readings;
  if (!reading || !previousReading) return row;
  const summedReading = {
    ...reading,
    amountMinor: reading.amountMinor + previousReading.amountMinor,
    support: reading.support * SUMMED_SUBTOTAL_WEIGHT,
  };
  return { ...row, readings: [...row.readings, summedReading] };
}

/** Corrects the rows whose meaning depends on their neighbours. */
export function applyRowContext(rows: ReceiptRow[]): ReceiptRow[] {
  return joinWrappedRows(rows).map(markTipSuggestion).map(addSummedSubtotal);
}
