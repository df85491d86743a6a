import { useNavigation } from '@react-navigation/native';
import {
  hasPaymentInCurrency,
  suggestTargetCurrency,
} from '@tallygrove/core/conversion/conversionScope';
import { sumBy } from '@tallygrove/core/money/sumBy';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../components/OfflineNotice';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useIsOffline, useUser } from '../../store/hooks';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { ConversionSummary } from './ConversionSummary';
import { PreviewDetails } from './PreviewDetails';
import { RateFields } from './RateFields';
import { type RateInput, type RateSource, readTypedRate } from './rateInput';
import {
  type ConversionTarget,
  type ReadyPreview,
  useConversionPreview,
} from './useConversionPreview';

interface ConversionFormProps {
  target: ConversionTarget;
  title: string;
  rateSources: RateSource[];
  /** Shown between the header card and the fields. */
  sourcePicker?: ReactNode;
  /** Disables the button, and is shown above it. */
  disabledReason?: string;
  /** Runs before `onSubmit`, and resolves to false to cancel it. */
  confirmSubmit?: (toCurrency: string) => Promise<boolean>;
  onSubmit: (preview: ReadyPreview) => Promise<void>;
}

/** True when a bill that one of the expenses belongs to will create more copies in `fromCurrency`. */
function hasFutureCopies({ view, expenses, fromCurrency }: ConversionTarget): boolean {
  return view.series.some(
    ({ id, nextDueDate, template }) =>
      nextDueDate !== null &&
      template.currency === fromCurrency &&
      expenses.some(({ seriesId }) => seriesId === id),
  );
}

export function ConversionForm({
  target,
  title,
  rateSources,
  sourcePicker,
  disabledReason,
  confirmSubmit,
  onSubmit,
}: ConversionFormProps): ReactNode {
  const { view, expenses, fromCurrency } = target;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isOffline = useIsOffline();
  const [input, setInput] = useState<RateInput>({
    toCurrency: suggestTargetCurrency(fromCurrency, [
      view.group.defaultCurrency,
      user.defaultCurrency,
    ]),
    rateSource: 'daily',
    rateText: '',
    isRateInverted: false,
    chargedText: '',
  });
  const updateInput = (changes: Partial<RateInput>): void =>
    setInput((current) => ({ ...current, ...changes }));

  const { toCurrency } = input;
  const source = {
    currency: fromCurrency,
    amountMinor: sumBy(expenses, ({ amountMinor }) => amountMinor),
  };
  const typedRate = readTypedRate(input, source);
  const { preview, isStale } = useConversionPreview(target, input, typedRate.rate);
  const { allowRemoval } = useDiscardGuard(input.rateText !== '' || input.chargedText !== '');

  const submit = useAsyncAction(async () => {
    if (preview.status !== 'ready') return;
    if (confirmSubmit && !(await confirmSubmit(toCurrency))) return;
    await onSubmit(preview);
    showToast(t('conversion.converted', { currency: toCurrency }));
    allowRemoval();
    // The user can leave during a long request.
    if (navigation.isFocused()) navigation.goBack();
  }, 'inline');

  const footer = (
    <>
      <OfflineNotice message={t('conversion.offline')} />
      {disabledReason && !isOffline ? <Notice message={disabledReason} /> : null}
      <SubmitFooter
        label={t('conversion.convert', { currency: toCurrency })}
        action={submit}
        disabled={preview.status !== 'ready' || isStale || isOffline || Boolean(disabledReason)}
      />
    </>
  );
  return (
    <Screen gap="md" footer={footer}>
      <ConversionSummary title={title} source={source} input={input} preview={preview} />
      {sourcePicker}
      <RateFields
        fromCurrency={fromCurrency}
        rateSources={rateSources}
        input={input}
        error={typedRate.error}
        onChange={updateInput}
      />
      {hasPaymentInCurrency(view.expenses, fromCurrency) && (
        <Notice tone="warning" message={t('conversion.paymentsStay', { currency: fromCurrency })} />
      )}
      {hasFutureCopies(target) && (
        <Notice icon={Repeat} message={t('conversion.repeatsStay', { currency: fromCurrency })} />
      )}
      <PreviewDetails
        view={view}
        preview={preview}
        fromCurrency={fromCurrency}
        toCurrency={toCurrency}
        onEnterRate={() => updateInput({ rateSource: 'own' })}
      />
    </Screen>
  );
}
