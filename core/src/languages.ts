export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'pl'] as const;

export type Language = (typeof LANGUAGES)[number];
