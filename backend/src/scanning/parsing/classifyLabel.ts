import { isWithinOneEdit } from './isWithinOneEdit.ts';
import { KEYWORDS } from './keywords.ts';

/** What a line's label says about its amount. A `tip` can also be a service charge. */
export type LineKind =
  'item' | 'discount' | 'subtotal' | 'tax' | 'tip' | 'total' | 'grandTotal' | 'payment' | 'note';

/** A shorter keyword with one wrong letter is too often another word. */
const MIN_FUZZY_KEYWORD_LENGTH = 7;
const MISREAD_TOTAL = /(?<![a-z])(sub)?[tfijl17][o0ac] ?[tl] ?[aeos] ?[l1it!|)\]](?![a-z])/g;

function splitWords(label: string): string[] {
  const normalizedLabel = label
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replaceAll('ł', 'l')
    .replace(/\b([a-z])\./g, '$1')
    .replace(MISREAD_TOTAL, '$1total');
  return normalizedLabel.match(/[a-z]+/g) ?? [];
}

function containsKeyword(words: string[], keywords: string[]): boolean {
  const phrases = words.flatMap((word, index) => [word, words.slice(index, index + 2).join(' ')]);
  return keywords.some((keyword) =>
    keyword.length < MIN_FUZZY_KEYWORD_LENGTH
      ? phrases.includes(keyword)
      : phrases.some((phrase) => isWithinOneEdit(phrase, keyword)),
  );
}

export function isIdentifierLabel(label: string): boolean {
  return containsKeyword(splitWords(label).slice(-1), KEYWORDS.identifier);
}

export function classifyLabel(label: string): LineKind {
  const words = splitWords(label);
  const hasKeyword = (keywords: string[]): boolean => containsKeyword(words, keywords);

  if (hasKeyword(KEYWORDS.change) || hasKeyword(KEYWORDS.note)) return 'note';
  if (hasKeyword(KEYWORDS.subtotal)) return 'subtotal';

  const isGrandTotal = hasKeyword(KEYWORDS.grandTotal);
  const isTotal = isGrandTotal || hasKeyword(KEYWORDS.total);
  // "Total tax" is a tax, but "Total incl. tax" is the total.
  if (!(isTotal && hasKeyword(KEYWORDS.inclusive))) {
    if (hasKeyword(KEYWORDS.tax)) return 'tax';
    if (hasKeyword(KEYWORDS.tip)) return 'tip';
    if (hasKeyword(KEYWORDS.discount)) return 'discount';
  }
  if (isTotal) return isGrandTotal ? 'grandTotal' : 'total';
  if (hasKeyword(KEYWORDS.payment)) return 'payment';
  return containsKeyword(words.slice(0, 1), KEYWORDS.leadingPayment) ? 'payment' : 'item';
}

export function isTotalKind(kind: LineKind): boolean {
  return kind === 'total' || kind === 'grandTotal';
}
