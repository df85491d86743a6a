import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import type { Conversion, FxLookup, RatesByDate } from '@tallygrove/core/api/fxSchemas';
import { convertExpense } from '@tallygrove/core/conversion/convertExpense';
import {
  type BalanceChange,
  listBalanceChanges,
} from '@tallygrove/core/conversion/listBalanceChanges';
import { DomainError } from '@tallygrove/core/errors';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import { useIsOffline } from '../../store/hooks';
import type { RateInput } from './rateInput';

/** The expenses to convert. There is at least one, and all are in `fromCurrency`. */
export interface ConversionTarget {
  view: GroupView;
  expenses: Expense[];
  fromCurrency: string;
}

export interface ReadyPreview {
  status: 'ready';
  conversion: Conversion;
  converted: Expense[];
  balanceChanges: BalanceChange[];
}

export type Preview =
  | ReadyPreview
  | { status: 'incomplete' }
  | { status: 'loading' }
  | { status: 'loadFailed'; error: unknown; retry: () => Promise<unknown> }
  | { status: 'refused'; error: DomainError };

function buildUniformRates(dates: string[], rate: number): RatesByDate {
  return Object.fromEntries(dates.map((date) => [date, { rate, rateDate: date }]));
}

function buildPreview(
  { view, expenses, fromCurrency }: ConversionTarget,
  conversion: Conversion,
): Preview {
  try {
    const converted = expenses.map((expense) => convertExpense(expense, conversion, view.people));
    const balanceChanges = listBalanceChanges(view, converted, [
      fromCurrency,
      conversion.toCurrency,
    ]);
    return { status: 'ready', conversion, converted, balanceChanges };
  } catch (error) {
    if (error instanceof DomainError) return { status: 'refused', error };
    throw error;
  }
}

/** `isStale` is true while the preview is still for an earlier `typedRate`. */
export function useConversionPreview(
  { view, expenses, fromCurrency }: ConversionTarget,
  { toCurrency, rateSource }: RateInput,
  typedRate: number | undefined,
): { preview: Preview; isStale: boolean } {
  const { api } = useSession();
  const isOffline = useIsOffline();
  const dates = useMemo(() => [...new Set(expenses.map(({ date }) => date))], [expenses]);
  const hasTwoCurrencies = toCurrency !== fromCurrency;
  const usesDailyRates = rateSource === 'daily' && hasTwoCurrencies;
  const lookupRequest = { base: fromCurrency, quote: toCurrency, dates };
  const lookup = useQuery({
    queryKey: ['fxLookup', lookupRequest],
    queryFn: () =>
      api.request<FxLookup>({ method: 'POST', url: '/fx/lookup', data: lookupRequest }),
    enabled: usesDailyRates && !isOffline,
  });
  const dailyRates = usesDailyRates ? lookup.data?.ratesByDate : undefined;
  // Converting thousands of expenses on each keystroke must not delay the text field.
  const deferredRate = useDeferredValue(typedRate);

  const builtPreview = useMemo(() => {
    const ratesByDate = deferredRate ? buildUniformRates(dates, deferredRate) : dailyRates;
    if (!ratesByDate || !hasTwoCurrencies) return null;
    return buildPreview({ view, expenses, fromCurrency }, { toCurrency, ratesByDate });
  }, [view, expenses, fromCurrency, toCurrency, hasTwoCurrencies, dates, dailyRates, deferredRate]);

  function getPendingPreview(): Preview {
    if (!usesDailyRates || isOffline) return { status: 'incomplete' };
    return lookup.error
      ? { status: 'loadFailed', error: lookup.error, retry: lookup.refetch }
      : { status: 'loading' };
  }

  return { preview: builtPreview ?? getPendingPreview(), isStale: deferredRate !== typedRate };
}
