import { searchCurrencies } from './searchCurrencies';

it.each([
  ['a code in lower case', 'thb', 'THB'],
  ['part of a name', 'rupiah', 'IDR'],
  ['a name typed without its accent', 'cordoba', 'NIO'],
  ['a sign that many currencies use', '$', 'USD'],
])('ranks the match for %s first', (_title, query, expectedCurrency) => {
  expect(searchCurrencies(query)[0]).toBe(expectedCurrency);
});

it('lists every active currency for an empty query', () => {
  expect(searchCurrencies('')).toHaveLength(155);
});
