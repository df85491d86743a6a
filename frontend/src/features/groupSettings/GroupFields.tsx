import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '../../components/CurrencyField';
import { CoverField } from '../photos/CoverField';
import { GroupNameField } from './GroupNameField';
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
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  return (
    <>
      <CoverField
        group={{ type: typeField.value, coverUrl }}
        value={form.coverChange}
        onChange={form.setCoverChange}
      />
      <GroupNameField control={form.control} name="name" />
      <GroupTypeField value={typeField.value} onChange={typeField.onChange} />
      <DefaultCurrencyField form={form} />
    </>
  );
}
