import type { ReceiptItem } from '@tallygrove/core/api/expenseSchemas';
import type { Person } from '@tallygrove/core/api/groupSchemas';
import { i18n } from '../../i18n/i18n';

export function getItemTitle({ name }: ReceiptItem, itemIndex: number): string {
  return name || i18n.t('receipts.items.unnamed', { number: itemIndex + 1 });
}

/** Empty for an unassigned item. */
export function formatAssigneeNames({ personIds }: ReceiptItem, people: readonly Person[]): string {
  return people
    .filter(({ id }) => personIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
}
