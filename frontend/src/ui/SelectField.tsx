import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Column } from './layout';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  icon?: LucideIcon;
  onPress: () => void;
  disabled?: boolean;
}

/** A field that opens a picker. */
export function SelectField({
  valueText,
  icon,
  onPress,
  disabled,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={onPress}
        disabled={disabled}
        style={[styles.frame, Boolean(fieldProps.error) && styles.invalid]}
      >
        {icon && <Icon icon={icon} color="secondaryText" />}
        <Column grows>
          <AppText>{valueText}</AppText>
        </Column>
        <Icon icon={ChevronDown} color="secondaryText" />
      </Touchable>
    </Field>
  );
}
