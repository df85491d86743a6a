import { getCurrencySymbol } from '@tallygrove/core/money/currencies';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getCurrencyName } from '../i18n/getCurrencyName';
import { createThemedStyles } from '../theme/ThemeContext';
import { RADII, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { getSpaceKeyProps } from '../ui/getSpaceKeyProps';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/layout';

interface CurrencyRowProps {
  currency: string;
  isSelected: boolean;
  onPress: () => void;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.field,
  },
  pressed: { backgroundColor: colors.muted },
  symbol: {
    width: 48,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.muted,
  },
}));

/** Uses a plain Pressable: 155 animated Touchables would delay the sheet. */
export function CurrencyRow({ currency, isSelected, onPress }: CurrencyRowProps): ReactNode {
  const styles = useStyles();
  const spaceKeyProps = getSpaceKeyProps('radio', onPress);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${currency}, ${getCurrencyName(currency)}`}
      onPress={onPress}
      {...spaceKeyProps}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.symbol}>
        <AppText variant="chip" color="primary" allowFontScaling={false}>
          {getCurrencySymbol(currency)}
        </AppText>
      </View>
      <Column grows>
        <AppText variant="rowTitle">{currency}</AppText>
        <AppText variant="caption" color="secondaryText">
          {getCurrencyName(currency)}
        </AppText>
      </Column>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Pressable>
  );
}
