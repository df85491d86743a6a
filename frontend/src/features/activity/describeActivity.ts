import {
  type ActivityEffectKey,
  getActivityEffect,
} from '@tallygrove/core/activity/getActivityEffect';
import { getActivitySentence } from '@tallygrove/core/activity/getActivitySentence';
import type { ActivityType } from '@tallygrove/core/activity/activityTypes';
import type { ActivityItem } from '@tallygrove/core/api/activitySchemas';
import { getGroupTitle, getPersonName } from '../../components/personNames';
import { i18n } from '../../i18n/i18n';
import type { Formatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import type { ColorName } from '../../theme/tokens';

const EFFECT_COLORS: Partial<Record<ActivityEffectKey, ColorName>> = {
  youLent: 'positive',
  youGetBack: 'positive',
  paymentToYou: 'positive',
  youOwe: 'negative',
};

/** After these events the entry does not count in balances. */
const UNCOUNTED_TYPES: ActivityType[] = ['expense_deleted', 'payment_started', 'payment_failed'];

/** Returns a sentence such as "Ben added “Dinner”". */
export function describeEvent(view: GroupView, item: ActivityItem): string {
  const { key, context } = getActivitySentence(item, view.me.id, view.group.isPrivatePair);
  return i18n.t(`activity.sentences.${key}`, {
    context,
    actor: getPersonName(view, item.actorId),
    name: getPersonName(view, item.targetId),
    title: item.entry?.description || i18n.t(`shared.kinds.${item.entry?.kind ?? 'expense'}`),
  });
}

/** Returns a line such as "You owe €5.00", or null for an event without an amount. */
export function describeEffect(
  view: GroupView,
  item: ActivityItem,
  { formatMoney }: Formatters,
): { text: string; color: ColorName } | null {
  const effect = getActivityEffect(item, view.me.id);
  if (!effect) return null;
  const payment = item.entry?.payment;
  const text = i18n.t(`activity.effects.${effect.key}`, {
    amount: formatMoney(effect.amountMinor, effect.currency),
    from: payment && getPersonName(view, payment.fromPersonId),
    to: payment && getPersonName(view, payment.toPersonId),
  });
  const color = UNCOUNTED_TYPES.includes(item.type) ? undefined : EFFECT_COLORS[effect.key];
  return { text, color: color ?? 'secondaryText' };
}

/** Returns the group's name, or "With Ben" for a private pair. */
export function describeGroup(view: GroupView): string {
  const name = getGroupTitle(view);
  return view.group.isPrivatePair ? i18n.t('activity.withFriend', { name }) : name;
}
