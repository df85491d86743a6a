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
import { Notice } from '../../ui/Notice';
import { type ExportOptions, useExportContent } from './useExportContent';

interface ExportFooterProps {
  options: ExportOptions;
  emptyMessage: string;
  onExported: () => void;
}

export function ExportFooter({ options, emptyMessage, onExported }: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  const { scope, separator } = options;
  const { groups, expenses } = useExportContent(options);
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
      {isEmpty && <Notice message={emptyMessage} />}
      <SubmitFooter
        icon={Download}
        label={t('csv.export.submit', { count: expenses.length })}
        action={exportFile}
        disabled={isEmpty}
      />
    </>
  );
}
