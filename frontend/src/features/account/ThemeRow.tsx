import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../session/PreferencesProvider';
import type { ThemePreference } from '../../theme/ThemeContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { useSheetState } from '../../ui/useSheetState';

const THEMES: { theme: ThemePreference; icon: LucideIcon }[] = [
  { theme: 'system', icon: SunMoon },
  { theme: 'light', icon: Sun },
  { theme: 'dark', icon: Moon },
];

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const sheet = useSheetState();
  const options = THEMES.map(({ theme, icon }) => ({
    value: theme,
    label: t(`account.preferences.themes.${theme}`),
    leading: <Icon icon={icon} color="primary" />,
  }));

  return (
    <>
      <ListRow
        icon={SunMoon}
        title={t('account.preferences.theme')}
        trailing={t(`account.preferences.themes.${preferences.theme}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('account.preferences.theme')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        value={preferences.theme}
        onSelect={(theme) => updatePreferences({ theme })}
      />
    </>
  );
}
