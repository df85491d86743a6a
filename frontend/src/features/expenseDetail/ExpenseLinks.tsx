import { useNavigation } from '@react-navigation/native';
import { getFriendId } from '@tallygrove/core/groups/groupRoles';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatConversionRate } from '../../components/formatConversionRate';
import { GroupThumbnail } from '../../components/GroupThumbnail';
import { PersonAvatar } from '../../components/PersonAvatar';
import { findPairFriend } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupExpense } from '../../store/selectors';
import { IconCircle } from '../../ui/IconCircle';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

/** The rows that lead to the expense's group or friend, and to its currency conversion. */
export function ExpenseLinks({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { id: expenseId, groupId, currency, convertedFrom } = expense;
  const isConvertible = expense.kind !== 'payment' && !expense.deletedAt;
  const friend = findPairFriend(view);

  const conversionText = convertedFrom
    ? {
        title: t('expenseDetail.conversion.from', {
          amount: formatters.formatMoney(
            Math.abs(convertedFrom.amountMinor),
            convertedFrom.currency,
          ),
        }),
        subtitle: formatConversionRate(convertedFrom, currency, formatters),
      }
    : { title: t('navigation.Conversion') };

  return (
    <RowGroup>
      {friend ? (
        <ListRow
          leading={<PersonAvatar person={friend} size={32} />}
          title={t('expenseDetail.friendBalance', { name: friend.name })}
          onPress={() =>
            navigation.navigate('FriendDetail', { friendId: getFriendId(friend) }, { pop: true })
          }
        />
      ) : (
        <ListRow
          leading={<GroupThumbnail group={view.group} size={32} />}
          title={view.group.name}
          onPress={() => navigation.navigate('GroupDetail', { groupId }, { pop: true })}
        />
      )}
      {isConvertible && (
        <ListRow
          {...conversionText}
          leading={<IconCircle icon={Coins} size={32} />}
          onPress={() => navigation.navigate('Conversion', { groupId, expenseId })}
        />
      )}
    </RowGroup>
  );
}
