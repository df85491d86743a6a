import { LIMITS } from '@tallygrove/core/limits';
import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui/FormTextField';

export function UserNameField<Values extends FieldValues>(
  fieldProps: Omit<ComponentProps<typeof FormTextField<Values>>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      rules={{ validate: (name: string) => name.trim() !== '' || t('auth.nameRequired') }}
      label={t('auth.name')}
      maxLength={LIMITS.nameLength}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
