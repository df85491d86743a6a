import { useNavigation } from '@react-navigation/native';
import { EMPTY_SEARCH_FILTERS, hasActiveFilter } from '@tallygrove/core/search/searchFilters';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseListScreen } from '../../components/ExpenseListScreen';
import { FirstSyncState } from '../../components/FirstSyncState';
import { OfflineNotice } from '../../components/OfflineNotice';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { useGroup } from '../../store/hooks';
import { createThemedStyles } from '../../theme/ThemeContext';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { usePageGutter } from '../../ui/usePageGutter';
import { useScopedGroups } from '../charts/useScopedGroups';
import { SearchBar } from './SearchBar';
import { useSearchResults } from './useSearchResults';

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  status: { minHeight: TOUCH_TARGET_SIZE, alignContent: 'center', rowGap: 0 },
  clearButton: { paddingHorizontal: 0 },
  emptyState: { paddingTop: SPACING.sm },
}));

function ExpenseSearch({ groupId, views }: { groupId?: string; views: GroupView[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const paddingHorizontal = usePageGutter();
  const view = useGroup(groupId);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_SEARCH_FILTERS);
  const { matches, hasExpenses, searchKey } = useSearchResults(views, query, filters);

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
          label: t('groupDetail.addExpense'),
          onPress: () => navigation.navigate('ExpenseForm', { groupId }),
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
      {hasExpenses && (
        <Row wraps justify="space-between" style={[styles.status, { paddingHorizontal }]}>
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
      )}
      {/* The key makes each new search start at the top of the list. */}
      <ExpenseListScreen
        key={searchKey}
        entries={matches}
        header={<OfflineNotice message={t('search.offline')} />}
        emptyState={<Column style={styles.emptyState}>{emptyState}</Column>}
        showsGroup={!groupId}
      />
    </Column>
  );
}

/** Searches one group, or every group and friendship without `groupId`. */
export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const groupId = route.params?.groupId;
  const views = useScopedGroups(groupId);
  return views ? <ExpenseSearch groupId={groupId} views={views} /> : <UnavailableScreen />;
}
