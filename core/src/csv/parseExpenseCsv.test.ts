import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseExpenseCsv } from './parseExpenseCsv.ts';

const HEADER = 'Date,Description,Category,Cost,Currency,Ana,Ben';
const ROW = '2027-01-05,Lunch,Dining out,12.50,EUR,6.25,-6.25';
const createCsv = (...lines: string[]) => [HEADER, ...lines].join('\n');
const createDatedCsv = (...dates: string[]) =>
  createCsv(...dates.map((date) => ROW.replace('2027-01-05', date)));
const CLEAN_CSV = createCsv(ROW);

describe('file layout', () => {
  it('parses members and rows', () => {
    expect(parseExpenseCsv(CLEAN_CSV)).toEqual({
      memberNames: ['Ana', 'Ben'],
      rows: [
        {
          kind: 'expense',
          date: '2027-01-05',
          description: 'Lunch',
          notes: '',
          categoryId: 'food',
          amountMinor: 1250,
          currency: 'EUR',
          netAmountsMinor: [625, -625],
        },
      ],
      errors: [],
    });
  });

  it.each([
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['mixed line endings', `${HEADER}\r\n${ROW}\n`],
    ['CR line endings', `${HEADER}\r${ROW}\r`],
    ['semicolons', `sep=;\n${CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')}`],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t').replaceAll('.', ',')],
    ['notes around the table', `Our trip, 2027\n\n${CLEAN_CSV}\nChecked by Ana`],
    ['blank rows', createCsv(',,,,,,', ROW, '', ' ')],
    ['empty columns', `,${HEADER},,\n,${ROW},,`],
    ['a repeated header', createCsv(ROW, HEADER)],
    ['uppercase German headers', `DATUM,BESCHREIBUNG,KATEGORIE,KOSTEN,WÄHRUNG,Ana,Ben\n${ROW}`],
    ['Japanese headers', `日付,概要,カテゴリ,費用,通貨,Ana,Ben\n${ROW}`],
    [
      'reordered columns',
      'Ana,Ben,Currency,Cost,Date,Category,Description\n6.25,-6.25,eur,12.5,2027-01-05,Food,Lunch',
    ],
    ['a footer in any language', createCsv(ROW, '2027-02-01,合計, , ,EUR,6.25,-6.25')],
    ['a footer sorted to the top', createCsv('2027-02-01,Total balance,,,EUR,6.25,-6.25', ROW)],
    ['a sum row', createCsv(ROW, 'Total,,,12.50,,6.25,-6.25')],
  ])('gives the same result with %s', (_, text) => {
    expect(parseExpenseCsv(text)).toEqual(parseExpenseCsv(CLEAN_CSV));
  });

  it('keeps identical rows', () => {
    expect(parseExpenseCsv(createCsv(ROW, ROW)).rows).toHaveLength(2);
  });

  it('imports a notes column', () => {
    expect(parseExpenseCsv(`${HEADER},Notes\n${ROW},Table 4`).rows).toMatchObject([
      { notes: 'Table 4' },
    ]);
  });

  it('keeps a member whose name is also a notes header', () => {
    expect(parseExpenseCsv(CLEAN_CSV.replace('Ben', 'Memo')).memberNames).toEqual(['Ana', 'Memo']);
  });

  it('accepts a Group column with one group', () => {
    expect(parseExpenseCsv(`${HEADER},Group\n${ROW},Flat`)).toEqual(parseExpenseCsv(CLEAN_CSV));
  });
});

describe('day and month order', () => {
  it.each([
    [['05/01/2027', '25/01/2027'], '2027-01-05'],
    [['05/01/2027', '05/25/2027'], '2027-05-01'],
    [['05.01.2027'], '2027-01-05'],
    [['05/05/2027'], '2027-05-05'],
  ])('reads the first of %j as %s', (dates, expected) => {
    expect(parseExpenseCsv(createDatedCsv(...dates)).rows[0]?.date).toBe(expected);
  });

  it.each([[['05/01/2027']], [['05/01/2027', '25/01/2027', '01/25/2027']]])(
    'reports %j as ambiguous',
    (dates) => {
      expect(parseExpenseCsv(createDatedCsv(...dates)).errors).toEqual([
        { lineNumber: 2, errorCode: 'date_order_ambiguous', value: '05/01/2027' },
      ]);
    },
  );

  it('applies the dateOrder option', () => {
    expect(
      parseExpenseCsv(createDatedCsv('05/01/2027'), { dateOrder: 'monthFirst' }).rows[0]?.date,
    ).toBe('2027-05-01');
  });
});

