import type { Money } from '@tallygrove/core/balances/calculateBalances';
import { getToday } from '@tallygrove/core/dates/calendarDate';
import type { PaymentMethod } from '@tallygrove/core/expenses/expenseEnums';
import {
  buildFriendSettlement,
  type GroupPayment,
} from '@tallygrove/core/friends/buildFriendSettlement';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type AsyncAction, useAsyncAction } from '../../components/useAsyncAction';
import {
  formatAmountInput,
  parseAmountInput,
  validatePositiveAmount,
} from '../../i18n/amountInput';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { playSuccessHaptic } from '../../platform/haptics';
import { useServices, useSession } from '../../session/SessionContext';
import { showToast } from '../../ui/toast';
import type { PaymentFormValues } from '../payments/paymentFormValues';
import { usePaymentMethod } from '../payments/usePaymentMethod';
import { useStartCheckout } from '../payments/useStartCheckout';
import type { FriendView } from './useFriend';

interface SettlementValues extends Pick<PaymentFormValues, 'date' | 'paymentMethod' | 'notes'> {
  /** Null until the user types, so that the amount follows the balance and its currency. */
  amountText: string | null;
}

interface SettlementForm {
  form: UseFormReturn<SettlementValues>;
  amountText: string;
  /** Undefined while `amountText` is invalid. */
  amountMinor: number | undefined;
  /** Returns the error for a value of the `amountText` field. */
  validateAmount: (text: string | null) => string | undefined;
  method: PaymentMethod;
  methods: PaymentMethod[];
  /** Empty while the amount is invalid. */
  payments: GroupPayment[];
  submit: AsyncAction<[]>;
}

/** `balance` is the net balance to settle. It is positive when the friend owes the user. */
export function useSettlementForm(
  friend: FriendView,
  balance: Money,
  navigation: ScreenProps<'FriendSettleUp'>['navigation'],
): SettlementForm {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { engine } = useSession();
  const { generateId } = useServices();
  const startCheckout = useStartCheckout();
  const form = useForm<SettlementValues>({
    defaultValues: { amountText: null, date: getToday(), paymentMethod: 'cash', notes: '' },
  });
  const { isDirty, isSubmitSuccessful } = form.formState;
  const { allowRemoval } = useDiscardGuard(isDirty);
  const values = form.watch();
  const { currency } = balance;
  const fullMinor = Math.abs(balance.amountMinor);
  const fullAmountText = formatAmountInput(fullMinor, currency);
  const amountText = values.amountText ?? fullAmountText;
  const openLines = friend.lines.filter((line) =>
    line.balances.some((other) => other.currency === currency),
  );
  // A checkout belongs to one payment, and so to one group.
  const { method, methods } = usePaymentMethod(
    values.paymentMethod,
    balance.amountMinor < 0 && openLines.length === 1,
  );

  // An amount typed for one currency's balance must not apply to another's.
  const { resetField } = form;
  useEffect(() => resetField('amountText'), [resetField, currency]);

  function validateAmount(typedText: string | null): string | undefined {
    if (fullMinor === 0) return undefined;
    const text = typedText ?? fullAmountText;
    const amount = parseAmountInput(text, currency);
    if (amount.ok && amount.amountMinor > fullMinor)
      return t('friends.settlement.tooMuch', { amount: formatMoney(fullMinor, currency) });
    return validatePositiveAmount(text, currency);
  }

  const parsedAmount = parseAmountInput(amountText, currency);
  const amountMinor =
    parsedAmount.ok && !validateAmount(amountText) ? parsedAmount.amountMinor : undefined;

  function buildPayments(): GroupPayment[] {
    const options = {
      currency,
      date: values.date,
      paymentMethod: method,
      notes: values.notes.trim(),
    };
    if (fullMinor === 0)
      return buildFriendSettlement(friend, { ...options, paymentMethod: 'other' });
    if (amountMinor === undefined) return [];
    return buildFriendSettlement(friend, { ...options, amountMinor });
  }

  const payments = buildPayments();
  const submitForm = form.handleSubmit(async () => {
    const [firstPayment] = payments;
    if (!firstPayment) throw new Error('a validated settlement must have at least one payment');
    if (method === 'online') {
      const expenseId = await startCheckout(firstPayment.groupId, firstPayment.content);
      allowRemoval();
      navigation.replace('Checkout', { expenseId });
      return;
    }
    await engine.enqueueMutation({
      type: 'createSettlement',
      payments: payments.map((payment) => ({ ...payment, id: generateId() })),
    });
    playSuccessHaptic();
    showToast(t('payments.recorded'));
    allowRemoval();
    navigation.goBack();
  });
  // The button stays tappable during the closing transition.
  const submit = useAsyncAction(async () => {
    if (!isSubmitSuccessful) await submitForm();
  }, 'inline');

  return { form, amountText, amountMinor, validateAmount, method, methods, payments, submit };
}
