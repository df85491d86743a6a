import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTile } from '../../components/CategoryTile';
import { getExpenseTitle } from '../../components/expenseText';
import { getGroupTitle } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import { useSession } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { restoreExpense } from '../expenseDetail/expenseCommands';
import { DeletedItemHeader } from './DeletedItemHeader';
import type { DeletedItem } from './listDeletedItems';
import { RestoreButton } from './RestoreButton';

export function DeletedExpenseCard({ view, expense, deletedAt }: Required<DeletedItem>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { formatMoney } = useFormatters();
  const title = getExpenseTitle(view, expense);

  return (
    <Card gap="md">
      <DeletedItemHeader
        leading={<CategoryTile categoryId={expense.categoryId} kind={expense.kind} size={48} />}
        title={title}
        subtitle={`${formatMoney(expense.amountMinor, expense.currency)} · ${getGroupTitle(view)}`}
        deletedAt={deletedAt}
      />
      <Row wraps>
        <RestoreButton title={title} onRestore={() => restoreExpense(session, expense.id)} />
        <Button
          grows
          variant="bordered"
          label={t('deletedItems.details')}
          accessibilityLabel={t('deletedItems.detailsOfItem', { title })}
          onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
        />
      </Row>
    </Card>
  );
}
