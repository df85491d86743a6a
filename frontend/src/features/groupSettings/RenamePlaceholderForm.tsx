import type { Person } from '@tallygrove/core/api/groupSchemas';
import { LIMITS } from '@tallygrove/core/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';

interface RenamePlaceholderFormProps {
  person: Person;
  onSaved: () => void;
}

export function RenamePlaceholderForm({ person, onSaved }: RenamePlaceholderFormProps): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: person.name } });

  const submitForm = handleSubmit(async ({ name }) => {
    await engine.enqueueMutation({
      type: 'renamePerson',
      groupId: person.groupId,
      personId: person.id,
      name: name.trim(),
    });
    onSaved();
  });
  const submit = useAsyncAction(() => submitForm(), 'inline');

  return (
    <FormTextField
      control={control}
      name="name"
      rules={{ validate: (name) => name.trim() !== '' || t('groupSettings.rename.required') }}
      label={t('groupSettings.rename.label')}
      error={submit.errorMessage}
      maxLength={LIMITS.nameLength}
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="done"
      onSubmitEditing={submit.run}
      trailing={
        formState.isDirty && (
          <Button variant="ghost" label={t('groupSettings.rename.action')} onPress={submit.run} />
        )
      }
    />
  );
}
