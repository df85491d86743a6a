import { type Recurrence, RECURRENCES } from '@tallygrove/core/expenses/expenseEnums';
import { LIMITS } from '@tallygrove/core/limits';
import type { SchedulePreview } from '@tallygrove/core/recurrence/previewSchedule';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateChip } from '../../components/DateChip';
import { useFormatters } from '../../i18n/useFormatters';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { OptionSheet } from '../../ui/OptionSheet';
import { useSheetState } from '../../ui/useSheetState';
import { CategoryChip } from './CategoryChip';
import type { EntryFormState } from './useEntryForm';

function RecurrenceChip({
  value,
  onChange,
}: {
  value: Recurrence;
  onChange: (recurrence: Recurrence) => void;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const label = t('expenseForm.repeat.label');
  const name = t(`shared.recurrences.${value}`);
  return (
    <>
      <Chip
        icon={Repeat}
        label={value === 'none' ? label : name}
        accessibilityLabel={`${label}: ${name}`}
        isSelected={value !== 'none'}
        onPress={sheet.open}
      />
      <OptionSheet
        title={label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={RECURRENCES.map((recurrence) => ({
          value: recurrence,
          label: t(`shared.recurrences.${recurrence}`),
        }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

function ScheduleNotice({ pastCopyCount, nextDueDate }: SchedulePreview): ReactNode {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(nextDueDate);
  if (pastCopyCount === 0)
    return <Notice icon={Repeat} message={t('expenseForm.repeat.next', { date })} />;
  return (
    <Notice
      tone="warning"
      icon={Repeat}
      message={t('expenseForm.repeat.pastCopies', { count: pastCopyCount, date })}
    />
  );
}

/** The category, date and recurrence. */
export function DetailChips({ entry }: { entry: EntryFormState }): ReactNode {
  const { draft, schedule, updateDraft } = entry;
  return (
    <Column gap="sm">
      <Row wraps style={{ rowGap: 0, columnGap: 6 }}>
        {entry.kind === 'expense' && (
          <CategoryChip
            value={entry.categoryId}
            onChange={(categoryId) => updateDraft({ categoryId })}
          />
        )}
        {!entry.source.editedSeries && (
          <DateChip value={draft.date} onChange={(date) => updateDraft({ date })} />
        )}
        <RecurrenceChip
          value={draft.recurrence}
          onChange={(recurrence) => updateDraft({ recurrence })}
        />
      </Row>
      {schedule && schedule.pastCopyCount <= LIMITS.recurringPastCopyCount && (
        <ScheduleNotice {...schedule} />
      )}
    </Column>
  );
}
