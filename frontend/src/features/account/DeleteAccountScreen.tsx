import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../components/OfflineNotice';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAsyncAction } from '../../components/useAsyncAction';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import { useAppState, useIsPro, useUser } from '../../store/hooks';
import { getMyBalances, selectActiveGroups } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/confirmation';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { useSheetState } from '../../ui/useSheetState';
import { ExportSheet } from '../csv/ExportSheet';
import { useSignOut } from './useSignOut';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const signOut = useSignOut();
  const { email } = useUser();
  const isPro = useIsPro();
  const exportSheet = useSheetState();
  const views = useAppState(selectActiveGroups);
  const hasOpenBalance = views.some((view) => getMyBalances(view).length > 0);

  const deleteAccount = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await requestAndSync(session, { method: 'DELETE', url: '/me' });
    await signOut();
    showToast(t('account.deletion.done'));
  }, 'inline');

  return (
    <Screen
      gap="md"
      footer={
        <SubmitFooter
          variant="destructive"
          label={t('account.deletion.action')}
          action={deleteAccount}
        />
      }
    >
      <OfflineNotice />
      <AppText color="secondaryText">{t('account.deletion.intro', { email })}</AppText>
      <RowGroup>
        <ListRow
          icon={UserRoundX}
          title={t('account.deletion.removedTitle')}
          subtitle={t('account.deletion.removedMessage')}
        />
        <ListRow
          icon={UsersRound}
          title={t('account.deletion.keptTitle')}
          subtitle={t('account.deletion.keptMessage')}
        />
      </RowGroup>
      {hasOpenBalance && (
        <Notice tone="warning" icon={TriangleAlert} message={t('account.deletion.openBalances')} />
      )}
      {isPro && (
        <Notice tone="warning" icon={TriangleAlert} message={t('account.deletion.subscription')} />
      )}
      {views.length > 0 && (
        <Button
          variant="bordered"
          icon={FileSpreadsheet}
          label={t('account.deletion.exportFirst')}
          onPress={exportSheet.open}
        />
      )}
      <ExportSheet
        scope={{ type: 'everything' }}
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
      />
    </Screen>
  );
}
