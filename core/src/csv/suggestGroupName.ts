import { LIMITS } from '../limits.ts';
import { truncateText } from './truncateText.ts';

/** The parts that an export adds to the group's name: a prefix, the date, a suffix and the extension. */
const EXPORT_AFFIX = /^Tallygrove-|\d{4}-\d\d-\d\d.*$|\.\w+$/g;

/** `Tallygrove-Linden-Street-2027-01-05.csv` becomes `Linden Street`. */
export function suggestGroupName(fileName: string): string {
  const name = fileName.replace(EXPORT_AFFIX, '').replace(/[\s_-]+/g, ' ');
  return truncateText(name, LIMITS.nameLength).trim();
}
