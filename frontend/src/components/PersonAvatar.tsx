import type { Person } from '@tallygrove/core/api/groupSchemas';
import { getFriendId } from '@tallygrove/core/groups/groupRoles';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Avatar } from '../ui/Avatar';
import { IconCircle } from '../ui/IconCircle';
import { useImageSource } from './useImageSource';

interface PersonAvatarProps {
  person: Pick<Person, 'userId' | 'contactId' | 'name' | 'avatarUrl'> | undefined;
  size?: number;
}

/** A person has the same colour in every group. */
export function PersonAvatar({ person, size }: PersonAvatarProps): ReactNode {
  const source = useImageSource(person?.avatarUrl);
  if (!person) return <IconCircle icon={UserRound} size={size} />;
  return <Avatar colorId={getFriendId(person)} name={person.name} source={source} size={size} />;
}
