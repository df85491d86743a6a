import type { ReactNode } from 'react';

export function GroupSettingsScreen(): ReactNode {
  return null;
}
