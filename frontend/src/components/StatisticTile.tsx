import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/layout';
import { MoneyText } from './MoneyText';

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });

/** Two tiles share a line of a wrapping row when both fit. */
export function StatisticTile({ label, ...amount }: Money & { label: string }): ReactNode {
  return (
    <Card style={styles.tile}>
      <Column accessible role="group" gap="xs">
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <MoneyText variant="subheading" {...amount} />
      </Column>
    </Card>
  );
}
