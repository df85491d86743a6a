import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { useSession } from '../../session/SessionContext';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import type { HostedCheckoutProps } from './hostedCheckoutProps';

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footer: { paddingTop: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.border },
}));

/** Shows the provider's page in a web view until it redirects to `returnUrl` or is closed. */
export function HostedCheckout({ checkout, renderStatus }: HostedCheckoutProps): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) return renderStatus(() => setIsOpen(true));

  /** Returns whether the web view may load `url`. The return only triggers a sync of the status. */
  function handleNavigation({ url }: { url: string }): boolean {
    if (!url.startsWith(checkout.returnUrl)) return true;
    setIsOpen(false);
    void engine.sync();
    return false;
  }

  function handleLoadError(): void {
    setIsOpen(false);
    showToast(t('payments.checkout.loadFailed'), { isError: true });
  }

  return (
    // An edge-to-edge Android window does not shrink for the keyboard. iOS web views scroll by themselves.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      automaticOffset
      style={styles.page}
    >
      <WebView
        accessibilityLabel={t('payments.checkout.page')}
        source={{ uri: checkout.checkoutUrl }}
        onShouldStartLoadWithRequest={handleNavigation}
        // Android does not call the handler above for a POST request.
        onNavigationStateChange={handleNavigation}
        onError={handleLoadError}
        startInLoadingState
        renderLoading={() => (
          <ActivityIndicator
            accessibilityLabel={t('shared.loading')}
            color={colors.primary}
            style={[StyleSheet.absoluteFill, styles.page]}
          />
        )}
      />
      <View style={[styles.footer, { paddingBottom: SPACING.xs + insets.bottom }]}>
        <Button
          variant="ghost"
          label={t('payments.checkout.close')}
          onPress={() => setIsOpen(false)}
        />
      </View>
    </KeyboardAvoidingView>
  );
}
