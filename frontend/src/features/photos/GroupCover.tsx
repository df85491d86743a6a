import type { Group } from '@tallygrove/core/api/groupSchemas';
import type { ReactNode } from 'react';
import { useImageSource } from '../../components/useImageSource';
import { CoverBackdrop } from './CoverBackdrop';

/** Fills a hero Card, behind its content: the photo under a green gradient, or the type's drawn pattern. */
export function GroupCover({ group }: { group: Pick<Group, 'type' | 'coverUrl'> }): ReactNode {
  const source = useImageSource(group.coverUrl);
  return <CoverBackdrop groupType={group.type} source={source} />;
}
