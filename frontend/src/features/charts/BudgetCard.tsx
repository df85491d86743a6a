import type { BudgetProgress, BudgetStatus } from '@tallygrove/core/charts/calculateBudgetProgress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CategoryTile } from '../../components/CategoryTile';
import { useFormatters } from '../../i18n/useFormatters';
import { type ColorName, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';

const STATUS_COLORS: Record<BudgetStatus, ColorName> = {
  withinLimit: 'positive',
  nearLimit: 'warning',
  exceeded: 'negative',
};

interface BudgetCardProps {
  progress: BudgetProgress;
  onOpenExpenses: () => void;
  onEdit: () => void;
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: 0 },
  status: { rowGap: 0 },
  editButton: { marginHorizontal: -SPACING.md },
});

export function BudgetCard({ progress, onOpenExpenses, onEdit }: BudgetCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { budget, myShareMinor, remainingMinor, fraction, status } = progress;
  const { categoryId, currency, monthlyLimitMinor } = budget;
  const category = t(`shared.categories.${categoryId}`);
  const color = STATUS_COLORS[status];

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<CategoryTile categoryId={categoryId} />}
        title={category}
        subtitle={t('charts.budgets.progress', {
          spent: formatMoney(myShareMinor, currency),
          limit: formatMoney(monthlyLimitMinor, currency),
        })}
        onPress={onOpenExpenses}
      />
      <ProgressBar label={category} fraction={fraction} color={color} />
      <Row wraps justify="space-between" style={styles.status}>
        <AppText variant="chip" color={color}>
          {t(status === 'exceeded' ? 'charts.budgets.exceeded' : 'charts.budgets.remaining', {
            amount: formatMoney(Math.abs(remainingMinor), currency),
          })}
        </AppText>
        <Button
          variant="ghost"
          label={t('shared.edit')}
          accessibilityLabel={t('charts.budgets.editNamed', { category, currency })}
          onPress={onEdit}
          style={styles.editButton}
        />
      </Row>
    </Card>
  );
}
