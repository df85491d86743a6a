import { type ReactNode, useState } from 'react';
import { Controller, FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '../../components/AmountCard';
import { useAsyncAction } from '../../components/useAsyncAction';
import { validatePositiveAmount } from '../../i18n/amountInput';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { DateAndNoteFields } from './DateAndNoteFields';
import { FullAmountHint } from './FullAmountHint';
import { PartiesField } from './PartiesField';
import { PaymentDetailsCard } from './PaymentDetailsCard';
import { PaymentFooter } from './PaymentFooter';
import { findPlannedMinor, hasValidParties, toPaymentContent } from './paymentFormValues';
import { PaymentMethodField } from './PaymentMethodField';
import type { PaymentTarget } from './paymentTarget';
import { DuplicateWarning, OverpaymentWarning } from './PaymentWarnings';
import { savePayment } from './savePayment';
import { usePaymentMethod } from './usePaymentMethod';
import { useStartCheckout } from './useStartCheckout';

interface PaymentFormProps extends Pick<ScreenProps<'PaymentForm'>, 'navigation'> {
  view: GroupView;
  target: PaymentTarget;
}

export function PaymentForm({ view, target, navigation }: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const startCheckout = useStartCheckout();
  const form = useForm({ defaultValues: target.initialValues });
  const { control, handleSubmit, watch, formState } = form;
  const { isDirty, isSubmitting } = formState;
  const [isSaved, setIsSaved] = useState(false);
  const { allowRemoval } = useDiscardGuard(isDirty);
  const { field: currencyField } = useController({
    control,
    name: 'currency',
    rules: { deps: 'amountText' },
  });

  const values = watch();
  const { parties, currency } = values;
  const editedPaymentId = target.openedPayment?.id;
  const isNew = !editedPaymentId && !target.queueEntryId;
  const { method, methods } = usePaymentMethod(
    values.paymentMethod,
    isNew && parties.fromPersonId === view.me.id,
  );
  const content = toPaymentContent({ ...values, paymentMethod: method });
  // The store has the saved payment before the screen closes, and the hints would refer to it.
  const showsHints = !isSubmitting && !isSaved;

  const submitForm = handleSubmit(async () => {
    if (!content) throw new Error('validated payment form values must have content');
    if (method === 'online') {
      const expenseId = await startCheckout(view.group.id, content);
      setIsSaved(true);
      allowRemoval();
      navigation.replace('Checkout', { expenseId });
      return;
    }
    if (editedPaymentId && !target.queueEntryId && !isDirty) {
      navigation.goBack();
      return;
    }
    if (!(await savePayment(session, view, target, content))) return;
    showToast(t(editedPaymentId ? 'payments.updated' : 'payments.recorded'));
    setIsSaved(true);
    allowRemoval();
    navigation.goBack();
  });
  // The button stays tappable during the closing transition.
  const submit = useAsyncAction(async () => {
    if (!isSaved) await submitForm();
  }, 'inline');

  return (
    <Screen gap="md" footer={<PaymentFooter method={method} submit={submit} />}>
      <Controller
        control={control}
        name="amountText"
        rules={{
          validate: (text, formValues) => validatePositiveAmount(text, formValues.currency),
        }}
        render={({ field, fieldState }) => (
          <AmountCard
            ref={field.ref}
            label={t('payments.amount')}
            value={field.value}
            onChangeText={field.onChange}
            currency={currency}
            onChangeCurrency={currencyField.onChange}
            error={fieldState.error?.message}
            autoFocus={target.initialValues.amountText === ''}
            returnKeyType="done"
          >
            {showsHints && !editedPaymentId && (
              <FullAmountHint
                fullMinor={findPlannedMinor(view, currency, parties)}
                amountText={field.value}
                currency={currency}
                onChangeText={field.onChange}
              />
            )}
          </AmountCard>
        )}
      />
      {showsHints && content && (
        <>
          <DuplicateWarning view={view} content={content} editedPaymentId={editedPaymentId} />
          <OverpaymentWarning view={view} content={content} editedPaymentId={editedPaymentId} />
        </>
      )}
      <Controller
        control={control}
        name="parties"
        rules={{
          validate: (value) => hasValidParties(value) || t('errors.transfer_parties_invalid'),
        }}
        render={({ field, fieldState }) => (
          <PartiesField
            view={view}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {parties.toPersonId !== view.me.id && (
        <PaymentDetailsCard recipient={view.peopleById.get(parties.toPersonId)} />
      )}
      <Controller
        control={control}
        name="paymentMethod"
        render={({ field }) => (
          <PaymentMethodField methods={methods} method={method} onChange={field.onChange} />
        )}
      />
      <FormProvider {...form}>
        <DateAndNoteFields />
      </FormProvider>
    </Screen>
  );
}
