import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../ui/confirmation';

/** Asks before a changed form closes. Call `allowRemoval` after saving, before navigating away. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowRemoval: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canRemove =
      isRemovalAllowedRef.current ||
      (await requestConfirmation({
        title: t('shared.discard.title'),
        message: t('shared.discard.message'),
        confirmLabel: t('shared.discard.confirm'),
        cancelLabel: t('shared.discard.keep'),
        isDestructive: true,
      }));
    if (canRemove) navigation.dispatch(data.action);
  });

  return {
    allowRemoval() {
      isRemovalAllowedRef.current = true;
    },
  };
}
