import type { ExpenseContent } from '../api/expenseSchemas.ts';
import type { Person } from '../api/groupSchemas.ts';
import { DomainError } from '../errors.ts';
import { getParticipantIds } from '../expenses/expenseContent.ts';

/** Refuses a recurring bill whose copies would give a removed person a balance. */
export function assertValidTemplate(
  content: ExpenseContent,
  people: readonly Pick<Person, 'id' | 'removedAt'>[],
): void {
  const participantIds = getParticipantIds(content);
  const personId = people.find(({ id, removedAt }) => removedAt && participantIds.has(id))?.id;
  if (personId) {
    throw new DomainError(
      'person_removed',
      `a recurring bill must not include removed personId (${personId})`,
      { personId },
    );
  }
}
