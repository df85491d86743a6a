import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { type ColorName, MAX_CONTENT_WIDTH, SPACING, TEXT_STYLES } from '../theme/tokens';
import { AppText, type AppTextProps } from '../ui/AppText';
import { useIsLargeText } from '../ui/layout';

/** The average width of an amount's characters, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.58;
/** The page's and a card's padding, on both sides. */
const HORIZONTAL_PADDING = 4 * SPACING.lg;
/** Large text can make an amount as wide as its row, which also has a tile and a chevron. */
const ROW_ACCESSORY_WIDTH = 72;

export function getBalanceColor(balanceMinor: number): ColorName {
  if (balanceMinor === 0) return 'secondaryText';
  return balanceMinor > 0 ? 'positive' : 'negative';
}

/** An amount in full, with tabular digits. One that is wider than a card shrinks and stays on one line. */
export function MoneyText({
  amountMinor,
  currency,
  variant = 'rowTitle',
  style,
  ...textProps
}: Money & AppTextProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const text = useFormatters().formatMoney(amountMinor, currency);
  const reservedWidth = HORIZONTAL_PADDING + (useIsLargeText() ? ROW_ACCESSORY_WIDTH : 0);
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - reservedWidth;
  const fittingFontSize = Math.floor(
    availableWidth / (text.length * CHARACTER_WIDTH_EM * fontScale),
  );
  const fontSize = Math.min(TEXT_STYLES[variant].fontSize, fittingFontSize);
  return (
    <AppText
      {...textProps}
      variant={variant}
      style={[{ fontSize, fontVariant: ['tabular-nums'] }, style]}
    >
      {text}
    </AppText>
  );
}
