import { type Language, LANGUAGES } from '@tallygrove/core/languages';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceLanguage } from '../../i18n/i18n';
import { usePreferences } from '../../session/PreferencesProvider';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { useSheetState } from '../../ui/useSheetState';

/** Never translated, so that a user can find their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
};

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const sheet = useSheetState();
  const deviceLanguage = getDeviceLanguage();
  const options = [
    {
      value: null,
      label: t('account.preferences.deviceLanguage'),
      subtitle: LANGUAGE_NAMES[deviceLanguage],
    },
    ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
  ];

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('account.preferences.language')}
        trailing={LANGUAGE_NAMES[preferences.language ?? deviceLanguage]}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('account.preferences.language')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        value={preferences.language}
        onSelect={(language) => updatePreferences({ language })}
      />
    </>
  );
}
