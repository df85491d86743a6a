import { receiptScanSchema } from '@tallygrove/core/api/scanSchemas';
import { describe, expect, it } from 'vitest';
import { parseReceipt } from './parseReceipt.ts';

function createPass(lines: string[]) {
  return lines.map((text, index) => ({ text, position: index * 1.5, confidence: 0.9 }));
}

function parseLines(lines: string[], currency = 'USD') {
  return parseReceipt([createPass(lines)], currency);
}

async function parseItemAmounts(lines: string[], currency = 'USD') {
  return (await parseLines(lines, currency)).items.map((item) => item.amountMinor);
}

describe('languages', () => {
  // The subtotal and the total do not match the amounts above them, so only the labels can decide.
  it.each([
    ['English', 'Subtotal', 'Sales Tax', 'Tip', 'TOTAL', 'Cash', 'Change'],
    ['Spanish', 'Base imponible', 'I.V.A.', 'Propina', 'TOTAL A PAGAR', 'Efectivo', 'Cambio'],
    ['French', 'Sous-total', 'TVA 5,50%', 'Pourboire', 'Total TTC', 'Espèces', 'Rendu'],
    ['German', 'Zwischensumme', 'MwSt. 19%', 'Trinkgeld', 'SUMME EUR', 'Bar', 'Rückgeld'],
    ['Italian', 'Subtotale', 'IVA', 'Mancia', 'TOTALE COMPLESSIVO', 'Contanti', 'Resto'],
    ['Portuguese', 'Sub-total', 'Imposto', 'Gorjeta', 'Total geral', 'Dinheiro', 'Troco'],
    ['Dutch', 'Subtotaal', 'BTW 9%', 'Fooi', 'Totaal', 'Contant', 'Wisselgeld'],
    ['Polish', 'Podsuma', 'SUMA PTU', 'Napiwek', 'DO ZAPŁATY', 'Gotówka', 'Reszta'],
  ])(
    'separates items from the summary in %s',
    async (_language, subtotal, tax, tip, total, cash, change) => {
      const scan = await parseLines(
        [
          'Pizza 12,50',
          'Cola 3,20',
          `${subtotal} 18,93`,
          `${tax} 1,57`,
          `${tip} 2,00`,
          `${total} 24,16`,
          `${cash} 50,00`,
          `${change} 25,84`,
        ],
        'EUR',
      );

      expect(scan).toEqual({
        items: [
          { name: 'Pizza', amountMinor: 1250 },
          { name: 'Cola', amountMinor: 320 },
        ],
        totalMinor: 2416,
        isConfident: false,
      });
    },
  );
});

describe('currencies', () => {
  it.each([
    ['USD', '$1,200.50', '$4.25', '$1,204.75', [120050, 425], 120475],
    ['EUR', '1.200,50 €', '4,25 €', '1.204,75 €', [120050, 425], 120475],
    ['PLN', '1 200,50 A', '4,25 B', '1 204,75 zł', [120050, 425], 120475],
    ['CHF', "1'200.50", '4.25', "1'204.75", [120050, 425], 120475],
    ['INR', '1,20,000.00', '425.00', '1,20,425.00', [12000000, 42500], 12042500],
    ['JPY', '¥1,200', '¥480', '¥1,680', [1200, 480], 1680],
    ['CLP', '$12.900', '$2.500', '$15.400', [12900, 2500], 15400],
    ['ISK', '1.200,00', '480,00', '1.680,00', [1200, 480], 1680],
    ['IDR', '45.000', '8.000', 'Rp 53.000', [4500000, 800000], 5300000],
    ['KWD', '3.250', '0.750', 'KD 4.000', [3250, 750], 4000],
    ['TND', '12,500', '1,800', '14,300 DT', [12500, 1800], 14300],
    ['JOD', '3.25', '0.75', '4.00', [3250, 750], 4000],
  ])(
    'reads %s amounts such as %s',
    async (currency, first, second, total, expectedAmounts, expectedTotal) => {
      const scan = await parseLines(
        ['Table 12', `Menu ${first}`, `Tea ${second}`, `Total ${total}`],
        currency,
      );

      expect(scan).toMatchObject({
        items: expectedAmounts.map((amountMinor) => ({ amountMinor })),
        totalMinor: expectedTotal,
        isConfident: true,
      });
    },
  );
});

