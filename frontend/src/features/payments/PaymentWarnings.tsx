import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import { findDuplicatePayment } from '@tallygrove/core/repayment/findDuplicatePayment';
import { getOverpaymentMinor } from '@tallygrove/core/repayment/getOverpaymentMinor';
import { getPaymentTransfer } from '@tallygrove/core/repayment/transfers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getPersonName } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { getRepaymentPlans } from '../../store/selectors';
import { Notice } from '../../ui/Notice';

interface WarningProps {
  view: GroupView;
  content: ExpenseContent;
  /** The payment being edited, which must not be compared with itself. */
  editedPaymentId?: string;
}

export function DuplicateWarning({ view, content, editedPaymentId }: WarningProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const duplicate = findDuplicatePayment(view.expenses, content.currency, {
    ...getPaymentTransfer(content),
    date: content.date,
    id: editedPaymentId,
  });
  if (!duplicate) return null;

  const author = duplicate.createdBy === view.me.id ? 'ByYou' : 'ByPerson';
  const variant = duplicate.paymentStatus === 'pending' ? 'Pending' : author;
  const message = t(`payments.duplicate${variant}`, {
    name: getPersonName(view, duplicate.createdBy),
    date: formatDayAndMonth(duplicate.date),
  });
  return <Notice tone="warning" icon={TriangleAlert} message={message} />;
}

export function OverpaymentWarning({
  view: { expenses },
  content,
  editedPaymentId,
}: WarningProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const otherEntries = useMemo(
    () => (editedPaymentId ? expenses.filter(({ id }) => id !== editedPaymentId) : expenses),
    [expenses, editedPaymentId],
  );
  const plans = getRepaymentPlans(otherEntries);
  const excessMinor = getOverpaymentMinor(plans, content.currency, getPaymentTransfer(content));
  if (excessMinor === 0) return null;

  const amount = formatMoney(excessMinor, content.currency);
  return (
    <Notice tone="warning" icon={TriangleAlert} message={t('payments.overpayment', { amount })} />
  );
}
