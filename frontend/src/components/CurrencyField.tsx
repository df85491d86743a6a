import type { ReactNode } from 'react';
import { getCurrencyName } from '../i18n/getCurrencyName';
import { SelectField } from '../ui/SelectField';
import { useSheetState } from '../ui/useSheetState';
import { CurrencySheet } from './CurrencySheet';

interface CurrencyFieldProps {
  label: string;
  value: string;
  onChange: (currency: string) => void;
  hint?: string;
  disabled?: boolean;
}

export function CurrencyField({ value, onChange, ...fieldProps }: CurrencyFieldProps): ReactNode {
  const sheet = useSheetState();
  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={`${value} · ${getCurrencyName(value)}`}
        onPress={sheet.open}
      />
      <CurrencySheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
