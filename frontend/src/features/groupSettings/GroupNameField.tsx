import { LIMITS } from '@tallygrove/core/limits';
import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui/FormTextField';

interface GroupNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function GroupNameField<Values extends FieldValues>(
  props: GroupNameFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      rules={{ validate: (name: string) => name.trim() !== '' || t('groupSettings.nameRequired') }}
      label={t('groupSettings.name')}
      placeholder={t('groupSettings.namePlaceholder')}
      maxLength={LIMITS.nameLength}
      autoCapitalize="sentences"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
