import { useNavigation } from '@react-navigation/native';
import { isDeletable, isEditable } from '@tallygrove/core/expenses/expenseStatus';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FORM_SCREEN_NAMES } from '../../components/formScreenNames';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import type { GroupExpense } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { restoreExpense } from './expenseCommands';
import { useExpenseDeletion } from './useExpenseDeletion';

const styles = StyleSheet.create({
  secondaryActions: { flexGrow: 1, maxWidth: '100%' },
  duplicate: { flexShrink: 1 },
});

export function ExpenseActions({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { id: expenseId, groupId, kind } = expense;
  const restoration = useAsyncAction(() => restoreExpense(session, expenseId));
  const { requestDeletion, scopeSheet } = useExpenseDeletion({ view, expense }, navigation.goBack);

  if (expense.deletedAt) {
    return (
      <Button
        icon={RotateCcw}
        label={t('expenseDetail.deletion.restore')}
        isBusy={restoration.isRunning}
        onPress={restoration.run}
      />
    );
  }
  if (expense.paymentStatus === 'pending' && expense.createdBy === view.me.id) {
    return (
      <Button
        icon={CreditCard}
        label={t('expenseDetail.payment.continue')}
        onPress={() => navigation.navigate('Checkout', { expenseId })}
      />
    );
  }
  if (!isEditable(expense)) {
    return (
      isDeletable(expense) && (
        <Button
          variant="bordered"
          icon={Trash}
          label={t('shared.delete')}
          onPress={requestDeletion}
        />
      )
    );
  }
  const deleteButton = (
    <IconButton
      isFilled
      icon={Trash}
      color="negative"
      label={t('shared.delete')}
      onPress={requestDeletion}
    />
  );

  return (
    <Row wraps>
      <Button
        grows
        icon={Pencil}
        label={t('shared.edit')}
        onPress={() => navigation.navigate(FORM_SCREEN_NAMES[kind], { groupId, expenseId })}
      />
      {kind === 'payment' ? (
        deleteButton
      ) : (
        // These two wrap together, so that Delete is never alone on a line.
        <Row style={styles.secondaryActions}>
          <Button
            grows
            variant="bordered"
            icon={Copy}
            label={t('expenseDetail.duplicate')}
            onPress={() =>
              navigation.navigate(FORM_SCREEN_NAMES[kind], { groupId, duplicateOfId: expenseId })
            }
            style={styles.duplicate}
          />
          {deleteButton}
        </Row>
      )}
      {scopeSheet}
    </Row>
  );
}
