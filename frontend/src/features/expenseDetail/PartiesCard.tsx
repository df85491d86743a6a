import { getPaymentTransfer } from '@tallygrove/core/repayment/transfers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LabelledPerson } from '../../components/LabelledPerson';
import type { GroupExpense } from '../../store/selectors';
import { Column } from '../../ui/layout';
import { RowGroup } from '../../ui/RowGroup';

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });

/** The two people of an IOU or a payment. */
export function PartiesCard({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const { fromPersonId, toPersonId } = getPaymentTransfer(expense);
  const kind = expense.kind === 'iou' ? 'iou' : 'payment';
  const parties = [
    { personId: fromPersonId, label: t(`expenseDetail.payers.${kind}`) },
    { personId: toPersonId, label: t(`expenseDetail.shares.${kind}`) },
  ];

  return (
    <RowGroup>
      {parties.map((party) => (
        <Column key={party.personId} accessible role="group" style={styles.row}>
          <LabelledPerson view={view} {...party} />
        </Column>
      ))}
    </RowGroup>
  );
}
