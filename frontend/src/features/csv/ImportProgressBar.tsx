import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import type { ImportProgress } from './useImportRequest';

export function ImportProgressBar({ stage, fraction }: ImportProgress): ReactNode {
  const { t } = useTranslation();
  const label = t(`csv.import.stages.${stage}`);
  return (
    <Column gap="xs">
      <AppText aria-live="polite" variant="chip">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}
