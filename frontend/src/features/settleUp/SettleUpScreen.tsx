import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeletedGroupScreen } from '../../components/DeletedGroupScreen';
import { SyncNotice } from '../../components/SyncNotice';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { ScreenProps } from '../../navigation/routes';
import { useGroup } from '../../store/hooks';
import { getRepaymentPlans } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { ListGap, ListScreen } from '../../ui/ListScreen';
import { SectionLabel } from '../../ui/Section';
import { buildPlanItems, getPlanItemKey } from './buildPlanItems';
import { PendingPaymentNotices } from './PendingPaymentNotices';
import { PlanSummaryCard } from './PlanSummaryCard';
import { TransferCard } from './TransferCard';

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  heading: { paddingTop: SPACING.md },
  footer: { marginTop: SPACING.md },
});

export function SettleUpScreen({ route, navigation }: ScreenProps<'SettleUp'>): ReactNode {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const view = useGroup(groupId);
  const refreshControl = useSyncRefreshControl();
  if (!view) return <UnavailableScreen />;
  if (view.group.deletedAt) return <DeletedGroupScreen view={view} />;

  const plans = getRepaymentPlans(view.expenses);
  const isSettled = plans.length === 0;
  const openPaymentForm = (): void => navigation.navigate('PaymentForm', { groupId });

  const header = (
    <Column gap="md" style={styles.header}>
      <SyncNotice />
      <PendingPaymentNotices view={view} />
      {isSettled ? (
        <EmptyState
          icon={CircleCheck}
          title={t('settleUp.settledTitle')}
          message={t('settleUp.settledMessage')}
          action={{
            label: t('settleUp.recordAnyway'),
            variant: 'bordered',
            onPress: openPaymentForm,
          }}
        />
      ) : (
        <PlanSummaryCard view={view} plans={plans} />
      )}
    </Column>
  );
  const footer = (
    <Button
      variant="ghost"
      icon={Plus}
      label={t('settleUp.recordOther')}
      onPress={openPaymentForm}
      style={styles.footer}
    />
  );

  return (
    <ListScreen
      data={buildPlanItems(plans, view.me.id)}
      keyExtractor={getPlanItemKey}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.heading}>
            <SectionLabel title={item} />
          </View>
        ) : (
          <TransferCard view={view} {...item} />
        )
      }
      ItemSeparatorComponent={ListGap}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListFooterComponent={isSettled ? null : footer}
    />
  );
}
