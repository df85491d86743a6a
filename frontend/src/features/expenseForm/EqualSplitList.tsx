import type { Person } from '@tallygrove/core/api/groupSchemas';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonLabel } from '../../components/personNames';
import type { GroupView } from '../../store/appStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Row } from '../../ui/layout';
import { PersonAmountsContext, PersonAmountText } from './PersonAmountText';
import type { EntryFormState } from './useEntryForm';

/** A longer list starts collapsed, so that the form opens quickly and its end stays in reach. */
const MAX_EXPANDED_ROW_COUNT = 15;
const COLLAPSED_ROW_COUNT = 8;
const MIN_TOGGLE_ALL_ROW_COUNT = 5;

interface EqualSplitRowProps {
  person: Person;
  name: string;
  isIncluded: boolean;
  onToggle: (personId: string) => void;
}

const EqualSplitRow = memo(function EqualSplitRow({
  person,
  name,
  isIncluded,
  onToggle,
}: EqualSplitRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      role="checkbox"
      title={name}
      subtitle={isActivePerson(person) ? undefined : t('expenseForm.removedPerson.label')}
      leading={<PersonAvatar person={person} size={32} />}
      trailing={isIncluded && <PersonAmountText personId={person.id} variant="rowTitle" />}
      isSelected={isIncluded}
      onPress={() => onToggle(person.id)}
    />
  );
});

export function EqualSplitList({
  entry,
  view,
}: {
  entry: EntryFormState;
  view: GroupView;
}): ReactNode {
  const { people, draft, context, updateDraft } = entry;
  const { amountsMinor } = entry.evaluation.split;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && people.length > MAX_EXPANDED_ROW_COUNT;
  const includedCount = amountsMinor.size;
  const includesEveryone = includedCount === people.length;

  const togglePerson = useCallback(
    (personId: string) =>
      updateDraft(({ includedIds }) => ({
        includedIds: includedIds.includes(personId)
          ? includedIds.filter((id) => id !== personId)
          : [...includedIds, personId].sort(),
      })),
    [updateDraft],
  );

  return (
    <PersonAmountsContext value={{ amountsMinor, currency: draft.currency }}>
      <Row justify="space-between">
        <AppText aria-live="polite" variant="caption" color="secondaryText">
          {includedCount === 0
            ? t('expenseForm.split.nobodyHint')
            : t('expenseForm.split.equalHint', { count: includedCount })}
        </AppText>
        {people.length >= MIN_TOGGLE_ALL_ROW_COUNT && (
          <Chip
            label={t(
              includesEveryone ? 'expenseForm.split.selectNone' : 'expenseForm.split.selectAll',
            )}
            onPress={() =>
              updateDraft({ includedIds: includesEveryone ? [] : [...context.personIds] })
            }
          />
        )}
      </Row>
      {(isCollapsed ? people.slice(0, COLLAPSED_ROW_COUNT) : people).map((person) => (
        <EqualSplitRow
          key={person.id}
          person={person}
          name={getPersonLabel(view, person.id)}
          isIncluded={amountsMinor.has(person.id)}
          onToggle={togglePerson}
        />
      ))}
      {isCollapsed && (
        <Button
          variant="bordered"
          label={t('expenseForm.split.showAll', { total: people.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </PersonAmountsContext>
  );
}
