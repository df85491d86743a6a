export type DecimalMark = '.' | ',';

const decimalMarkByLocale = new Map<string, DecimalMark>();

/** Reads the mark from a formatted number, because Hermes on iOS has no `formatToParts`. */
export function getDecimalMark(locale: string): DecimalMark {
  let decimalMark = decimalMarkByLocale.get(locale);
  if (!decimalMark) {
    decimalMark = new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
    decimalMarkByLocale.set(locale, decimalMark);
  }
  return decimalMark;
}
