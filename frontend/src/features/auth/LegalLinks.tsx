import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { showErrorToast } from '../../components/useAsyncAction';
import { useServerInfo } from '../../session/useServerInfo';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  label: { textDecorationLine: 'underline' },
});

function LegalLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => Linking.openURL(url).catch(showErrorToast)}
    >
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Links to the documents that the operator has configured. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { privacyUrl, termsUrl } = useServerInfo() ?? {};
  if (!privacyUrl && !termsUrl) return null;
  return (
    <Row wraps justify="center">
      {privacyUrl ? <LegalLink label={t('auth.privacyPolicy')} url={privacyUrl} /> : null}
      {termsUrl ? <LegalLink label={t('auth.termsOfService')} url={termsUrl} /> : null}
    </Row>
  );
}
