import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useAppState } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/confirmation';
import { selectUnsentCount } from './selectUnsentCount';
import { useSignOut } from './useSignOut';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useAppState(selectUnsentCount);
  const losesChanges = unsentCount > 0;

  const confirmSignOut = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message: losesChanges
        ? t('account.signOut.unsentMessage', { count: unsentCount })
        : t('account.signOut.message'),
      confirmLabel: t(losesChanges ? 'account.signOut.unsentConfirm' : 'account.signOut.confirm'),
      cancelLabel: t('account.signOut.cancel'),
      isDestructive: losesChanges,
    });
    if (isConfirmed) await signOut();
  });

  return (
    <Button
      variant="bordered"
      icon={LogOut}
      label={t('account.signOut.action')}
      onPress={confirmSignOut.run}
    />
  );
}
