import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import {
  type ContentChange,
  getPersonAmountMinor,
  listContentChanges,
} from '@tallygrove/core/history/listContentChanges';
import { formatConversionRate } from '../../components/formatConversionRate';
import { getPersonName } from '../../components/personNames';
import { i18n } from '../../i18n/i18n';
import type { Formatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';

export interface ContentVersions {
  view: GroupView;
  previous: ExpenseContent;
  next: ExpenseContent;
}

interface ChangeDescription {
  field: string;
  oldValue: string;
  newValue: string;
}

function getFieldLabel({ view, next }: ContentVersions, change: ContentChange): string {
  if (!('personId' in change)) return i18n.t(`expenseDetail.history.fields.${change.field}`);
  const key = change.field === 'owed' && next.kind !== 'expense' ? 'received' : change.field;
  if (change.personId === view.me.id) return i18n.t(`expenseDetail.history.fields.${key}You`);
  return i18n.t(`expenseDetail.history.fields.${key}`, {
    name: getPersonName(view, change.personId),
  });
}

/** Returns null or an empty string for a field that is not set. */
function formatValue(
  content: ExpenseContent,
  change: ContentChange,
  formatters: Formatters,
): string | null {
  const { currency, paymentMethod, convertedFrom } = content;
  switch (change.field) {
    case 'description':
    case 'notes':
      return content[change.field];
    case 'amount':
      return formatters.formatMoney(content.amountMinor, currency);
    case 'paid':
    case 'owed':
      return formatters.formatMoney(getPersonAmountMinor(content, change), currency);
    case 'date':
      return formatters.formatDate(content.date);
    case 'categoryId':
      return i18n.t(`shared.categories.${content.categoryId}`);
    case 'splitMode':
      return i18n.t(`shared.splitModes.${content.splitMode}`);
    case 'recurrence':
      return i18n.t(`shared.recurrences.${content.recurrence}`);
    case 'paymentMethod':
      return paymentMethod && i18n.t(`shared.paymentMethods.${paymentMethod}`);
    case 'receiptUrl':
      return content.receiptUrl && i18n.t('expenseDetail.history.photo');
    case 'items':
      return i18n.t('expenseDetail.history.itemCount', { count: content.items.length });
    case 'convertedFrom':
      return convertedFrom && formatConversionRate(convertedFrom, currency, formatters);
  }
}

export function describeContentChanges(
  versions: ContentVersions,
  formatters: Formatters,
): ChangeDescription[] {
  const { previous, next } = versions;
  const noValue = i18n.t('expenseDetail.history.none');
  return listContentChanges(previous, next).map((change) => {
    const oldValue = formatValue(previous, change, formatters) || noValue;
    const newValue = formatValue(next, change, formatters) || noValue;
    return {
      field: getFieldLabel(versions, change),
      oldValue,
      // A replaced photo and an edited receipt item have the same summary as before.
      newValue: newValue === oldValue ? i18n.t('expenseDetail.history.changed') : newValue,
    };
  });
}
