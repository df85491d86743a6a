import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { SPLIT_MODES } from '@tallygrove/core/expenses/expenseEnums';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../../platform/haptics';
import { useColors, useThemeName } from '../../theme/ThemeContext';
import { FONT_FAMILIES, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useIsLargeText } from '../../ui/layout';
import { type SplitModeProps, SplitModeSegments } from './SplitModeSegments';

const LABEL_FONT = {
  // The native iOS control loads a font by its PostScript name.
  fontFamily: Platform.OS === 'ios' ? 'Figtree-SemiBold' : FONT_FAMILIES.strong,
  fontSize: 14,
  // The library's default weight for the selected label would synthesize bold on Android.
  fontWeight: 'normal',
} as const;

const styles = StyleSheet.create({
  track: { height: TOUCH_TARGET_SIZE, borderRadius: TOUCH_TARGET_SIZE / 2 },
  tab: { height: TOUCH_TARGET_SIZE },
  slider: { borderRadius: TOUCH_TARGET_SIZE / 2, borderWidth: 0, shadowOpacity: 0, elevation: 0 },
});

export const SplitModeControl = memo(function SplitModeControl({
  value,
  onChange,
}: SplitModeProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const themeName = useThemeName();
  const isLargeText = useIsLargeText();
  const labels = SPLIT_MODES.map((mode) => t(`shared.splitModes.${mode}`));

  function selectIndex(index: number): void {
    playSelectionHaptic();
    onChange(SPLIT_MODES[index] ?? value);
  }

  // The library's segments have a fixed width, which clips large text.
  if (isLargeText) return <SplitModeSegments value={value} onChange={onChange} />;
  return (
    <View role="group" aria-label={t('expenseForm.split.label')}>
      <SegmentedControl
        testID="split-mode"
        values={labels}
        selectedIndex={SPLIT_MODES.indexOf(value)}
        onChange={({ nativeEvent }) => selectIndex(nativeEvent.selectedSegmentIndex)}
        appearance={themeName}
        backgroundColor={colors.muted}
        tintColor={colors.primary}
        fontStyle={{ ...LABEL_FONT, color: colors.secondaryText }}
        activeFontStyle={{ ...LABEL_FONT, color: colors.onPrimary }}
        style={styles.track}
        tabStyle={styles.tab}
        sliderStyle={styles.slider}
        // Android speaks these as the labels. The library's type definitions omit the prop.
        {...{ testIDS: labels }}
      />
    </View>
  );
});
