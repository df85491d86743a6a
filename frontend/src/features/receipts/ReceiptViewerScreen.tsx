import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadErrorState } from '../../components/LoadErrorState';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useIsReceiptGone } from './useIsReceiptGone';
import { ZoomableReceipt } from './ZoomableReceipt';

const IMAGE_URL_PATTERN = /^\/images\/[0-9a-f-]{36}$/;

function ReceiptViewer({
  receiptUrl,
  onBack,
}: {
  receiptUrl: string;
  onBack: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isGone = useIsReceiptGone(receiptUrl);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  if (isGone) {
    return (
      <Screen>
        <EmptyState
          icon={ImageOff}
          title={t('receipts.goneTitle')}
          message={t('receipts.goneMessage')}
          action={{ label: t('shared.back'), onPress: onBack }}
        />
      </Screen>
    );
  }
  if (hasLoadFailed) {
    return (
      <Screen>
        <LoadErrorState
          message={t('receipts.loadFailed')}
          onRetry={async () => setHasLoadFailed(false)}
        />
      </Screen>
    );
  }
  return <ZoomableReceipt receiptUrl={receiptUrl} onError={() => setHasLoadFailed(true)} />;
}

export function ReceiptViewerScreen({
  route,
  navigation,
}: ScreenProps<'ReceiptViewer'>): ReactNode {
  // A link can set any `receiptUrl`, or none. The value is appended to the API's address and
  // requested with the session token, so it must not be able to change the host.
  const receiptUrl = route.params?.receiptUrl ?? '';
  if (!IMAGE_URL_PATTERN.test(receiptUrl)) return <UnavailableScreen />;
  return <ReceiptViewer key={receiptUrl} receiptUrl={receiptUrl} onBack={navigation.goBack} />;
}
