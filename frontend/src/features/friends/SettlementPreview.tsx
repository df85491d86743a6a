import type { GroupPayment } from '@tallygrove/core/friends/buildFriendSettlement';
import { getPaymentTransfer } from '@tallygrove/core/repayment/transfers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoneyText } from '../../components/MoneyText';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { DuplicateWarning } from '../payments/PaymentWarnings';
import { describePayment } from '../settleUp/transferText';
import { SharedGroupRow } from './SharedGroupRow';
import { type FriendView, hasOnlyPrivatePair } from './useFriend';

/** The payments that a settlement would record, one per group, after any duplicate warnings. */
export function SettlementPreview({
  friend,
  payments,
}: {
  friend: FriendView;
  payments: GroupPayment[];
}): ReactNode {
  const { t } = useTranslation();
  const rows = friend.lines.flatMap(({ view }) =>
    payments
      .filter(({ groupId }) => groupId === view.group.id)
      .map(({ content }) => ({ view, content, transfer: getPaymentTransfer(content) })),
  );
  if (rows.length === 0) return null;
  const outgoingCount = rows.filter(
    ({ view, transfer }) => transfer.fromPersonId === view.me.id,
  ).length;

  return (
    <>
      {rows.map(({ view, content }) => (
        <DuplicateWarning key={view.group.id} view={view} content={content} />
      ))}
      {!hasOnlyPrivatePair(friend) && (
        <Section title={t('friends.settlement.recordedIn')}>
          <RowGroup>
            {rows.map(({ view, content, transfer }) => (
              <SharedGroupRow
                key={view.group.id}
                group={view.group}
                subtitle={describePayment(view, transfer)}
                trailing={
                  <MoneyText amountMinor={content.amountMinor} currency={content.currency} />
                }
              />
            ))}
          </RowGroup>
          {outgoingCount > 0 && outgoingCount < rows.length && (
            <AppText variant="caption" color="secondaryText">
              {t('friends.settlement.opposingDebts')}
            </AppText>
          )}
        </Section>
      )}
    </>
  );
}
