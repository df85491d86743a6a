import type { Money } from '@tallygrove/core/balances/calculateBalances';
import type { ReactNode } from 'react';
import { MoneyText } from '../../components/MoneyText';
import { useFormatters } from '../../i18n/useFormatters';
import type { ColorName } from '../../theme/tokens';

/** A longer amount does not fit on one line of a narrow phone in the `title` style. */
const MAX_TITLE_LENGTH = 14;

/** The main amount of a page. */
export function LargeMoneyText(props: Money & { color: ColorName }): ReactNode {
  const { length } = useFormatters().formatMoney(props.amountMinor, props.currency);
  return <MoneyText {...props} variant={length > MAX_TITLE_LENGTH ? 'heading' : 'title'} />;
}
