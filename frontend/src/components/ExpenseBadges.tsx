import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupExpense } from '../store/selectors';
import { Badge } from '../ui/Badge';
import { SyncBadge } from './SyncBadge';

/** The badges of a payment that does not count in balances, and of an unsent or conflicted entry. */
export function ExpenseBadges({ view, expense: { id, paymentStatus } }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {paymentStatus === 'pending' && (
        <Badge tone="warning" label={t('shared.paymentStatuses.pending')} />
      )}
      {paymentStatus === 'failed' && (
        <Badge tone="negative" label={t('shared.paymentStatuses.failed')} />
      )}
      <SyncBadge syncState={view.syncStates.get(id)} />
    </>
  );
}
