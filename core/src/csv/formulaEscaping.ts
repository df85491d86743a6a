/** Text that already has apostrophes before the sign gets one more, so escaping is reversible. */
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

/** Prevents a spreadsheet from evaluating `text`. Applies to text cells only, never to amounts. */
export function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PREFIX.test(text) ? text.slice(1) : text;
}
