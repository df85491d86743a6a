import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/useAsyncAction';
import { i18n } from '../../i18n/i18n';
import { useSession } from '../../session/SessionContext';
import type { AppState } from '../../store/appStore';
import { listWithDependants } from '../../sync/listWithDependants';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/confirmation';
import { getMutationTitle } from './mutationText';

function getDiscardMessage(state: AppState, entryId: string): string {
  const message = i18n.t('unsentChanges.discardMessage');
  const dependants = listWithDependants(state.queue.entries, entryId).filter(
    ({ id }) => id !== entryId,
  );
  if (dependants.length === 0) return message;
  return [
    message,
    '',
    i18n.t('unsentChanges.discardDependants', { count: dependants.length }),
    ...dependants.map(({ mutation }) => `• ${getMutationTitle(state, mutation)}`),
  ].join('\n');
}

interface DiscardButtonProps {
  entryId: string;
  /** Names the entry for screen readers. */
  title: string;
}

export function DiscardButton({ entryId, title }: DiscardButtonProps): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const discard = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('unsentChanges.discardTitle'),
      message: getDiscardMessage(engine.store.getState(), entryId),
      confirmLabel: t('unsentChanges.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await engine.discardEntry(entryId);
  });
  return (
    <Button
      grows
      variant="bordered"
      label={t('unsentChanges.discard')}
      accessibilityLabel={`${t('unsentChanges.discard')}: ${title}`}
      onPress={discard.run}
    />
  );
}
