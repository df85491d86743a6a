import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { KeyboardStickyView } from '../platform/keyboardViews';
import { createThemedStyles } from '../theme/ThemeContext';
import { FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { useToastClearance } from './toastClearance';
import { Touchable } from './Touchable';

const VISIBLE_MS = 3000;
const EXTENDED_VISIBLE_MS = 7000;

interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = options.action || options.isError ? EXTENDED_VISIBLE_MS : VISIBLE_MS;
  Toast.show({ type: 'message', text1: message, props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

const useStyles = createThemedStyles((colors) => ({
  // Clips the toast as it slides in, so that it takes no press from the controls below.
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  error: { backgroundColor: colors.negative },
  message: { paddingHorizontal: SPACING.md, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
}));

function ToastMessage({
  text1,
  props: { isError, action },
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role="status" style={[styles.toast, isError && styles.error]}>
      <AppText variant="chip" color="page" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="button" color="page" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: (params) => <ToastMessage {...params} /> };

/** Shows toasts above the screen's bottom controls and the keyboard. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const bottom = useToastClearance();
  return (
    <KeyboardStickyView style={[styles.area, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={SPACING.md}
        // The library avoids the keyboard only on iOS.
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}
