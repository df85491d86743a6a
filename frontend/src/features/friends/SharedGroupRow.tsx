import type { Group } from '@tallygrove/core/api/groupSchemas';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { GroupThumbnail } from '../../components/GroupThumbnail';
import { i18n } from '../../i18n/i18n';
import { IconCircle } from '../../ui/IconCircle';
import { ListRow } from '../../ui/ListRow';

interface SharedGroupRowProps {
  group: Group;
  subtitle?: string;
  trailing: ReactNode;
  onPress?: () => void;
}

export function getSharedGroupTitle({ isPrivatePair, name }: Group): string {
  return isPrivatePair ? i18n.t('friends.private') : name;
}

export function SharedGroupRow({ group, ...rowProps }: SharedGroupRowProps): ReactNode {
  const leading = group.isPrivatePair ? (
    <IconCircle icon={Handshake} />
  ) : (
    <GroupThumbnail group={group} size={40} />
  );
  return <ListRow {...rowProps} title={getSharedGroupTitle(group)} leading={leading} />;
}
