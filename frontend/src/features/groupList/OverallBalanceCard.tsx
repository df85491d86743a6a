import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroBalances } from '../../components/HeroBalances';
import type { GroupView } from '../../store/appStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { sumMyBalances } from './sumMyBalances';

/** What the user is owed and owes across all groups and friendships, per currency. */
export function OverallBalanceCard({ views }: { views: GroupView[] }): ReactNode {
  const { t } = useTranslation();
  const balances = sumMyBalances(views);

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
      <HeroBalances
        balances={balances}
        owedLabel={t('groupList.youAreOwed')}
        owingLabel={t('groupList.youOwe')}
      />
    </Card>
  );
}
