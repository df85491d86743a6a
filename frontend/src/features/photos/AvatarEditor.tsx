import type { ReactNode } from 'react';

/** The user's avatar as a button that changes or removes the photo. */
export function AvatarEditor(): ReactNode {
  return null;
}
