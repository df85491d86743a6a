import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row, SplitRow } from '../ui/layout';

interface BalanceCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  balanceSummary: ReactNode;
  onPress: () => void;
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', gap: 12 } });

/** A group or a friend in a list, with the user's balance at the right. */
export function BalanceCard({
  leading,
  title,
  subtitle,
  badge,
  balanceSummary,
  onPress,
}: BalanceCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      {leading}
      <Column grows>
        <SplitRow trailing={balanceSummary}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
          {badge ? <Row>{badge}</Row> : null}
        </SplitRow>
      </Column>
    </Card>
  );
}
