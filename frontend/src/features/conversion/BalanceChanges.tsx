import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { BalanceChange } from '@tallygrove/core/conversion/listBalanceChanges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getBalanceColor } from '../../components/MoneyText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonLabel } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { CollapsibleRowGroup } from '../expenseDetail/CollapsibleRowGroup';

const COLLAPSED_ROW_COUNT = 6;

const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });

function BalanceChangeRow({
  view,
  change: { personId, before, after },
}: {
  view: GroupView;
  change: BalanceChange;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatBalance = ({ amountMinor, currency }: Money): string =>
    `${amountMinor > 0 ? '+' : ''}${formatMoney(amountMinor, currency)}`;

  const amountsAfter = after.map((balance) => (
    <AppText
      key={balance.currency}
      variant="rowTitle"
      color={getBalanceColor(balance.amountMinor)}
      style={styles.amount}
    >
      {formatBalance(balance)}
    </AppText>
  ));
  return (
    <ListRow
      leading={<PersonAvatar person={view.peopleById.get(personId)} size={32} />}
      title={getPersonLabel(view, personId)}
      subtitle={
        before.length > 0
          ? t('conversion.balanceBefore', { amounts: before.map(formatBalance).join(' · ') })
          : t('conversion.settledBefore')
      }
      trailing={after.length > 0 ? amountsAfter : t('shared.balance.settled')}
    />
  );
}

export function BalanceChanges({
  view,
  changes,
}: {
  view: GroupView;
  changes: BalanceChange[];
}): ReactNode {
  const { t } = useTranslation();
  if (changes.length === 0) return null;
  const isMine = ({ personId }: BalanceChange): boolean => personId === view.me.id;
  const orderedChanges = [
    ...changes.filter(isMine),
    ...changes.filter((change) => !isMine(change)),
  ];
  return (
    <Section title={t('conversion.balances')}>
      <CollapsibleRowGroup collapsedRowCount={COLLAPSED_ROW_COUNT}>
        {orderedChanges.map((change) => (
          <BalanceChangeRow key={change.personId} view={view} change={change} />
        ))}
      </CollapsibleRowGroup>
    </Section>
  );
}
