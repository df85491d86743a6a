import type { ListRenderItemInfo } from '@shopify/flash-list';
import { type ComponentType, type ReactElement, type ReactNode, useMemo, useState } from 'react';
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
import { useScrolledTitle } from './useScrolledTitle';
import { useSyncRefreshControl } from './useSyncRefreshControl';

interface ExpenseListScreenProps {
  /** In any order. Memoize it: a new array is sorted again. */
  entries: readonly GroupExpense[];
  header?: ReactElement;
  /** Replaces the screen's title once the name in `header` has scrolled out of view. */
  scrolledTitle?: string;
  emptyState: ReactElement;
  showsGroup?: boolean;
  /** For a friend's list, their person id by group id. */
  friendPersonIds?: ReadonlyMap<string, string>;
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
  scrolledTitle,
  emptyState,
  showsGroup,
  friendPersonIds,
  rowComponent: RowComponent = ExpenseRow,
}: ExpenseListScreenProps): ReactNode {
  const styles = useStyles();
  const gutter = usePageGutter();
  const { formatMonth } = useFormatters();
  const refreshControl = useSyncRefreshControl();
  const { items, headingIndexes } = useMemo(() => buildMonthItems(entries), [entries]);
  // A FlashList that starts empty ignores its header's height until the first scroll event, and would
  // pin a heading over the header.
  const [isScrolled, setIsScrolled] = useState(false);
  const updateTitle = useScrolledTitle(scrolledTitle);

  function handleScroll(offsetY: number): void {
    setIsScrolled(offsetY > 0);
    updateTitle(offsetY);
  }

  function renderItem({ item, target }: ListRenderItemInfo<MonthItem>): ReactElement | null {
    if (typeof item !== 'string') {
      const friendPersonId = friendPersonIds?.get(item.expense.groupId);
      return (
        <View style={styles.row}>
          <RowComponent
            view={item.view}
            expense={item.expense}
            showsGroup={showsGroup}
            friendPersonId={friendPersonId}
          />
        </View>
      );
    }
    const isSticky = target === 'StickyHeader';
    if (isSticky && !isScrolled) return null;
    return (
      // FlashList draws the sticky copy outside the padded content.
      <View style={[styles.heading, isSticky && { paddingHorizontal: gutter }]}>
        <SectionLabel title={formatMonth(item)} />
      </View>
    );
  }

  return (
    <ListScreen
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => typeof item}
      stickyHeaderIndices={headingIndexes}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={renderItem}
    />
  );
}
