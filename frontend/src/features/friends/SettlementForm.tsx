import type { Money } from '@tallygrove/core/balances/calculateBalances';
import { LIMITS } from '@tallygrove/core/limits';
import { orientParties } from '@tallygrove/core/repayment/transfers';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateChip } from '../../components/DateChip';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { TextField } from '../../ui/TextField';
import { validateText } from '../expenseForm/validateText';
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
  const { form, amountText, validateAmount, method, methods, payments, submit } = useSettlementForm(
    friend,
    balance,
    navigation,
  );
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
      {currencies.length > 1 && (
        <Segments
          label={t('shared.currency.label')}
          options={currencies.map((code) => ({ value: code, label: code }))}
          value={currency}
          onChange={onChangeCurrency}
        />
      )}
      {fullMinor === 0 ? (
        <Notice tone="positive" message={t('friends.settlement.cancelsOut')} />
      ) : (
        <>
          <Card gap="md">
            <TransferSummary
              view={view}
              transfer={{ ...parties, amountMinor: fullMinor }}
              currency={currency}
            />
            <Controller
              control={control}
              name="amountText"
              rules={{ validate: validateAmount }}
              render={({ field, fieldState }) => (
                <Column gap="sm">
                  <TextField
                    ref={field.ref}
                    label={t('payments.amount')}
                    hint={field.value === null ? t('friends.settlement.partialHint') : undefined}
                    error={fieldState.error?.message}
                    value={amountText}
                    onChangeText={field.onChange}
                    inputMode="decimal"
                    returnKeyType="done"
                    selectTextOnFocus
                  />
                  <FullAmountHint
                    fullMinor={fullMinor}
                    amountText={amountText}
                    currency={currency}
                    onChangeText={field.onChange}
                  />
                </Column>
              )}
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
      <Row>
        <Controller
          control={control}
          name="date"
          render={({ field }) => <DateChip value={field.value} onChange={field.onChange} />}
        />
      </Row>
      <FormTextField
        control={control}
        name="notes"
        label={t('payments.notes')}
        placeholder={t('payments.notesPlaceholder')}
        rules={{ validate: (text) => validateText(text, LIMITS.notesLength) }}
        returnKeyType="done"
      />
    </Screen>
  );
}
