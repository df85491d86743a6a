import { getActivityEffect } from '@tallygrove/core/activity/getActivityEffect';
import { getActivityPath } from '@tallygrove/core/activity/getActivityPath';
import { getActivitySentence } from '@tallygrove/core/activity/getActivitySentence';
import type { ActivityItem } from '@tallygrove/core/api/activitySchemas';
import type { GroupData } from '@tallygrove/core/api/syncSchemas';
import type { Language } from '@tallygrove/core/languages';
import { formatMoney } from '@tallygrove/core/money/formatMoney';
import { getTranslator } from '../i18n/getTranslator.ts';
import type { PushEvent } from './pushSender.ts';

/** Keeps a notification with a long comment below the 4 kB that both platforms accept. */
const MAX_DETAIL_LENGTH = 200;

function truncateDetail(detail: string): string {
  const characters = Array.from(detail);
  if (characters.length <= MAX_DETAIL_LENGTH) return detail;
  return `${characters.slice(0, MAX_DETAIL_LENGTH).join('')}…`;
}

/** Describes `item` to one member, in that member's language. */
export function buildPushEvent(
  item: ActivityItem,
  { personId, language }: { personId: string; language: Language },
  { group, people }: Pick<GroupData, 'group' | 'people'>,
): PushEvent {
  const t = getTranslator(language);
  const { entry } = item;
  const findName = (id?: string): string | undefined =>
    people.find((person) => person.id === id)?.name;

  const { key, context } = getActivitySentence(item, personId, group.isPrivatePair);
  const actorName = findName(item.actorId);
  const sentence = t(`push.sentences.${key}`, {
    context,
    actor: actorName,
    name: findName(item.targetId),
    title:
      entry?.description || t(entry?.kind === 'iou' ? 'push.untitledIou' : 'push.untitledExpense'),
  });

  const effect = getActivityEffect(item, personId);
  const detail = effect
    ? t(`push.effects.${effect.key}`, {
        amount: formatMoney(effect.amountMinor, effect.currency, language),
        from: findName(entry?.payment?.fromPersonId),
        to: findName(entry?.payment?.toPersonId),
      })
    : item.commentText;

  return {
    id: `${item.id}_${personId}`,
    title: group.isPrivatePair && actorName ? actorName : group.name,
    body: detail ? `${sentence}\n${truncateDetail(detail)}` : sentence,
    path: getActivityPath(item, personId, { group, people }),
  };
}
