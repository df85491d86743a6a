import type { Expense, ExpenseContent } from '../api/expenseSchemas.ts';
import { DomainError } from '../errors.ts';
import { isDeletable, isEditable } from './expenseStatus.ts';

/** Returns the 409 error when a write was based on another version than the current one. */
export function findVersionConflict(
  { version }: Pick<Expense, 'version'>,
  baseVersion: number,
): DomainError | null {
  if (baseVersion === version) return null;
  return new DomainError(
    'version_conflict',
    `baseVersion (${baseVersion}) must equal the current version (${version})`,
    { version },
  );
}

function createLockedError({ id, paymentStatus }: Expense): DomainError {
  return new DomainError(
    'payment_locked',
    `payment (${id}) with paymentStatus ${paymentStatus} is controlled by its checkout`,
  );
}

export function applyEdit(expense: Expense, content: ExpenseContent, changedAt: string): Expense {
  if (!isEditable(expense)) throw createLockedError(expense);
  return { ...expense, ...content, updatedAt: changedAt };
}

export function applyDeletion(expense: Expense, changedAt: string): Expense {
  if (!isDeletable(expense)) throw createLockedError(expense);
  return { ...expense, deletedAt: expense.deletedAt ?? changedAt, updatedAt: changedAt };
}

export function applyRestoration(expense: Expense, changedAt: string): Expense {
  return { ...expense, deletedAt: null, updatedAt: changedAt };
}
