import type { DateRange } from '@tallygrove/core/dates/calendarDate';
import { calculatePersonTotals } from '@tallygrove/core/totals/calculatePersonTotals';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CollapsibleRowGroup } from '../../components/CollapsibleRowGroup';
import { MoneyText } from '../../components/MoneyText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonLabel } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

const COLLAPSED_ROW_COUNT = 8;

interface PersonTotalsSectionProps {
  view: GroupView;
  currency: string;
  dateRange: DateRange;
}

export function PersonTotalsSection({
  view,
  currency,
  dateRange,
}: PersonTotalsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const personTotals = useMemo(
    () => calculatePersonTotals(view.expenses, currency, dateRange),
    [view.expenses, currency, dateRange],
  );

  return (
    <Section title={t('totals.byPerson')}>
      <CollapsibleRowGroup collapsedRowCount={COLLAPSED_ROW_COUNT}>
        {personTotals.map(({ personId, paidMinor, shareMinor }) => (
          <View key={personId} accessible role="group">
            <ListRow
              leading={<PersonAvatar person={view.peopleById.get(personId)} />}
              title={getPersonLabel(view, personId)}
              subtitle={t('totals.personPaid', { amount: formatMoney(paidMinor, currency) })}
              trailing={<MoneyText amountMinor={shareMinor} currency={currency} />}
            />
          </View>
        ))}
      </CollapsibleRowGroup>
    </Section>
  );
}
