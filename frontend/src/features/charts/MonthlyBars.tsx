import type { MonthTotal } from '@tallygrove/core/charts/monthlyTotals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart, type BarChartPropsType } from 'react-native-gifted-charts';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { type Colors, RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

export const SERIES_COLORS = { total: 'primary', myShare: 'warning' } as const;

const PLOT_HEIGHT = 140;
const STEP_COUNT = 10;
const BAR_WIDTH = 15;
const BAR_GAP = 3;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 3;

interface MonthlyBarsProps {
  months: MonthTotal[];
  currency: string;
  width: number;
  selectedMonthKey: string;
  onSelect: (monthKey: string) => void;
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row' },
  column: {
    flex: 1,
    paddingTop: PLOT_HEIGHT + SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.field,
  },
  selected: { backgroundColor: colors.muted },
  plot: {
    position: 'absolute',
    inset: 0,
    paddingTop: SPACING.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));

/** Fits the bars into PLOT_HEIGHT on one scale, with negative amounts below the axis. */
function buildPlotProps(months: MonthTotal[], width: number, colors: Colors): BarChartPropsType {
  const amounts = months.flatMap(({ spentMinor, myShareMinor }) => [spentMinor, myShareMinor]);
  const maxMinor = Math.max(1, ...amounts);
  const maxRefundMinor = Math.abs(Math.min(0, ...amounts));
  const stepValue = Math.ceil((maxMinor + maxRefundMinor) / STEP_COUNT);
  const positiveStepCount = Math.ceil(maxMinor / stepValue);
  const negativeStepCount = Math.ceil(maxRefundMinor / stepValue);
  const stepHeight = PLOT_HEIGHT / (positiveStepCount + negativeStepCount);
  const monthGap = width / months.length - 2 * BAR_WIDTH - BAR_GAP;

  // The library's `minHeight` would also draw a bar for zero.
  const minVisibleMinor = (MIN_BAR_HEIGHT / stepHeight) * stepValue;
  const toBarValue = (amountMinor: number): number =>
    Math.sign(amountMinor) * Math.max(Math.abs(amountMinor), minVisibleMinor);

  return {
    data: months.flatMap(({ spentMinor, myShareMinor }) => [
      { value: toBarValue(spentMinor), spacing: BAR_GAP, frontColor: colors[SERIES_COLORS.total] },
      {
        value: toBarValue(myShareMinor),
        spacing: monthGap,
        frontColor: colors[SERIES_COLORS.myShare],
      },
    ]),
    // The label gutter insets the first bar, because the web applies `initialSpacing` twice.
    initialSpacing: 0,
    endSpacing: 0,
    yAxisLabelWidth: monthGap / 2,
    width: width - monthGap,
    maxValue: positiveStepCount * stepValue,
    noOfSections: positiveStepCount,
    noOfSectionsBelowXAxis: negativeStepCount,
    stepValue,
    stepHeight,
  };
}

/** The bars are too narrow to tap, so a full-height column behind each pair is the control. */
export function MonthlyBars({
  months,
  currency,
  width,
  selectedMonthKey,
  onSelect,
}: MonthlyBarsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { formatMoney, formatMonth, formatShortMonth } = useFormatters();

  return (
    <View>
      <View role="radiogroup" aria-label={t('charts.byMonth')} style={styles.columns}>
        {months.map(({ monthKey, spentMinor, myShareMinor }) => {
          const isSelected = monthKey === selectedMonthKey;
          return (
            <Touchable
              key={monthKey}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('charts.monthFigures', {
                month: formatMonth(monthKey),
                total: formatMoney(spentMinor, currency),
                share: formatMoney(myShareMinor, currency),
              })}
              onPress={() => onSelect(monthKey)}
              style={[styles.column, isSelected && styles.selected]}
            >
              <AppText variant="badge" align="center" color={isSelected ? 'text' : 'secondaryText'}>
                {formatShortMonth(monthKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={styles.plot}
      >
        <BarChart
          {...buildPlotProps(months, width, colors)}
          barWidth={BAR_WIDTH}
          barBorderTopLeftRadius={BAR_RADIUS}
          barBorderTopRightRadius={BAR_RADIUS}
          xAxisColor={colors.border}
          yAxisThickness={0}
          yAxisExtraHeight={0}
          animationDuration={0}
          hideYAxisText
          hideRules
          disablePress
          disableScroll
        />
      </View>
    </View>
  );
}
