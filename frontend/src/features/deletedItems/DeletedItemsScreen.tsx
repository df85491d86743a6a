import type { ReactNode } from 'react';

export function DeletedItemsScreen(): ReactNode {
  return null;
}
