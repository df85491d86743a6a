import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import { getToday } from '@tallygrove/core/dates/calendarDate';
import { EXPENSE_CONTENT_DEFAULTS } from '@tallygrove/core/expenses/expenseContent';
import { splitAmount } from '@tallygrove/core/expenses/splitAmount';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '../../components/AmountCard';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAsyncAction } from '../../components/useAsyncAction';
import { formatAmountInput, parseAmountInput } from '../../i18n/amountInput';
import { getDeviceTimeZone } from '../../i18n/deviceLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useServices, useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import { useAppState, useExpense, useGroup } from '../../store/hooks';
import { type GroupExpense, selectActiveGroups } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';

function EqualSplitForm({
  view,
  expense,
  navigation,
}: {
  view: GroupView;
  expense?: GroupExpense['expense'];
  navigation: ScreenProps<'ExpenseForm'>['navigation'];
}): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const { generateId } = useServices();
  const [opened] = useState(expense);
  const [currency, setCurrency] = useState(opened?.currency ?? view.group.defaultCurrency);
  const [amountText, setAmountText] = useState(
    opened ? formatAmountInput(opened.amountMinor, currency) : '',
  );
  const [description, setDescription] = useState(opened?.description ?? '');
  const save = useAsyncAction(async () => {
    const amount = parseAmountInput(amountText, currency);
    if (!amount.ok) return;
    const { amountMinor } = amount;
    const content: ExpenseContent = {
      ...EXPENSE_CONTENT_DEFAULTS,
      kind: 'expense',
      description,
      amountMinor,
      currency,
      date: opened?.date ?? getToday(),
      payers: [{ personId: opened?.payers[0]?.personId ?? view.me.id, amountMinor }],
      splitMode: 'equal',
      shares: splitAmount(
        amountMinor,
        'equal',
        view.people.filter(isActivePerson).map(({ id }) => ({ personId: id, value: 1 })),
      ),
    };
    const request = {
      id: opened?.id ?? generateId(),
      groupId: view.group.id,
      content,
      timeZone: getDeviceTimeZone(),
    };
    if (opened) {
      await engine.enqueueMutation({
        type: 'updateExpense',
        ...request,
        baseVersion: opened.version,
        seriesScope: 'single',
      });
      navigation.goBack();
    } else {
      await engine.enqueueMutation({ type: 'createExpense', ...request });
      navigation.replace('ExpenseDetail', { expenseId: request.id });
    }
  });
  return (
    <Screen
      footer={
        <Button isLarge label={t('shared.save')} onPress={save.run} isBusy={save.isRunning} />
      }
    >
      <AmountCard
        autoFocus
        label={t('expenseForm.amount')}
        value={amountText}
        onChangeText={setAmountText}
        currency={currency}
        onChangeCurrency={setCurrency}
      />
      <TextField
        label={t('expenseForm.description')}
        value={description}
        onChangeText={setDescription}
      />
    </Screen>
  );
}

export function ExpenseFormScreen({ route, navigation }: ScreenProps<'ExpenseForm'>): ReactNode {
  const edited = useExpense(route.params?.expenseId);
  const latestView = useAppState(selectActiveGroups)[0];
  const view = useGroup(edited?.view.group.id ?? route.params?.groupId ?? latestView?.group.id);
  if (!view) return <UnavailableScreen />;
  return <EqualSplitForm view={view} expense={edited?.expense} navigation={navigation} />;
}
