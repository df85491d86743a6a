import type { RecurringSeries } from '@tallygrove/core/api/expenseSchemas';
import { getToday } from '@tallygrove/core/dates/calendarDate';
import type { Recurrence } from '@tallygrove/core/expenses/expenseEnums';
import { applyTemplateEdit } from '@tallygrove/core/recurrence/applyTemplateEdit';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../../ui/Notice';

interface SeriesEditNoticeProps {
  series: RecurringSeries;
  recurrence: Recurrence;
}

/** Names the first copy that an edit of `series` affects. */
export function SeriesEditNotice({ series, recurrence }: SeriesEditNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { nextDueDate } = applyTemplateEdit(series, { ...series.template, recurrence }, getToday());
  const message = nextDueDate
    ? t('expenseForm.repeat.appliesFrom', { date: formatDate(nextDueDate) })
    : t('expenseDetail.series.stopMessage');
  return <Notice icon={Repeat} message={message} />;
}
