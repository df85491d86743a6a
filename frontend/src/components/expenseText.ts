import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import { i18n } from '../i18n/i18n';
import type { Formatters } from '../i18n/useFormatters';
import type { GroupView } from '../store/appStore';
import { getPersonName } from './personNames';

function describeTransfer(
  view: GroupView,
  kind: 'iou' | 'payment',
  { payers, shares }: ExpenseContent,
): string {
  const fromPersonId = payers[0]?.personId ?? '';
  const toPersonId = shares[0]?.personId ?? '';
  const names = { from: getPersonName(view, fromPersonId), to: getPersonName(view, toPersonId) };
  if (fromPersonId === view.me.id) return i18n.t(`shared.expenseRow.${kind}FromYou`, names);
  if (toPersonId === view.me.id) return i18n.t(`shared.expenseRow.${kind}ToYou`, names);
  return i18n.t(`shared.expenseRow.${kind}Between`, names);
}

/** Returns the description, or for a payment a sentence such as "Ben paid you". */
export function getExpenseTitle(view: GroupView, content: ExpenseContent): string {
  if (content.kind === 'payment') return describeTransfer(view, content.kind, content);
  return content.description || i18n.t(`shared.kinds.${content.kind}`);
}

/** Returns the line below the title, such as "Ana paid €42.00". */
export function getExpenseSummary(
  view: GroupView,
  content: ExpenseContent,
  { formatMoney }: Formatters,
): string {
  if (content.paymentMethod) return i18n.t(`shared.paymentMethods.${content.paymentMethod}`);
  if (content.kind === 'iou') return describeTransfer(view, content.kind, content);

  const amount = formatMoney(Math.abs(content.amountMinor), content.currency);
  const [payer] = content.payers;
  if (content.amountMinor < 0) return i18n.t('shared.expenseRow.refund', { amount });
  if (!payer || content.payers.length > 1)
    return i18n.t('shared.expenseRow.peoplePaid', { count: content.payers.length, amount });
  if (payer.personId === view.me.id) return i18n.t('shared.expenseRow.youPaid', { amount });
  return i18n.t('shared.expenseRow.personPaid', {
    name: getPersonName(view, payer.personId),
    amount,
  });
}
