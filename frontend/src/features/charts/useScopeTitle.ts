import { useTranslation } from 'react-i18next';
import { getGroupTitle } from '../../components/personNames';
import { useGroup } from '../../store/hooks';

export function useScopeTitle(groupId: string | undefined): string {
  const { t } = useTranslation();
  const view = useGroup(groupId);
  return view ? getGroupTitle(view) : t('charts.allGroups');
}
