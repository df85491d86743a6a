import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState, useIsPro } from '../../store/hooks';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { useSheetState } from '../../ui/useSheetState';
import { BackupRow } from '../backup/BackupRow';
import { ExportSheet } from '../csv/ExportSheet';
import { selectUnsentCount } from './selectUnsentCount';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const unsentCount = useAppState(selectUnsentCount);
  const exportSheet = useSheetState();

  return (
    <>
      <Section title={t('account.data.title')}>
        <RowGroup>
          <ListRow
            icon={ChartPie}
            title={t('account.data.charts')}
            trailing={!isPro && <Badge label={t('shared.pro')} />}
            onPress={() => navigation.navigate('Charts')}
          />
          <ListRow
            icon={FileSpreadsheet}
            title={t('account.data.exportCsv')}
            onPress={exportSheet.open}
          />
          <BackupRow />
          <ListRow
            icon={ArchiveRestore}
            title={t('navigation.DeletedItems')}
            onPress={() => navigation.navigate('DeletedItems')}
          />
          {unsentCount > 0 && (
            <ListRow
              icon={CloudUpload}
              title={t('navigation.UnsentChanges')}
              trailing={<Badge tone="warning" label={String(unsentCount)} />}
              onPress={() => navigation.navigate('UnsentChanges')}
            />
          )}
        </RowGroup>
      </Section>
      <ExportSheet
        scope={{ type: 'everything' }}
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
      />
    </>
  );
}
