import { EMPTY_SEARCH_FILTERS, hasActiveFilter } from '@tallygrove/core/search/searchFilters';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseListScreen } from '../../components/ExpenseListScreen';
import { FirstSyncState } from '../../components/FirstSyncState';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useGroup } from '../../store/hooks';
import { createThemedStyles } from '../../theme/ThemeContext';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { usePageGutter } from '../../ui/usePageGutter';
import { SearchBar } from './SearchBar';
import { useSearchResults } from './useSearchResults';

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  status: { minHeight: TOUCH_TARGET_SIZE },
  clearButton: { paddingHorizontal: 0 },
}));

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingHorizontal = usePageGutter();
  const groupId = route.params?.groupId;
  const view = useGroup(groupId);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_SEARCH_FILTERS);
  const { matches, hasExpenses, searchKey } = useSearchResults(groupId, query, filters);
  if (groupId && (!view || view.group.deletedAt)) return <UnavailableScreen />;

  const isFiltered = hasActiveFilter(filters);
  const emptyState = hasExpenses ? (
    <EmptyState
      icon={SearchX}
      title={t('search.noMatchTitle')}
      message={t(isFiltered ? 'search.noMatchFilteredMessage' : 'search.noMatchMessage')}
    />
  ) : (
    <FirstSyncState>
      <EmptyState
        icon={Search}
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        action={{
          label: t('search.addExpense'),
          onPress: () => navigation.navigate('ExpenseForm', route.params),
        }}
      />
    </FirstSyncState>
  );

  return (
    <Column grows style={styles.page}>
      <SearchBar
        view={view}
        query={query}
        filters={filters}
        onChangeQuery={setQuery}
        onChangeFilters={setFilters}
      />
      <Row justify="space-between" style={[styles.status, { paddingHorizontal }]}>
        <AppText aria-live="polite" variant="chip" color="secondaryText">
          {t('search.matchCount', { count: matches.length })}
        </AppText>
        {isFiltered && (
          <Button
            variant="ghost"
            label={t('search.clearFilters')}
            onPress={() => setFilters(EMPTY_SEARCH_FILTERS)}
            style={styles.clearButton}
          />
        )}
      </Row>
      {/* The key makes each new search start at the top of the list. */}
      <ExpenseListScreen
        key={searchKey}
        entries={matches}
        emptyState={emptyState}
        showsGroup={!groupId}
      />
    </Column>
  );
}
