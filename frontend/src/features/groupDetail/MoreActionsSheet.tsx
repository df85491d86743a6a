import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Coins from 'lucide-react-native/icons/coins';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupView } from '../../store/appStore';
import { getBalances } from '../../store/selectors';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

interface MoreActionsSheetProps {
  view: GroupView;
  isOpen: boolean;
  onClose: () => void;
}

export function MoreActionsSheet({ view, isOpen, onClose }: MoreActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { group, expenses } = view;
  const currencies = new Set([group.defaultCurrency, ...getBalances(expenses).keys()]);

  function openGroupScreen(screenName: 'IouForm' | 'RecurringBills' | 'Conversion'): void {
    onClose();
    navigation.navigate(screenName, { groupId: group.id });
  }

  function openDeletedItems(): void {
    onClose();
    navigation.navigate('DeletedItems');
  }

  return (
    <Sheet title={t('groupDetail.more')} isOpen={isOpen} onClose={onClose}>
      <ListRow
        icon={HandCoins}
        title={t('navigation.IouForm')}
        subtitle={t('groupDetail.addIouHint')}
        onPress={() => openGroupScreen('IouForm')}
      />
      <ListRow
        icon={Repeat}
        title={t('navigation.RecurringBills')}
        subtitle={t('groupDetail.recurringHint')}
        onPress={() => openGroupScreen('RecurringBills')}
      />
      {currencies.size > 1 && (
        <ListRow
          icon={Coins}
          title={t('navigation.Conversion')}
          subtitle={t('groupDetail.conversionHint')}
          onPress={() => openGroupScreen('Conversion')}
        />
      )}
      <ListRow
        icon={ArchiveRestore}
        title={t('navigation.DeletedItems')}
        subtitle={t('groupDetail.deletedItemsHint')}
        onPress={openDeletedItems}
      />
    </Sheet>
  );
}
