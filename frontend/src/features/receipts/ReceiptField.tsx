import type { ExpenseContent, ReceiptItem, ShareInput } from '@tallygrove/core/api/expenseSchemas';
import type { Person } from '@tallygrove/core/api/groupSchemas';
import type { ReceiptScan } from '@tallygrove/core/api/scanSchemas';
import { rescaleAmount, rescaleItems } from '@tallygrove/core/receipts/receiptItems';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPro } from '../../store/hooks';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/layout';
import { SectionLabel } from '../../ui/Section';
import { useSheetState } from '../../ui/useSheetState';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptCard } from './ReceiptCard';
import { ReceiptItemsEditor } from './ReceiptItemsEditor';
import { ReceiptTaskCard } from './ReceiptTaskCard';
import { ScanNotice, type ScanOutcome } from './ScanNotice';
import { useReceiptTask } from './useReceiptTask';

type ReceiptValue = Pick<ExpenseContent, 'receiptUrl' | 'items'>;

interface ReceiptFieldProps {
  value: ReceiptValue;
  onChange: (value: ReceiptValue) => void;
  currency: string;
  /** The form's absolute amount, or null while it is empty or invalid. */
  amountMinor: number | null;
  /** Who can be assigned items. */
  people: Person[];
  /** Called with the scanned or corrected total. */
  onChangeTotal: (totalMinor: number) => void;
  /** Called with an exact split of the total once the user has assigned the items. */
  onApplyExactSplit: (shares: ShareInput[]) => void;
  /** The form blocks Save while an upload runs. */
  onChangeUploading: (isUploading: boolean) => void;
}

/** The receipt part of the expense form: attach a photo, scan it, edit and assign its items. */
export function ReceiptField({
  value,
  onChange,
  currency,
  amountMinor,
  people,
  onChangeTotal,
  onApplyExactSplit,
  onChangeUploading,
}: ReceiptFieldProps): ReactNode {
  const { receiptUrl, items } = value;
  const { t } = useTranslation();
  const isPro = useIsPro();
  const sourceSheet = useSheetState();
  const [shouldScan, setShouldScan] = useState(false);
  const [scanOutcome, setScanOutcome] = useState<ScanOutcome | null>(null);
  const { task, attachPhoto, scanPhoto, cancelTask } = useReceiptTask({
    currency,
    onUpload: (uploadedUrl) => onChange({ receiptUrl: uploadedUrl, items }),
    onScan: applyScan,
  });

  const isUploading = task !== null && task.step !== 'scanning' && !task.failure;
  const reportUploading = useEffectEvent(onChangeUploading);
  useEffect(() => {
    reportUploading(isUploading);
  }, [isUploading]);

  // Changing the currency keeps the typed amount, so it keeps the number of each item too.
  const itemCurrencyRef = useRef(currency);
  useEffect(() => {
    const itemCurrency = itemCurrencyRef.current;
    itemCurrencyRef.current = currency;
    if (itemCurrency === currency || items.length === 0) return;
    onChange({ receiptUrl, items: rescaleItems(items, itemCurrency, currency) });
  }, [currency, items, receiptUrl, onChange]);

  function applyScan(scan: ReceiptScan, scanCurrency: string): void {
    const scannedItems = scan.items.map((item) => ({ ...item, personIds: [] }));
    onChange({ receiptUrl, items: rescaleItems(scannedItems, scanCurrency, currency) });

    const totalMinor = rescaleAmount(Math.abs(scan.totalMinor ?? 0), scanCurrency, currency);
    const changesAmount = totalMinor > 0 && totalMinor !== amountMinor;
    if (changesAmount) onChangeTotal(totalMinor);
    setScanOutcome({
      scan,
      replacedAmount: changesAmount && amountMinor ? { amountMinor, currency } : null,
    });
  }

  function startAttachment(): void {
    setShouldScan(false);
    sourceSheet.open();
  }

  function startScan(): void {
    if (receiptUrl) return void scanPhoto(receiptUrl);
    setShouldScan(true);
    sourceSheet.open();
  }

  function removePhoto(): void {
    setScanOutcome(null);
    onChange({ receiptUrl: null, items });
  }

  function changeItems(newItems: ReceiptItem[]): void {
    if (newItems.length === 0) setScanOutcome(null);
    onChange({ receiptUrl, items: newItems });
  }

  const showsItems = items.length > 0 || scanOutcome !== null;
  return (
    <Column gap="sm">
      <Row>
        <SectionLabel title={t('receipts.title')} />
        {!isPro && <Badge label={t('shared.pro')} />}
      </Row>
      {task && <ReceiptTaskCard task={task} receiptUrl={receiptUrl} onCancel={cancelTask} />}
      {!task && receiptUrl !== null && (
        <ReceiptCard receiptUrl={receiptUrl} onRemove={removePhoto} />
      )}
      {!task && (!receiptUrl || !showsItems) && (
        <ReceiptActions
          hasItems={items.length > 0}
          onAttach={receiptUrl ? undefined : startAttachment}
          onScan={startScan}
        />
      )}
      {scanOutcome && <ScanNotice {...scanOutcome} />}
      {showsItems && (
        <ReceiptItemsEditor
          items={items}
          totalMinor={amountMinor}
          currency={currency}
          people={people}
          onChangeItems={changeItems}
          onChangeTotal={onChangeTotal}
          onApplyExactSplit={onApplyExactSplit}
        />
      )}
      <PhotoSourceSheet
        title={shouldScan ? t('receipts.scan') : t('receipts.attach')}
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        onSelect={(source) => attachPhoto(source, shouldScan)}
      />
    </Column>
  );
}
