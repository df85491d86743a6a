import type { CategorySlice } from '@tallygrove/core/charts/listCategorySlices';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryTile } from '../../components/CategoryTile';
import { MoneyText } from '../../components/MoneyText';
import { useFormatters } from '../../i18n/useFormatters';
import { CATEGORY_COLORS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row, useIsLargeText } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Touchable } from '../../ui/Touchable';

interface CategoryRowProps {
  slice: CategorySlice;
  currency: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACING.sm },
  figures: { rowGap: 0 },
});

/** A category's total, its fraction of all spending, and the user's share. */
export function CategoryRow({ slice, currency, onPress }: CategoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  // At a large font scale the amounts need the row's whole width.
  const showsIcons = !useIsLargeText();
  const { categoryId, spentMinor, myShareMinor, fraction } = slice;
  const name = t(`shared.categories.${categoryId}`);
  const percentText = fraction > 0 ? formatPercent(fraction) : undefined;
  const shareText = t('totals.categoryShare', { amount: formatMoney(myShareMinor, currency) });
  const label = [name, formatMoney(spentMinor, currency), percentText, shareText]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      {showsIcons && <CategoryTile categoryId={categoryId} />}
      <Column grows gap="xs">
        <Row wraps justify="space-between" style={styles.figures}>
          <AppText variant="strong">{name}</AppText>
          <MoneyText amountMinor={spentMinor} currency={currency} />
        </Row>
        <View aria-hidden>
          <ProgressBar label={name} fraction={fraction} fillColor={CATEGORY_COLORS[categoryId]} />
        </View>
        <Row wraps justify="space-between" style={styles.figures}>
          <AppText variant="caption" color="secondaryText">
            {shareText}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {percentText}
          </AppText>
        </Row>
      </Column>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
      {showsIcons && <Icon icon={ChevronRight} color="secondaryText" />}
    </Touchable>
  );
}
