import type { ReactNode } from 'react';

export function TransferExplanationScreen(): ReactNode {
  return null;
}
