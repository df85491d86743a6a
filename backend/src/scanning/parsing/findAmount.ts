/** One way to read a printed amount. */
interface AmountCandidate {
  /** The digits as an integer, in units of the last printed decimal. */
  value: number;
  /** False when the digits are an amount only if a separator was misread. */
  isWellFormed: boolean;
}

export interface AmountMatch {
  /** The text before the amount. */
  label: string;
  candidates: AmountCandidate[];
}

const DATE = /\b\d{1,4}([./-])\d{1,2}\1\d{2,4}\b/g;
const TIME = /\b\d{1,2}:\d\d(?::\d\d| ?[ap]m)/gi;
const PHONE_NUMBER = /\d{2,}-\d{4}\b/g;
const PERCENTAGE = /\d+(?:[.,]\d+)? ?%/g;
const MEASUREMENT = /\d+[.,]\d+ ?(?:kg|lb|oz|ml|cl)\b/gi;
const NON_AMOUNT_PATTERNS = [DATE, TIME, PHONE_NUMBER, PERCENTAGE, MEASUREMENT];

const DIGIT_BY_LETTER: Record<string, string> = {
  O: '0',
  o: '0',
  Q: '0',
  D: '0',
  U: '0',
  C: '0',
  l: '1',
  I: '1',
  i: '1',
  Z: '2',
  z: '2',
  S: '5',
  B: '8',
};
const MISREAD_DIGIT = `[\\d${Object.keys(DIGIT_BY_LETTER).join('')}]`;
const MISREAD_AMOUNT = new RegExp(
  `(?<=^|[\\s$€£])${MISREAD_DIGIT}+[.,]${MISREAD_DIGIT}{2}(?!\\w)`,
  'g',
);

/** Ungrouped, or grouped by thousands or in the Indian way. */
const INTEGER = String.raw`[1-9]\d{0,2}(?:[.,']\d{2,3})*[.,']\d{3}|\d+`;
/** A currency, a tax class or specks at the paper's edge. */
const LINE_END = String.raw`(?=[^\p{L}\d]*(?:\p{L}{1,4}[^\p{L}\d]*)?$)`;
const SPACED_THOUSANDS = /(?<![\w.,])[1-9]\d{0,2}(?: \d{3})* $/;
const LEADING_MINUS = /(?:^|[\s\p{Sc}])[-−]\p{Sc}?$/u;
const TRAILING_MINUS = /^-(?: [A-Z])?$/;

function maskNonAmounts(text: string): string {
  return NON_AMOUNT_PATTERNS.reduce(
    (maskedText, pattern) => maskedText.replace(pattern, (match) => '_'.repeat(match.length)),
    text,
  );
}

function repairDigits(text: string): string {
  return text.replace(MISREAD_AMOUNT, (token) =>
    /\d/.test(token)
      ? token.replace(/[a-z]/gi, (letter) => DIGIT_BY_LETTER[letter] ?? letter)
      : token,
  );
}

/** The patterns for an amount, from the most to the least reliable. */
function createAmountPatterns(decimals: number): { source: string; isWellFormed: boolean }[] {
  if (decimals === 0) {
    return [{ source: `(?<![\\d#])(?:${INTEGER})${LINE_END}`, isWellFormed: true }];
  }
  const fraction = `\\d{${decimals}}`;
  return [
    { source: `(?:${INTEGER}) ?[.,]{1,2} ?${fraction}(?!\\d)`, isWellFormed: true },
    { source: `(?<=[ $])\\.${fraction}${LINE_END}`, isWellFormed: true },
    { source: `\\d+[.,]${fraction}(?=\\d\\b)`, isWellFormed: false },
    { source: `(?<![\\w#.,])\\d{1,3}[ :;-]?${fraction}${LINE_END}`, isWellFormed: false },
  ];
}

function parseDigits(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

/** Finds the rightmost amount in `text` that is printed with `decimals` fraction digits. */
export function findAmount(text: string, decimals: number): AmountMatch {
  const searchText = repairDigits(maskNonAmounts(text));
  for (const { source, isWellFormed } of createAmountPatterns(decimals)) {
    const match = [...searchText.matchAll(new RegExp(source, 'gu'))].at(-1);
    if (!match) continue;

    const [amountText] = match;
    const label = text.slice(0, match.index);
    const suffix = text.slice(match.index + amountText.length);
    const sign = LEADING_MINUS.test(label) || TRAILING_MINUS.test(suffix) ? -1 : 1;
    const value = sign * parseDigits(amountText);
    const thousands = /^\d{3}(?!\d)/.test(amountText) ? SPACED_THOUSANDS.exec(label) : null;
    if (!thousands) return { label, candidates: [{ value, isWellFormed }] };

    // "2 150,00" is 2150,00, or a quantity followed by 150,00.
    return {
      label: label.slice(0, thousands.index),
      candidates: [
        { value: sign * parseDigits(thousands[0] + amountText), isWellFormed },
        { value, isWellFormed: false },
      ],
    };
  }
  return { label: text, candidates: [] };
}
