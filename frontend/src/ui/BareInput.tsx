import { createElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, useColors } from '../theme/ThemeContext';
import { FONT_FAMILIES } from '../theme/tokens';
import { type BaseInputProps, TextInputContext } from './TextInputContext';

const useStyles = createThemedStyles((colors) => ({
  input: {
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.body,
    fontSize: 16,
  },
}));

/** A themed input with no frame. Its container shows the focus. */
export function BareInput({ style, ...inputProps }: BaseInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const returnLabel = t(inputProps.returnKeyType === 'next' ? 'shared.next' : 'shared.done');
  return createElement(use(TextInputContext), {
    placeholderTextColor: colors.secondaryText,
    cursorColor: colors.primary,
    // The iOS decimal pad has no return key. React Native adds a button, in English by default.
    inputAccessoryViewButtonLabel: inputProps.inputMode === 'decimal' ? returnLabel : undefined,
    ...inputProps,
    style: [styles.input, style],
  });
}
