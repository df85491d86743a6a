import type { ReactNode } from 'react';
import { ChoiceRow } from './ChoiceRow';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetParts';

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'title' | 'isOpen' | 'onClose' | 'footer'
> {
  options: { value: Value; label: string; subtitle?: string; leading?: ReactNode }[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.subtitle}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => {
            sheetProps.onClose();
            onSelect(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
