import type { Money } from '@tallygrove/core/balances/calculateBalances';
import { sumBy } from '@tallygrove/core/money/sumBy';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatConversionRate } from '../../components/formatConversionRate';
import { MoneyText } from '../../components/MoneyText';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import type { RateInput } from './rateInput';
import type { Preview } from './useConversionPreview';

/** A longer total would not fit one line of a narrow phone in the title size. */
const MAX_TITLE_AMOUNT_MINOR = 10 ** 9;

interface ConversionSummaryProps {
  title: string;
  source: Money;
  input: RateInput;
  preview: Preview;
}

/** The header card: the amount before and after, and the rate between them. */
export function ConversionSummary({
  title,
  source,
  input: { toCurrency, rateSource },
  preview,
}: ConversionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const converted = preview.status === 'ready' ? preview.converted : [];
  const totalMinor = sumBy(converted, ({ amountMinor }) => amountMinor);

  function describeRate(): string {
    if (preview.status === 'loading') return t('shared.loading');
    const convertedFrom = converted[0]?.convertedFrom;
    if (!convertedFrom) return t('conversion.awaitingRate');
    if (converted.length === 1) return formatConversionRate(convertedFrom, toCurrency, formatters);
    return t(rateSource === 'daily' ? 'conversion.dailyRatesUsed' : 'conversion.ownRateUsed');
  }

  return (
    <Card variant="hero" gap="sm">
      <AppText role="heading" variant="chip" color="onHeroSecondary" numberOfLines={2}>
        {title}
      </AppText>
      <Column accessible aria-live="polite">
        <MoneyText {...source} variant="subheading" color="onHero" />
        <Row>
          <Icon icon={CornerDownRight} size={24} color="onHeroSecondary" />
          {preview.status === 'ready' ? (
            <MoneyText
              amountMinor={totalMinor}
              currency={toCurrency}
              variant={Math.abs(totalMinor) < MAX_TITLE_AMOUNT_MINOR ? 'title' : 'subheading'}
              color="onHero"
            />
          ) : (
            <AppText variant="title" color="onHeroSecondary">
              {toCurrency}
            </AppText>
          )}
        </Row>
      </Column>
      <AppText variant="caption" color="onHeroSecondary">
        {describeRate()}
      </AppText>
    </Card>
  );
}
