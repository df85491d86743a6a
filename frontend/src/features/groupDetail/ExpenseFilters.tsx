import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { getMonthKey } from '@tallygrove/core/dates/calendarDate';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonLabel } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { OptionSheet } from '../../ui/OptionSheet';
import { useSheetState } from '../../ui/useSheetState';
import type { ExpenseFilter } from './expenseFilter';

function listMonthKeys(expenses: Expense[]): string[] {
  const monthKeys = expenses
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ date }) => getMonthKey(date));
  return [...new Set(monthKeys)].sort().reverse();
}

interface FilterChipProps {
  icon: LucideIcon;
  title: string;
  values: string[];
  value: string | null;
  getLabel: (value: string | null) => string;
  renderLeading?: (value: string | null) => ReactNode;
  onSelect: (value: string | null) => void;
}

function FilterChip({
  icon,
  title,
  values,
  value,
  getLabel,
  renderLeading,
  onSelect,
}: FilterChipProps): ReactNode {
  const sheet = useSheetState();
  const options = [null, ...values].map((option) => ({
    value: option,
    label: getLabel(option),
    leading: renderLeading?.(option),
  }));
  return (
    <>
      <Chip
        icon={icon}
        label={getLabel(value)}
        accessibilityLabel={`${title}: ${getLabel(value)}`}
        isSelected={value !== null}
        onPress={sheet.open}
      />
      <OptionSheet
        title={title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        value={value}
        onSelect={onSelect}
      />
    </>
  );
}

interface ExpenseFiltersProps {
  view: GroupView;
  filter: ExpenseFilter;
  onChange: (filter: ExpenseFilter) => void;
}

export function ExpenseFilters({ view, filter, onChange }: ExpenseFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const monthKeys = useMemo(() => listMonthKeys(view.expenses), [view.expenses]);

  return (
    <Row wraps>
      <FilterChip
        icon={UserRound}
        title={t('groupDetail.filters.person')}
        values={view.people.map(({ id }) => id)}
        value={filter.personId}
        getLabel={(personId) =>
          personId ? getPersonLabel(view, personId) : t('groupDetail.filters.everyone')
        }
        renderLeading={(personId) =>
          personId && <PersonAvatar person={view.peopleById.get(personId)} size={32} />
        }
        onSelect={(personId) => onChange({ ...filter, personId })}
      />
      <FilterChip
        icon={Calendar}
        title={t('groupDetail.filters.month')}
        values={monthKeys}
        value={filter.monthKey}
        getLabel={(monthKey) =>
          monthKey ? formatMonth(monthKey) : t('groupDetail.filters.allMonths')
        }
        onSelect={(monthKey) => onChange({ ...filter, monthKey })}
      />
    </Row>
  );
}
