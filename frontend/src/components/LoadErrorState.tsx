import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { useAsyncAction } from './useAsyncAction';

export function LoadErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const retry = useAsyncAction(onRetry);
  return (
    <EmptyState
      icon={CloudOff}
      title={t('shared.loadFailedTitle')}
      message={message}
      action={{ label: t('shared.retry'), onPress: retry.run, isBusy: retry.isRunning }}
    />
  );
}
