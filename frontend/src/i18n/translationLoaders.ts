/* eslint-disable @typescript-eslint/no-require-imports -- Metro evaluates a module at its first require(). */
import type { Language } from '@tallygrove/core/languages';
import type { ResourceKey } from 'i18next';
import { en } from './locales/en';

type LocaleModule = Record<Language, ResourceKey>;

/** Every language is in the phone's bundle, but only English and the active one are evaluated. */
export const TRANSLATION_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => en,
  es: () => (require('./locales/es') as LocaleModule).es,
  fr: () => (require('./locales/fr') as LocaleModule).fr,
  de: () => (require('./locales/de') as LocaleModule).de,
  it: () => (require('./locales/it') as LocaleModule).it,
  pt: () => (require('./locales/pt') as LocaleModule).pt,
  nl: () => (require('./locales/nl') as LocaleModule).nl,
  pl: () => (require('./locales/pl') as LocaleModule).pl,
};
