import type { ReactNode } from 'react';

export function PasswordScreen(): ReactNode {
  return null;
}
