import type { Language } from '@tallygrove/core/languages';
import { createInstance, type ResourceLanguage, type TFunction } from 'i18next';
import { de } from './locales/de/index.ts';
import { en } from './locales/en/index.ts';
import { es } from './locales/es/index.ts';
import { fr } from './locales/fr/index.ts';
import { it } from './locales/it/index.ts';
import { nl } from './locales/nl/index.ts';
import { pl } from './locales/pl/index.ts';
import { pt } from './locales/pt/index.ts';

const RESOURCES: Record<Language, ResourceLanguage> = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  de: { translation: de },
  it: { translation: it },
  pt: { translation: pt },
  nl: { translation: nl },
  pl: { translation: pl },
};

const i18n = createInstance();
await i18n.init({
  resources: RESOURCES,
  fallbackLng: 'en',
  // Emails and notifications are plain text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
