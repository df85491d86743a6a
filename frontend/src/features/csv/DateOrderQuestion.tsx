import type { CsvDateOrder, CsvError } from '@tallygrove/core/csv/csvImportTypes';
import { parseCsvDate } from '@tallygrove/core/csv/parseCsvDate';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { getCsvErrorMessage } from './getCsvErrorMessage';

const DATE_ORDERS: CsvDateOrder[] = ['dayFirst', 'monthFirst'];

interface DateOrderQuestionProps {
  /** Its `value` is a date of the file that is valid in both orders. */
  error: CsvError;
  onAnswer: (dateOrder: CsvDateOrder) => void;
}

export function DateOrderQuestion({ error, onAnswer }: DateOrderQuestionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <Card variant="hero" gap="sm">
        <AppText role="heading" variant="heading" color="onHero">
          {t('csv.import.dateOrderTitle', { value: error.value })}
        </AppText>
        <AppText color="onHeroSecondary">{getCsvErrorMessage(error)}</AppText>
      </Card>
      <RowGroup>
        {DATE_ORDERS.map((dateOrder) => {
          const date = parseCsvDate(error.value, dateOrder);
          return (
            date && (
              <ListRow
                key={dateOrder}
                icon={Calendar}
                title={formatDate(date)}
                subtitle={t(`csv.import.dateOrders.${dateOrder}`)}
                onPress={() => onAnswer(dateOrder)}
              />
            )
          );
        })}
      </RowGroup>
    </>
  );
}
