import { formatPersonValues } from '@tallygrove/core/expenses/draft/personValues';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmountInput } from '../../i18n/amountInput';
import { ReceiptField } from '../receipts/ReceiptField';
import type { EntryFormState } from './useEntryForm';

interface EntryReceiptFieldProps {
  entry: EntryFormState;
  onChangeUploading: (isUploading: boolean) => void;
}

/** Binds ReceiptField to the draft. An IOU only hides it, so that switching kinds cancels no upload. */
export function EntryReceiptField({ entry, onChangeUploading }: EntryReceiptFieldProps): ReactNode {
  const { draft, context, evaluation, people, updateDraft } = entry;

  return (
    <View style={{ display: entry.kind === 'iou' ? 'none' : 'flex' }}>
      <ReceiptField
        value={{ receiptUrl: draft.receiptUrl, items: draft.items }}
        onChange={updateDraft}
        currency={draft.currency}
        amountMinor={evaluation.amountMinor}
        people={people}
        onChangeTotal={(totalMinor) =>
          updateDraft(({ currency }) => ({ amountText: formatAmountInput(totalMinor, currency) }))
        }
        onApplyExactSplit={(shares) =>
          updateDraft(({ currency, splitTexts }) => {
            const exact = formatPersonValues(shares, {
              mode: 'exact',
              currency,
              locale: context.locale,
            });
            return { splitMode: 'exact', splitTexts: { ...splitTexts, exact } };
          })
        }
        onChangeUploading={onChangeUploading}
      />
    </View>
  );
}
