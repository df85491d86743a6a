import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupExpense } from '../../store/selectors';
import { Section } from '../../ui/Section';
import { ReceiptCard } from './ReceiptCard';
import { ReceiptItemList } from './ReceiptItemList';

/** The receipt thumbnail and items of the expense detail. Renders nothing when there are none. */
export function ReceiptSection({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const { receiptUrl, items, amountMinor, currency } = expense;
  if (!receiptUrl && items.length === 0) return null;

  return (
    <Section title={t('receipts.title')}>
      {receiptUrl !== null && <ReceiptCard receiptUrl={receiptUrl} />}
      {items.length > 0 && (
        <ReceiptItemList
          items={items}
          totalMinor={Math.abs(amountMinor)}
          currency={currency}
          people={view.people}
        />
      )}
    </Section>
  );
}
