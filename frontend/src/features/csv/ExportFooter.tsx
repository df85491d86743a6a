import { buildCsvLayout } from '@tallygrove/core/csv/buildCsvLayout';
import { generateCsvChunks } from '@tallygrove/core/csv/formatCsv';
import { getCsvFileName } from '@tallygrove/core/csv/getCsvFileName';
import { getToday } from '@tallygrove/core/dates/calendarDate';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAsyncAction } from '../../components/useAsyncAction';
import { CSV_FILE_TYPE } from '../../platform/fileTypes';
import { shareGeneratedFile } from '../../platform/shareFile';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { type ExportOptions, useExportContent } from './useExportContent';

interface ExportFooterProps {
  options: ExportOptions;
  onExported: () => void;
}

export function ExportFooter({ options, onExported }: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  const { scope, dateRange, separator } = options;
  const { groups, expenses } = useExportContent(options);
  const hasDateRange = dateRange.from !== null || dateRange.to !== null;
  const isEmpty = expenses.length === 0;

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
      {isEmpty && (
        <Notice message={t(hasDateRange ? 'csv.export.noRowsInRange' : 'csv.export.noRows')} />
      )}
      {!isEmpty && hasDateRange && (
        <AppText aria-live="polite" variant="caption" color="secondaryText" align="center">
          {t('csv.export.partialRange')}
        </AppText>
      )}
      <SubmitFooter
        icon={Download}
        label={t('csv.export.submit', { count: expenses.length })}
        action={exportFile}
        disabled={isEmpty}
      />
    </>
  );
}
