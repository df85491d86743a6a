import { expect, it } from 'vitest';
import { classifyLabel } from './classifyLabel.ts';

it.each(['Total', 'Importe total', 'Summe', 'Totale', 'Totaal', 'SUMA PLN', 'Łącznie'])(
  'classifies "%s" as the total',
  (label) => {
    expect(classifyLabel(label)).toBe('total');
  },
);

it.each(['Tota)', 'T0TAL', 'lotal'])('recognizes the misread total "%s"', (label) => {
  expect(classifyLabel(label)).toBe('total');
});

it.each(['Gratuity', 'Propina', 'Pourboire', 'Trinkgeld', 'Mancia', 'Serviço', 'Fooi', 'Napiwek'])(
  'classifies "%s" as a tip',
  (label) => {
    expect(classifyLabel(label)).toBe('tip');
  },
);

it.each(['Total tax', 'I.V.A.', 'TVA', 'MwSt.', 'di cui IVA', 'Imposto', 'BTW', 'Suma PTU'])(
  'classifies "%s" as a tax',
  (label) => {
    expect(classifyLabel(label)).toBe('tax');
  },
);

it.each(['Cash', 'Efectivo', 'Espèces', 'Bar EUR', 'Contanti', 'Dinheiro', 'Contant', 'Gotówka'])(
  'classifies "%s" as a payment',
  (label) => {
    expect(classifyLabel(label)).toBe('payment');
  },
);

it.each(['Change due', 'Cambio', 'Rendu', 'Rückgeld', 'Resto', 'Troco', 'Wisselgeld', 'Reszta'])(
  'classifies the change "%s" as a note',
  (label) => {
    expect(classifyLabel(label)).toBe('note');
  },
);

it('classifies a total that includes tax as the total', () => {
  expect(classifyLabel('Summe inkl. MwSt')).toBe('total');
});

it.each(['Chocolate bar', 'Taxi', 'Cashew chicken', 'Orange juice'])(
  'classifies "%s" as an item',
  (label) => {
    expect(classifyLabel(label)).toBe('item');
  },
);
