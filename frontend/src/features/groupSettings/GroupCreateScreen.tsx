import type { ReactNode } from 'react';

export function GroupCreateScreen(): ReactNode {
  return null;
}
