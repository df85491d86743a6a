import type { DateRange } from '@tallygrove/core/dates/calendarDate';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import type { CsvFile } from './readCsvFile';

interface ImportSummaryCardProps {
  file: CsvFile;
  dateRange: DateRange;
}

export function ImportSummaryCard({ file, dateRange }: ImportSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const distinctBounds = [...new Set([dateRange.from, dateRange.to])].filter(
    (date) => date !== null,
  );
  const countTexts = [
    t('csv.rowCount', { count: file.rows.length }),
    t('csv.import.memberCount', { count: file.memberNames.length }),
  ];

  return (
    <Card variant="hero" gap="xs">
      <Row>
        <Icon icon={FileSpreadsheet} size={18} color="onHeroSecondary" />
        <AppText variant="chip" color="onHeroSecondary" numberOfLines={2}>
          {file.name}
        </AppText>
      </Row>
      <AppText role="heading" variant="heading" color="onHero">
        {countTexts.join(' · ')}
      </AppText>
      <AppText color="onHeroSecondary">{distinctBounds.map(formatDate).join(' – ')}</AppText>
    </Card>
  );
}
