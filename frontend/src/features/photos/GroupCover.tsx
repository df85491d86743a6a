import type { Group } from '@tallygrove/core/api/groupSchemas';
import type { ReactNode } from 'react';

/** Fills a hero Card, behind its content: the photo under a green gradient, or the type's drawn pattern. */
export function GroupCover(_props: { group: Pick<Group, 'type' | 'coverUrl'> }): ReactNode {
  return null;
}
