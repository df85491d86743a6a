import 'intl-pluralrules';
import { type Language, LANGUAGES } from '@tallygrove/core/languages';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function findLanguage(languageCode: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === languageCode);
}

/** Returns the first of the device's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map(({ languageCode }) => findLanguage(languageCode))
      .find(Boolean) ?? 'en'
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

export function getCurrentLanguage(): Language {
  return findLanguage(i18n.language) ?? 'en';
}
