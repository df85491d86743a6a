import { type CsvScope, selectCsvGroups } from '@tallygrove/core/csv/csvScope';
import { useShallow } from 'zustand/react/shallow';
import type { GroupView } from '../../store/appStore';
import { useAppState } from '../../store/hooks';

/** The views include queued changes, so an export needs no connection. */
export function useExportedGroups(scope: CsvScope): GroupView[] {
  return useAppState(useShallow(({ groups }) => selectCsvGroups([...groups.values()], scope)));
}
