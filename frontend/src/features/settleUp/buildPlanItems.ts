import type { CurrencyPlan, Transfer } from '@tallygrove/core/repayment/repaymentTypes';
import { hasParty } from '@tallygrove/core/repayment/transfers';
import { i18n } from '../../i18n/i18n';

/** A section heading or a transfer. */
type PlanItem = string | { transfer: Transfer; currency: string };

/** Lists the transfers of `personId` before the others, each with one section per currency. */
export function buildPlanItems(plans: readonly CurrencyPlan[], personId: string): PlanItem[] {
  function buildSections(section: 'mine' | 'others'): PlanItem[] {
    return plans.flatMap(({ currency, transfers }) => {
      const items = transfers
        .filter((transfer) => hasParty(transfer, personId) === (section === 'mine'))
        .map((transfer) => ({ transfer, currency }));
      const heading =
        plans.length > 1
          ? i18n.t(`settleUp.${section}InCurrency`, { currency })
          : i18n.t(`settleUp.${section}`);
      return items.length > 0 ? [heading, ...items] : [];
    });
  }
  return [...buildSections('mine'), ...buildSections('others')];
}

export function getPlanItemKey(item: PlanItem): string {
  if (typeof item === 'string') return item;
  return [item.currency, item.transfer.fromPersonId, item.transfer.toPersonId].join('/');
}
