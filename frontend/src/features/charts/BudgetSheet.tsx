import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryTile } from '../../components/CategoryTile';
import { CurrencyField } from '../../components/CurrencyField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { validatePositiveAmount } from '../../i18n/amountInput';
import { getCurrencyName } from '../../i18n/getCurrencyName';
import { useIsOffline } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';
import { Sheet } from '../../ui/Sheet';
import { useSheetState } from '../../ui/useSheetState';
import { type BudgetForm, type BudgetFormOptions, useBudgetForm } from './useBudgetForm';
import { useCategoryOptions } from './useCategoryOptions';

function BudgetKeyFields({
  form: { control, validateUniqueKey },
}: {
  form: BudgetForm;
}): ReactNode {
  const { t } = useTranslation();
  const categorySheet = useSheetState();
  const categoryOptions = useCategoryOptions();
  const category = useController({
    control,
    name: 'categoryId',
    rules: { validate: validateUniqueKey },
  });
  const currency = useController({ control, name: 'currency', rules: { deps: 'categoryId' } });

  return (
    <>
      <SelectField
        label={t('charts.budgets.category')}
        valueText={t(`shared.categories.${category.field.value}`)}
        error={category.fieldState.error?.message}
        onPress={categorySheet.open}
      />
      <OptionSheet
        title={t('charts.budgets.category')}
        isOpen={categorySheet.isOpen}
        onClose={categorySheet.close}
        options={categoryOptions}
        value={category.field.value}
        onSelect={category.field.onChange}
      />
      <CurrencyField
        label={t('shared.currency.label')}
        value={currency.field.value}
        onChange={currency.field.onChange}
      />
    </>
  );
}

export function BudgetSheet({
  isOpen,
  ...options
}: BudgetFormOptions & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const { budget, onClose } = options;
  const isOffline = useIsOffline();
  const form = useBudgetForm(options);
  const { saveAction, removeAction } = form;

  return (
    <Sheet
      title={t(budget ? 'charts.budgets.edit' : 'charts.budgets.add')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          label={t('shared.save')}
          isBusy={saveAction.isRunning}
          disabled={isOffline || removeAction.isRunning}
          onPress={saveAction.run}
        />
      }
    >
      <Column gap="md">
        <OfflineNotice message={t('charts.budgets.offline')} />
        {budget ? (
          <ListRow
            leading={<CategoryTile categoryId={budget.categoryId} />}
            title={t(`shared.categories.${budget.categoryId}`)}
            subtitle={`${budget.currency} · ${getCurrencyName(budget.currency)}`}
          />
        ) : (
          <BudgetKeyFields form={form} />
        )}
        <FormTextField
          control={form.control}
          name="limitText"
          rules={{ validate: (text, { currency }) => validatePositiveAmount(text, currency) }}
          label={t('charts.budgets.limit')}
          inputMode="decimal"
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={saveAction.run}
        />
        <ErrorNotice message={saveAction.errorMessage ?? removeAction.errorMessage} />
        {budget && (
          <Button
            variant="destructiveGhost"
            label={t('charts.budgets.remove')}
            isBusy={removeAction.isRunning}
            disabled={isOffline || saveAction.isRunning}
            onPress={removeAction.run}
          />
        )}
      </Column>
    </Sheet>
  );
}
