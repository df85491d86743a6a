import { LIMITS } from '@tallygrove/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useUser } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Column, SplitRow } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';

const BYTES_PER_MEGABYTE = 1024 ** 2;
const BYTES_PER_GIGABYTE = 1024 ** 3;
const WARNING_FRACTION = 0.9;

export function StorageMeter(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { storageUsedBytes } = useUser();
  const fraction = storageUsedBytes / LIMITS.receiptStorageBytes;
  const total = formatNumber(LIMITS.receiptStorageBytes / BYTES_PER_GIGABYTE);
  const usageText =
    storageUsedBytes < BYTES_PER_GIGABYTE
      ? t('pro.status.megabytesUsed', {
          used: formatNumber(storageUsedBytes / BYTES_PER_MEGABYTE),
          total,
        })
      : t('pro.status.gigabytesUsed', {
          used: formatNumber(storageUsedBytes / BYTES_PER_GIGABYTE),
          total,
        });

  return (
    <Column gap="sm">
      <SplitRow
        trailing={
          <AppText variant="caption" color="secondaryText">
            {usageText}
          </AppText>
        }
      >
        <AppText variant="chip">{t('pro.status.storage')}</AppText>
      </SplitRow>
      <ProgressBar
        label={t('pro.status.storage')}
        fraction={fraction}
        color={fraction >= WARNING_FRACTION ? 'negative' : 'primary'}
      />
    </Column>
  );
}
