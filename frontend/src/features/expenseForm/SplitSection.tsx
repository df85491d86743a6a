import { isDefaultSplit, resolveDefaultSplit } from '@tallygrove/core/expenses/defaultSplit';
import { changeSplitMode } from '@tallygrove/core/expenses/draft/draftChanges';
import type { TypedSplitMode } from '@tallygrove/core/expenses/draft/draftTypes';
import type { SplitMode } from '@tallygrove/core/expenses/expenseEnums';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupView } from '../../store/appStore';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { EqualSplitList } from './EqualSplitList';
import { PersonValueList } from './PersonValueList';
import { SplitModeControl } from './SplitModeControl';
import type { EntryFormState } from './useEntryForm';

interface SplitSectionProps {
  entry: EntryFormState;
  view: GroupView;
}

function TypedSplitList({
  entry,
  view,
  mode,
}: SplitSectionProps & { mode: TypedSplitMode }): ReactNode {
  const { draft, evaluation, updateDraft } = entry;
  const { t } = useTranslation();
  const changeText = useCallback(
    (personId: string, text: string) =>
      updateDraft(({ splitTexts }) => ({
        splitTexts: { ...splitTexts, [mode]: { ...splitTexts[mode], [personId]: text } },
      })),
    [mode, updateDraft],
  );
  return (
    <>
      <AppText aria-live="polite" variant="caption" color="secondaryText">
        {t(`expenseForm.split.hints.${mode}`)}
      </AppText>
      <PersonValueList
        entry={entry}
        view={view}
        mode={mode}
        fieldLabel={t(`shared.splitModes.${mode}`)}
        texts={draft.splitTexts[mode]}
        allocation={evaluation.split}
        onChangeText={changeText}
      />
    </>
  );
}

export function SplitSection({ entry, view }: SplitSectionProps): ReactNode {
  const { source, evaluation, updateDraft } = entry;
  const { splitMode, setsDefaultSplit, isRefund } = entry.draft;
  const { t } = useTranslation();
  const defaultSplit = useMemo(
    () => resolveDefaultSplit(view.group.defaultSplit, view.people),
    [view.group.defaultSplit, view.people],
  );
  const differsFromDefault =
    defaultSplit.isOutdated || !isDefaultSplit(defaultSplit, splitMode, evaluation.split.shares);
  const selectMode = useCallback(
    (mode: SplitMode) => updateDraft((draft) => changeSplitMode(draft, mode)),
    [updateDraft],
  );

  return (
    <Section title={t('expenseForm.split.label')}>
      {defaultSplit.isOutdated && !source.content && (
        <Notice tone="warning" message={t('expenseForm.split.defaultOutdated')} />
      )}
      <SplitModeControl value={splitMode} onChange={selectMode} />
      {splitMode === 'equal' ? (
        <EqualSplitList entry={entry} view={view} />
      ) : (
        <TypedSplitList entry={entry} view={view} mode={splitMode} />
      )}
      <RowGroup>
        {splitMode !== 'exact' && (differsFromDefault || setsDefaultSplit) && (
          <SwitchRow
            label={t('expenseForm.split.setDefault')}
            subtitle={t('expenseForm.split.setDefaultHint')}
            value={setsDefaultSplit}
            onChange={(isOn) => updateDraft({ setsDefaultSplit: isOn })}
          />
        )}
        <SwitchRow
          label={t('expenseForm.refund')}
          subtitle={t('expenseForm.refundHint')}
          value={isRefund}
          onChange={(isOn) => updateDraft({ isRefund: isOn })}
        />
      </RowGroup>
    </Section>
  );
}
