import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import { getPaymentTransfer } from '@tallygrove/core/repayment/transfers';
import { i18n } from '../i18n/i18n';
import type { Formatters } from '../i18n/useFormatters';
import type { GroupView } from '../store/appStore';
import { getPartyNames, getPersonName, getPerspective } from './personNames';

function describeParties(
  view: GroupView,
  kind: 'iou' | 'payment',
  content: ExpenseContent,
): string {
  const parties = getPaymentTransfer(content);
  return i18n.t(
    `shared.expenseRow.${kind}${getPerspective(view, parties)}`,
    getPartyNames(view, parties),
  );
}

/** Returns the description, or else a sentence such as "Ben paid you". */
export function getExpenseTitle(view: GroupView, content: ExpenseContent): string {
  const { kind, description } = content;
  if (kind === 'expense') return description || i18n.t('shared.kinds.expense');
  return kind === 'iou' && description ? description : describeParties(view, kind, content);
}

/** Returns the line below the title, such as "Ana paid €42.00". */
export function getExpenseSummary(
  view: GroupView,
  content: ExpenseContent,
  { formatMoney }: Formatters,
): string {
  if (content.paymentMethod) return i18n.t(`shared.paymentMethods.${content.paymentMethod}`);
  if (content.kind === 'iou')
    return content.description ? describeParties(view, 'iou', content) : i18n.t('shared.kinds.iou');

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

/** Returns a row's second line, such as "Jan 5 · Ana paid €42.00". */
export function getExpenseCaption(
  view: GroupView,
  content: ExpenseContent,
  formatters: Formatters,
): string {
  const date = formatters.formatDayAndMonth(content.date);
  return `${date} · ${getExpenseSummary(view, content, formatters)}`;
}

/** Returns the key that names an entry's effect on the user. `netMinor` must not be 0. */
export function getEffectKey(
  { amountMinor }: ExpenseContent,
  netMinor: number,
): 'youOwe' | 'youLent' | 'youGetBack' {
  if (netMinor < 0) return 'youOwe';
  return amountMinor < 0 ? 'youGetBack' : 'youLent';
}
