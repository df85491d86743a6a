import type { AppState } from '../../store/appStore';

/** Counts the changes that exist only on this device: pending, refused and unreadable ones. */
export function selectUnsentCount({ queue }: AppState): number {
  const unsentEntries = queue.entries.filter(({ status }) => status !== 'accepted');
  return unsentEntries.length + queue.unreadableEntries.length;
}
