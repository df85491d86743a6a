import { compareStrings } from '@tallygrove/core/compareStrings';
import { getParticipantIds } from '@tallygrove/core/expenses/expenseContent';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTile } from '../../components/CategoryTile';
import { DeletedGroupScreen } from '../../components/DeletedGroupScreen';
import { getExpenseTitle } from '../../components/expenseText';
import { MoneyText } from '../../components/MoneyText';
import { getPersonLabel } from '../../components/personNames';
import { SyncNotice } from '../../components/SyncNotice';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { ScreenProps } from '../../navigation/routes';
import { useGroup } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { type GroupSeries, SeriesActions } from '../expenseDetail/SeriesActions';
import { SeriesSchedule } from '../expenseDetail/SeriesSchedule';

function RecurringBillCard({ view, series }: GroupSeries): ReactNode {
  const { template, nextDueDate } = series;
  const participantNames = [...getParticipantIds(template)].map((id) => getPersonLabel(view, id));
  return (
    <Card gap="md">
      <Row accessible gap="md">
        <CategoryTile categoryId={template.categoryId} kind={template.kind} size={48} />
        <Column grows>
          <AppText variant="strong">{getExpenseTitle(view, template)}</AppText>
          <MoneyText
            variant="subheading"
            amountMinor={template.amountMinor}
            currency={template.currency}
          />
          <AppText variant="caption" color="secondaryText">
            {participantNames.join(', ')}
          </AppText>
        </Column>
      </Row>
      <SeriesSchedule template={template} nextDueDate={nextDueDate} />
      <SeriesActions view={view} series={series} />
    </Card>
  );
}

export function RecurringBillsScreen({
  navigation,
  route,
}: ScreenProps<'RecurringBills'>): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const { groupId } = route.params;
  const view = useGroup(groupId);
  if (!view) return <UnavailableScreen />;
  if (view.group.deletedAt) return <DeletedGroupScreen view={view} />;

  const activeSeries = view.series
    .filter(({ nextDueDate }) => nextDueDate !== null)
    .sort((left, right) => compareStrings(left.nextDueDate ?? '', right.nextDueDate ?? ''));
  const openExpenseForm = (): void => navigation.navigate('ExpenseForm', { groupId });

  return (
    <Screen gap="md" refreshControl={refreshControl}>
      <SyncNotice />
      {activeSeries.map((series) => (
        <RecurringBillCard key={series.id} view={view} series={series} />
      ))}
      {activeSeries.length === 0 && (
        <EmptyState
          icon={Repeat}
          title={t('groupDetail.recurring.emptyTitle')}
          message={t('groupDetail.recurring.emptyMessage')}
          action={{ label: t('groupDetail.addExpense'), onPress: openExpenseForm }}
        />
      )}
    </Screen>
  );
}
