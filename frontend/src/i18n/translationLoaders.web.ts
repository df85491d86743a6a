import type { Language } from '@tallygrove/core/languages';
import type { ResourceKey } from 'i18next';
import en from './locales/en.json';

/** Each language but English is a separate chunk, which the service worker precaches. */
export const TRANSLATION_LOADERS: Record<Language, () => ResourceKey | Promise<ResourceKey>> = {
  en: () => en,
  es: async () => (await import('./locales/es.json')).default,
  fr: async () => (await import('./locales/fr.json')).default,
  de: async () => (await import('./locales/de.json')).default,
  it: async () => (await import('./locales/it.json')).default,
  pt: async () => (await import('./locales/pt.json')).default,
  nl: async () => (await import('./locales/nl.json')).default,
  pl: async () => (await import('./locales/pl.json')).default,
};
