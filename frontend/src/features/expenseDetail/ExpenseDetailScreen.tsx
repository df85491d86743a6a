import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { DeletedGroupScreen } from '../../components/DeletedGroupScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { ScreenProps } from '../../navigation/routes';
import { useExpense } from '../../store/hooks';
import type { GroupExpense } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ReceiptSection } from '../receipts/ReceiptSection';
import { AllocationSections } from './AllocationSections';
import { CommentInput } from './CommentInput';
import { CommentList } from './CommentList';
import { ExpenseActions } from './ExpenseActions';
import { ExpenseHistory } from './ExpenseHistory';
import { ExpenseLinks } from './ExpenseLinks';
import { ExpenseNotices } from './ExpenseNotices';
import { ExpenseSummaryCard } from './ExpenseSummaryCard';
import { PartiesCard } from './PartiesCard';
import { RecurrenceCard } from './RecurrenceCard';

function ExpenseDetail(entry: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { expense } = entry;

  function scrollToLatestComment(): void {
    // The new comment has no layout until the next frame.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  return (
    <Screen
      scrollRef={scrollRef}
      refreshControl={refreshControl}
      footer={<CommentInput expense={expense} onSent={scrollToLatestComment} />}
    >
      <Column gap="md">
        <ExpenseNotices {...entry} />
        <ExpenseSummaryCard {...entry} />
        <ExpenseActions {...entry} />
      </Column>
      {expense.kind === 'expense' ? <AllocationSections {...entry} /> : <PartiesCard {...entry} />}
      {expense.notes !== '' && (
        <Section title={t('expenseDetail.notes')}>
          <Card>
            <AppText selectable>{expense.notes}</AppText>
          </Card>
        </Section>
      )}
      <ReceiptSection {...entry} />
      <RecurrenceCard {...entry} />
      <ExpenseLinks {...entry} />
      <Section title={t('expenseDetail.history.title')}>
        <ExpenseHistory {...entry} />
      </Section>
      <Section title={t('expenseDetail.comments.title')}>
        <CommentList {...entry} />
      </Section>
    </Screen>
  );
}

export function ExpenseDetailScreen({
  navigation,
  route,
}: ScreenProps<'ExpenseDetail'>): ReactNode {
  const { t } = useTranslation();
  const { expenseId } = route.params;
  const entry = useExpense(expenseId);
  const title = t(`shared.kinds.${entry?.expense.kind ?? 'expense'}`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!entry) return <UnavailableScreen />;
  if (entry.view.group.deletedAt) return <DeletedGroupScreen view={entry.view} />;
  return <ExpenseDetail key={expenseId} {...entry} />;
}
