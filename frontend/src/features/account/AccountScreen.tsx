import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncNotice } from '../../components/SyncNotice';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { PageTitle } from '../../ui/PageTitle';
import { Screen } from '../../ui/Screen';
import { LegalLinks } from '../auth/LegalLinks';
import { ProStatusCard } from '../pro/ProStatusCard';
import { DataSection } from './DataSection';
import { IdentityCard } from './IdentityCard';
import { PreferencesSection } from './PreferencesSection';
import { SecuritySection } from './SecuritySection';
import { SignOutButton } from './SignOutButton';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen frame="tab">
      <Column gap="md">
        <PageTitle title={t('navigation.Account')}>
          <IconButton
            icon={Pencil}
            label={t('account.editProfile')}
            isFilled
            onPress={() => navigation.navigate('EditProfile')}
          />
        </PageTitle>
        <SyncNotice />
        <IdentityCard />
        <ProStatusCard />
      </Column>
      <PreferencesSection />
      <DataSection />
      <SecuritySection />
      <Column gap="sm">
        <SignOutButton />
        <LegalLinks />
      </Column>
    </Screen>
  );
}
