import { dependsOn } from '@tallygrove/core/sync/mutationDependencies';
import { isVersionedMutation } from '@tallygrove/core/sync/mutations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { MoneyText } from '../../components/MoneyText';
import { getGroupTitle } from '../../components/personNames';
import { SyncBadge } from '../../components/SyncBadge';
import { getErrorCodeMessage } from '../../i18n/getErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { useAppState, useExpense } from '../../store/hooks';
import { isRefused, type QueueEntry } from '../../sync/queueEntry';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row, SplitRow } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ContentChanges } from '../expenseDetail/ContentChanges';
import { DiscardButton } from './DiscardButton';
import { EditButtons } from './EditButtons';
import { listMutationContents } from './listMutationContents';
import { findMutationGroup, getMutationTitle } from './mutationText';
import { ResendButton } from './ResendButton';

function findRefusedPrerequisite(entries: QueueEntry[], entry: QueueEntry): QueueEntry | undefined {
  return entries.find(
    (candidate) =>
      candidate.position < entry.position &&
      isRefused(candidate) &&
      dependsOn(entry.mutation, candidate.mutation),
  );
}

interface RefusalProps {
  entry: QueueEntry;
  view: GroupView | undefined;
  title: string;
}

function Refusal({ entry, view, title }: RefusalProps): ReactNode {
  const { t } = useTranslation();
  const { mutation, status, error } = entry;
  const prerequisiteTitle = useAppState((state) => {
    const prerequisite = findRefusedPrerequisite(state.queue.entries, entry);
    return prerequisite && getMutationTitle(state, prerequisite.mutation);
  });
  const current = useExpense(isVersionedMutation(mutation) ? mutation.id : undefined);
  const discardButton = <DiscardButton entryId={entry.id} title={title} />;

  // Sending the prerequisite again sends this entry too.
  if (prerequisiteTitle) {
    return (
      <>
        <Notice message={t('unsentChanges.reasons.dependant', { title: prerequisiteTitle })} />
        {discardButton}
      </>
    );
  }

  const conflictReason = t(
    `unsentChanges.reasons.${current?.expense.deletedAt ? 'deleted' : 'edited'}`,
  );
  const reason =
    status === 'conflicted' ? conflictReason : getErrorCodeMessage(error?.code ?? 'internal_error');
  return (
    <>
      <ErrorNotice message={reason} />
      {mutation.type === 'updateExpense' && current && (
        <ContentChanges view={current.view} previous={current.expense} next={mutation.content} />
      )}
      <ResendButton entry={entry} view={view} />
      <Row wraps>
        <EditButtons entry={entry} />
        {discardButton}
      </Row>
    </>
  );
}

export function QueueEntryCard({ entry }: { entry: QueueEntry }): ReactNode {
  const { formatDateTime } = useFormatters();
  const { mutation, createdAt } = entry;
  const view = useAppState(({ groups }) => findMutationGroup(groups, mutation));
  const title = useAppState((state) => getMutationTitle(state, mutation));
  const amounts = listMutationContents(mutation).map(({ content }, index) => (
    <MoneyText key={index} amountMinor={content.amountMinor} currency={content.currency} />
  ));

  return (
    <Card gap="sm">
      <SplitRow trailing={amounts}>
        <AppText variant="strong">{title}</AppText>
      </SplitRow>
      <Row wraps>
        <AppText variant="caption" color="secondaryText">
          {[view && getGroupTitle(view), formatDateTime(createdAt)].filter(Boolean).join(' · ')}
        </AppText>
        {entry.status === 'pending' && <SyncBadge syncState="local" />}
      </Row>
      {mutation.type === 'createComment' && <AppText selectable>{mutation.text}</AppText>}
      {isRefused(entry) && <Refusal key={entry.id} entry={entry} view={view} title={title} />}
    </Card>
  );
}
