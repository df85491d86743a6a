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

/** While the typed amount differs from the debt, shows the remainder and offers the full amount. */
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
  if (!fullMinor || typedMinor === fullMinor) return null;

  return (
    <Column gap="xs" align="flex-start">
      {typedMinor > 0 && typedMinor < fullMinor && (
        <AppText aria-live="polite" variant="caption" color="secondaryText">
          {t('payments.remainder', { amount: formatMoney(fullMinor - typedMinor, currency) })}
        </AppText>
      )}
      <Chip
        label={t('payments.useSuggested', { amount: formatMoney(fullMinor, currency) })}
        onPress={() => onChangeText(formatAmountInput(fullMinor, currency))}
      />
    </Column>
  );
}
