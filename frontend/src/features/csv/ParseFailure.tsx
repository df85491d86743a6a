import type { CsvDateOrder } from '@tallygrove/core/csv/csvImportTypes';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { DateOrderQuestion } from './DateOrderQuestion';
import { getCsvErrorMessage } from './getCsvErrorMessage';
import { LineErrorList } from './LineErrorList';
import type { CsvFile } from './readCsvFile';

interface ParseFailureProps {
  file: CsvFile;
  onChooseDateOrder: (dateOrder: CsvDateOrder) => void;
}

/** Says why a file gave no rows, or asks for the date order that the parser needs. */
export function ParseFailure({ file, onChooseDateOrder }: ParseFailureProps): ReactNode {
  const { t } = useTranslation();
  // The parser returns members unless it refuses the whole file.
  const fileError = file.memberNames.length === 0 ? file.errors[0] : undefined;
  if (fileError?.errorCode === 'date_order_ambiguous') {
    return <DateOrderQuestion error={fileError} onAnswer={onChooseDateOrder} />;
  }
  return (
    <>
      <EmptyState
        icon={FileX}
        title={t('csv.import.refusedTitle', { fileName: file.name })}
        message={fileError ? getCsvErrorMessage(fileError) : t('csv.import.noValidRows')}
      />
      {!fileError && <LineErrorList errors={file.errors} />}
    </>
  );
}
