import { createContext, memo, type ReactNode, use } from 'react';
import { MoneyText } from '../../components/MoneyText';
import type { AppTextProps } from '../../ui/AppText';

/** The rows read their amounts from here, so that a keystroke renders only the texts that change. */
export const PersonAmountsContext = createContext<{
  amountsMinor: Map<string, number>;
  currency: string;
} | null>(null);

const MemoizedMoneyText = memo(MoneyText);

export function PersonAmountText({
  personId,
  ...textProps
}: { personId: string } & Pick<AppTextProps, 'variant' | 'color'>): ReactNode {
  const amounts = use(PersonAmountsContext);
  if (!amounts) throw new Error('PersonAmountsContext has no provider');
  return (
    <MemoizedMoneyText
      amountMinor={amounts.amountsMinor.get(personId) ?? 0}
      currency={amounts.currency}
      {...textProps}
    />
  );
}
