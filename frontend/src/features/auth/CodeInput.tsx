import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { RADII, SPACING, TEXT_STYLES } from '../../theme/tokens';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  ref?: Ref<OtpInputRef>;
  onChange: (code: string) => void;
  onFilled?: (code: string) => void;
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  box: {
    flex: 1,
    height: 60,
    borderRadius: RADII.field,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
  // The library's opacity of 0 on Android would hide the input from TalkBack.
  androidInput: { opacity: 0.02, color: 'transparent' },
  digit: { ...TEXT_STYLES.heading, color: colors.text },
}));

export function CodeInput({ ref, onChange, onFilled }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={CODE_LENGTH}
      type="numeric"
      focusColor={colors.primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{
        'aria-label': t('auth.codeLabel'),
        inputAccessoryViewButtonLabel: t('shared.done'),
        style: Platform.OS === 'android' && styles.androidInput,
      }}
      textProps={{ maxFontSizeMultiplier: 1.4 }}
      theme={{
        containerStyle: styles.container,
        pinCodeContainerStyle: styles.box,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}