describe('entry kind', () => {
  it.each([
    ['Zahlung,10,EUR,10,-10,0', 'payment'],
    ['IOU,10,EUR,10,-10,0', 'iou'],
    ['General,10,EUR,10,-10,0', 'expense'],
    ['Payment,10,EUR,10,-5,-5', 'expense'],
    ['Payment,10,EUR,5,-5,0', 'expense'],
    ['Payment,-10,EUR,10,-10,0', 'expense'],
  ])('reads %s as %s', (cells, kind) => {
    expect(parseExpenseCsv(`${HEADER},Cy\n2027-01-05,,${cells}`).rows).toMatchObject([{ kind }]);
  });
});

describe('errors', () => {
  it.each([
    ['column_count_mismatch', '2027-01-05,Tea, milk,Food,2,EUR,1,-1'],
    ['date_invalid', '2027-02-30,Tea,Food,2,EUR,1,-1'],
    ['text_too_long', `2027-01-05,${'x'.repeat(201)},Food,2,EUR,1,-1`],
    ['text_unstorable', '2027-01-05,\uD800,Food,2,EUR,1,-1'],
    ['currency_unknown', '2027-01-05,Tea,Food,2,BTC,1,-1'],
    ['cost_missing', '2027-01-05,Tea,,,EUR,1,-1'],
    ['cost_zero', '2027-01-05,Tea,Food,0,EUR,1,-1'],
    ['amount_invalid', '2027-01-05,Tea,Food,2,EUR,#REF!,-1'],
    ['nets_missing', '2027-01-05,Tea,Food,2,EUR,,'],
    ['nets_unbalanced', '2027-01-05,Tea,Food,2,EUR,1,-0.99'],
    ['nets_exceed_cost', '2027-01-05,Tea,Food,2,EUR,3,-3'],
  ])('reports %s and keeps the other rows', (errorCode, line) => {
    expect(parseExpenseCsv(createCsv(line, ROW))).toMatchObject({
      rows: [{ description: 'Lunch' }],
      errors: [{ lineNumber: 2, errorCode }],
    });
  });

  it('counts blank lines and quoted line breaks in lineNumber', () => {
    const text = createCsv('', ROW.replace('Lunch', '"Two\nlines"'), ROW.replace('EUR', 'X'));
    expect(parseExpenseCsv(`\uFEFF${text}`).errors).toMatchObject([{ lineNumber: 5 }]);
  });

  it('reports a footer that differs from the sums', () => {
    expect(parseExpenseCsv(createCsv(ROW, '2027-02-01,Total balance,,,EUR,7,-7')).errors).toEqual([
      { lineNumber: 3, errorCode: 'footer_mismatch', value: 'EUR' },
    ]);
  });

  it.each([
    ['file_empty', '\uFEFF\n'],
    ['file_too_large', '東'.repeat(4_000_000)],
    ['file_not_csv', 'PK\u0003\u0004\0'],
    ['encoding_not_utf8', CLEAN_CSV.replace('Lunch', 'K\uFFFDse')],
    ['encoding_not_utf8', [...CLEAN_CSV].join('\0')],
    ['quote_invalid', createCsv(ROW.replace('Lunch', '"Lunch'), ROW)],
    ['header_not_found', `${ROW}\n${ROW}`],
    ['column_missing', 'Date,Description,Amount\n2027-01-05,Tea,2'],
    ['column_unsupported', `${HEADER},Split mode\n${ROW},Evenly`],
    ['multiple_groups', `${HEADER},Group\n${ROW},Flat\n${ROW},Trip`],
    ['members_missing', 'Date,Description,Category,Cost,Currency'],
    ['member_name_invalid', CLEAN_CSV.replace('Ana', '')],
    ['too_many_members', HEADER + ',Cy'.repeat(99)],
    ['rows_missing', HEADER],
    ['too_many_rows', HEADER + `\n${ROW}`.repeat(20_001)],
    ['total_too_large', HEADER + '\n2027-01-05,,Rent,10000000000000,JPY,0,0'.repeat(901)],
  ])('refuses the file with %s', (errorCode, text) => {
    expect(parseExpenseCsv(text)).toMatchObject({ rows: [], errors: [{ errorCode }] });
  });

  it('returns rows or errors for any text spliced into a file', () => {
    const unit = fc.oneof(
      fc.constantFrom('\0', '\uD800', '\uDFFF', ...'",;\t\r\n-./()019'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    const index = fc.nat(CLEAN_CSV.length);
    fc.assert(
      fc.property(fc.string({ unit }), index, index, (text, prefixEnd, suffixStart) => {
        const { rows, errors } = parseExpenseCsv(
          CLEAN_CSV.slice(0, prefixEnd) + text + CLEAN_CSV.slice(suffixStart),
        );
        expect(rows.length + errors.length).toBeGreaterThan(0);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
