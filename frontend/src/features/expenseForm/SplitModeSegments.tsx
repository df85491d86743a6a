import { SPLIT_MODES, type SplitMode } from '@tallygrove/core/expenses/expenseEnums';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../ui/Segments';

export interface SplitModeProps {
  value: SplitMode;
  onChange: (splitMode: SplitMode) => void;
}

export const SplitModeSegments = memo(function SplitModeSegments(
  selection: SplitModeProps,
): ReactNode {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('expenseForm.split.label')}
      options={SPLIT_MODES.map((value) => ({ value, label: t(`shared.splitModes.${value}`) }))}
      {...selection}
    />
  );
});
