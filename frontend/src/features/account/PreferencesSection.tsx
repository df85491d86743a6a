import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencySheet } from '../../components/CurrencySheet';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { useSheetState } from '../../ui/useSheetState';
import { LanguageRow } from './LanguageRow';
import { saveProfile } from './saveProfile';
import { ThemeRow } from './ThemeRow';

function DefaultCurrencyRow(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const user = useUser();
  const sheet = useSheetState();
  const save = useAsyncAction((defaultCurrency: string) =>
    saveProfile(session, { defaultCurrency }),
  );
  return (
    <>
      <ListRow
        icon={Coins}
        title={t('auth.defaultCurrency')}
        trailing={user.defaultCurrency}
        onPress={sheet.open}
        disabled={save.isRunning}
      />
      <CurrencySheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={user.defaultCurrency}
        onSelect={save.run}
      />
    </>
  );
}

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paymentDetails } = useUser();
  return (
    <Section title={t('account.preferences.title')}>
      <RowGroup>
        <DefaultCurrencyRow />
        <ListRow
          icon={Landmark}
          title={t('account.profile.paymentDetails')}
          subtitle={paymentDetails.split('\n')[0] || t('account.preferences.paymentDetailsEmpty')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={Bell}
          title={t('navigation.NotificationSettings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LanguageRow />
        <ThemeRow />
      </RowGroup>
    </Section>
  );
}
