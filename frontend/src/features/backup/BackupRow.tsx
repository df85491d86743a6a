import type { ReactNode } from 'react';

/** The ListRow of the Account tab that downloads or shares the JSON backup. */
export function BackupRow(): ReactNode {
  return null;
}
