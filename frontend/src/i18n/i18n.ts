import 'intl-pluralrules';
import { type Language, LANGUAGES } from '@tallygrove/core/languages';
import { getLocales } from 'expo-localization';
import { type BackendModule, createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { logError } from '../platform/logError';
import en from './locales/en.json';
import { TRANSLATION_LOADERS } from './translationLoaders';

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

const translationBackend = {
  type: 'backend',
  callbackApi: false,
  init: () => undefined,
  read: (language: Language) => TRANSLATION_LOADERS[language](),
} satisfies BackendModule;

export const i18n = createInstance();

i18n.on('failedLoading', (_language, _namespace, error) => logError(error));

void i18n
  .use(translationBackend)
  .use(initReactI18next)
  .init({
    resources: { en: { translation: en } },
    partialBundledLanguages: true,
    // PreferencesProvider loads the chosen or the device's language before the first screen.
    lng: 'en',
    fallbackLng: 'en',
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });

export function getCurrentLanguage(): Language {
  return findLanguage(i18n.language) ?? 'en';
}
