import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createTestExpense,
  createTestGroupData,
  createTestPerson,
} from '../../testing/factories.ts';
import { type Expense, type ExpenseContent, expenseContentSchema } from '../api/expenseSchemas.ts';
import { getNetMinor } from '../balances/personAmounts.ts';
import { assertValidContent } from '../expenses/assertValidContent.ts';
import { buildTransferContent } from '../expenses/expenseContent.ts';
import { CATEGORY_IDS } from '../expenses/expenseEnums.ts';
import { LIMITS } from '../limits.ts';
import { allocateEqually } from '../money/allocateAmount.ts';
import { buildCsvLayout } from './buildCsvLayout.ts';
import { buildImportedContent } from './buildImportedContent.ts';
import { CSV_SEPARATORS, type CsvSeparator, generateCsvChunks } from './formatCsv.ts';
import { parseExpenseCsv } from './parseExpenseCsv.ts';

const PERSON_IDS = [1, 2, 3, 4].map((index) => `00000000-0000-7000-8000-00000000000${index}`);
const RUN_OPTIONS = { seed: 1, numRuns: 150 };

const unit = fc.oneof(
  fc.constantFrom(...'"\',;\t\r\n=+-@1'),
  fc.string({ unit: 'grapheme', maxLength: 1 }),
);
const text = fc.string({ unit }).map((value) => value.replaceAll('\uFFFD', '').trim());
const names = fc.array(
  text.filter((name) => name !== ''),
  { minLength: 4, maxLength: 4 },
);
const personIds = fc.shuffledSubarray(PERSON_IDS, { minLength: 1 });
const commonFields = fc.record({
  description: text,
  amountMinor: fc.oneof(
    fc.integer({ min: 1, max: 999_999 }),
    fc.integer({ min: 1, max: LIMITS.amountMinor }),
  ),
  currency: fc.constantFrom('EUR', 'JPY', 'BHD'),
  date: fc
    .date({ min: new Date('1970-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
});
const expenseOrRefund = fc
  .tuple(
    commonFields,
    fc.constantFrom(1, -1),
    fc.constantFrom(...CATEGORY_IDS),
    personIds,
    personIds,
  )
  .map(([fields, sign, categoryId, payerIds, splitBetween]) => {
    const payers = [...allocateEqually(fields.amountMinor, payerIds)]
      .filter(([, paidMinor]) => paidMinor > 0)
      .map(([personId, paidMinor]) => ({ personId, amountMinor: sign * paidMinor }));
    return createTestExpense({
      ...fields,
      amountMinor: sign * fields.amountMinor,
      categoryId,
      payers,
      splitBetween,
    });
  });
const transfer = fc
  .tuple(
    commonFields,
    fc.constantFrom('iou', 'payment'),
    fc.shuffledSubarray(PERSON_IDS, { minLength: 2 }),
  )
  .map(([fields, kind, [fromPersonId, toPersonId]]) =>
    createTestExpense(buildTransferContent({ ...fields, kind, fromPersonId, toPersonId })),
  );
const entries = fc.array(fc.oneof(expenseOrRefund, transfer), { minLength: 1 });

function exportAndImport(expenses: Expense[], memberNames: string[], separator: CsvSeparator) {
  const people = PERSON_IDS.map((id, index) => createTestPerson(id, { name: memberNames[index] }));
  const layout = buildCsvLayout([createTestGroupData({ people })], {
    type: 'group',
    groupId: 'group',
  });
  const { rows } = parseExpenseCsv([...generateCsvChunks(expenses, layout, separator)].join(''));
  return rows.map((row) => buildImportedContent(row, PERSON_IDS, PERSON_IDS[0]));
}

function getPreservedFields(content: ExpenseContent) {
  const { kind, date, description, categoryId, amountMinor, currency } = content;
  const netAmountsMinor = PERSON_IDS.map((personId) => getNetMinor(content, personId));
  return { kind, date, description, categoryId, amountMinor, currency, netAmountsMinor };
}

describe.each(CSV_SEPARATORS)('export then import with the %s separator', (separator) => {
  it('preserves every exported field and net amount', () => {
    fc.assert(
      fc.property(entries, names, (expenses, memberNames) => {
        const contents = exportAndImport(expenses, memberNames, separator);
        expect(contents.map(getPreservedFields)).toEqual(expenses.map(getPreservedFields));
      }),
      RUN_OPTIONS,
    );
  });

  it('builds content that the server accepts', () => {
    fc.assert(
      fc.property(entries, names, (expenses, memberNames) => {
        for (const content of exportAndImport(expenses, memberNames, separator)) {
          expect(() => assertValidContent(expenseContentSchema.parse(content))).not.toThrow();
        }
      }),
      RUN_OPTIONS,
    );
  });
});
