import { describe, expect, it } from 'vitest';
import {
  createTestExpense,
  createTestGroupData,
  createTestPayment,
  createTestPerson,
} from '../../testing/factories.ts';
import { buildCsvLayout } from './buildCsvLayout.ts';
import { buildCsvTable, formatCsvHeader, formatCsvRows, generateCsvChunks } from './formatCsv.ts';

const GROUP_SCOPE = { type: 'group', groupId: 'group' } as const;
const layout = buildCsvLayout([createTestGroupData()], GROUP_SCOPE);

describe('buildCsvTable', () => {
  it('returns the cells of the file without quoting', () => {
    const expense = createTestExpense({ description: 'Käse, "alt"' });
    expect(buildCsvTable([expense], layout, 'semicolon')).toEqual([
      ['Date', 'Description', 'Category', 'Cost', 'Currency', 'A', 'B', 'C'],
      ['2027-01-05', 'Käse, "alt"', 'Other', '10,00', 'USD', '5,00', '-5,00', '0,00'],
    ]);
  });
});

describe('formatCsvHeader', () => {
  it('writes a byte-order mark, quoted headers and CRLF', () => {
    expect(formatCsvHeader(layout, 'comma')).toBe(
      '\uFEFF"Date","Description","Category","Cost","Currency","A","B","C"\r\n',
    );
  });

  it('escapes a member name that starts like a formula', () => {
    const group = createTestGroupData({ people: [createTestPerson('A', { name: '=Sam' })] });
    expect(formatCsvHeader(buildCsvLayout([group], GROUP_SCOPE), 'comma')).toContain(`"'=Sam"`);
  });
});

describe('formatCsvRows', () => {
  it('writes paid minus owed for each member', () => {
    const expense = createTestExpense({ amountMinor: 10_000, splitBetween: ['A', 'B', 'C'] });
    expect(formatCsvRows([expense], layout, 'comma')).toBe(
      '"2027-01-05","Dinner","Other","100.00","USD","66.66","-33.33","-33.33"\r\n',
    );
  });

  it('writes decimal commas with the semicolon separator', () => {
    expect(formatCsvRows([createTestExpense()], layout, 'semicolon')).toBe(
      '"2027-01-05";"Dinner";"Other";"10,00";"USD";"5,00";"-5,00";"0,00"\r\n',
    );
  });

  it('ignores share values in an equal split', () => {
    const shares = [
      { personId: 'A', value: 3 },
      { personId: 'B', value: 1 },
    ];
    const expense = createTestExpense({ amountMinor: 4000, shares });
    expect(formatCsvRows([expense], layout, 'comma')).toContain('"20.00","-20.00","0.00"');
  });

  it.each([
    ['JPY', '"1000","JPY","500","-500","0"'],
    ['BHD', '"1.000","BHD","0.500","-0.500","0.000"'],
  ])('uses the decimals of %s', (currency, expected) => {
    expect(formatCsvRows([createTestExpense({ currency })], layout, 'comma')).toContain(expected);
  });

  it.each([
    ['Käse, "alt"', '"Käse, ""alt"""'],
    ['-20% sale', `"'-20% sale"`],
    ['@home', `"'@home"`],
    ["'=1", `"''=1"`],
    ["'tis", `"'tis"`],
  ])('writes the description %s as %s', (description, expected) => {
    expect(formatCsvRows([createTestExpense({ description })], layout, 'comma')).toContain(
      expected,
    );
  });

  it('labels a payment in the Category column', () => {
    expect(formatCsvRows([createTestPayment('B', 'A', 500)], layout, 'comma')).toContain(
      '"Payment","5.00","USD","-5.00","5.00"',
    );
  });

  it('writes the escaped group name after the currency when exporting everything', () => {
    const groupLayout = buildCsvLayout([createTestGroupData({ group: { name: '+1' } })], {
      type: 'everything',
    });
    expect(formatCsvRows([createTestExpense()], groupLayout, 'comma')).toContain(
      `"USD","'+1","5.00"`,
    );
  });

  it('returns an empty string for an empty batch', () => {
    expect(formatCsvRows([], layout, 'comma')).toBe('');
  });

  it('throws when a participant has no column', () => {
    expect(() => formatCsvRows([createTestExpense({ paidBy: 'Z' })], layout, 'comma')).toThrow(
      'layout has no personId Z',
    );
  });
});

describe('generateCsvChunks', () => {
  it('yields batches that concatenate to the unbatched file', () => {
    const expenses = Array.from({ length: 5 }, () => createTestExpense());
    expect([...generateCsvChunks(expenses, layout, 'comma', 2)].join('')).toBe(
      formatCsvHeader(layout, 'comma') + formatCsvRows(expenses, layout, 'comma'),
    );
  });
});
