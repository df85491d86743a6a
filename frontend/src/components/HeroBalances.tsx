import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/layout';
import { MoneyText } from './MoneyText';

interface HeroBalancesProps {
  /** Non-zero amounts. Positive is owed to the user. */
  balances: Money[];
  owedLabel: string;
  owingLabel: string;
}

const styles = StyleSheet.create({ column: { flexGrow: 1, maxWidth: '100%' } });

/** What the user is owed beside what they owe, for a `hero` card. */
export function HeroBalances({ balances, owedLabel, owingLabel }: HeroBalancesProps): ReactNode {
  const columns = [
    { label: owedLabel, amounts: balances.filter(({ amountMinor }) => amountMinor > 0) },
    { label: owingLabel, amounts: balances.filter(({ amountMinor }) => amountMinor < 0) },
  ].filter(({ amounts }) => amounts.length > 0);

  return (
    <Row wraps gap="md" align="flex-start">
      {columns.map(({ label, amounts }) => (
        <Column key={label} accessible gap="xs" style={styles.column}>
          <AppText variant="label" color="onHeroSecondary">
            {label}
          </AppText>
          {amounts.map(({ currency, amountMinor }) => (
            <MoneyText
              key={currency}
              variant={balances.length === 1 ? 'title' : 'heading'}
              color="onHero"
              currency={currency}
              amountMinor={Math.abs(amountMinor)}
            />
          ))}
        </Column>
      ))}
    </Row>
  );
}
