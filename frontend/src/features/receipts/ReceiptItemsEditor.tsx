import type { ReceiptItem, ShareInput } from '@tallygrove/core/api/expenseSchemas';
import { LIMITS } from '@tallygrove/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/confirmation';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toast';
import { useSheetState } from '../../ui/useSheetState';
import { AssignItemsSheet } from './AssignItemsSheet';
import { ItemSheet } from './ItemSheet';
import { type ItemizedReceipt, ReceiptItemList } from './ReceiptItemList';
import { TotalSheet } from './TotalSheet';

interface ReceiptItemsEditorProps extends ItemizedReceipt {
  onChangeItems: (items: ReceiptItem[]) => void;
  onChangeTotal: (totalMinor: number) => void;
  onApplyExactSplit: (shares: ShareInput[]) => void;
}

export function ReceiptItemsEditor({
  onChangeItems,
  onChangeTotal,
  onApplyExactSplit,
  ...receipt
}: ReceiptItemsEditorProps): ReactNode {
  const { items, totalMinor, currency } = receipt;
  const { t } = useTranslation();
  const itemSheet = useSheetState();
  const totalSheet = useSheetState();
  const assignSheet = useSheetState();
  /** `items.length` for a new item. */
  const [editedIndex, setEditedIndex] = useState(0);
  const [isSplitOutdated, setIsSplitOutdated] = useState(false);

  function openItem(itemIndex: number): void {
    setEditedIndex(itemIndex);
    itemSheet.open();
  }

  /** A null `item` deletes the entry. */
  function replaceItem(itemIndex: number, item: ReceiptItem | null): void {
    const newItems = [
      ...items.slice(0, itemIndex),
      ...(item ? [item] : []),
      ...items.slice(itemIndex + 1),
    ];
    if ([...items, ...newItems].some(({ personIds }) => personIds.length > 0))
      setIsSplitOutdated(true);
    onChangeItems(newItems);
  }

  function finishItemEdit(item: ReceiptItem | null): void {
    // A second tap can arrive while the sheet animates closed, and would delete the next item.
    if (!itemSheet.isOpen) return;
    itemSheet.close();
    replaceItem(editedIndex, item);
  }

  function saveTotal(newTotalMinor: number): void {
    totalSheet.close();
    onChangeTotal(newTotalMinor);
  }

  function applySplit(shares: ShareInput[]): void {
    assignSheet.close();
    setIsSplitOutdated(false);
    onApplyExactSplit(shares);
    showToast(t('receipts.assign.applied'));
  }

  async function clearItems(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('receipts.items.clearTitle'),
      message: t('receipts.items.clearMessage'),
      confirmLabel: t('receipts.items.clear'),
      isDestructive: true,
    });
    if (isConfirmed) onChangeItems([]);
  }

  return (
    <>
      <ReceiptItemList {...receipt} onPressItem={openItem} onPressTotal={totalSheet.open} />
      {isSplitOutdated && (
        <Notice tone="warning" message={t('receipts.assign.outdated')} onPress={assignSheet.open} />
      )}
      <Row wraps>
        {items.length > 0 && (
          <Button
            variant="bordered"
            icon={UsersRound}
            label={t('receipts.assign.title')}
            grows
            onPress={assignSheet.open}
          />
        )}
        {items.length < LIMITS.receiptItemCount && (
          <Button
            variant="bordered"
            icon={Plus}
            label={t('receipts.items.add')}
            grows
            onPress={() => openItem(items.length)}
          />
        )}
      </Row>
      {items.length > 0 && (
        <Button variant="destructiveGhost" label={t('receipts.items.clear')} onPress={clearItems} />
      )}
      <ItemSheet
        isOpen={itemSheet.isOpen}
        item={items[editedIndex]}
        currency={currency}
        onClose={itemSheet.close}
        onSave={finishItemEdit}
        onDelete={() => finishItemEdit(null)}
      />
      <TotalSheet
        isOpen={totalSheet.isOpen}
        totalMinor={totalMinor}
        currency={currency}
        onClose={totalSheet.close}
        onSave={saveTotal}
      />
      <AssignItemsSheet
        {...receipt}
        isOpen={assignSheet.isOpen}
        onClose={assignSheet.close}
        onChangeItem={replaceItem}
        onApply={applySplit}
      />
    </>
  );
}
