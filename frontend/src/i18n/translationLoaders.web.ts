import type { ResourceKey } from 'i18next';

/** Each language is a separate chunk, which the service worker precaches. */
export const TRANSLATION_LOADERS: Record<string, () => Promise<ResourceKey>> = {
  de: async () => (await import('./locales/de')).de,
};
