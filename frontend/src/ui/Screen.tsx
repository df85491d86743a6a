import { type ReactNode, type Ref, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from '../platform/keyboardViews';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING, type SpacingName } from '../theme/tokens';
import { useReserveToastClearance } from './toastClearance';
import { usePageGutter } from './usePageGutter';

interface ScreenProps {
  /**
   * Which safe-area insets the page owns. `stack`: the bottom (the header has the top).
   * `tab`: the top (the tab bar has the bottom). `full`: both.
   */
  frame?: 'stack' | 'tab' | 'full';
  gap?: SpacingName;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));

/** A scrolling page that keeps the focused field and the footer above the keyboard. */
export function Screen({
  frame = 'stack',
  gap = 'lg',
  footer,
  refreshControl,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const paddingHorizontal = usePageGutter();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = frame === 'tab' ? 0 : insets.bottom;
  useReserveToastClearance(footer ? footerHeight : bottomInset);

  return (
    <View style={[styles.page, frame !== 'stack' && { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          {
            gap: SPACING[gap],
            paddingHorizontal,
            paddingBottom: SPACING.lg + (footer ? 0 : bottomInset),
          },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingHorizontal, paddingBottom: 12 + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
