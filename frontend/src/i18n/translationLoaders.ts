/* eslint-disable @typescript-eslint/no-require-imports -- Metro evaluates a module at its first require(). */
import type { ResourceKey } from 'i18next';

/** Every language is in the phone's bundle, but only the active one is evaluated. */
export const TRANSLATION_LOADERS: Record<string, () => Promise<ResourceKey>> = {
  de: () => Promise.resolve((require('./locales/de') as { de: ResourceKey }).de),
};
