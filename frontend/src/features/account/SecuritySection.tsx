import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';
import { requestConfirmation } from '../../ui/confirmation';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { showToast } from '../../ui/toast';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useSession();
  const { hasPassword } = useUser();

  const signOutOthers = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutOthers.title'),
      message: t('account.signOutOthers.message'),
      confirmLabel: t('account.signOutOthers.confirm'),
    });
    if (!isConfirmed) return;
    await api.request({ method: 'POST', url: '/auth/sign-out-others', data: {} });
    showToast(t('account.signOutOthers.done'));
  });

  return (
    <Section title={t('account.security.title')}>
      <RowGroup>
        <ListRow
          icon={LockKeyhole}
          title={t(
            hasPassword ? 'account.security.changePassword' : 'account.security.setPassword',
          )}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={t('account.signOutOthers.action')}
          onPress={signOutOthers.run}
        />
        <ListRow
          icon={LifeBuoy}
          title={t('navigation.Support')}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon={UserRoundX}
          color="negative"
          title={t('navigation.DeleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
