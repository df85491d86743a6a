import { buildCsvLayout } from '@tallygrove/core/csv/buildCsvLayout';
import { type CsvScope, selectCsvExpenses } from '@tallygrove/core/csv/csvScope';
import { type CsvSeparator, generateCsvChunks } from '@tallygrove/core/csv/formatCsv';
import { getCsvFileName } from '@tallygrove/core/csv/getCsvFileName';
import { type DateRange, getToday } from '@tallygrove/core/dates/calendarDate';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { CSV_FILE_TYPE } from '../../platform/fileTypes';
import { shareGeneratedFile } from '../../platform/shareFile';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useExportedGroups } from './useExportedGroups';

interface ExportFooterProps {
  scope: CsvScope;
  dateRange: DateRange;
  separator: CsvSeparator;
  onExported: () => void;
}

export function ExportFooter({
  scope,
  dateRange,
  separator,
  onExported,
}: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  const groups = useExportedGroups(scope);
  const expenses = useMemo(() => selectCsvExpenses(groups, dateRange), [groups, dateRange]);
  const hasDateRange = dateRange.from !== null || dateRange.to !== null;
  const hasRows = expenses.length > 0;

  const exportFile = useAsyncAction(async () => {
    await shareGeneratedFile({
      name: getCsvFileName(groups, scope, getToday()),
      type: CSV_FILE_TYPE,
      chunks: generateCsvChunks(expenses, buildCsvLayout(groups, scope), separator),
    });
    onExported();
  }, 'inline');

  return (
    <>
      <ErrorNotice message={exportFile.errorMessage} />
      {hasRows && hasDateRange && <Notice message={t('csv.export.partialRange')} />}
      {!hasRows && (
        <Notice message={t(hasDateRange ? 'csv.export.noRowsInRange' : 'csv.export.noRows')} />
      )}
      <Button
        isLarge
        icon={Download}
        label={t('csv.export.submit', { count: expenses.length })}
        onPress={exportFile.run}
        isBusy={exportFile.isRunning}
        disabled={!hasRows}
      />
    </>
  );
}
