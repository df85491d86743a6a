import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPersonLabel } from '../../components/personNames';
import type { GroupView } from '../../store/appStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { EqualSplitRow } from './EqualSplitRow';
import { PersonAmountsContext } from './PersonAmountText';
import type { EntryFormState } from './useEntryForm';

/** A longer list starts collapsed, so that the form opens quickly and its end stays in reach. */
const MAX_EXPANDED_ROW_COUNT = 15;
const COLLAPSED_ROW_COUNT = 8;
const MIN_TOGGLE_ALL_ROW_COUNT = 5;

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
  const includesEveryone = amountsMinor.size === people.length;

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
      {people.length >= MIN_TOGGLE_ALL_ROW_COUNT && (
        <Row wraps justify="space-between">
          <AppText aria-live="polite" variant="chip" color="secondaryText">
            {t('expenseForm.split.includedCount', {
              included: amountsMinor.size,
              total: people.length,
            })}
          </AppText>
          <Chip
            label={t(
              includesEveryone ? 'expenseForm.split.selectNone' : 'expenseForm.split.selectAll',
            )}
            onPress={() =>
              updateDraft({ includedIds: includesEveryone ? [] : [...context.personIds] })
            }
          />
        </Row>
      )}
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
