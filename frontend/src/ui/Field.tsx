import type { PropsWithChildren, ReactNode } from 'react';
import { createThemedStyles } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Column } from './layout';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers only. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
}

export const useFieldStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
}));

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="negative">
      {message}
    </AppText>
  );
}

/** The label above a control and the hint or error below it. */
export function Field({
  label,
  hidesLabel,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column gap="sm">
      {!hidesLabel && (
        <AppText aria-hidden variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
