import { HTTP_STATUS_BY_ERROR_CODE } from '@tallygrove/core/errors';
import { type Language, LANGUAGES } from '@tallygrove/core/languages';
import { describe, expect, it } from 'vitest';

interface MessageTree {
  [key: string]: string | MessageTree;
}

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
/** Omits `zero`, which no supported language uses and which ends keys such as `amount_zero`. */
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(tree: MessageTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

async function loadMessages(workspace: string, language: Language): Promise<Map<string, string>> {
  const localeModule = await import(`../${workspace}/src/i18n/locales/${language}.json`);
  return new Map(flattenMessages(localeModule.default));
}

/** Expands each English plural into the CLDR plural categories of `language`. */
function listRequiredKeys(englishMessages: Map<string, string>, language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishMessages.keys()].flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return [...new Set(keys)];
}

function listPlaceholders(message = ''): string[] {
  return [...new Set(message.match(/{{.*?}}/g))].toSorted();
}

describe.each(['frontend', 'backend'])('%s messages', async (workspace) => {
  const englishMessages = await loadMessages(workspace, 'en');

  describe.each(LANGUAGES)('%s', async (language) => {
    const messages = await loadMessages(workspace, language);
    const requiredKeys = listRequiredKeys(englishMessages, language);

    it('has a message for every key and plural form', () => {
      expect(requiredKeys.filter((key) => !messages.get(key))).toEqual([]);
    });

    it('has no extra key', () => {
      expect([...messages.keys()].filter((key) => !requiredKeys.includes(key))).toEqual([]);
    });

    it('uses the placeholders of the English message', () => {
      for (const [key, message] of messages) {
        const englishMessage =
          englishMessages.get(key) ?? englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
        expect.soft(listPlaceholders(message), key).toEqual(listPlaceholders(englishMessage));
      }
    });
  });
});

it('has a message for every ErrorCode', async () => {
  const messages = await loadMessages('frontend', 'en');
  const errorCodes = Object.keys(HTTP_STATUS_BY_ERROR_CODE);

  expect(errorCodes.filter((code) => !messages.has(`errors.${code}`))).toEqual([]);
});

it.each(TRANSLATED_LANGUAGES)('has the iOS permission texts in %s', async (language) => {
  const { default: locale } = await import(`../frontend/locales/${language}.json`);

  expect(Object.keys(locale.ios)).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
