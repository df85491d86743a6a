import type { ReactNode } from 'react';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useExpense } from '../../store/hooks';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ReceiptSection } from '../receipts/ReceiptSection';
import { AllocationSections } from './AllocationSections';
import { ExpenseActions } from './ExpenseActions';
import { ExpenseSummaryCard } from './ExpenseSummaryCard';

export function ExpenseDetailScreen({ route }: ScreenProps<'ExpenseDetail'>): ReactNode {
  const entry = useExpense(route.params.expenseId);
  if (!entry) return <UnavailableScreen />;
  return (
    <Screen>
      <Column gap="md">
        <ExpenseSummaryCard {...entry} />
        <ExpenseActions {...entry} />
      </Column>
      <AllocationSections {...entry} />
      <ReceiptSection {...entry} />
    </Screen>
  );
}
