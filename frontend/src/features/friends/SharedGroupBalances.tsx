import { useNavigation } from '@react-navigation/native';
import { listSharedExpenses } from '@tallygrove/core/friends/listSharedExpenses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceSummary } from '../../components/BalanceSummary';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { SharedGroupRow } from './SharedGroupRow';
import { type FriendView, hasOnlyPrivatePair, type SharedGroup } from './useFriend';

function getMainCurrency(line: SharedGroup): string {
  const latestExpense = listSharedExpenses(line, line.view.expenses).at(-1);
  return line.balances[0]?.currency ?? latestExpense?.currency ?? line.group.defaultCurrency;
}

/** The balance in each shared group. A row opens its explanation. */
export function SharedGroupBalances({ friend }: { friend: FriendView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hasOnlyPrivatePair(friend)) return null;

  function openExplanation(line: SharedGroup): void {
    navigation.navigate('TransferExplanation', {
      groupId: line.group.id,
      fromPersonId: line.userPersonId,
      toPersonId: line.friendPersonId,
      currency: getMainCurrency(line),
    });
  }

  return (
    <Section title={t('friends.byGroup')}>
      <RowGroup>
        {friend.lines.map((line) => (
          <SharedGroupRow
            key={line.group.id}
            group={line.group}
            trailing={
              <BalanceSummary balances={line.balances} owedLabel={t('shared.balance.owesYou')} />
            }
            onPress={() => openExplanation(line)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
