import type { ReactNode } from 'react';

export function SettleUpScreen(): ReactNode {
  return null;
}
