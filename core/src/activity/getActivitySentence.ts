import type { ActivityItem } from '../api/activitySchemas.ts';
import type { ActivityType } from './activityTypes.ts';

type SentenceKey =
  | ActivityType
  | `payment_${'edited' | 'deleted' | 'restored' | 'commented'}`
  | `pair_${'created' | 'updated' | 'deleted' | 'restored'}`;

interface ActivitySentence {
  key: SentenceKey;
  /** An i18next context. A sentence that names no actor or member has no variant for it. */
  context: 'byYou' | 'toYou' | undefined;
}

type SentenceKeys = Partial<Record<ActivityType, SentenceKey>>;

const PAYMENT_KEYS: SentenceKeys = {
  expense_edited: 'payment_edited',
  expense_deleted: 'payment_deleted',
  expense_restored: 'payment_restored',
  comment_added: 'payment_commented',
};

const PRIVATE_PAIR_KEYS: SentenceKeys = {
  group_created: 'pair_created',
  group_updated: 'pair_updated',
  group_deleted: 'pair_deleted',
  group_restored: 'pair_restored',
};

function getSentenceKey({ type, entry }: ActivityItem, isPrivatePair: boolean): SentenceKey {
  if (entry?.kind === 'payment') return PAYMENT_KEYS[type] ?? type;
  if (isPrivatePair) return PRIVATE_PAIR_KEYS[type] ?? type;
  return type;
}

/** Selects the translation that describes `item` to the person `viewerId`. */
export function getActivitySentence(
  item: ActivityItem,
  viewerId: string,
  isPrivatePair: boolean,
): ActivitySentence {
  const key = getSentenceKey(item, isPrivatePair);
  if (item.actorId === viewerId) return { key, context: 'byYou' };
  return { key, context: item.targetId === viewerId ? 'toYou' : undefined };
}
