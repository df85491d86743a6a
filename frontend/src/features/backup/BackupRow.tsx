import { getBackupFileName } from '@tallygrove/core/backup/getBackupFileName';
import { getToday } from '@tallygrove/core/dates/calendarDate';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../components/useAsyncAction';
import { JSON_FILE_TYPE } from '../../platform/fileTypes';
import { shareRemoteFile } from '../../platform/shareFile';
import { useSession } from '../../session/SessionContext';
import { useIsOffline, useIsPro } from '../../store/hooks';
import { useColors } from '../../theme/ThemeContext';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { showToast } from '../../ui/toast';
import { useRequirePro } from '../pro/useRequirePro';

/** The ListRow of the Account tab that downloads or shares the JSON backup. */
export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { api, engine } = useSession();
  const isPro = useIsPro();
  const isOffline = useIsOffline();
  const requirePro = useRequirePro();

  const download = useAsyncAction(async () => {
    // The server writes the backup, so queued changes must reach it first.
    if ((await engine.sync()) === 'offline') {
      showToast(t('errors.unreachable'), { isError: true });
      return;
    }
    await shareRemoteFile({
      name: getBackupFileName(getToday()),
      type: JSON_FILE_TYPE,
      url: `${api.baseUrl}/backup.json`,
      headers: api.headers,
    });
  });

  const idleSubtitle = t(isOffline ? 'backup.offline' : 'pro.benefits.backup.text');
  const proBadge = isPro ? null : <Badge label={t('shared.pro')} />;
  return (
    <ListRow
      icon={CloudDownload}
      title={t('backup.title')}
      subtitle={download.isRunning ? t('backup.preparing') : idleSubtitle}
      trailing={
        download.isRunning ? <ActivityIndicator aria-hidden color={colors.primary} /> : proBadge
      }
      onPress={() => requirePro(download.run)}
    />
  );
}
