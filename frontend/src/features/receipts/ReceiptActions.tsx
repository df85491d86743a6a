import ImagePlus from 'lucide-react-native/icons/image-plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useIsOffline } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/confirmation';
import { Row } from '../../ui/layout';
import { useRequirePro } from '../pro/useRequirePro';

interface ReceiptActionsProps {
  /** A scan replaces the items, so it asks first. */
  hasItems: boolean;
  /** Absent when a photo is already attached. */
  onAttach?: () => void;
  onScan: () => void;
}

/** The receipt actions that need Pro and a connection. */
export function ReceiptActions({ hasItems, onAttach, onScan }: ReceiptActionsProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requirePro = useRequirePro();

  async function confirmScan(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('receipts.items.replaceTitle'),
      message: t('receipts.items.replaceMessage'),
      confirmLabel: t('shared.continue'),
    });
    if (isConfirmed) onScan();
  }

  return (
    <>
      <Row wraps>
        {onAttach && (
          <Button
            variant="bordered"
            icon={ImagePlus}
            label={t('receipts.attach')}
            grows
            disabled={isOffline}
            onPress={() => requirePro(onAttach)}
          />
        )}
        <Button
          variant="bordered"
          icon={ScanText}
          label={t('receipts.scan')}
          grows
          disabled={isOffline}
          onPress={() => requirePro(hasItems ? confirmScan : onScan)}
        />
      </Row>
      <OfflineNotice message={t('receipts.offline')} />
    </>
  );
}
