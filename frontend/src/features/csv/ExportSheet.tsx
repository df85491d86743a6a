import type { CsvScope } from '@tallygrove/core/csv/csvScope';
import { CSV_SEPARATORS, type CsvSeparator } from '@tallygrove/core/csv/formatCsv';
import { UNBOUNDED_DATE_RANGE } from '@tallygrove/core/dates/calendarDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeFields } from '../../components/DateRangeFields';
import { Field } from '../../ui/Field';
import { Column } from '../../ui/layout';
import { Segments } from '../../ui/Segments';
import { Sheet } from '../../ui/Sheet';
import { ExportFooter } from './ExportFooter';
import { ExportSummary } from './ExportSummary';

interface ExportSheetProps {
  scope: CsvScope;
  isOpen: boolean;
  onClose: () => void;
}

/**
 * The sheet that exports a group, a friend or everything as CSV. Only its content reads the store,
 * so a closed sheet does no work.
 */
export function ExportSheet({ scope, isOpen, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const [dateRange, setDateRange] = useState(UNBOUNDED_DATE_RANGE);
  const [separator, setSeparator] = useState<CsvSeparator>('comma');

  return (
    <Sheet
      title={t('csv.export.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <ExportFooter
          scope={scope}
          dateRange={dateRange}
          separator={separator}
          onExported={onClose}
        />
      }
    >
      <Column gap="md">
        <ExportSummary scope={scope} />
        <DateRangeFields value={dateRange} onChange={setDateRange} />
        <Field label={t('csv.export.separator')} hint={t(`csv.export.separatorHints.${separator}`)}>
          <Segments
            label={t('csv.export.separator')}
            options={CSV_SEPARATORS.map((value) => ({
              value,
              label: t(`csv.export.separators.${value}`),
            }))}
            value={separator}
            onChange={setSeparator}
          />
        </Field>
      </Column>
    </Sheet>
  );
}
