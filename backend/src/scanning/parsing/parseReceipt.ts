import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ReceiptScan } from '@tallygrove/core/api/scanSchemas';
import { LIMITS } from '@tallygrove/core/limits';
import { getCurrencyDecimals } from '@tallygrove/core/money/currencies';
import { applyRowContext } from './applyRowContext.ts';
import { detectPrintedDecimals } from './detectPrintedDecimals.ts';
import { findBestInterpretation } from './findBestInterpretation.ts';
import { mergePasses } from './mergePasses.ts';
import { parseLine, type ParsedLine } from './parseLine.ts';
import { repairItems } from './repairItems.ts';
import type { TextLine } from './textLine.ts';

async function parsePasses(passes: TextLine[][], currency: string): Promise<ParsedLine[][]> {
  const currencyDecimals = getCurrencyDecimals(currency);
  const printedDecimals = detectPrintedDecimals(passes, currencyDecimals);
  const format = { currencyDecimals, printedDecimals };
  const parsedPasses: ParsedLine[][] = [];
  for (const lines of passes) {
    await yieldToEventLoop();
    parsedPasses.push(lines.map((line) => parseLine(line, format)));
  }
  return parsedPasses;
}

/** Extracts the items and the total from one or more recognition passes over the same photo. */
export async function parseReceipt(passes: TextLine[][], currency: string): Promise<ReceiptScan> {
  const rows = mergePasses(await parsePasses(passes, currency));
  const { section, items, sumMinor, differencesMinor, hasLabelledTotal } =
    await findBestInterpretation(applyRowContext(rows));

  const [itemDifferenceMinor = 0] = differencesMinor;
  const doSumsMatch = differencesMinor.every((differenceMinor) => differenceMinor === 0);
  const hasTotal = section !== 'items' && sumMinor <= LIMITS.amountMinor;
  return {
    items: repairItems(items, itemDifferenceMinor)
      .slice(0, LIMITS.receiptItemCount)
      .map(({ row, amountMinor }) => ({ name: row.name, amountMinor })),
    totalMinor: hasTotal ? sumMinor : null,
    isConfident: hasLabelledTotal && doSumsMatch && items.length <= LIMITS.receiptItemCount,
  };
}
