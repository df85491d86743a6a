import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { SCREEN_LANGUAGE } from './screenOptions.ts';

const directory = path.join(
  import.meta.dirname,
  '../../frontend/src/i18n/locales',
  SCREEN_LANGUAGE,
);
const translation = Object.fromEntries(
  readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
);

/** The app's text in the browser's language, so that the screen tests run in every language. */
export const t = await createInstance().init({
  lng: SCREEN_LANGUAGE,
  resources: { [SCREEN_LANGUAGE]: { translation } },
  interpolation: { escapeValue: false },
});
