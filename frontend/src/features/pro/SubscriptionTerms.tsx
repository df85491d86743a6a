import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showErrorToast } from '../../components/useAsyncAction';
import { useServerInfo } from '../../session/useServerInfo';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';

function LegalLink({ label, url }: { label: string; url: string | null | undefined }): ReactNode {
  if (!url) return null;
  return (
    <Button
      variant="ghost"
      label={label}
      onPress={() => Linking.openURL(url).catch(showErrorToast)}
    />
  );
}

export function SubscriptionTerms(): ReactNode {
  const { t } = useTranslation();
  const serverInfo = useServerInfo();
  return (
    <Column gap="xs">
      <AppText variant="caption" color="secondaryText" align="center">
        {t('pro.storeTerms')}
      </AppText>
      <Row wraps justify="center">
        <LegalLink label={t('pro.terms')} url={serverInfo?.termsUrl} />
        <LegalLink label={t('pro.privacy')} url={serverInfo?.privacyUrl} />
      </Row>
    </Column>
  );
}
