import type { DecimalMark } from './getDecimalMark.ts';

/** An exact non-negative number. */
export interface ParsedDecimal {
  numerator: bigint;
  denominator: bigint;
  /** True for text such as `1,500` in English, which was read as 1500 but could mean 1.5. */
  isAmbiguous: boolean;
}

const UNGROUPED_INTEGER = /^\d*$/;
/** Groups of three digits, or Indian groups of two before a final group of three. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const SINGLE_THOUSANDS_GROUP = /^[1-9]\d*([.,])\d{3}$/;
const INTEGER_AND_FRACTION = /^(.*)([.,])(\d*)$/;

function createDecimal(
  integerText: string,
  fractionDigits: string,
  isAmbiguous: boolean,
): ParsedDecimal | null {
  if (!UNGROUPED_INTEGER.test(integerText) && !GROUPED_INTEGER.test(integerText)) return null;
  const digits = integerText.replace(/\D/g, '') + fractionDigits;
  if (digits === '') return null;
  return {
    numerator: BigInt(digits),
    denominator: BigInt(`1${'0'.repeat(fractionDigits.length)}`),
    isAmbiguous,
  };
}

/**
 * Parses an unsigned number written with either decimal mark and optional group separators.
 * Returns null for any other text.
 */
export function parseDecimal(text: string, localeDecimalMark: DecimalMark): ParsedDecimal | null {
  const singleSeparator = SINGLE_THOUSANDS_GROUP.exec(text)?.[1];
  if (singleSeparator && singleSeparator !== localeDecimalMark)
    return createDecimal(text, '', true);

  const [, integerText = '', lastSeparator, fractionDigits = ''] =
    INTEGER_AND_FRACTION.exec(text) ?? [];
  const hasDecimalMark = lastSeparator !== undefined && !integerText.includes(lastSeparator);
  return hasDecimalMark
    ? createDecimal(integerText, fractionDigits, false)
    : createDecimal(text, '', false);
}
