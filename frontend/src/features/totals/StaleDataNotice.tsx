import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../store/hooks';
import { Notice } from '../../ui/Notice';

export function StaleDataNotice(): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useAppState((state) => state.syncStatus);
  if (syncStatus === 'online') return null;
  const message = t(syncStatus === 'offline' ? 'charts.staleOffline' : 'charts.staleSync');
  return <Notice tone="warning" icon={CloudOff} message={message} />;
}
