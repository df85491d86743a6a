import { LIMITS } from '@tallygrove/core/limits';
import type { SearchFilters } from '@tallygrove/core/search/searchFilters';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DateRangeChip } from '../../components/DateRangeChip';
import { getGroupTitle } from '../../components/personNames';
import type { GroupView } from '../../store/appStore';
import { useUser } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/TextField';
import { usePageGutter } from '../../ui/usePageGutter';
import { AmountFilterChip } from './AmountFilterChip';
import { CategoryFilterChip } from './CategoryFilterChip';

interface SearchBarProps {
  /** The group that the search is limited to. */
  view: GroupView | undefined;
  query: string;
  filters: SearchFilters;
  onChangeQuery: (query: string) => void;
  onChangeFilters: (filters: SearchFilters) => void;
}

export function SearchBar({
  view,
  query,
  filters,
  onChangeQuery,
  onChangeFilters,
}: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const paddingHorizontal = usePageGutter();
  const placeholder = view
    ? t('search.placeholderGroup', { name: getGroupTitle(view) })
    : t('search.placeholderAll');

  return (
    <Column gap="xs" style={{ paddingTop: SPACING.sm, paddingHorizontal }}>
      <TextField
        hidesLabel
        label={t('search.label')}
        placeholder={placeholder}
        icon={Search}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={LIMITS.descriptionLength}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          query !== '' && (
            <IconButton icon={X} label={t('search.clearText')} onPress={() => onChangeQuery('')} />
          )
        }
      />
      {/* One line of chips leaves room for results above the keyboard of a small phone. */}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -paddingHorizontal }}
        contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal }}
      >
        <CategoryFilterChip
          value={filters.categoryId}
          onChange={(categoryId) => onChangeFilters({ ...filters, categoryId })}
        />
        <DateRangeChip
          value={filters.dateRange}
          onChange={(dateRange) => onChangeFilters({ ...filters, dateRange })}
        />
        <AmountFilterChip
          value={filters.amountRange}
          defaultCurrency={view?.group.defaultCurrency ?? user.defaultCurrency}
          onChange={(amountRange) => onChangeFilters({ ...filters, amountRange })}
        />
      </ScrollView>
    </Column>
  );
}
