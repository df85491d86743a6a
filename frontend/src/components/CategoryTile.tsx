import Ionicons from '@expo/vector-icons/Ionicons';
import type { CategoryId, ExpenseKind } from '@tallygrove/core/expenses/expenseEnums';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/ThemeContext';
import { CATEGORY_COLORS } from '../theme/tokens';

const ICON_NAMES = {
  food: 'restaurant-outline',
  groceries: 'basket-outline',
  rent: 'home-outline',
  utilities: 'flash-outline',
  transport: 'bus-outline',
  travel: 'airplane-outline',
  entertainment: 'ticket-outline',
  gifts: 'gift-outline',
  other: 'pricetag-outline',
  iou: 'swap-horizontal-outline',
  payment: 'cash-outline',
} as const;

/** 16% opacity as a hexadecimal alpha suffix. */
const TINT_ALPHA = '29';

interface CategoryTileProps {
  categoryId: CategoryId;
  /** An IOU or a payment shows its kind in place of a category. */
  kind?: ExpenseKind;
  size?: number;
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

export function CategoryTile({
  categoryId,
  kind = 'expense',
  size = 40,
}: CategoryTileProps): ReactNode {
  const colors = useColors();
  const color = kind === 'expense' ? CATEGORY_COLORS[categoryId] : colors.primary;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: color + TINT_ALPHA,
        },
      ]}
    >
      <Ionicons
        name={ICON_NAMES[kind === 'expense' ? categoryId : kind]}
        size={size * 0.52}
        color={color}
      />
    </View>
  );
}
