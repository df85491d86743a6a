import type { Language } from '@tallygrove/core/languages';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { getDeviceLanguage, i18n } from '../i18n/i18n';
import { logError } from '../platform/logError';
import type { KeyValueStore } from '../services';
import { parseStoredJson } from '../sync/parseStoredJson';
import type { ThemePreference } from '../theme/ThemeContext';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Settings of this device. They apply before sign-in and change without a connection. */
interface Preferences {
  theme: ThemePreference;
  /** Null follows the device. */
  language: Language | null;
}

interface PreferencesContextValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PREFERENCES_KEY = 'device/preferences';
const DEFAULT_PREFERENCES: Preferences = { theme: 'system', language: null };

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

export function usePreferences(): PreferencesContextValue {
  const value = use(PreferencesContext);
  if (!value) throw new Error('PreferencesContext has no provider');
  return value;
}

async function readPreferences(keyValueStore: KeyValueStore): Promise<Preferences> {
  const texts = await keyValueStore.readMany([PREFERENCES_KEY]).catch(logError);
  const preferences = {
    ...DEFAULT_PREFERENCES,
    ...parseStoredJson<Preferences>(texts?.[0], ({ theme }) => theme !== undefined),
  };
  await applyLanguage(preferences);
  return preferences;
}

async function applyLanguage({ language }: Preferences): Promise<void> {
  await i18n.changeLanguage(language ?? getDeviceLanguage());
}

export function PreferencesProvider({
  keyValueStore,
  children,
}: PropsWithChildren<{ keyValueStore: KeyValueStore }>): ReactNode {
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  useEffect(() => {
    void readPreferences(keyValueStore).then(setPreferences);
  }, [keyValueStore]);
  if (!preferences) return null;

  const updatePreferences = (changes: Partial<Preferences>): void => {
    const updated = { ...preferences, ...changes };
    setPreferences(updated);
    applyLanguage(updated).catch(logError);
    keyValueStore.writeMany([[PREFERENCES_KEY, JSON.stringify(updated)]]).catch(logError);
  };

  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>
      <ThemeProvider preference={preferences.theme}>{children}</ThemeProvider>
    </PreferencesContext>
  );
}
