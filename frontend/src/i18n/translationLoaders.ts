/* eslint-disable @typescript-eslint/no-require-imports -- Metro evaluates a module at its first require(). */
import type { Language } from '@tallygrove/core/languages';
import type { ResourceKey } from 'i18next';
import en from './locales/en.json';

/** Every language is in the phone's bundle, but only English and the active one are evaluated. */
export const TRANSLATION_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => en,
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  it: () => require('./locales/it.json'),
  pt: () => require('./locales/pt.json'),
  nl: () => require('./locales/nl.json'),
  pl: () => require('./locales/pl.json'),
};
