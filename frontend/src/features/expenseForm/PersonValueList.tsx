import type { TextByPersonId, TypedSplitMode } from '@tallygrove/core/expenses/draft/draftTypes';
import type { Allocation } from '@tallygrove/core/expenses/draft/evaluateDraft';
import type { ValueErrorCode } from '@tallygrove/core/expenses/draft/personValues';
import { hasOperator } from '@tallygrove/core/money/amountOperators';
import { getCurrencySymbol } from '@tallygrove/core/money/currencies';
import { createRef, type ReactNode, useMemo } from 'react';
import type { TextInput } from 'react-native';
import { getPersonLabel } from '../../components/personNames';
import { formatAmountInput, getAmountErrorMessage } from '../../i18n/amountInput';
import { i18n } from '../../i18n/i18n';
import type { GroupView } from '../../store/appStore';
import { RowGroup } from '../../ui/RowGroup';
import { PersonAmountsContext } from './PersonAmountText';
import { PersonValueRow } from './PersonValueRow';
import type { EntryFormState } from './useEntryForm';

const WEIGHT_UNITS = { percent: '%', shares: '×' };
const MIN_CHARACTER_COUNTS = { exact: 6, percent: 4, shares: 4 };

interface PersonValueListProps {
  entry: EntryFormState;
  view: GroupView;
  mode: TypedSplitMode;
  fieldLabel: string;
  texts: TextByPersonId;
  allocation: Allocation;
  /** Must have a stable identity, or every row renders on each keystroke. */
  onChangeText: (personId: string, text: string) => void;
}

function getValueErrorMessage(
  errorCode: ValueErrorCode,
  mode: TypedSplitMode,
  currency: string,
): string {
  if (errorCode === 'negative') return i18n.t('expenseForm.valueErrors.negative');
  if (errorCode === 'too_large') return i18n.t('expenseForm.valueErrors.tooLarge');
  if (errorCode === 'too_many_decimals' && mode !== 'exact')
    return i18n.t('expenseForm.valueErrors.tooManyDecimals');
  return getAmountErrorMessage(errorCode, currency);
}

/** One number field for each person, with their resulting amount. */
export function PersonValueList({
  entry,
  view,
  mode,
  fieldLabel,
  texts,
  allocation,
  onChangeText,
}: PersonValueListProps): ReactNode {
  const { currency } = entry.draft;
  const placeholder = mode === 'exact' ? formatAmountInput(0, currency) : '0';
  const unit = mode === 'exact' ? getCurrencySymbol(currency) : WEIGHT_UNITS[mode];
  const rows = useMemo(
    () => entry.people.map((person) => ({ person, inputRef: createRef<TextInput>() })),
    [entry.people],
  );
  return (
    <PersonAmountsContext value={{ amountsMinor: allocation.amountsMinor, currency }}>
      <RowGroup>
        {rows.map(({ person, inputRef }, index) => {
          const text = texts[person.id] ?? '';
          const errorCode = allocation.errorCodes.get(person.id);
          return (
            <PersonValueRow
              key={person.id}
              person={person}
              name={getPersonLabel(view, person.id)}
              fieldLabel={fieldLabel}
              text={text}
              placeholder={placeholder}
              minCharacterCount={MIN_CHARACTER_COUNTS[mode]}
              unit={unit}
              error={errorCode && getValueErrorMessage(errorCode, mode, currency)}
              showsAmount={mode !== 'exact' || hasOperator(text)}
              inputRef={inputRef}
              nextInputRef={rows[index + 1]?.inputRef}
              onChangeText={onChangeText}
            />
          );
        })}
      </RowGroup>
    </PersonAmountsContext>
  );
}
