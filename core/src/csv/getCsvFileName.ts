import { getFriendId } from '../groups/groupRoles.ts';
import { LIMITS } from '../limits.ts';
import type { CsvGroup, CsvScope } from './csvScope.ts';
import { truncateText } from './truncateText.ts';

/** Whitespace, control and text-direction characters, and those reserved in paths or file URIs. */
const UNSAFE_CHARACTER_RUN =
  /[\s\p{Cc}\u200E\u200F\u202A-\u202E\u2066-\u2069<>:"/\\|?*#%[\]{}^`.-]+/gu;

/** Returns the name of the group or friend. */
export function getScopeName(groups: readonly CsvGroup[], scope: CsvScope): string | undefined {
  if (scope.type === 'everything') return undefined;
  if (scope.type === 'group')
    return groups.find(({ group }) => group.id === scope.groupId)?.group.name;
  return groups
    .flatMap(({ people }) => people)
    .find((person) => getFriendId(person) === scope.friendId)?.name;
}

/**
 * Returns a name such as `Tallygrove-Küche-東京-2027-01-05.csv`. The prefix rules out hidden files
 * and Windows device names, and the length stays under 255 bytes of UTF-8.
 */
export function getCsvFileName(
  groups: readonly CsvGroup[],
  scope: CsvScope,
  exportDate: string,
): string {
  const words = truncateText(getScopeName(groups, scope) ?? '', LIMITS.nameLength)
    .split(UNSAFE_CHARACTER_RUN)
    .filter((word) => word !== '');
  return `${['Tallygrove', ...words, exportDate].join('-')}.csv`;
}