describe('items', () => {
  it('takes the line total and drops the unit price from the name', async () => {
    expect((await parseLines(['Bier 2 x 4,50 9,00', 'Summe 9,00'], 'EUR')).items).toEqual([
      { name: 'Bier', amountMinor: 900 },
    ]);
  });

  it('joins an amount to the name on the line above', async () => {
    expect((await parseLines(['Grilled salmon', '$21.00', 'Total $21.00'])).items).toEqual([
      { name: 'Grilled salmon', amountMinor: 2100 },
    ]);
  });

  it.each(['Discount 2.00', 'Happy hour -2.00', 'Happy hour 2.00-'])(
    'reads "%s" as a negative item',
    async (line) => {
      expect(await parseItemAmounts(['Wine 9.00', line, 'Soup 5.00', 'Total 12.00'])).toEqual([
        900, -200, 500,
      ]);
    },
  );

  it('ignores dates, times, phone numbers and postal codes', async () => {
    const header = ['Springfield 62704', '555-201-3344', '12.03.2026', '19:45:10'];

    expect(await parseItemAmounts([...header, 'Soup 5.00', 'Tea 2.00'])).toEqual([500, 200]);
  });

  it('omits items that cost nothing', async () => {
    expect(await parseItemAmounts(['Water 0.00', 'Soup 5.00', 'Total 5.00'])).toEqual([500]);
  });

  it('keeps an item whose name contains a keyword when the subtotal includes it', async () => {
    expect(
      await parseItemAmounts(['Tri tip 18.00', 'Gift card 25.00', 'Tea 2.00', 'Subtotal 45.00']),
    ).toEqual([1800, 2500, 200]);
  });

  it('keeps an item that equals the sum of the items above it', async () => {
    expect(
      await parseItemAmounts(['Tea 2.00', 'Cake 3.00', 'Soup 5.00', 'Wine 9.00', 'Total 19.00']),
    ).toEqual([200, 300, 500, 900]);
  });

  it('omits a category sum that has no keyword', async () => {
    expect(
      await parseItemAmounts(['Soup 5.00', 'Tea 2.00', 'Food 7.00', 'Tax 0.70', 'Total 7.70']),
    ).toEqual([500, 200]);
  });

  it('reads a number before the amount as a quantity when the total requires it', async () => {
    expect(await parseItemAmounts(['Stek 2 150,00', 'Kawa 12,00', 'Suma 162,00'], 'PLN')).toEqual([
      15000, 1200,
    ]);
  });

  it('stays within the limits for item count and name length', async () => {
    const scan = await parseLines([
      ...Array(250).fill(`${'Long name '.repeat(12)} 1.00`),
      'Total 250.00',
    ]);

    expect(receiptScanSchema.parse(scan).items).toHaveLength(200);
    expect(scan.isConfident).toBe(false);
  });
});

describe('total', () => {
  const items = ['Soup 5.00', 'Steak 20.00'];

  it('does not add a tax that the prices include', async () => {
    expect(await parseLines([...items, 'VAT 20% 4.17', 'Total 25.00'])).toMatchObject({
      totalMinor: 2500,
      isConfident: true,
    });
  });

  it('ignores a tax table below the total', async () => {
    expect(
      (await parseLines([...items, 'Summe 25.00', 'Netto 21.01', 'MwSt 3.99'])).totalMinor,
    ).toBe(2500);
  });

  it('prefers a later total that includes the tip', async () => {
    expect(
      (await parseLines([...items, 'Total 25.00', 'Tip 4.00', 'Total 29.00'])).totalMinor,
    ).toBe(2900);
  });

  it('ignores a list of suggested tips', async () => {
    const suggestions = ['18% tip 4.50 total 29.50', '20% tip 5.00 total 30.00'];

    expect((await parseLines([...items, 'Total 25.00', ...suggestions])).totalMinor).toBe(2500);
  });

  it('computes an illegible total and is not confident', async () => {
    expect(await parseLines([...items, 'Subtotal 25.00', 'Tax 2.10', 'Total ~#'])).toMatchObject({
      totalMinor: 2710,
      isConfident: false,
    });
  });

  it('is not confident when an item is missing', async () => {
    expect(await parseLines([...items, 'Subtotal 31.45', 'Tax 2.00', 'Total 33.45'])).toMatchObject(
      {
        totalMinor: 3345,
        isConfident: false,
      },
    );
  });

  it('is null for text without amounts', async () => {
    expect(await parseLines(['Thank you', 'Come again'])).toEqual({
      items: [],
      totalMinor: null,
      isConfident: false,
    });
  });
});

describe('several passes', () => {
  it('prefers an outvoted reading that makes the amounts add up', async () => {
    const passes = ['5.45', '5.45', '5.49'].map((amount) =>
      createPass([`Soup ${amount}`, 'Tea 2.00', 'Total 7.49']),
    );

    expect(await parseReceipt(passes, 'USD')).toMatchObject({
      items: [{ amountMinor: 549 }, { amountMinor: 200 }],
      isConfident: true,
    });
  });

  it('repairs one digit of a disputed item from the total and is not confident', async () => {
    const passes = ['5.45', '5.43'].map((amount) =>
      createPass([`Soup ${amount}`, 'Tea 2.00', 'Total 7.49']),
    );

    expect(await parseReceipt(passes, 'USD')).toMatchObject({
      items: [{ amountMinor: 549 }, { amountMinor: 200 }],
      isConfident: false,
    });
  });
});
