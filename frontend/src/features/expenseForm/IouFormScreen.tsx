import type { ReactNode } from 'react';

export function IouFormScreen(): ReactNode {
  return null;
}
