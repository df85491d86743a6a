import type { Person } from '@tallygrove/core/api/groupSchemas';
import { getPersonBalances } from '@tallygrove/core/balances/calculateBalances';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BalanceSummary } from '../../components/BalanceSummary';
import { PersonAvatar } from '../../components/PersonAvatar';
import type { GroupView } from '../../store/appStore';
import { getBalances, getMyBalances } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Column, SplitRow } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { RowText } from '../../ui/RowText';
import { Touchable } from '../../ui/Touchable';

const styles = StyleSheet.create({
  toggle: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});

function MemberBalanceRow({ view, person }: { view: GroupView; person: Person }): ReactNode {
  const { t } = useTranslation();
  const balances = getPersonBalances(getBalances(view.expenses), person.id);
  const summary = (
    <BalanceSummary
      balances={balances}
      owedLabel={t('groupDetail.balances.isOwed')}
      owingLabel={t('groupDetail.balances.owes')}
    />
  );
  return (
    <Column accessible role="group">
      <ListRow
        leading={<PersonAvatar person={person} size={32} />}
        title={person.name}
        trailing={summary}
      />
    </Column>
  );
}

/** The user's balance, which expands to the other members' balances. */
export function MemberBalances({ view }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherMembers = view.people.filter(
    (person) => isActivePerson(person) && person.id !== view.me.id,
  );
  if (otherMembers.length === 0) return null;

  return (
    <RowGroup>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Column grows>
          <SplitRow hasShortText trailing={<BalanceSummary balances={getMyBalances(view)} />}>
            <RowText
              title={t('groupDetail.balances.title')}
              subtitle={t(isExpanded ? 'groupDetail.balances.hide' : 'groupDetail.balances.show')}
            />
          </SplitRow>
        </Column>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" />
      </Touchable>
      {isExpanded &&
        otherMembers.map((person) => (
          <MemberBalanceRow key={person.id} view={view} person={person} />
        ))}
    </RowGroup>
  );
}
