import type { ExpenseContent, Payer, ShareInput } from '../api/expenseSchemas.ts';
import { EXPENSE_CONTENT_DEFAULTS } from '../expenses/expenseContent.ts';
import { splitAmount } from '../expenses/splitAmount.ts';
import { allocateEqually } from '../money/allocateAmount.ts';
import type { CsvRow } from './csvImportTypes.ts';
import { getUnassignedMinor } from './getUnassignedMinor.ts';

/**
 * Builds an exact split with the net amounts of a row from `parseExpenseCsv`. Members with a positive
 * net (negative in a refund) are the payers and share the unassigned cost equally. An all-zero row is
 * the importer's own. `personIds` follows `memberNames` and includes `importerPersonId`.
 */
export function buildImportedContent(
  row: CsvRow,
  personIds: readonly string[],
  importerPersonId: string,
): ExpenseContent {
  const { kind, amountMinor, netAmountsMinor } = row;
  if (personIds.length !== netAmountsMinor.length) {
    throw new RangeError(
      `personIds.length (${personIds.length}) must equal netAmountsMinor.length (${netAmountsMinor.length})`,
    );
  }

  const sign = Math.sign(amountMinor);
  const getLentMinor = (memberIndex: number): number => sign * (netAmountsMinor[memberIndex] ?? 0);
  const lenderIds = personIds.filter((_, memberIndex) => getLentMinor(memberIndex) > 0);
  const ownShareByPayerId = allocateEqually(
    getUnassignedMinor(row),
    lenderIds.length > 0 ? lenderIds : [importerPersonId],
  );

  const payers: Payer[] = [];
  const shares: ShareInput[] = [];
  personIds.forEach((personId, memberIndex) => {
    const lentMinor = getLentMinor(memberIndex);
    const owedMinor = ownShareByPayerId.get(personId) ?? -lentMinor;
    const paidMinor = owedMinor + lentMinor;
    if (paidMinor > 0) payers.push({ personId, amountMinor: sign * paidMinor });
    if (owedMinor > 0) shares.push({ personId, value: owedMinor });
  });

  return {
    ...EXPENSE_CONTENT_DEFAULTS,
    kind,
    date: row.date,
    description: row.description,
    notes: row.notes,
    categoryId: row.categoryId,
    amountMinor,
    currency: row.currency,
    payers,
    splitMode: 'exact',
    shares: splitAmount(amountMinor, 'exact', shares),
    paymentMethod: kind === 'payment' ? 'other' : null,
  };
}
