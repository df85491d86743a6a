import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { CategorySlice } from '@tallygrove/core/charts/listCategorySlices';
import type { CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { MoneyText } from '../../components/MoneyText';
import { useFormatters } from '../../i18n/useFormatters';
import { useColors } from '../../theme/ThemeContext';
import {
  CATEGORY_COLORS,
  RADII,
  SPACING,
  type TextVariant,
  TOUCH_TARGET_SIZE,
} from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Column, useIsLargeText } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { findDonutSlice, INNER_RADIUS, OUTER_RADIUS } from './findDonutSlice';

/** The longest amounts that fit inside the ring in each text style. */
const MAX_HEADING_LENGTH = 9;
const MAX_ROW_TITLE_LENGTH = 15;
const MAX_INNER_LENGTH = 19;

interface CategoryDonutProps {
  slices: CategorySlice[];
  total: Money;
  onPressTotal: () => void;
  onPressCategory: (categoryId: CategoryId) => void;
}

const styles = StyleSheet.create({
  ring: { width: 2 * OUTER_RADIUS, height: 2 * OUTER_RADIUS },
  total: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', borderRadius: RADII.field },
  innerTotal: { position: 'absolute', width: 2 * INNER_RADIUS - SPACING.sm },
});

function getInnerVariant(totalLength: number): TextVariant {
  if (totalLength <= MAX_HEADING_LENGTH) return 'heading';
  return totalLength <= MAX_ROW_TITLE_LENGTH ? 'rowTitle' : 'chip';
}

/** A total that does not fit inside the ring appears below it. */
export function CategoryDonut({
  slices,
  total,
  onPressTotal,
  onPressCategory,
}: CategoryDonutProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const totalLength = useFormatters().formatMoney(total.amountMinor, total.currency).length;
  const isTotalInside = !useIsLargeText() && totalLength <= MAX_INNER_LENGTH;
  const pieItems = slices
    .filter(({ fraction }) => fraction > 0)
    .map(({ categoryId, spentMinor }) => ({
      value: spentMinor,
      color: CATEGORY_COLORS[categoryId],
    }));

  // The library's own hit test ignores the scroll offset on the web, and so reports the wrong slice.
  function handleRingPress({ nativeEvent }: GestureResponderEvent): void {
    const slice = findDonutSlice(slices, nativeEvent.locationX, nativeEvent.locationY);
    if (slice) onPressCategory(slice.categoryId);
  }

  return (
    <Column align="center" justify="center" gap="sm">
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={styles.ring}
      >
        <PieChart
          donut
          data={pieItems.length > 0 ? pieItems : [{ value: 1, color: colors.border }]}
          radius={OUTER_RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.card}
          strokeColor={colors.card}
          strokeWidth={2}
        />
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleRingPress}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Touchable onPress={onPressTotal} style={[styles.total, isTotalInside && styles.innerTotal]}>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('totals.totalSpent')}
        </AppText>
        <MoneyText
          {...total}
          variant={isTotalInside ? getInnerVariant(totalLength) : 'heading'}
          align="center"
        />
      </Touchable>
    </Column>
  );
}
