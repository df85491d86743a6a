import type { GroupSettings } from '@tallygrove/core/api/groupSchemas';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { CoverChange } from '../photos/saveCoverChange';

export interface GroupForm extends Pick<UseFormReturn<GroupSettings>, 'control'> {
  coverChange: CoverChange | null;
  setCoverChange: (change: CoverChange) => void;
  hasSettingsChanges: boolean;
  hasChanges: boolean;
  /** Returns the settings to save. Shows the errors and returns null when a field is invalid. */
  validateSettings: () => Promise<GroupSettings | null>;
}

/** A field that the user has not changed follows the given settings, which can change by sync. */
export function useGroupForm({ name, type, defaultCurrency }: GroupSettings): GroupForm {
  const [coverChange, setCoverChange] = useState<CoverChange | null>(null);
  const { control, formState, getValues, trigger } = useForm<GroupSettings>({
    mode: 'onChange',
    values: { name, type, defaultCurrency },
    resetOptions: { keepDirtyValues: true },
  });
  const hasSettingsChanges = Object.values(formState.dirtyFields).includes(true);

  async function validateSettings(): Promise<GroupSettings | null> {
    if (!(await trigger(undefined, { shouldFocus: true }))) return null;
    return { ...getValues(), name: getValues('name').trim() };
  }

  return {
    control,
    coverChange,
    setCoverChange,
    hasSettingsChanges,
    hasChanges: hasSettingsChanges || coverChange !== null,
    validateSettings,
  };
}
