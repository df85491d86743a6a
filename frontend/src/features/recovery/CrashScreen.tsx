import { hide as hideSplashScreen } from 'expo-splash-screen';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { KeyValueStore } from '../../services';
import { removeAllCaches } from '../../sync/storageKeys';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';

/** The error boundary's fallback. Neither action touches the queue of unsent changes. */
export function CrashScreen({
  keyValueStore,
  onRestart,
}: {
  keyValueStore: KeyValueStore;
  onRestart: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const downloadAgain = useAsyncAction(async () => {
    await removeAllCaches(keyValueStore);
    onRestart();
  });
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen frame="full">
      <Column grows justify="center" gap="md">
        <EmptyState
          icon={LifeBuoy}
          title={t('recovery.title')}
          message={t('recovery.message')}
          action={{ label: t('shared.retry'), onPress: onRestart }}
        />
        <Button
          variant="bordered"
          label={t('recovery.downloadAgain')}
          onPress={downloadAgain.run}
          isBusy={downloadAgain.isRunning}
        />
        <AppText variant="caption" color="secondaryText" align="center">
          {t('recovery.downloadHint')}
        </AppText>
      </Column>
    </Screen>
  );
}
