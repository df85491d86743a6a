import type { AmountRange } from '@tallygrove/core/search/searchFilters';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Chip } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { useSheetState } from '../../ui/useSheetState';
import { AmountRangeForm } from './AmountRangeForm';

interface AmountFilterChipProps {
  value: AmountRange | null;
  defaultCurrency: string;
  onChange: (range: AmountRange | null) => void;
}

function useAmountRangeLabel(range: AmountRange | null): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (!range) return t('search.anyAmount');
  const { currency, minMinor, maxMinor } = range;
  const minText = formatMoney(minMinor ?? 0, currency);
  if (maxMinor === null) return t('search.amountFrom', { amount: minText });
  const maxText = formatMoney(maxMinor, currency);
  return minMinor === null
    ? t('search.amountUpTo', { amount: maxText })
    : `${minText} – ${maxText}`;
}

export function AmountFilterChip({
  value,
  defaultCurrency,
  onChange,
}: AmountFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const title = t('search.amount');
  const valueText = useAmountRangeLabel(value);

  return (
    <>
      <Chip
        icon={Coins}
        label={value ? valueText : title}
        accessibilityLabel={`${title}: ${valueText}`}
        isSelected={value !== null}
        onPress={sheet.open}
      />
      <Sheet title={title} isOpen={sheet.isOpen} onClose={sheet.close}>
        <AmountRangeForm
          initialRange={value ?? { currency: defaultCurrency, minMinor: null, maxMinor: null }}
          onSubmit={(range) => {
            sheet.close();
            onChange(range);
          }}
        />
      </Sheet>
    </>
  );
}
