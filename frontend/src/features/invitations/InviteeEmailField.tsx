import { isEmailAddress } from '@tallygrove/core/isEmailAddress';
import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../store/hooks';
import { FormTextField } from '../../ui/FormTextField';
import { normalizeEmail } from './normalizeEmail';

interface InviteeEmailFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  error?: string;
  onSubmitEditing: () => void;
}

export function InviteeEmailField<Values extends FieldValues>(
  props: InviteeEmailFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const user = useUser();

  function validateEmail(text: string): string | true {
    if (!isEmailAddress(text)) return t('invitations.emailInvalid');
    return normalizeEmail(text) !== user.email || t('invitations.emailIsOwn');
  }

  return (
    <FormTextField
      {...props}
      rules={{ validate: validateEmail }}
      placeholder={t('invitations.emailPlaceholder')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="send"
    />
  );
}
