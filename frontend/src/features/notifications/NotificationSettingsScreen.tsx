import type { NotificationSettings } from '@tallygrove/core/api/userSchemas';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../components/OfflineNotice';
import { showErrorToast } from '../../components/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import { useServerInfo } from '../../session/useServerInfo';
import { useIsOffline, useUser } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { saveProfile } from '../account/saveProfile';
import { PermissionCard } from './PermissionCard';
import { useNotificationPermission } from './useNotificationPermission';

const TOPICS: { topic: keyof NotificationSettings; icon: LucideIcon }[] = [
  { topic: 'expenses', icon: ReceiptText },
  { topic: 'payments', icon: HandCoins },
  { topic: 'comments', icon: MessageCircle },
  { topic: 'groups', icon: UsersRound },
];

/** Explains what keeps notifications from reaching this device, if anything does. */
function DeliveryStatus(): ReactNode {
  const { t } = useTranslation();
  const serverInfo = useServerInfo();
  const { permission } = useNotificationPermission();
  if (serverInfo?.hasPushNotifications === false)
    return <Notice message={t('notifications.notConfigured')} />;
  if (permission === 'unsupported') return <Notice message={t('notifications.unsupported')} />;
  return <PermissionCard />;
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const user = useUser();
  const isOffline = useIsOffline();
  const save = useMutation({
    mutationFn: (notificationSettings: NotificationSettings) =>
      saveProfile(session, { notificationSettings }),
    onError: showErrorToast,
    // Mutations in one scope run in order, so the last toggle wins.
    scope: { id: 'notificationSettings' },
    networkMode: 'always',
    gcTime: 0,
  });
  const settings = save.isPending ? save.variables : user.notificationSettings;

  return (
    <Screen>
      <OfflineNotice />
      <DeliveryStatus />
      <Section title={t('notifications.topicsTitle')}>
        <RowGroup>
          {TOPICS.map(({ topic, icon }) => (
            <SwitchRow
              key={topic}
              icon={icon}
              label={t(`notifications.topics.${topic}`)}
              subtitle={t(`notifications.topicHints.${topic}`)}
              value={settings[topic]}
              onChange={(isEnabled) => save.mutate({ ...settings, [topic]: isEnabled })}
              disabled={isOffline}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="secondaryText">
          {t('notifications.topicsHint')}
        </AppText>
      </Section>
    </Screen>
  );
}
