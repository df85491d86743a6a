import type { CsvScope } from '@tallygrove/core/csv/csvScope';
import type { CsvSeparator } from '@tallygrove/core/csv/formatCsv';
import { UNBOUNDED_DATE_RANGE } from '@tallygrove/core/dates/calendarDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeFields } from '../../components/DateRangeFields';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Field } from '../../ui/Field';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { ExportFooter } from './ExportFooter';
import { ExportPreview } from './ExportPreview';
import { SeparatorField } from './SeparatorField';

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
  const options = { scope, dateRange, separator };

  return (
    <Sheet
      isTall
      title={t('csv.export.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={<ExportFooter options={options} onExported={onClose} />}
    >
      <Column gap="md">
        <OfflineNotice message={t('csv.export.offline')} />
        <ExportPreview options={options} />
        <SeparatorField value={separator} onChange={setSeparator} />
        <Field label={t('shared.dateRange.label')}>
          <DateRangeFields value={dateRange} onChange={setDateRange} />
        </Field>
      </Column>
    </Sheet>
  );
}
