import { LIMITS } from '@tallygrove/core/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '../../components/CurrencyField';
import { FormTextField } from '../../ui/FormTextField';
import { CoverField } from '../photos/CoverField';
import { GroupTypeField } from './GroupTypeField';
import type { GroupForm } from './useGroupForm';

export function DefaultCurrencyField({ form }: { form: GroupForm }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'defaultCurrency' });
  return (
    <CurrencyField
      label={t('groupSettings.defaultCurrency')}
      hint={t('groupSettings.currencyHint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function GroupFields({
  form,
  coverUrl,
}: {
  form: GroupForm;
  coverUrl: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  return (
    <>
      <CoverField
        group={{ type: typeField.value, coverUrl }}
        value={form.coverChange}
        onChange={form.setCoverChange}
      />
      <FormTextField
        control={form.control}
        name="name"
        rules={{ validate: (name) => name.trim() !== '' || t('groupSettings.nameRequired') }}
        label={t('groupSettings.name')}
        placeholder={t('groupSettings.namePlaceholder')}
        maxLength={LIMITS.nameLength}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
      />
      <GroupTypeField value={typeField.value} onChange={typeField.onChange} />
      <DefaultCurrencyField form={form} />
    </>
  );
}
