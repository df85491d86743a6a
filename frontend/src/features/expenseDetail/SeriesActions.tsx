import { useNavigation } from '@react-navigation/native';
import type { RecurringSeries } from '@tallygrove/core/api/expenseSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getExpenseTitle } from '../../components/expenseText';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/confirmation';
import { Row } from '../../ui/layout';

export interface GroupSeries {
  view: GroupView;
  series: RecurringSeries;
}

export function SeriesActions({ view, series }: GroupSeries): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { engine } = useSession();
  const { id: seriesId, groupId, template } = series;
  const formScreenName = template.kind === 'iou' ? 'IouForm' : 'ExpenseForm';

  const stop = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('expenseDetail.series.stopTitle', { title: getExpenseTitle(view, template) }),
      message: t('expenseDetail.series.stopMessage'),
      confirmLabel: t('expenseDetail.series.stopConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await engine.enqueueMutation({ type: 'stopSeries', groupId, seriesId });
  });

  return (
    <Row wraps>
      <Button
        grows
        variant="bordered"
        label={t('expenseDetail.series.change')}
        onPress={() => navigation.navigate(formScreenName, { groupId, seriesId })}
      />
      <Button grows variant="bordered" label={t('expenseDetail.series.stop')} onPress={stop.run} />
    </Row>
  );
}
