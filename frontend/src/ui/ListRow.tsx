import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, isShortText, SplitRow } from './layout';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** An avatar or a tile, in place of `icon`. */
  leading?: ReactNode;
  /** A string is shown as secondary text. */
  trailing?: ReactNode;
  color?: ColorName;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  disabled?: boolean;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACING.sm,
  },
});

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  color,
  onPress,
  disabled,
}: ListRowProps): ReactNode {
  const trailingContent =
    typeof trailing === 'string' ? (
      <AppText color="secondaryText" align="right">
        {trailing}
      </AppText>
    ) : (
      trailing
    );
  const content = (
    <>
      {icon ? <Icon icon={icon} size={22} color={color ?? 'primary'} /> : leading}
      <Column grows>
        <SplitRow trailing={trailingContent} hasShortText={!subtitle && isShortText(title)}>
          <RowText title={title} subtitle={subtitle} color={color} />
        </SplitRow>
      </Column>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="secondaryText" />
    </Touchable>
  );
}
