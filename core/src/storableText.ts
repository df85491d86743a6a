const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE = /[\uD800-\uDFFF]/;

/** PostgreSQL rejects NUL in `text`, and NUL and lone surrogates in `jsonb`. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !SURROGATE.test(text.replace(SURROGATE_PAIR, ''));
}
