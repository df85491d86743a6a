import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { useReserveToastClearance } from './toastClearance';
import { usePageGutter } from './usePageGutter';

export interface ListScreenProps<Item> extends FlashListProps<Item> {
  /** See `Screen`. */
  frame?: 'stack' | 'tab';
  floatingButton?: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));

export function ListGap(): ReactNode {
  return <View style={{ height: SPACING.sm }} />;
}

/** A page that is one virtualized list. */
export function ListScreen<Item>({
  frame = 'stack',
  floatingButton,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const styles = useStyles();
  const paddingHorizontal = usePageGutter();
  const insets = useSafeAreaInsets();
  const bottomInset = frame === 'tab' ? 0 : insets.bottom;
  const controlsHeight = bottomInset + (floatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const paddingBottom = controlsHeight + SPACING.lg;
  useReserveToastClearance(controlsHeight);

  return (
    <View style={[styles.page, frame === 'tab' && { paddingTop: insets.top }]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A row added at the top must appear, not push the list down to keep the old position.
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
        contentContainerStyle={{ paddingHorizontal, paddingTop: SPACING.sm, paddingBottom }}
      />
      {floatingButton}
    </View>
  );
}
