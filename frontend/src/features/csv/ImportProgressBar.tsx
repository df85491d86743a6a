import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { IndeterminateProgressBar } from './IndeterminateProgressBar';
import { IMPORT_STAGES, type ImportProgress } from './useImportRequest';

export function ImportProgressBar({ stage, uploadedFraction }: ImportProgress): ReactNode {
  const { t } = useTranslation();
  const label = t(`csv.import.stages.${stage}`);
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <AppText aria-live="polite" variant="chip">
          {label}
        </AppText>
        <AppText variant="chip" color="secondaryText">
          {`${IMPORT_STAGES.indexOf(stage) + 1}/${IMPORT_STAGES.length}`}
        </AppText>
      </Row>
      {stage === 'uploading' ? (
        <ProgressBar label={label} fraction={uploadedFraction} />
      ) : (
        <IndeterminateProgressBar label={label} />
      )}
    </Column>
  );
}
