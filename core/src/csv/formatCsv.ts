import type { Expense } from '../api/expenseSchemas.ts';
import { formatPlainAmount } from '../money/formatPlainAmount.ts';
import type { DecimalMark } from '../money/getDecimalMark.ts';
import type { CsvLayout } from './buildCsvLayout.ts';
import { formatCsvCategory } from './csvCategories.ts';
import { FIXED_COLUMNS, GROUP_COLUMN } from './csvColumns.ts';
import { escapeFormula } from './formulaEscaping.ts';

export const CSV_SEPARATORS = ['comma', 'semicolon'] as const;
export type CsvSeparator = (typeof CSV_SEPARATORS)[number];

export type CsvExpense = Pick<
  Expense,
  | 'groupId'
  | 'kind'
  | 'date'
  | 'description'
  | 'categoryId'
  | 'amountMinor'
  | 'currency'
  | 'payers'
  | 'shares'
>;

const DIALECTS: Record<CsvSeparator, { delimiter: string; decimalMark: DecimalMark }> = {
  comma: { delimiter: ',', decimalMark: '.' },
  semicolon: { delimiter: ';', decimalMark: ',' },
};
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
const DEFAULT_BATCH_ROW_COUNT = 250;

function escapeText(text: string): string {
  return escapeFormula(text).replaceAll('"', '""');
}

/** Quotes escaped cells. `Papa.unparse` would also scan every amount, which is slow without a JIT. */
function formatLine(cells: string[], separator: CsvSeparator): string {
  return `"${cells.join(`"${DIALECTS[separator].delimiter}"`)}"${LINE_ENDING}`;
}

function getMemberIndex(layout: CsvLayout, personId: string): number {
  const memberIndex = layout.memberIndexByPersonId.get(personId);
  if (memberIndex === undefined) throw new RangeError(`layout has no personId ${personId}`);
  return memberIndex;
}

function calculateNetAmounts({ payers, shares }: CsvExpense, layout: CsvLayout): number[] {
  const netAmountsMinor = new Array<number>(layout.memberNames.length).fill(0);
  for (const { personId, amountMinor } of payers) {
    const memberIndex = getMemberIndex(layout, personId);
    netAmountsMinor[memberIndex] = (netAmountsMinor[memberIndex] ?? 0) + amountMinor;
  }
  for (const { personId, owedMinor } of shares) {
    const memberIndex = getMemberIndex(layout, personId);
    netAmountsMinor[memberIndex] = (netAmountsMinor[memberIndex] ?? 0) - owedMinor;
  }
  return netAmountsMinor;
}

function buildCells(expense: CsvExpense, layout: CsvLayout, decimalMark: DecimalMark): string[] {
  const { currency } = expense;
  const cells = [
    expense.date,
    escapeText(expense.description),
    formatCsvCategory(expense),
    formatPlainAmount(expense.amountMinor, currency, decimalMark),
    currency,
  ];
  if (layout.groupNameById) {
    const groupName = layout.groupNameById.get(expense.groupId);
    if (groupName === undefined) throw new RangeError(`layout has no groupId ${expense.groupId}`);
    cells.push(escapeText(groupName));
  }
  for (const netMinor of calculateNetAmounts(expense, layout)) {
    cells.push(formatPlainAmount(netMinor, currency, decimalMark));
  }
  return cells;
}

function buildHeaderCells(layout: CsvLayout): string[] {
  return [
    ...FIXED_COLUMNS,
    ...(layout.groupNameById ? [GROUP_COLUMN] : []),
    ...layout.memberNames.map(escapeText),
  ];
}

/** Returns the header and a row for each expense, as a spreadsheet reads them from the file. */
export function buildCsvTable(
  expenses: readonly CsvExpense[],
  layout: CsvLayout,
  separator: CsvSeparator,
): string[][] {
  const { decimalMark } = DIALECTS[separator];
  const rows = expenses.map((expense) => buildCells(expense, layout, decimalMark));
  return [buildHeaderCells(layout), ...rows].map((cells) =>
    cells.map((cell) => cell.replaceAll('""', '"')),
  );
}

/** Returns the start of the file: the byte-order mark and the header line. */
export function formatCsvHeader(layout: CsvLayout, separator: CsvSeparator): string {
  return BYTE_ORDER_MARK + formatLine(buildHeaderCells(layout), separator);
}

/** Formats selected and ordered expenses. Every row ends in CRLF, so batches concatenate. */
export function formatCsvRows(
  expenses: readonly CsvExpense[],
  layout: CsvLayout,
  separator: CsvSeparator,
): string {
  const { decimalMark } = DIALECTS[separator];
  return expenses
    .map((expense) => formatLine(buildCells(expense, layout, decimalMark), separator))
    .join('');
}

/** Yields the header, then batches of rows, so the caller can render a frame between chunks. */
export function* generateCsvChunks(
  expenses: readonly CsvExpense[],
  layout: CsvLayout,
  separator: CsvSeparator,
  batchRowCount = DEFAULT_BATCH_ROW_COUNT,
): Generator<string, void> {
  yield formatCsvHeader(layout, separator);
  for (let startIndex = 0; startIndex < expenses.length; startIndex += batchRowCount) {
    yield formatCsvRows(expenses.slice(startIndex, startIndex + batchRowCount), layout, separator);
  }
}
