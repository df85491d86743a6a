import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncNotice } from '../../components/SyncNotice';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupExpense } from '../../store/selectors';
import { Notice } from '../../ui/Notice';

export function ExpenseNotices({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { deletedAt, paymentStatus } = expense;

  return (
    <>
      {view.syncStates.get(expense.id) === 'conflict' ? (
        <Notice
          tone="negative"
          icon={CircleAlert}
          message={t('expenseDetail.conflict')}
          onPress={() => navigation.navigate('UnsentChanges')}
        />
      ) : (
        <SyncNotice />
      )}
      {deletedAt && (
        <Notice
          tone="warning"
          icon={Trash}
          message={t('expenseDetail.deletion.notice', { date: formatDateTime(deletedAt) })}
        />
      )}
      {(paymentStatus === 'pending' || paymentStatus === 'failed') && (
        <Notice message={t(`expenseDetail.payment.${paymentStatus}`)} />
      )}
    </>
  );
}
