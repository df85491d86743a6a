import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../ui/Segments';

interface CurrencySegmentsProps {
  currencies: string[];
  value: string;
  onChange: (currency: string) => void;
}

/** Renders nothing for a single currency. */
export function CurrencySegments({ currencies, ...selection }: CurrencySegmentsProps): ReactNode {
  const { t } = useTranslation();
  if (currencies.length < 2) return null;
  return (
    <Segments
      label={t('shared.currency.label')}
      options={currencies.map((currency) => ({ value: currency, label: currency }))}
      {...selection}
    />
  );
}
