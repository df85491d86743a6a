import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LANGUAGES } from '@tallygrove/core/languages';
import { KNOWN_CURRENCIES } from '@tallygrove/core/money/currencies';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../frontend/src/i18n/currencyNames.json');

/** Reads the Unicode CLDR names that ship with Node. */
function listCurrencyNames(language: string): Record<string, string | undefined> {
  const displayNames = new Intl.DisplayNames(language, { type: 'currency' });
  return Object.fromEntries(
    [...KNOWN_CURRENCIES].map((currency) => [currency, displayNames.of(currency)]),
  );
}

const namesByLanguage = Object.fromEntries(
  LANGUAGES.map((language) => [language, listCurrencyNames(language)]),
);
await writeFile(OUTPUT_PATH, `${JSON.stringify(namesByLanguage, null, 2)}\n`);
