import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import { getToday } from '@tallygrove/core/dates/calendarDate';
import { buildTransferContent } from '@tallygrove/core/expenses/expenseContent';
import { PAYMENT_METHODS, type PaymentMethod } from '@tallygrove/core/expenses/expenseEnums';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { KNOWN_CURRENCIES } from '@tallygrove/core/money/currencies';
import type { TransferParties } from '@tallygrove/core/repayment/repaymentTypes';
import {
  getCurrencyTransfers,
  getPaymentTransfer,
  hasSameParties,
} from '@tallygrove/core/repayment/transfers';
import { formatAmountInput, parseAmountInput } from '../../i18n/amountInput';
import type { SignedInParams } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { getRepaymentPlans } from '../../store/selectors';

export interface PaymentFormValues {
  /** A person id is empty until that person is chosen. */
  parties: TransferParties;
  amountText: string;
  currency: string;
  date: string;
  paymentMethod: PaymentMethod;
  notes: string;
  /** Has no field. It carries an imported payment's description through an edit. */
  description: string;
}

/** Returns the amount of the plan's transfer between the parties, if it has one. */
export function findPlannedMinor(
  view: GroupView,
  currency: string,
  parties: TransferParties,
): number | undefined {
  const transfers = getCurrencyTransfers(getRepaymentPlans(view.expenses), currency);
  return transfers.find((transfer) => hasSameParties(transfer, parties))?.amountMinor;
}

/** Prefills a new payment from the plan. Invalid parameters, which a URL can carry, are ignored. */
export function buildNewPaymentValues(
  view: GroupView,
  params: SignedInParams['PaymentForm'],
): PaymentFormValues {
  const memberIds = view.people.filter(isActivePerson).map(({ id }) => id);
  const fromPersonId = memberIds.find((id) => id === params.fromPersonId) ?? view.me.id;
  const otherIds = memberIds.filter((id) => id !== fromPersonId);
  const toPersonId = otherIds.find((id) => id === params.toPersonId || otherIds.length === 1) ?? '';
  const currency =
    params.currency && KNOWN_CURRENCIES.has(params.currency)
      ? params.currency
      : view.group.defaultCurrency;
  const parties = { fromPersonId, toPersonId };
  const plannedMinor = findPlannedMinor(view, currency, parties);
  return {
    parties,
    currency,
    amountText: plannedMinor ? formatAmountInput(plannedMinor, currency) : '',
    date: getToday(),
    paymentMethod: PAYMENT_METHODS.find((method) => method === params.paymentMethod) ?? 'cash',
    notes: '',
    description: '',
  };
}

export function toPaymentFormValues(content: ExpenseContent): PaymentFormValues {
  const { amountMinor, ...parties } = getPaymentTransfer(content);
  const { currency, date, notes, description } = content;
  return {
    parties,
    currency,
    amountText: formatAmountInput(amountMinor, currency),
    date,
    paymentMethod: content.paymentMethod ?? 'cash',
    notes,
    description,
  };
}

export function hasValidParties({ fromPersonId, toPersonId }: TransferParties): boolean {
  return fromPersonId !== '' && toPersonId !== '' && fromPersonId !== toPersonId;
}

/** Returns undefined while the amount or the parties are invalid. */
export function toPaymentContent({
  parties,
  amountText,
  notes,
  ...values
}: PaymentFormValues): ExpenseContent | undefined {
  const amount = parseAmountInput(amountText, values.currency);
  if (!amount.ok || amount.amountMinor <= 0 || !hasValidParties(parties)) return undefined;
  return buildTransferContent({
    ...values,
    ...parties,
    kind: 'payment',
    amountMinor: amount.amountMinor,
    notes: notes.trim(),
  });
}
