import { useNavigation } from '@react-navigation/native';
import { findRemovalBlocker } from '@tallygrove/core/groups/findRemovalBlocker';
import { useTranslation } from 'react-i18next';
import type { GroupView } from '../../store/appStore';
import { requestConfirmation } from '../../ui/confirmation';

/**
 * Returns a function that resolves to whether a person can leave or be removed. If not, it shows
 * the reason and offers the screen that resolves it.
 */
export function useRemovalCheck(view: GroupView): (personId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return async function checkRemovable(personId) {
    const blocker = findRemovalBlocker(view, personId);
    if (!blocker) return true;
    const opensScreen = await requestConfirmation({
      title: t(`groupSettings.blockers.${blocker}.title`),
      message: t(`groupSettings.blockers.${blocker}.message`),
      confirmLabel: t(`groupSettings.blockers.${blocker}.action`),
      cancelLabel: t('shared.close'),
    });
    const screenName = blocker === 'recurring_bill_active' ? 'RecurringBills' : 'SettleUp';
    if (opensScreen) navigation.navigate(screenName, { groupId: view.group.id });
    return false;
  };
}
