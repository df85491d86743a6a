import type { ReceiptItem } from '@tallygrove/core/api/expenseSchemas';
import type { Person } from '@tallygrove/core/api/groupSchemas';
import { sumItems } from '@tallygrove/core/receipts/receiptItems';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoneyText } from '../../components/MoneyText';
import { useSession } from '../../session/SessionContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { SplitRow } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { formatAssigneeNames, getItemTitle } from './itemText';

const COLLAPSED_ITEM_COUNT = 12;

export interface ItemizedReceipt {
  items: ReceiptItem[];
  /** The expense's absolute amount, or null while the form has none. */
  totalMinor: number | null;
  currency: string;
  people: readonly Person[];
}

interface ReceiptItemListProps extends ItemizedReceipt {
  onPressItem?: (itemIndex: number) => void;
  onPressTotal?: () => void;
}

const styles = StyleSheet.create({
  difference: { paddingVertical: 12 },
  // Aligns the amount with those of the rows that end in a chevron.
  chevronInset: { paddingRight: SPACING.xl },
});

/** The items, the difference between their sum and the total, and the total. */
export function ReceiptItemList({
  items,
  totalMinor,
  currency,
  people,
  onPressItem,
  onPressTotal,
}: ReceiptItemListProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const differenceMinor =
    totalMinor === null || items.length === 0 ? 0 : totalMinor - sumItems(items);

  return (
    <RowGroup>
      {visibleItems.map((item, itemIndex) => (
        <ListRow
          key={itemIndex}
          title={getItemTitle(item, itemIndex)}
          subtitle={formatAssigneeNames(item, people, userId)}
          trailing={<MoneyText amountMinor={item.amountMinor} currency={currency} />}
          onPress={onPressItem && (() => onPressItem(itemIndex))}
        />
      ))}
      {visibleItems.length < items.length && (
        <Button
          variant="ghost"
          icon={ChevronDown}
          label={t('receipts.items.showAll', { count: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {differenceMinor !== 0 && (
        <View accessible style={[styles.difference, onPressItem && styles.chevronInset]}>
          <SplitRow
            trailing={
              <MoneyText amountMinor={differenceMinor} currency={currency} color="secondaryText" />
            }
          >
            <AppText color="secondaryText">
              {differenceMinor > 0 ? t('receipts.items.taxAndTip') : t('receipts.items.discount')}
            </AppText>
          </SplitRow>
        </View>
      )}
      <ListRow
        title={t('receipts.items.total')}
        trailing={
          totalMinor !== null && (
            <MoneyText variant="subheading" amountMinor={totalMinor} currency={currency} />
          )
        }
        onPress={onPressTotal}
      />
    </RowGroup>
  );
}
