import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../session/SessionContext';
import { useAppState, useGroup } from '../../store/hooks';
import { PaymentForm } from './PaymentForm';
import { findPaymentTarget, type PaymentTarget } from './paymentTarget';

export function PaymentFormScreen({
  route: { params },
  navigation,
}: ScreenProps<'PaymentForm'>): ReactNode {
  const { t } = useTranslation();
  const view = useGroup(params.groupId);
  const queueEntries = useAppState(({ queue }) => queue.entries);
  const [newPaymentId] = useState(useServices().generateId);
  // Resolved once, so that a change that syncs in later neither resets nor closes the form.
  const [target, setTarget] = useState<PaymentTarget>();
  if (!target && view && !view.group.deletedAt) {
    const foundTarget = findPaymentTarget(view, queueEntries, params, newPaymentId);
    if (foundTarget) setTarget(foundTarget);
  }

  const isEdit = Boolean(params.expenseId ?? params.queueEntryId);
  useLayoutEffect(() => {
    if (isEdit) navigation.setOptions({ title: t('payments.editTitle') });
  }, [isEdit, navigation, t]);

  if (!view || !target) return <UnavailableScreen />;
  return <PaymentForm view={view} target={target} navigation={navigation} />;
}
