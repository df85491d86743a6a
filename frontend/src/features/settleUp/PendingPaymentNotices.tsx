import { useNavigation } from '@react-navigation/native';
import { getPaymentTransfer } from '@tallygrove/core/repayment/transfers';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPersonName } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { Notice } from '../../ui/Notice';

interface PendingPaymentNoticesProps {
  view: GroupView;
  /** Limits the notices to this recipient. */
  toPersonId?: string;
}

/** One strip for each of the user's pending online payments. A tap resumes its checkout. */
export function PendingPaymentNotices({ view, toPersonId }: PendingPaymentNoticesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();

  return view.expenses
    .filter(
      ({ paymentStatus, createdBy }) => paymentStatus === 'pending' && createdBy === view.me.id,
    )
    .filter((payment) => !toPersonId || getPaymentTransfer(payment).toPersonId === toPersonId)
    .map((payment) => (
      <Notice
        key={payment.id}
        tone="warning"
        icon={CreditCard}
        message={t('settleUp.resumePayment', {
          amount: formatMoney(payment.amountMinor, payment.currency),
          name: getPersonName(view, getPaymentTransfer(payment).toPersonId),
        })}
        onPress={() => navigation.navigate('Checkout', { expenseId: payment.id })}
      />
    ));
}
