import type { CsvDateOrder } from '@tallygrove/core/csv/csvImportTypes';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { pickFile } from '../../platform/pickFile';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { ParseFailure } from './ParseFailure';
import { type CsvFile, parseCsvFile, readCsvFile } from './readCsvFile';

export function CsvImportScreen(): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<CsvFile | null>(null);
  // Keys the preview, so that a new file gets a new form and new request ids.
  const [pickCount, setPickCount] = useState(0);

  const chooseFile = useAsyncAction(async () => {
    const pickedFile = await pickFile();
    if (!pickedFile) return;
    setFile(null);
    setPickCount(pickCount + 1);
    setFile(await readCsvFile(pickedFile));
  });
  const chooseDateOrder = useAsyncAction(async (dateOrder: CsvDateOrder) => {
    if (file) setFile(await parseCsvFile(file.name, file.text, dateOrder));
  });

  if (file && file.rows.length > 0) {
    return <ImportPreview key={pickCount} file={file} onChooseFile={chooseFile.run} />;
  }

  const isBusy = chooseFile.isRunning || chooseDateOrder.isRunning;
  const chooseLabel = t(file ? 'csv.import.chooseAnotherFile' : 'csv.import.chooseFile');
  return (
    <Screen
      gap="md"
      footer={
        <Button
          isLarge
          icon={FileUp}
          variant={file ? 'bordered' : 'primary'}
          label={isBusy ? t('csv.import.reading') : chooseLabel}
          onPress={chooseFile.run}
          isBusy={isBusy}
        />
      }
    >
      <OfflineNotice message={t('csv.import.offline')} />
      {file ? (
        <ParseFailure file={file} onChooseDateOrder={chooseDateOrder.run} />
      ) : (
        <ImportIntro />
      )}
    </Screen>
  );
}
