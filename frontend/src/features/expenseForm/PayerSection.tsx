import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { listPersonOptions } from '../../components/listPersonOptions';
import { PersonButton } from '../../components/PersonButton';
import type { GroupView } from '../../store/appStore';
import { IconCircle } from '../../ui/IconCircle';
import { Column } from '../../ui/layout';
import { OptionSheet } from '../../ui/OptionSheet';
import { RowGroup } from '../../ui/RowGroup';
import { useSheetState } from '../../ui/useSheetState';
import { PersonValueList } from './PersonValueList';
import type { EntryFormState } from './useEntryForm';

/** Who paid, or who received a refund. */
export function PayerSection({
  entry,
  view,
}: {
  entry: EntryFormState;
  view: GroupView;
}): ReactNode {
  const { draft, people, evaluation, updateDraft } = entry;
  const { t } = useTranslation();
  const sheet = useSheetState();
  const label = t(draft.isRefund ? 'expenseForm.payers.receivedBy' : 'expenseForm.payers.paidBy');
  const singlePayerId = draft.hasSeveralPayers ? null : draft.payerId;
  const severalOption = {
    value: null,
    label: t('expenseForm.payers.several'),
    leading: <IconCircle icon={UsersRound} size={32} />,
  };
  const changeText = useCallback(
    (personId: string, text: string) =>
      updateDraft(({ payerTexts }) => ({ payerTexts: { ...payerTexts, [personId]: text } })),
    [updateDraft],
  );

  return (
    <Column gap="sm">
      <RowGroup>
        <PersonButton
          view={view}
          personId={singlePayerId ?? ''}
          label={label}
          name={singlePayerId ? undefined : severalOption.label}
          leading={singlePayerId ? undefined : severalOption.leading}
          onPress={sheet.open}
        />
      </RowGroup>
      {draft.hasSeveralPayers && (
        <PersonValueList
          entry={entry}
          view={view}
          mode="exact"
          fieldLabel={label}
          texts={draft.payerTexts}
          allocation={evaluation.payers}
          onChangeText={changeText}
        />
      )}
      <OptionSheet
        title={label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={[severalOption, ...listPersonOptions(view, people)]}
        value={singlePayerId}
        onSelect={(payerId) => updateDraft({ payerId, hasSeveralPayers: payerId === null })}
      />
    </Column>
  );
}
