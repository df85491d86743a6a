const COMBINING_ACCENT = /[\u0300-\u036F]/g;
const WORD_SEPARATOR = /[\s_:*/-]+/g;

/** Reduces a header, category or month name to lowercase words without accents or punctuation. */
export function normalizeLabel(label: string): string {
  return label
    .toLowerCase()
    .normalize('NFKD')
    .replace(COMBINING_ACCENT, '')
    .replace(WORD_SEPARATOR, ' ')
    .trim();
}

/** Maps each normalized label to its key. `labelsByKey` holds comma-separated labels. */
export function indexLabels<Key extends string>(
  keys: readonly Key[],
  labelsByKey: Record<Key, string>,
): ReadonlyMap<string, Key> {
  return new Map(
    keys.flatMap((key) =>
      labelsByKey[key].split(',').map((label): [string, Key] => [normalizeLabel(label), key]),
    ),
  );
}
