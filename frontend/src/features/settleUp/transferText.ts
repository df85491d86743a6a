import type {
  CurrencyPlan,
  Transfer,
  TransferParties,
} from '@tallygrove/core/repayment/repaymentTypes';
import { getPartyNames, getPerspective } from '../../components/personNames';
import { i18n } from '../../i18n/i18n';
import type { Formatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';

export function describePayment(view: GroupView, parties: TransferParties): string {
  return i18n.t(
    `settleUp.explanation.pays${getPerspective(view, parties)}`,
    getPartyNames(view, parties),
  );
}

export function describeDebt(view: GroupView, parties: TransferParties): string {
  return i18n.t(
    `settleUp.explanation.owes${getPerspective(view, parties)}`,
    getPartyNames(view, parties),
  );
}

/** Explains a transfer between two people who have no direct debt in its direction. */
export function describeRerouting(view: GroupView, parties: TransferParties): string {
  return i18n.t(
    `settleUp.explanation.rerouted${getPerspective(view, parties)}`,
    getPartyNames(view, parties),
  );
}

/** Returns a sentence such as "Ben pays you €12.50". `amount` is already formatted. */
export function describeTransfer(
  view: GroupView,
  parties: TransferParties,
  amount: string,
): string {
  return i18n.t(`settleUp.transfer${getPerspective(view, parties)}`, {
    ...getPartyNames(view, parties),
    amount,
  });
}

/** Returns the plans as plain text for a group chat, where "you" would be ambiguous. */
export function formatPlanText(
  view: GroupView,
  plans: readonly CurrencyPlan[],
  { formatMoney }: Formatters,
): string {
  const formatLine = (transfer: Transfer, currency: string): string =>
    i18n.t('settleUp.transferBetween', {
      ...getPartyNames(view, transfer),
      amount: formatMoney(transfer.amountMinor, currency),
    });
  const heading = view.group.isPrivatePair
    ? i18n.t('settleUp.shareHeadingPrivate')
    : i18n.t('settleUp.shareHeading', { group: view.group.name });
  const sections = plans.map(({ currency, transfers }) =>
    transfers.map((transfer) => `• ${formatLine(transfer, currency)}`).join('\n'),
  );
  return `${heading}\n${sections.join('\n\n')}`;
}
