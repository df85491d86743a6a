import type { Language } from '@tallygrove/core/languages';
import type { ResourceKey } from 'i18next';
import { en } from './locales/en';

/** Each language but English is a separate chunk, which the service worker precaches. */
export const TRANSLATION_LOADERS: Record<Language, () => ResourceKey | Promise<ResourceKey>> = {
  en: () => en,
  es: async () => (await import('./locales/es')).es,
  fr: async () => (await import('./locales/fr')).fr,
  de: async () => (await import('./locales/de')).de,
  it: async () => (await import('./locales/it')).it,
  pt: async () => (await import('./locales/pt')).pt,
  nl: async () => (await import('./locales/nl')).nl,
  pl: async () => (await import('./locales/pl')).pl,
};
