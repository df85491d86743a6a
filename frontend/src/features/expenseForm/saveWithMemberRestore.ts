import { DomainError } from '@tallygrove/core/errors';
import { getPersonName } from '../../components/personNames';
import { i18n } from '../../i18n/i18n';
import { playSuccessHaptic } from '../../platform/haptics';
import type { Session } from '../../session/openSession';
import { requestConfirmation } from '../../ui/confirmation';
import { restoreMember } from '../groupSettings/restoreMember';
import { saveEntry, type SaveRequest } from './saveEntry';

function getRemovedPersonId(error: unknown): string | null {
  const isRemovalError = error instanceof DomainError && error.code === 'person_removed';
  return isRemovalError ? String(error.details?.personId) : null;
}

/**
 * Saves an entry, offering to add back each removed person whose balance it changes. Resolves to
 * false when the user declines.
 */
export async function saveWithMemberRestore(
  session: Session,
  request: SaveRequest,
): Promise<boolean> {
  try {
    await saveEntry(session.engine, request);
    playSuccessHaptic();
    return true;
  } catch (error) {
    const personId = getRemovedPersonId(error);
    if (!personId) throw error;

    const { view } = request.target;
    const name = getPersonName(view, personId);
    const isConfirmed = await requestConfirmation({
      title: i18n.t('expenseForm.removedPerson.title', { name }),
      message: i18n.t('expenseForm.removedPerson.message'),
      confirmLabel: i18n.t('expenseForm.removedPerson.confirm', { name }),
      cancelLabel: i18n.t('shared.discard.keep'),
    });
    if (!isConfirmed) return false;
    await restoreMember(session, view.group.id, personId);
    return saveWithMemberRestore(session, request);
  }
}
