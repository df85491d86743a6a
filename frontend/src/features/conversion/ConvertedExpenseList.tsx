import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { compareExpensesByDate } from '@tallygrove/core/expenses/compareExpensesByDate';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getExpenseTitle } from '../../components/expenseText';
import { formatConversionRate } from '../../components/formatConversionRate';
import { MoneyText } from '../../components/MoneyText';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import type { GroupExpense } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { PreviewRow } from './PreviewRow';

/** The list is inside a form, where it cannot be virtualized, and can have thousands of rows. */
const PAGE_ROW_COUNT = 20;

const styles = StyleSheet.create({ amounts: { flexShrink: 1 } });

function ConvertedExpenseRow({ view, expense }: GroupExpense): ReactNode {
  const formatters = useFormatters();
  const { amountMinor, currency, convertedFrom } = expense;
  if (!convertedFrom) return null;
  return (
    <PreviewRow
      title={getExpenseTitle(view, expense)}
      amounts={
        <Row wraps gap="xs" style={styles.amounts}>
          <MoneyText
            amountMinor={convertedFrom.amountMinor}
            currency={convertedFrom.currency}
            variant="caption"
            color="secondaryText"
          />
          <Icon icon={ArrowRight} size={14} color="secondaryText" />
          <MoneyText amountMinor={amountMinor} currency={currency} />
        </Row>
      }
    >
      <AppText variant="caption" color="secondaryText">
        {formatConversionRate(convertedFrom, currency, formatters)}
      </AppText>
    </PreviewRow>
  );
}

export function ConvertedExpenseList({
  view,
  converted,
}: {
  view: GroupView;
  converted: Expense[];
}): ReactNode {
  const { t } = useTranslation();
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
  const sortedExpenses = useMemo(
    () => [...converted].sort((left, right) => compareExpensesByDate(right, left)),
    [converted],
  );
  return (
    <Section title={t('conversion.expenses')}>
      <RowGroup>
        {sortedExpenses.slice(0, visibleRowCount).map((expense) => (
          <ConvertedExpenseRow key={expense.id} view={view} expense={expense} />
        ))}
        {converted.length > visibleRowCount && (
          <Button
            variant="ghost"
            icon={ChevronDown}
            label={t('conversion.showMore')}
            onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
