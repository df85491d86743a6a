import type { ReactNode } from 'react';

export function GroupDetailScreen(): ReactNode {
  return null;
}
