import { useNavigation } from '@react-navigation/native';
import type { SpendingFilter } from '@tallygrove/core/charts/listSpending';

/** Returns a function that opens the list of the expenses that a figure sums. */
export function useOpenExpenses(groupId?: string): (filter: SpendingFilter) => void {
  const navigation = useNavigation();
  return ({ currency, categoryId, dateRange, requiresMyShare }) =>
    navigation.navigate('ChartExpenses', {
      groupId,
      currency,
      categoryId,
      from: dateRange.from ?? undefined,
      to: dateRange.to ?? undefined,
      measure: requiresMyShare ? 'myShare' : undefined,
    });
}
