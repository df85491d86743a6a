import type { Money } from '@tallygrove/core/balances/calculateBalances';
import { sumByCurrency } from '@tallygrove/core/balances/sumByCurrency';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoneyText } from '../../components/MoneyText';
import type { GroupView } from '../../store/appStore';
import { getMyBalances } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';

export function BalanceColumn({
  label,
  amounts,
  isLarge,
}: {
  label: string;
  amounts: Money[];
  isLarge: boolean;
}): ReactNode {
  if (amounts.length === 0) return null;
  return (
    <Column accessible gap="xs" style={{ flexGrow: 1, maxWidth: '100%' }}>
      <AppText variant="label" color="onHeroSecondary">
        {label}
      </AppText>
      {amounts.map(({ currency, amountMinor }) => (
        <MoneyText
          key={currency}
          variant={isLarge ? 'title' : 'heading'}
          color="onHero"
          currency={currency}
          amountMinor={Math.abs(amountMinor)}
        />
      ))}
    </Column>
  );
}

/** What the user is owed and owes across all groups and friendships, per currency. */
export function OverallBalanceCard({ views }: { views: GroupView[] }): ReactNode {
  const { t } = useTranslation();
  const balances = views.flatMap(getMyBalances);
  const credits = sumByCurrency(balances.filter(({ amountMinor }) => amountMinor > 0));
  const debts = sumByCurrency(balances.filter(({ amountMinor }) => amountMinor < 0));
  const isSingleAmount = credits.length + debts.length === 1;

  if (balances.length === 0) {
    return (
      <Card variant="hero" gap="xs">
        <AppText variant="label" color="onHeroSecondary">
          {t('groupList.overall')}
        </AppText>
        <AppText variant="heading" color="onHero">
          {t('groupList.allSettled')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card variant="hero">
      <Row wraps gap="md" align="flex-start">
        <BalanceColumn
          label={t('groupList.youAreOwed')}
          amounts={credits}
          isLarge={isSingleAmount}
        />
        <BalanceColumn label={t('groupList.youOwe')} amounts={debts} isLarge={isSingleAmount} />
      </Row>
    </Card>
  );
}
