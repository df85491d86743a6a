import type { ReactNode } from 'react';

export function ConversionScreen(): ReactNode {
  return null;
}
