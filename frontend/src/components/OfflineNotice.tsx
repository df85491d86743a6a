import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../store/hooks';
import { Notice } from '../ui/Notice';

/** While the device is offline, says that the feature beside it needs a connection. */
export function OfflineNotice({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    isOffline && (
      <Notice tone="warning" icon={CloudOff} message={message ?? t('shared.needsConnection')} />
    )
  );
}
