import type { Person } from '@tallygrove/core/api/groupSchemas';
import type { InviteCode } from '@tallygrove/core/api/invitationSchemas';
import { hasCreatorRights } from '@tallygrove/core/groups/groupRoles';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadErrorState } from '../../components/LoadErrorState';
import { copyWithToast, shareWithToast } from '../../components/textSharing';
import { useAsyncAction } from '../../components/useAsyncAction';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import { useIsOffline } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/confirmation';
import { Column, Row } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { InviteCodeCard } from './InviteCodeCard';

interface InviteCodeSectionProps {
  view: GroupView;
  /** Shows this placeholder's one-time code in place of the group's code. */
  person?: Person;
}

export function InviteCodeSection({
  view: { group, me },
  person,
}: InviteCodeSectionProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const queryKey = ['inviteCode', group.id, person?.id];

  function requestCode(url: string): Promise<InviteCode> {
    return requestAndSync(session, { method: 'POST', url, data: { personId: person?.id } });
  }

  const {
    data: inviteCode,
    error,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: () => requestCode(`/groups/${group.id}/invite-code`),
    enabled: !isOffline,
    // A code from an earlier visit may have been reset since.
    gcTime: 0,
  });

  const reset = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('invitations.invite.resetTitle'),
      message: t('invitations.invite.resetMessage'),
      confirmLabel: t('invitations.invite.resetConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    queryClient.setQueryData(queryKey, await requestCode(`/groups/${group.id}/invite-code/reset`));
    showToast(t('invitations.invite.resetDone'));
  });

  function shareCode({ code, url }: InviteCode): void {
    shareWithToast(
      group.isPrivatePair
        ? t('invitations.invite.friendShareText', { code, url })
        : t('invitations.invite.groupShareText', { code, url, name: group.name }),
    );
  }

  if (!inviteCode && isOffline)
    return <LoadErrorState message={t('shared.needsConnection')} onRetry={refetch} />;
  if (!inviteCode && error)
    return <LoadErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  return (
    <Column gap="sm">
      <InviteCodeCard
        title={person ? t('invitations.invite.personTitle', { name: person.name }) : group.name}
        message={
          person
            ? t('invitations.invite.personMessage', { name: person.name })
            : t('invitations.invite.groupMessage')
        }
        inviteCode={inviteCode}
      />
      <Row wraps style={{ marginTop: SPACING.sm }}>
        <Button
          grows
          icon={Share2}
          label={t('shared.share')}
          disabled={!inviteCode}
          onPress={() => inviteCode && shareCode(inviteCode)}
        />
        <Button
          grows
          variant="bordered"
          icon={Link}
          label={t('invitations.invite.copyLink')}
          disabled={!inviteCode}
          onPress={() => inviteCode && copyWithToast(inviteCode.url)}
        />
      </Row>
      {hasCreatorRights(group, me.id) && (
        <Button
          variant="ghost"
          icon={RefreshCw}
          label={t('invitations.invite.reset')}
          disabled={!inviteCode}
          onPress={reset.run}
          isBusy={reset.isRunning}
        />
      )}
    </Column>
  );
}
