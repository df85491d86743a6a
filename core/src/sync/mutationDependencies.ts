import { getParticipantIds } from '../expenses/expenseContent.ts';
import { getMutationGroupIds, getMutationTargetIds, type Mutation } from './mutations.ts';

const CREATING_TYPES: Mutation['type'][] = [
  'createGroup',
  'addPerson',
  'createExpense',
  'createSettlement',
];

function getReferencedIds(mutation: Mutation): string[] {
  const ids = [...getMutationGroupIds(mutation), ...getMutationTargetIds(mutation)];
  if (mutation.type === 'createComment') ids.push(mutation.expenseId);
  if (mutation.type === 'createSettlement')
    ids.push(...mutation.payments.flatMap(({ content }) => [...getParticipantIds(content)]));
  if ('content' in mutation) ids.push(...getParticipantIds(mutation.content));
  return ids;
}

/** True when `mutation` refers to a group, person or expense that `prerequisite` creates. */
export function dependsOn(mutation: Mutation, prerequisite: Mutation): boolean {
  if (!CREATING_TYPES.includes(prerequisite.type)) return false;
  const createdIds = getMutationTargetIds(prerequisite);
  return getReferencedIds(mutation).some((id) => createdIds.includes(id));
}
