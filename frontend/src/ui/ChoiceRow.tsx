import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Column, SplitRow } from './layout';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  /** Must not be interactive: the whole row is one control. */
  trailing?: ReactNode;
  disabled?: boolean;
}

const SELECTED_ICONS = { radio: CircleCheck, checkbox: SquareCheck };
const UNSELECTED_ICONS = { radio: Circle, checkbox: Square };

export const useChoiceRowStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.muted },
}));

export function ChoiceRow({
  title,
  subtitle,
  role = 'radio',
  isSelected,
  onPress,
  leading,
  trailing,
  disabled,
}: ChoiceRowProps): ReactNode {
  const styles = useChoiceRowStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? SELECTED_ICONS[role] : UNSELECTED_ICONS[role]}
        size={22}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
      {leading}
      <Column grows>
        <SplitRow trailing={trailing}>
          <RowText title={title} subtitle={subtitle} />
        </SplitRow>
      </Column>
    </Touchable>
  );
}
