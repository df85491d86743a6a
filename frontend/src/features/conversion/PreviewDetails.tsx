import type { DomainError } from '@tallygrove/core/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LoadErrorState } from '../../components/LoadErrorState';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { BalanceChanges } from './BalanceChanges';
import { ConvertedExpenseList } from './ConvertedExpenseList';
import type { Preview, ReadyPreview } from './useConversionPreview';

interface RefusalProps {
  fromCurrency: string;
  toCurrency: string;
  onEnterRate: () => void;
}

function Refusal({
  error,
  fromCurrency,
  toCurrency,
  onEnterRate,
}: RefusalProps & { error: DomainError }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  if (error.code === 'fx_rate_not_found') {
    const date = formatDate(String(error.details?.date));
    return (
      <>
        <Notice
          tone="warning"
          message={t('conversion.missingRate', { from: fromCurrency, to: toCurrency, date })}
        />
        <Button variant="bordered" label={t('conversion.enterOwnRate')} onPress={onEnterRate} />
      </>
    );
  }
  if (error.code === 'amount_zero') {
    const amount = formatMoney(Number(error.details?.amountMinor), fromCurrency);
    return <ErrorNotice message={t('conversion.roundsToZero', { amount, currency: toCurrency })} />;
  }
  return <ErrorNotice message={getErrorMessage(error)} />;
}

function Result({
  view,
  preview: { converted, balanceChanges },
}: {
  view: GroupView;
  preview: ReadyPreview;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const onlyExpense = converted.length === 1 ? converted[0] : undefined;
  const rateDate = onlyExpense?.convertedFrom?.rateDate;
  return (
    <>
      {rateDate !== undefined && onlyExpense && rateDate !== onlyExpense.date && (
        <Notice
          message={t('conversion.earlierRate', {
            date: formatDate(onlyExpense.date),
            rateDate: formatDate(rateDate),
          })}
        />
      )}
      <BalanceChanges view={view} changes={balanceChanges} />
      {!onlyExpense && <ConvertedExpenseList view={view} converted={converted} />}
    </>
  );
}

/** What the conversion would change, or why it cannot be made. */
export function PreviewDetails({
  view,
  preview,
  ...refusalProps
}: RefusalProps & { view: GroupView; preview: Preview }): ReactNode {
  switch (preview.status) {
    case 'incomplete':
      return null;
    case 'loading':
      return <SkeletonRows rowCount={2} />;
    case 'loadFailed':
      return <LoadErrorState message={getErrorMessage(preview.error)} onRetry={preview.retry} />;
    case 'refused':
      return <Refusal {...refusalProps} error={preview.error} />;
    case 'ready':
      return <Result view={view} preview={preview} />;
  }
}
