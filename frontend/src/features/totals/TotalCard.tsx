import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { ReactNode } from 'react';
import { MoneyText } from '../../components/MoneyText';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';

interface TotalCardProps extends Money {
  label: string;
  caption: string;
}

export function TotalCard({ label, caption, ...amount }: TotalCardProps): ReactNode {
  return (
    <Card variant="hero">
      <Column accessible role="group" gap="xs">
        <AppText variant="label" color="onHeroSecondary">
          {label}
        </AppText>
        <MoneyText {...amount} variant="title" color="onHero" />
        <AppText variant="caption" color="onHeroSecondary">
          {caption}
        </AppText>
      </Column>
    </Card>
  );
}
