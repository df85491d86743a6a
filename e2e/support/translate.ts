import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { SCREEN_LANGUAGE } from './screenOptions.ts';

const localeUrl = new URL(
  `../../frontend/src/i18n/locales/${SCREEN_LANGUAGE}.json`,
  import.meta.url,
);

/** The app's text in the browser's language, so that the screen tests run in every language. */
export const t = await createInstance().init({
  lng: SCREEN_LANGUAGE,
  resources: { [SCREEN_LANGUAGE]: { translation: JSON.parse(readFileSync(localeUrl, 'utf8')) } },
  interpolation: { escapeValue: false },
});
