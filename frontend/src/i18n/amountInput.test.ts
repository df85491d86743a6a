import { getLocales } from 'expo-localization';
import { formatAmountInput, parseAmountInput } from './amountInput';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

describe.each([
  ['en-GB', ',', '1,250'],
  ['pt-BR', '.', '1.250'],
])('with the language %s and the keypad mark "%s"', (languageTag, decimalSeparator, text) => {
  beforeEach(() => {
    jest.mocked(getLocales).mockReturnValue([{ languageTag, decimalSeparator }]);
  });

  it("parses the keypad's mark as the decimal mark", () => {
    expect(parseAmountInput(text, 'KWD')).toEqual({ ok: true, amountMinor: 1250 });
  });

  it("prefills an amount with the keypad's mark", () => {
    expect(formatAmountInput(1250, 'KWD')).toBe(text);
  });
});
