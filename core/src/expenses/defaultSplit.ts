import type { ShareInput } from '../api/expenseSchemas.ts';
import type { DefaultSplit, Person } from '../api/groupSchemas.ts';
import { isActivePerson } from '../groups/groupRoles.ts';
import type { SplitMode } from './expenseEnums.ts';
import { getSplitRemainder } from './splitAmount.ts';

type PersonStatus = Pick<Person, 'id' | 'removedAt'>;

interface ResolvedDefaultSplit extends DefaultSplit {
  /** True when the saved split no longer fits the members, and an equal split replaced it. */
  isOutdated: boolean;
}

function listMemberShares(
  shares: readonly ShareInput[],
  people: readonly PersonStatus[],
  missingValue: number,
): ShareInput[] {
  const valueByPersonId = new Map(shares.map(({ personId, value }) => [personId, value]));
  return people
    .filter(isActivePerson)
    .map(({ id }) => ({ personId: id, value: valueByPersonId.get(id) ?? missingValue }));
}

/**
 * Lists every current member. In every mode, value 0 marks one who is excluded, which distinguishes
 * them from a member who joins later.
 */
export function buildDefaultSplit(
  { splitMode, shares }: DefaultSplit,
  people: readonly PersonStatus[],
): DefaultSplit {
  return { splitMode, shares: listMemberShares(shares, people, 0) };
}

/**
 * Returns the split that a new expense starts with, without excluded or removed people. A new member
 * joins an equal split, but no percentage or share count can be assumed for them.
 */
export function resolveDefaultSplit(
  defaultSplit: DefaultSplit | null,
  people: readonly PersonStatus[],
): ResolvedDefaultSplit {
  const equalShares = listMemberShares([], people, 1);
  if (!defaultSplit) return { splitMode: 'equal', shares: equalShares, isOutdated: false };

  const { splitMode } = defaultSplit;
  const listedIds = new Set(defaultSplit.shares.map(({ personId }) => personId));
  const hasNewMember = equalShares.some(({ personId }) => !listedIds.has(personId));
  const shares = listMemberShares(defaultSplit.shares, people, 1).filter(({ value }) => value > 0);
  const isOutdated =
    shares.length === 0 ||
    (hasNewMember && splitMode !== 'equal') ||
    getSplitRemainder(0, splitMode, shares) !== 0;
  return isOutdated
    ? { splitMode: 'equal', shares: equalShares, isOutdated }
    : { splitMode, shares, isOutdated };
}

export function isDefaultSplit(
  resolved: ResolvedDefaultSplit,
  splitMode: SplitMode,
  shares: readonly ShareInput[],
): boolean {
  const valueByPersonId = new Map(shares.map(({ personId, value }) => [personId, value]));
  return (
    splitMode === resolved.splitMode &&
    shares.length === resolved.shares.length &&
    resolved.shares.every(({ personId, value }) => valueByPersonId.get(personId) === value)
  );
}
