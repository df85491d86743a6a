import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmountInput, parseAmountInput } from '../../i18n/amountInput';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Column } from '../../ui/layout';

interface FullAmountHintProps {
  fullMinor: number | undefined;
  amountText: string;
  currency: string;
  onChangeText: (amountText: string) => void;
}

/** Says that a debt can be paid in part. Once the amount differs, offers the full amount again. */
export function FullAmountHint({
  fullMinor,
  amountText,
  currency,
  onChangeText,
}: FullAmountHintProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amount = parseAmountInput(amountText, currency);
  const typedMinor = amount.ok ? amount.amountMinor : 0;
  if (!fullMinor) return null;

  const remainderMinor = fullMinor - typedMinor;
  return (
    <Column gap="xs" align="flex-start" style={{ paddingTop: 12 }}>
      {typedMinor > 0 && remainderMinor >= 0 && (
        <AppText aria-live="polite" variant="caption" color="secondaryText">
          {remainderMinor === 0
            ? t('payments.partialHint')
            : t('payments.remainder', { amount: formatMoney(remainderMinor, currency) })}
        </AppText>
      )}
      {remainderMinor !== 0 && (
        <Chip
          label={t('payments.useSuggested', { amount: formatMoney(fullMinor, currency) })}
          onPress={() => onChangeText(formatAmountInput(fullMinor, currency))}
        />
      )}
    </Column>
  );
}
