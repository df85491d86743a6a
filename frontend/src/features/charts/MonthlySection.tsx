import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { MonthTotal } from '@tallygrove/core/charts/monthlyTotals';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MoneyText } from '../../components/MoneyText';
import { useFormatters } from '../../i18n/useFormatters';
import { useColors } from '../../theme/ThemeContext';
import { type ColorName, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { usePageGutter } from '../../ui/usePageGutter';
import { MonthlyBars, SERIES_COLORS } from './MonthlyBars';
import { useMonthPager } from './useMonthPager';

/** A card's padding and border on one side. */
const CARD_INSET = SPACING.md + 1;

interface MonthlySectionProps {
  months: MonthTotal[];
  currency: string;
  onOpenExpenses: (month: MonthTotal) => void;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
});

function SeriesFigure({
  label,
  color,
  ...amount
}: Money & { label: string; color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <Column accessible role="group" style={styles.figure}>
      <Row>
        <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
      </Row>
      <MoneyText variant="subheading" {...amount} />
    </Column>
  );
}

export function MonthlySection({
  months,
  currency,
  onOpenExpenses,
}: MonthlySectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const chartWidth = width - 2 * (usePageGutter() + CARD_INSET);
  const columnWidth = TOUCH_TARGET_SIZE * Math.max(1, fontScale);
  const pager = useMonthPager(months, Math.max(1, Math.floor(chartWidth / columnWidth)));
  const month = pager.selectedMonth;
  if (!month) return null;

  const isEmpty = month.expenseCount === 0;
  return (
    <Section title={t('charts.byMonth')}>
      <Card gap="md">
        <Column gap="sm">
          <Row>
            <Column grows>
              <AppText aria-live="polite" variant="rowTitle">
                {formatMonth(month.monthKey)}
              </AppText>
            </Column>
            {(pager.hasEarlierPage || pager.hasLaterPage) && (
              <>
                <IconButton
                  isFilled
                  icon={ChevronLeft}
                  label={t('charts.earlierMonths')}
                  disabled={!pager.hasEarlierPage}
                  onPress={pager.showEarlierPage}
                />
                <IconButton
                  isFilled
                  icon={ChevronRight}
                  label={t('charts.laterMonths')}
                  disabled={!pager.hasLaterPage}
                  onPress={pager.showLaterPage}
                />
              </>
            )}
          </Row>
          <Row wraps>
            <SeriesFigure
              label={t('totals.totalSpent')}
              color={SERIES_COLORS.total}
              amountMinor={month.spentMinor}
              currency={currency}
            />
            <SeriesFigure
              label={t('totals.myShare')}
              color={SERIES_COLORS.myShare}
              amountMinor={month.myShareMinor}
              currency={currency}
            />
          </Row>
        </Column>
        <MonthlyBars
          months={pager.visibleMonths}
          currency={currency}
          width={chartWidth}
          selectedMonthKey={month.monthKey}
          onSelect={pager.selectMonth}
        />
        <Button
          variant="bordered"
          label={
            isEmpty
              ? t('charts.emptyMonth')
              : t('charts.seeExpenses', { count: month.expenseCount })
          }
          disabled={isEmpty}
          onPress={() => onOpenExpenses(month)}
        />
      </Card>
    </Section>
  );
}
