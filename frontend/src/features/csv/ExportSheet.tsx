import type { ReactNode } from 'react';
import type { CsvScope } from '@tallygrove/core/csv/csvScope';

/** The sheet that exports a group, a friend or everything as CSV. */
export function ExportSheet(_props: {
  scope: CsvScope;
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  return null;
}
