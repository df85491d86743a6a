import type { ReactNode } from 'react';

export function FriendDetailScreen(): ReactNode {
  return null;
}
