import type { ReceiptItem } from '@tallygrove/core/api/expenseSchemas';
import type { Person } from '@tallygrove/core/api/groupSchemas';
import { i18n } from '../../i18n/i18n';

export function getItemTitle({ name }: ReceiptItem, itemIndex: number): string {
  return name || i18n.t('receipts.items.unnamed', { number: itemIndex + 1 });
}

export function getAssigneeName(person: Person, userId: string): string {
  return person.userId === userId ? i18n.t('shared.you') : person.name;
}

/** Empty for an unassigned item. */
export function formatAssigneeNames(
  { personIds }: ReceiptItem,
  people: readonly Person[],
  userId: string,
): string {
  return people
    .filter(({ id }) => personIds.includes(id))
    .map((person) => getAssigneeName(person, userId))
    .join(', ');
}
