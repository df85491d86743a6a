import type { ReactNode } from 'react';

export function CsvImportScreen(): ReactNode {
  return null;
}
