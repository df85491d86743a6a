import type { BudgetKey } from '@tallygrove/core/api/budgetSchemas';
import type { Budget } from '@tallygrove/core/api/userSchemas';
import { CATEGORY_IDS } from '@tallygrove/core/expenses/expenseEnums';
import { type Control, useForm, type Validate } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type AsyncAction, showErrorToast, useAsyncAction } from '../../components/useAsyncAction';
import { formatAmountInput, parseAmountInput } from '../../i18n/amountInput';
import { useSession } from '../../session/SessionContext';
import { useAppState } from '../../store/hooks';
import { showToast } from '../../ui/toast';
import { deleteBudget, saveBudget } from './budgetRequests';

interface BudgetValues extends BudgetKey {
  limitText: string;
}

export interface BudgetFormOptions {
  /** Undefined for a new budget. */
  budget: Budget | undefined;
  defaultCurrency: string;
  onClose: () => void;
}

export interface BudgetForm {
  control: Control<BudgetValues>;
  validateUniqueKey: Validate<string, BudgetValues>;
  saveAction: AsyncAction<[]>;
  removeAction: AsyncAction<[]>;
}

function hasBudget(budgets: Budget[], { categoryId, currency }: BudgetKey): boolean {
  return budgets.some((budget) => budget.categoryId === categoryId && budget.currency === currency);
}

function createNewValues(budgets: Budget[], currency: string): BudgetValues {
  const unusedCategoryId = CATEGORY_IDS.find(
    (categoryId) => !hasBudget(budgets, { categoryId, currency }),
  );
  return { categoryId: unusedCategoryId ?? 'other', currency, limitText: '' };
}

function toFormValues({ categoryId, currency, monthlyLimitMinor }: Budget): BudgetValues {
  return { categoryId, currency, limitText: formatAmountInput(monthlyLimitMinor, currency) };
}

export function useBudgetForm({ budget, defaultCurrency, onClose }: BudgetFormOptions): BudgetForm {
  const { t } = useTranslation();
  const session = useSession();
  const budgets = useAppState(({ confirmed }) => confirmed.account.budgets);
  const { control, handleSubmit } = useForm({
    defaultValues: budget ? toFormValues(budget) : createNewValues(budgets, defaultCurrency),
  });

  const validateUniqueKey: BudgetForm['validateUniqueKey'] = (_categoryId, values) =>
    !hasBudget(budgets, values) || t('charts.budgets.duplicate', { currency: values.currency });

  async function saveValues({ limitText, ...key }: BudgetValues): Promise<void> {
    const limit = parseAmountInput(limitText, key.currency);
    if (!limit.ok) throw new Error(`limitText (${limitText}) must be validated before saving`);
    await saveBudget(session, { ...key, monthlyLimitMinor: limit.amountMinor });
    onClose();
  }

  async function removeBudget(): Promise<void> {
    if (!budget) return;
    await deleteBudget(session, budget);
    onClose();
    const restoreBudget = (): void => void saveBudget(session, budget).catch(showErrorToast);
    showToast(t('charts.budgets.removed'), {
      action: { label: t('shared.undo'), onPress: restoreBudget },
    });
  }

  const saveAction = useAsyncAction(() => handleSubmit(saveValues)(), 'inline');
  const removeAction = useAsyncAction(removeBudget, 'inline');
  return { control, validateUniqueKey, saveAction, removeAction };
}
