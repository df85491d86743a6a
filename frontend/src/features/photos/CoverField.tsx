import type { Group } from '@tallygrove/core/api/groupSchemas';
import type { ReactNode } from 'react';
import type { CoverChange } from './saveCoverChange';

interface CoverFieldProps {
  group: Pick<Group, 'type' | 'coverUrl'>;
  /** Null while the cover is unchanged. */
  value: CoverChange | null;
  onChange: (change: CoverChange) => void;
}

/** The cover photo field of the group form. The form calls `saveCoverChange` when it saves. */
export function CoverField(_props: CoverFieldProps): ReactNode {
  return null;
}
