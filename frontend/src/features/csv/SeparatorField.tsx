import { CSV_SEPARATORS, type CsvSeparator } from '@tallygrove/core/csv/formatCsv';
import { getDecimalMark } from '@tallygrove/core/money/getDecimalMark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getInputLocale } from '../../i18n/deviceLocale';
import { Field } from '../../ui/Field';
import { Segments } from '../../ui/Segments';

interface SeparatorFieldProps {
  value: CsvSeparator;
  onChange: (separator: CsvSeparator) => void;
}

export function SeparatorField({ value, onChange }: SeparatorFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('csv.export.separator');
  // In a locale with decimal commas, Excel opens a comma-separated file as one column.
  const suggestsSemicolon = value === 'comma' && getDecimalMark(getInputLocale()) === ',';
  const hint = suggestsSemicolon
    ? t('csv.export.semicolonSuggestion')
    : t(`csv.export.separatorHints.${value}`);

  return (
    <Field label={label} hint={hint}>
      <Segments
        label={label}
        options={CSV_SEPARATORS.map((separator) => ({
          value: separator,
          label: t(`csv.export.separators.${separator}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
