import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAsyncAction } from '../../components/useAsyncAction';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconCircle } from '../../ui/IconCircle';
import { Column, Row } from '../../ui/layout';
import { useNotificationPermission } from './useNotificationPermission';

/** Asks for a missing permission with a reason. After a denial it offers the system's settings. */
export function PermissionCard({ onDismiss }: { onDismiss?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  // Android still reports `requestable` after the first denial.
  const [wasRequested, setWasRequested] = useState(false);
  const isDenied = permission === 'blocked' || wasRequested;

  const enable = useAsyncAction(async () => {
    if (isDenied) return Linking.openSettings();
    await requestPermission();
    setWasRequested(true);
  });

  if (permission !== 'requestable' && permission !== 'blocked') return null;
  return (
    <Card variant="muted" gap="md">
      <Row gap="md" align="flex-start">
        <IconCircle icon={isDenied ? BellOff : BellRing} fill="card" />
        <Column grows gap="xs">
          <AppText role="heading" variant="rowTitle">
            {t(isDenied ? 'notifications.blockedTitle' : 'notifications.promptTitle')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t(isDenied ? 'notifications.blockedMessage' : 'notifications.promptMessage')}
          </AppText>
        </Column>
      </Row>
      <Row wraps>
        <Button
          grows
          label={t(isDenied ? 'notifications.openSettings' : 'notifications.allow')}
          onPress={enable.run}
          isBusy={enable.isRunning}
        />
        {onDismiss && (
          <Button grows variant="ghost" label={t('notifications.dismiss')} onPress={onDismiss} />
        )}
      </Row>
    </Card>
  );
}
