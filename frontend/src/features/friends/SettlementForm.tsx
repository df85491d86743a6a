import type { Money } from '@tallygrove/core/balances/calculateBalances';
import { orientParties } from '@tallygrove/core/repayment/transfers';
import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '../../components/AmountCard';
import { CurrencySegments } from '../../components/CurrencySegments';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { DateAndNoteFields } from '../payments/DateAndNoteFields';
import { FullAmountHint } from '../payments/FullAmountHint';
import { PaymentDetailsCard } from '../payments/PaymentDetailsCard';
import { PaymentFooter } from '../payments/PaymentFooter';
import { PaymentMethodField } from '../payments/PaymentMethodField';
import { TransferSummary } from '../settleUp/TransferSummary';
import { SettlementPreview } from './SettlementPreview';
import type { FriendView } from './useFriend';
import { useSettlementForm } from './useSettlementForm';

interface SettlementFormProps extends Pick<ScreenProps<'FriendSettleUp'>, 'navigation'> {
  friend: FriendView;
  balance: Money;
  currencies: string[];
  onChangeCurrency: (currency: string) => void;
}

export function SettlementForm({
  friend,
  balance,
  currencies,
  onChangeCurrency,
  navigation,
}: SettlementFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, amountText, amountMinor, validateAmount, method, methods, payments, submit } =
    useSettlementForm(friend, balance, navigation);
  const { control } = form;
  const { isSubmitSuccessful } = form.formState;
  const { currency } = balance;
  const fullMinor = Math.abs(balance.amountMinor);
  const [{ view, friendPersonId, userPersonId }] = friend.lines;
  const parties = orientParties(
    { fromPersonId: friendPersonId, toPersonId: userPersonId },
    balance.amountMinor,
  );
  const saveLabel = fullMinor === 0 ? t('friends.settlement.clear') : undefined;

  return (
    <Screen
      gap="md"
      footer={<PaymentFooter method={method} submit={submit} saveLabel={saveLabel} />}
    >
      <CurrencySegments currencies={currencies} value={currency} onChange={onChangeCurrency} />
      {fullMinor === 0 ? (
        <Notice tone="positive" message={t('friends.settlement.cancelsOut')} />
      ) : (
        <>
          <Controller
            control={control}
            name="amountText"
            rules={{ validate: validateAmount }}
            render={({ field, fieldState }) => (
              <AmountCard
                ref={field.ref}
                label={t('payments.amount')}
                value={amountText}
                onChangeText={field.onChange}
                currency={currency}
                error={fieldState.error?.message}
                returnKeyType="done"
              >
                <FullAmountHint
                  fullMinor={fullMinor}
                  amountText={amountText}
                  currency={currency}
                  onChangeText={field.onChange}
                />
              </AmountCard>
            )}
          />
          <Card>
            <TransferSummary
              view={view}
              transfer={{ ...parties, amountMinor: amountMinor ?? fullMinor }}
              currency={currency}
            />
          </Card>
          {balance.amountMinor < 0 && <PaymentDetailsCard recipient={friend.person} />}
          <Controller
            control={control}
            name="paymentMethod"
            render={({ field }) => (
              <PaymentMethodField methods={methods} method={method} onChange={field.onChange} />
            )}
          />
        </>
      )}
      {!isSubmitSuccessful && <SettlementPreview friend={friend} payments={payments} />}
      <FormProvider {...form}>
        <DateAndNoteFields />
      </FormProvider>
    </Screen>
  );
}
