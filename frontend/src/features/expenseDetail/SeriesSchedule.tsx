import type { RecurringSeries } from '@tallygrove/core/api/expenseSchemas';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';

export function SeriesSchedule({
  template,
  nextDueDate,
}: Pick<RecurringSeries, 'template' | 'nextDueDate'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const recurrence = t(`shared.recurrences.${template.recurrence}`);
  return (
    <Row>
      <Icon icon={Repeat} color="primary" />
      <AppText variant="chip">
        {nextDueDate
          ? t('expenseDetail.series.next', { recurrence, date: formatDate(nextDueDate) })
          : t('expenseDetail.series.stopped')}
      </AppText>
    </Row>
  );
}
