import type { ReactNode } from 'react';

export function FriendSettleUpScreen(): ReactNode {
  return null;
}
