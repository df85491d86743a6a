import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '../store/appStore';
import { Badge } from '../ui/Badge';

export function SyncBadge({
  syncState = 'synced',
}: {
  syncState: SyncState | undefined;
}): ReactNode {
  const { t } = useTranslation();
  if (syncState === 'local') return <Badge tone="warning" label={t('shared.sync.pending')} />;
  return syncState === 'conflict' && <Badge tone="negative" label={t('shared.sync.conflict')} />;
}
