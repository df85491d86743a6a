import type { ReceiptScan } from '@tallygrove/core/api/scanSchemas';
import type { Money } from '@tallygrove/core/balances/calculateBalances';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../../ui/Notice';

export interface ScanOutcome {
  scan: ReceiptScan;
  /** The amount that the user had entered, when the scanned total differs from it. */
  replacedAmount: Money | null;
}

export function ScanNotice({ scan, replacedAmount }: ScanOutcome): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isEmpty = scan.items.length === 0 && !scan.totalMinor;
  return (
    <>
      {scan.isConfident && !isEmpty ? (
        <Notice tone="positive" icon={CircleCheck} message={t('receipts.scanResult.confident')} />
      ) : (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={isEmpty ? t('receipts.scanResult.empty') : t('receipts.scanResult.unsure')}
        />
      )}
      {replacedAmount && (
        <Notice
          message={t('receipts.scanResult.replacedAmount', {
            amount: formatMoney(replacedAmount.amountMinor, replacedAmount.currency),
          })}
        />
      )}
    </>
  );
}
