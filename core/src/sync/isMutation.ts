import type { Mutation } from './mutations.ts';

const REQUIRED_FIELDS_BY_TYPE: Record<Mutation['type'], string[]> = {
  createGroup: ['group'],
  updateGroup: ['groupId', 'settings'],
  setDefaultSplit: ['groupId', 'defaultSplit'],
  deleteGroup: ['groupId'],
  restoreGroup: ['groupId'],
  addPerson: ['groupId', 'person'],
  renamePerson: ['groupId', 'personId', 'name'],
  createExpense: ['groupId', 'id', 'content'],
  createSettlement: ['payments'],
  updateExpense: ['groupId', 'id', 'baseVersion', 'content'],
  deleteExpense: ['groupId', 'id', 'baseVersion'],
  restoreExpense: ['groupId', 'id', 'baseVersion'],
  updateSeries: ['groupId', 'seriesId', 'content'],
  stopSeries: ['groupId', 'seriesId'],
  createComment: ['groupId', 'id', 'expenseId', 'text'],
};

/** Checks a stored value's type and top-level fields. The server validates their content. */
export function isMutation(value: Partial<Mutation> | undefined): boolean {
  if (!value?.type || !(value.type in REQUIRED_FIELDS_BY_TYPE)) return false;
  return REQUIRED_FIELDS_BY_TYPE[value.type].every((field) => field in value);
}
