import { summarizeCsvImport } from '@tallygrove/core/csv/summarizeCsvImport';
import { type ReactNode, useMemo } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { GroupNameField } from '../groupSettings/GroupNameField';
import { GroupTypeField } from '../groupSettings/GroupTypeField';
import { ImporterField } from './ImporterField';
import { ImportProgressBar } from './ImportProgressBar';
import { ImportSummaryCard } from './ImportSummaryCard';
import { LineErrorList } from './LineErrorList';
import type { CsvFile } from './readCsvFile';
import { useImportForm } from './useImportForm';

interface ImportPreviewProps {
  /** Has at least one row. */
  file: CsvFile;
  onChooseFile: () => void;
}

export function ImportPreview({ file, onChooseFile }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const summary = useMemo(() => summarizeCsvImport(file.rows), [file.rows]);
  const { control, submit, progress, errorMessage } = useImportForm(file, summary);

  return (
    <Screen
      footer={
        <>
          {errorMessage ? (
            <ErrorNotice message={errorMessage} />
          ) : (
            <OfflineNotice message={t('csv.import.offline')} />
          )}
          {progress && <ImportProgressBar {...progress} />}
          <Button
            isLarge
            label={t('csv.import.submit', { count: summary.rowCount })}
            onPress={submit}
            isBusy={progress !== null}
          />
        </>
      }
    >
      <ImportSummaryCard file={file} dateRange={summary.dateRange} />
      {file.errors.length > 0 && (
        <Column gap="sm">
          <LineErrorList errors={file.errors} />
          <Controller
            control={control}
            name="skipsInvalidLines"
            rules={{ required: t('csv.import.skipLinesRequired') }}
            render={({ field }) => (
              <ChoiceRow
                role="checkbox"
                title={t('csv.import.skipLines', { count: file.errors.length })}
                subtitle={t('csv.import.skipLinesHint')}
                isSelected={field.value}
                onPress={() => field.onChange(!field.value)}
              />
            )}
          />
        </Column>
      )}
      <Controller
        control={control}
        name="importerIndex"
        rules={{ required: t('csv.import.importerRequired') }}
        render={({ field }) => (
          <ImporterField
            memberNames={file.memberNames}
            balances={summary.balances}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <GroupNameField control={control} name="name" />
      <Controller
        control={control}
        name="type"
        render={({ field }) => <GroupTypeField value={field.value} onChange={field.onChange} />}
      />
      {summary.inferredPayerRowCount > 0 && (
        <Notice
          message={t('csv.import.inferredPayers', { count: summary.inferredPayerRowCount })}
        />
      )}
      <Button
        variant="bordered"
        label={t('csv.import.chooseAnotherFile')}
        onPress={onChooseFile}
        disabled={progress !== null}
      />
    </Screen>
  );
}
