import { getToday } from '@tallygrove/core/dates/calendarDate';
import type { ReactNode } from 'react';
import { DatePicker } from '../ui/DatePicker';
import { SelectField } from '../ui/SelectField';
import { useSheetState } from '../ui/useSheetState';

interface DateFieldProps {
  label: string;
  /** A calendar date. For null, the picker opens on today. */
  value: string | null;
  valueText: string;
  onChange: (calendarDate: string) => void;
}

export function DateField({ label, value, valueText, onChange }: DateFieldProps): ReactNode {
  const picker = useSheetState();
  return (
    <>
      <SelectField label={label} valueText={valueText} onPress={picker.open} />
      <DatePicker
        title={label}
        value={value ?? getToday()}
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={onChange}
      />
    </>
  );
}
