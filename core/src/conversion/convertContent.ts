import type { ExpenseContent, Payer, ReceiptItem, Share } from '../api/expenseSchemas.ts';
import type { DatedRate } from '../api/fxSchemas.ts';
import { DomainError } from '../errors.ts';
import { getExpenseContent } from '../expenses/expenseContent.ts';
import { splitAmount } from '../expenses/splitAmount.ts';
import { allocateByWeight } from '../money/allocateAmount.ts';
import { convertAmount } from './convertAmount.ts';

/** Omits a payer whose part rounds to zero, which would be invalid. */
function allocatePayers(totalMinor: number, payers: Payer[]): Payer[] {
  const parts = allocateByWeight(
    Math.abs(totalMinor),
    payers.map(({ personId, amountMinor }) => ({ personId, weight: Math.abs(amountMinor) })),
  );
  return payers.flatMap(({ personId }) => {
    const partMinor = parts.get(personId);
    return partMinor ? { personId, amountMinor: Math.sign(totalMinor) * partMinor } : [];
  });
}

/** Keeps the split mode. Only the values of an exact split are amounts, so only they change. */
function allocateShares(totalMinor: number, { splitMode, shares }: ExpenseContent): Share[] {
  if (splitMode !== 'exact') return splitAmount(totalMinor, splitMode, shares);
  const parts = allocateByWeight(
    Math.abs(totalMinor),
    shares.map(({ personId, value }) => ({ personId, weight: value })),
  );
  return splitAmount(
    totalMinor,
    splitMode,
    shares.map(({ personId }) => ({ personId, value: parts.get(personId) ?? 0 })),
  );
}

/** Converts the running sum, so that items that added up to the total still do. */
function convertItems(
  { items, currency }: ExpenseContent,
  toCurrency: string,
  rate: number,
): ReceiptItem[] {
  let sumMinor = 0;
  let convertedSumMinor = 0;
  return items.map((item) => {
    const previousSumMinor = convertedSumMinor;
    sumMinor += item.amountMinor;
    convertedSumMinor = convertAmount({ amountMinor: sumMinor, currency }, toCurrency, rate);
    return { ...item, amountMinor: convertedSumMinor - previousSumMinor };
  });
}

/** Converts the total of an expense or IOU once, then allocates payers and shares in proportion. */
export function convertContent(
  content: ExpenseContent,
  toCurrency: string,
  { rate, rateDate }: DatedRate,
): ExpenseContent {
  const { kind, currency, amountMinor } = content;
  if (kind === 'payment')
    throw new DomainError('invalid_request', 'kind payment cannot be converted');
  if (currency === toCurrency) {
    throw new DomainError(
      'invalid_request',
      `toCurrency (${toCurrency}) must differ from currency`,
    );
  }
  const totalMinor = convertAmount(content, toCurrency, rate);
  if (totalMinor === 0) {
    throw new DomainError(
      'amount_zero',
      `amountMinor (${amountMinor}) at rate (${rate}) rounds to 0`,
      { amountMinor },
    );
  }
  return {
    ...getExpenseContent(content),
    currency: toCurrency,
    amountMinor: totalMinor,
    payers: allocatePayers(totalMinor, content.payers),
    shares: allocateShares(totalMinor, content),
    items: convertItems(content, toCurrency, rate),
    convertedFrom: { currency, amountMinor, rate, rateDate },
  };
}
