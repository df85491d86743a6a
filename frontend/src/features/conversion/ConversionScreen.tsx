import { isConvertible } from '@tallygrove/core/conversion/conversionScope';
import type { ReactNode } from 'react';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useGroup } from '../../store/hooks';
import { ExpenseConversion } from './ExpenseConversion';
import { GroupConversion } from './GroupConversion';

export function ConversionScreen({ route }: ScreenProps<'Conversion'>): ReactNode {
  const { groupId, expenseId } = route.params;
  const view = useGroup(groupId);
  if (!view || view.group.deletedAt) return <UnavailableScreen />;
  if (!expenseId) return <GroupConversion view={view} />;

  const expense = view.expenses.find(({ id }) => id === expenseId);
  if (!expense || !isConvertible(expense)) return <UnavailableScreen />;
  return <ExpenseConversion view={view} expense={expense} />;
}
