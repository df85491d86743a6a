import {
  spreadPayerRemainder,
  spreadSplitRemainder,
} from '@tallygrove/core/expenses/draft/spreadRemainder';
import { TOTAL_PERCENT_HUNDREDTHS } from '@tallygrove/core/expenses/splitAmount';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Column, SplitRow } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import type { EntryFormState } from './useEntryForm';

/** What is left or over among the payers or in the split, with the action that spreads it. */
export function RemainderBar({
  entry,
  side,
}: {
  entry: EntryFormState;
  side: 'payers' | 'split';
}): ReactNode {
  const { draft, context, evaluation, updateDraft } = entry;
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { remainder } = evaluation[side];
  const isPercent = side === 'split' && draft.splitMode === 'percent';
  const total = isPercent ? TOTAL_PERCENT_HUNDREDTHS : evaluation.amountMinor;
  const value = isPercent
    ? t('expenseForm.remainder.percent', { value: formatNumber(Math.abs(remainder) / 100) })
    : formatMoney(Math.abs(remainder), draft.currency);
  const color = remainder > 0 ? 'warning' : 'negative';
  const payersLabel = t(
    draft.isRefund ? 'expenseForm.payers.receivedBy' : 'expenseForm.payers.paidBy',
  );
  const label = side === 'payers' ? payersLabel : t('expenseForm.split.label');
  const spreadRemainder = side === 'payers' ? spreadPayerRemainder : spreadSplitRemainder;

  return (
    <Column gap="xs" style={{ paddingBottom: SPACING.xs }}>
      <SplitRow
        trailing={
          <Chip
            icon={Scale}
            label={t('expenseForm.remainder.spread')}
            onPress={() => updateDraft((current) => spreadRemainder(current, context))}
          />
        }
      >
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        <AppText aria-live="polite" variant="rowTitle" color={color}>
          {t(remainder > 0 ? 'expenseForm.remainder.left' : 'expenseForm.remainder.over', {
            value,
          })}
        </AppText>
      </SplitRow>
      <ProgressBar label={label} fraction={total ? 1 - remainder / total : 0} color={color} />
    </Column>
  );
}
