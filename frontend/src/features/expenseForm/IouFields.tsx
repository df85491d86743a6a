import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listPersonOptions } from '../../components/listPersonOptions';
import { getPersonLabel, getPersonName } from '../../components/personNames';
import { Column } from '../../ui/layout';
import { OptionSheet } from '../../ui/OptionSheet';
import { Segments } from '../../ui/Segments';
import { SelectField } from '../../ui/SelectField';
import { useSheetState } from '../../ui/useSheetState';
import type { EntryFormState } from './useEntryForm';

interface IouFieldsProps {
  entry: EntryFormState;
  onChooseTarget: () => void;
}

/** Hidden when the counterpart is the only other member. Without any, it offers another target. */
function CounterpartField({ entry, onChooseTarget }: IouFieldsProps): ReactNode {
  const { form, people, target, updateDraft } = entry;
  const { iouDirection, iouSubjectId, iouCounterpartId } = entry.draft;
  const { t } = useTranslation();
  const sheet = useSheetState();
  const candidates = people.filter(({ id }) => id !== iouSubjectId);
  const name = target && iouCounterpartId && getPersonLabel(target.view, iouCounterpartId);
  if (name && candidates.length === 1) return null;

  const label = t(`expenseForm.iou.counterpartLabels.${iouDirection}`);
  return (
    <>
      <SelectField
        label={label}
        valueText={name ?? t('expenseForm.iou.choosePerson')}
        error={
          !name && form.formState.isSubmitted ? t('expenseForm.iou.personRequired') : undefined
        }
        onPress={candidates.length > 0 ? sheet.open : onChooseTarget}
      />
      {target && (
        <OptionSheet
          title={label}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          options={listPersonOptions(target.view, candidates)}
          value={iouCounterpartId}
          onSelect={(personId) => updateDraft({ iouCounterpartId: personId })}
        />
      )}
    </>
  );
}

/** The direction of an IOU and the person on its other side. */
export function IouFields({ entry, onChooseTarget }: IouFieldsProps): ReactNode {
  const { iouDirection, iouSubjectId } = entry.draft;
  const { t } = useTranslation();
  const view = entry.target?.view;
  const name =
    view && iouSubjectId && iouSubjectId !== view.me.id ? getPersonName(view, iouSubjectId) : null;
  return (
    <Column gap="md">
      <Segments
        label={t('expenseForm.iou.direction')}
        options={[
          {
            value: 'lent',
            label: name ? t('expenseForm.iou.personLent', { name }) : t('expenseForm.iou.youLent'),
          },
          {
            value: 'borrowed',
            label: name
              ? t('expenseForm.iou.personBorrowed', { name })
              : t('expenseForm.iou.youBorrowed'),
          },
        ]}
        value={iouDirection}
        onChange={(direction) => entry.updateDraft({ iouDirection: direction })}
      />
      <CounterpartField entry={entry} onChooseTarget={onChooseTarget} />
    </Column>
  );
}
