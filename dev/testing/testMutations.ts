import type { Mutation } from '@tallygrove/core/sync/mutations';
import { createTestContent, type TestContentOptions } from '@tallygrove/core/testing/factories';
import { uuidv7 } from 'uuidv7';
import type { TestGroup } from './testUser.ts';

type MutationOf<Type> = Extract<Mutation, { type: Type }>;

/** By default the creator pays 10.00 USD for everyone. */
export function buildCreation(
  { groupId, personIds }: TestGroup,
  options?: TestContentOptions,
): MutationOf<'createExpense'> {
  const content = createTestContent({ paidBy: personIds[0], splitBetween: personIds, ...options });
  return { type: 'createExpense', id: uuidv7(), groupId, content, timeZone: 'UTC' };
}

export function buildEdit(
  group: TestGroup,
  id: string,
  baseVersion: number,
  options?: TestContentOptions,
): MutationOf<'updateExpense'> {
  return {
    ...buildCreation(group, options),
    type: 'updateExpense',
    id,
    baseVersion,
    seriesScope: 'single',
  };
}

export function buildDeletion(
  { groupId }: TestGroup,
  id: string,
  baseVersion: number,
): MutationOf<'deleteExpense'> {
  return { type: 'deleteExpense', id, groupId, baseVersion, seriesScope: 'single' };
}

export function buildRestoration(
  { groupId }: TestGroup,
  id: string,
  baseVersion: number,
): MutationOf<'restoreExpense'> {
  return { type: 'restoreExpense', id, groupId, baseVersion };
}

export function buildComment(
  { groupId }: TestGroup,
  expenseId: string,
  text = 'Thanks',
): MutationOf<'createComment'> {
  return { type: 'createComment', id: uuidv7(), groupId, expenseId, text };
}
