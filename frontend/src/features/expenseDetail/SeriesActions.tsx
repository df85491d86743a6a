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
import { FORM_SCREEN_NAMES } from './formScreenNames';

export interface GroupSeries {
  view: GroupView;
  series: RecurringSeries;
}

/** A series is changed by editing its latest expense with the scope `future`. */
export function SeriesActions({ view, series }: GroupSeries): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { engine } = useSession();
  const { groupId } = series;
  const latestExpense = view.expenses
    .filter(({ seriesId, deletedAt }) => seriesId === series.id && !deletedAt)
    .at(-1);

  const stop = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('expenseDetail.series.stopTitle', { title: getExpenseTitle(view, series.template) }),
      message: t('expenseDetail.series.stopMessage'),
      confirmLabel: t('expenseDetail.series.stopConfirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      await engine.enqueueMutation({ type: 'stopSeries', groupId, seriesId: series.id });
  });

  return (
    <Row wraps>
      {latestExpense && (
        <Button
          grows
          variant="bordered"
          label={t('expenseDetail.series.change')}
          onPress={() =>
            navigation.navigate(FORM_SCREEN_NAMES[latestExpense.kind], {
              groupId,
              expenseId: latestExpense.id,
            })
          }
        />
      )}
      <Button grows variant="bordered" label={t('expenseDetail.series.stop')} onPress={stop.run} />
    </Row>
  );
}
