import { type ComponentType, type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import type { GroupExpense } from '../store/selectors';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { ListScreen } from '../ui/ListScreen';
import { SectionLabel } from '../ui/Section';
import { usePageGutter } from '../ui/usePageGutter';
import { buildMonthItems, type MonthItem } from './buildMonthItems';
import { ExpenseRow, type ExpenseRowProps } from './ExpenseRow';
import { useSyncRefreshControl } from './useSyncRefreshControl';

interface ExpenseListScreenProps {
  /** In any order. Memoize it: a new array is sorted again. */
  entries: readonly GroupExpense[];
  header?: ReactElement;
  emptyState: ReactElement;
  showsGroup?: boolean;
  /** Replaces `ExpenseRow`, for example to add swipe actions. */
  rowComponent?: ComponentType<ExpenseRowProps>;
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingVertical: SPACING.sm, backgroundColor: colors.page },
  row: { paddingBottom: SPACING.sm },
}));

function getItemKey(item: MonthItem): string {
  return typeof item === 'string' ? item : item.expense.id;
}

/** A page of expenses under sticky month headings. */
export function ExpenseListScreen({
  entries,
  header,
  emptyState,
  showsGroup,
  rowComponent: RowComponent = ExpenseRow,
}: ExpenseListScreenProps): ReactNode {
  const styles = useStyles();
  const gutter = usePageGutter();
  const { formatMonth } = useFormatters();
  const refreshControl = useSyncRefreshControl();
  const { items, headingIndexes } = useMemo(() => buildMonthItems(entries), [entries]);

  return (
    <ListScreen
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => typeof item}
      stickyHeaderIndices={headingIndexes}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, target }) =>
        typeof item === 'string' ? (
          // FlashList draws the sticky copy outside the padded content.
          <View
            style={[styles.heading, target === 'StickyHeader' && { paddingHorizontal: gutter }]}
          >
            <SectionLabel title={formatMonth(item)} />
          </View>
        ) : (
          <View style={styles.row}>
            <RowComponent view={item.view} expense={item.expense} showsGroup={showsGroup} />
          </View>
        )
      }
    />
  );
}
