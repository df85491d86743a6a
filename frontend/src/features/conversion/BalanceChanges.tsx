import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { BalanceChange } from '@tallygrove/core/conversion/listBalanceChanges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CollapsibleRowGroup } from '../../components/CollapsibleRowGroup';
import { getBalanceColor } from '../../components/MoneyText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonLabel } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Section';
import { PreviewRow } from './PreviewRow';

const COLLAPSED_ROW_COUNT = 6;

const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });

/** Signed amounts, or the words for having no balance. */
function Balances({ balances, isResult }: { balances: Money[]; isResult?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const variant = isResult ? 'rowTitle' : 'caption';
  if (balances.length === 0) {
    return (
      <AppText variant={variant} color="secondaryText">
        {t('shared.balance.settled')}
      </AppText>
    );
  }
  return balances.map(({ amountMinor, currency }) => (
    <AppText
      key={currency}
      variant={variant}
      color={isResult ? getBalanceColor(amountMinor) : 'secondaryText'}
      style={styles.amount}
    >
      {`${amountMinor > 0 ? '+' : ''}${formatMoney(amountMinor, currency)}`}
    </AppText>
  ));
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
        {orderedChanges.map(({ personId, before, after }) => (
          <PreviewRow
            key={personId}
            leading={<PersonAvatar person={view.peopleById.get(personId)} size={32} />}
            title={getPersonLabel(view, personId)}
            amounts={<Balances balances={after} isResult />}
          >
            <AppText variant="caption" color="secondaryText">
              {t('conversion.currentBalance')}
            </AppText>
            <Balances balances={before} />
          </PreviewRow>
        ))}
      </CollapsibleRowGroup>
    </Section>
  );
}
