import { getIouParties } from '@tallygrove/core/expenses/draft/buildDraftContent';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonName } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Row, useIsLargeText } from '../../ui/layout';
import type { EntryFormState } from './useEntryForm';

const SENTENCE_COLORS = { owesYou: 'positive', youOwe: 'negative', personOwes: 'text' } as const;

function getSentenceKey(
  userPersonId: string,
  lenderId: string,
  borrowerId: string,
): keyof typeof SENTENCE_COLORS {
  if (lenderId === userPersonId) return 'owesYou';
  return borrowerId === userPersonId ? 'youOwe' : 'personOwes';
}

/** The sentence that confirms an IOU's direction, once it has two people and an amount. */
export function IouSummary({
  entry: { draft, target, evaluation },
}: {
  entry: EntryFormState;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();
  const parties = getIouParties(draft);
  if (!target || !parties || evaluation.amountMinor === null) return null;

  const { view } = target;
  const { lenderId, borrowerId } = parties;
  const sentenceKey = getSentenceKey(view.me.id, lenderId, borrowerId);
  return (
    <Row justify="center">
      {!isLargeText && (
        <Row gap="xs">
          <PersonAvatar person={view.peopleById.get(borrowerId)} size={28} />
          <Icon icon={ArrowRight} size={16} color="secondaryText" />
          <PersonAvatar person={view.peopleById.get(lenderId)} size={28} />
        </Row>
      )}
      <AppText aria-live="polite" variant="rowTitle" color={SENTENCE_COLORS[sentenceKey]}>
        {t(`expenseForm.iou.${sentenceKey}`, {
          lender: getPersonName(view, lenderId),
          borrower: getPersonName(view, borrowerId),
          amount: formatMoney(evaluation.amountMinor, draft.currency),
        })}
      </AppText>
    </Row>
  );
}
