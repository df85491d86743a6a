import type { Budget } from '@tallygrove/core/api/userSchemas';
import { calculateBudgetProgress } from '@tallygrove/core/charts/calculateBudgetProgress';
import { getMonthKey, getToday } from '@tallygrove/core/dates/calendarDate';
import { getMonthRange } from '@tallygrove/core/dates/dateRangePresets';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSyncState } from '../../components/FirstSyncState';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppState } from '../../store/hooks';
import { selectActiveGroups } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { useSheetState } from '../../ui/useSheetState';
import { BudgetCard } from './BudgetCard';
import { BudgetSheet } from './BudgetSheet';
import { useOpenExpenses } from './useOpenExpenses';

/** Budgets count every group, also when the screen was opened for one. */
export function BudgetsPanel({ defaultCurrency }: { defaultCurrency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const openExpenses = useOpenExpenses();
  const budgets = useAppState(({ confirmed }) => confirmed.account.budgets);
  const views = useAppState(selectActiveGroups);
  const sheet = useSheetState();
  // A new `formKey` resets the form each time that the sheet opens.
  const [editor, setEditor] = useState<{ formKey: number; budget?: Budget }>({ formKey: 0 });
  const monthKey = getMonthKey(getToday());
  const progressList = useMemo(
    () => calculateBudgetProgress(budgets, views, monthKey),
    [budgets, views, monthKey],
  );

  function openEditor(budget?: Budget): void {
    setEditor({ formKey: editor.formKey + 1, budget });
    sheet.open();
  }

  function openBudgetExpenses({ currency, categoryId }: Budget): void {
    openExpenses({
      currency,
      categoryId,
      dateRange: getMonthRange(monthKey),
      requiresMyShare: true,
    });
  }

  const addAction = { icon: Plus, label: t('charts.budgets.add'), onPress: () => openEditor() };
  return (
    <>
      {budgets.length === 0 ? (
        <FirstSyncState>
          <EmptyState
            icon={PiggyBank}
            title={t('charts.budgets.emptyTitle')}
            message={t('charts.budgets.explanation')}
            action={addAction}
          />
        </FirstSyncState>
      ) : (
        <>
          <Section title={formatMonth(monthKey)}>
            {progressList.map((progress) => (
              <BudgetCard
                key={progress.budget.id}
                progress={progress}
                onOpenExpenses={() => openBudgetExpenses(progress.budget)}
                onEdit={() => openEditor(progress.budget)}
              />
            ))}
          </Section>
          <Button {...addAction} />
          <AppText variant="caption" color="secondaryText">
            {t('charts.budgets.explanation')}
          </AppText>
        </>
      )}
      <BudgetSheet
        key={editor.formKey}
        budget={editor.budget}
        defaultCurrency={defaultCurrency}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
