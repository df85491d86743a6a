import type { Language } from '@tallygrove/core/languages';
import { createInstance, type TFunction } from 'i18next';
import { de } from './locales/de/index.ts';
import { en } from './locales/en/index.ts';

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  fallbackLng: 'en',
  // Emails and notifications are plain text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
