import type { Money } from '@tallygrove/core/balances/calculateBalances';
import { sumByCurrency } from '@tallygrove/core/balances/sumByCurrency';
import type { GroupView } from '../../store/appStore';
import { getMyBalances } from '../../store/selectors';

/** Sums the user's credits and debts per currency. They are not netted against each other. */
export function sumMyBalances(views: GroupView[]): Money[] {
  const balances = views.flatMap(getMyBalances);
  return [
    ...sumByCurrency(balances.filter(({ amountMinor }) => amountMinor > 0)),
    ...sumByCurrency(balances.filter(({ amountMinor }) => amountMinor < 0)),
  ];
}
