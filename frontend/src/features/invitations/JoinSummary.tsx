import type { JoinPreview } from '@tallygrove/core/api/invitationSchemas';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { GroupCover } from '../photos/GroupCover';

/** The group or friendship that a code opens. */
export function JoinSummary({ preview }: { preview: JoinPreview }): ReactNode {
  const { t } = useTranslation();
  const { title, type, isPrivatePair, memberCount, isMember, assignedPerson } = preview;
  return (
    <>
      <Card variant="hero" gap="xs">
        <GroupCover group={{ type, coverUrl: null }} />
        <AppText variant="label" color="onHeroSecondary">
          {t('invitations.join.invited')}
        </AppText>
        <AppText role="heading" variant="heading" color="onHero">
          {title}
        </AppText>
        <AppText color="onHeroSecondary">
          {isPrivatePair
            ? t('invitations.join.friendCaption')
            : t('invitations.join.memberCount', { count: memberCount })}
        </AppText>
      </Card>
      {isMember && (
        <Notice tone="positive" icon={CircleCheck} message={t('invitations.join.alreadyMember')} />
      )}
      {!isMember && assignedPerson && (
        <RowGroup>
          <ListRow
            title={t('invitations.join.assigned', { name: assignedPerson.name })}
            subtitle={t('invitations.join.assignedHint')}
            leading={<Avatar colorId={assignedPerson.contactId} name={assignedPerson.name} />}
          />
        </RowGroup>
      )}
    </>
  );
}
