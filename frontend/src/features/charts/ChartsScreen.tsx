import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useFilteredTotals } from '../../components/useFilteredTotals';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { ScreenProps } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { useUser } from '../../store/hooks';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { StaleDataNotice } from '../totals/StaleDataNotice';
import { BudgetsPanel } from './BudgetsPanel';
import { SpendingPanel } from './SpendingPanel';
import { useScopedGroups } from './useScopedGroups';

const TAB_NAMES = ['spending', 'budgets'] as const;

function ChartTabs({ groupId, views }: { groupId?: string; views: GroupView[] }): ReactNode {
  const { t } = useTranslation();
  const { defaultCurrency } = useUser();
  const refreshControl = useSyncRefreshControl();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('spending');
  const { totals, filters } = useFilteredTotals(views);

  return (
    <Screen gap="md" refreshControl={refreshControl}>
      <Segments
        label={t('navigation.Charts')}
        options={TAB_NAMES.map((value) => ({ value, label: t(`charts.tabs.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      <StaleDataNotice />
      {tabName === 'spending' ? (
        <SpendingPanel groupId={groupId} views={views} totals={totals} filters={filters} />
      ) : (
        <BudgetsPanel defaultCurrency={totals?.currency ?? defaultCurrency} />
      )}
    </Screen>
  );
}

export function ChartsScreen({ route }: ScreenProps<'Charts'>): ReactNode {
  const groupId = route.params?.groupId;
  const views = useScopedGroups(groupId);
  return views ? <ChartTabs groupId={groupId} views={views} /> : <UnavailableScreen />;
}
