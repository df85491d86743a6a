import type { ActivityEntry, ActivityItem } from '../api/activitySchemas.ts';
import type { Money } from '../balances/calculateBalances.ts';

export type ActivityEffectKey =
  | 'youLent'
  | 'youGetBack'
  | 'youOwe'
  | 'noLongerOwed'
  | 'noLongerOwe'
  | 'nothingOwed'
  | 'paymentFromYou'
  | 'paymentToYou'
  | 'paymentBetween';

/** `amountMinor` is never negative: `key` gives the direction. */
interface ActivityEffect extends Money {
  key: ActivityEffectKey;
}

function getEffectKey(
  { payment, netMinor, amountMinor }: ActivityEntry,
  viewerId: string,
  isDeletion: boolean,
): ActivityEffectKey {
  if (payment?.fromPersonId === viewerId) return 'paymentFromYou';
  if (payment?.toPersonId === viewerId) return 'paymentToYou';
  if (payment) return 'paymentBetween';
  if (netMinor === 0) return 'nothingOwed';
  if (isDeletion) return netMinor > 0 ? 'noLongerOwed' : 'noLongerOwe';
  if (netMinor < 0) return 'youOwe';
  return amountMinor < 0 ? 'youGetBack' : 'youLent';
}

/** Returns what `item` means for the money of `viewerId`, or null for an event without an amount. */
export function getActivityEffect(
  { type, entry }: ActivityItem,
  viewerId: string,
): ActivityEffect | null {
  if (!entry || type === 'comment_added' || type === 'series_edited' || type === 'series_stopped')
    return null;
  return {
    key: getEffectKey(entry, viewerId, type === 'expense_deleted'),
    amountMinor: entry.payment ? entry.amountMinor : Math.abs(entry.netMinor),
    currency: entry.currency,
  };
}
