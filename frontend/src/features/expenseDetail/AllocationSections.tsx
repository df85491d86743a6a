import type { Share } from '@tallygrove/core/api/expenseSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleRowGroup } from '../../components/CollapsibleRowGroup';
import { MoneyText } from '../../components/MoneyText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonLabel } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import type { GroupExpense } from '../../store/selectors';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

const COLLAPSED_PERSON_COUNT = 5;

interface PersonAmountsProps {
  title: string;
  view: GroupView;
  currency: string;
  rows: { personId: string; amountMinor: number; subtitle?: string }[];
}

function PersonAmounts({ title, view, currency, rows }: PersonAmountsProps): ReactNode {
  const myRows = rows.filter(({ personId }) => personId === view.me.id);
  const otherRows = rows.filter(({ personId }) => personId !== view.me.id);
  return (
    <Section title={title}>
      <CollapsibleRowGroup collapsedRowCount={COLLAPSED_PERSON_COUNT}>
        {[...myRows, ...otherRows].map(({ personId, amountMinor, subtitle }) => (
          <Column key={personId} accessible role="group">
            <ListRow
              leading={<PersonAvatar person={view.peopleById.get(personId)} size={32} />}
              title={getPersonLabel(view, personId)}
              subtitle={subtitle}
              trailing={<MoneyText amountMinor={Math.abs(amountMinor)} currency={currency} />}
            />
          </Column>
        ))}
      </CollapsibleRowGroup>
    </Section>
  );
}

/** What each person paid, then what each person owes. */
export function AllocationSections({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { splitMode, currency } = expense;
  const payersKey = expense.amountMinor < 0 ? 'refund' : 'expense';

  function formatShareValue({ value }: Share): string | undefined {
    if (splitMode === 'percent') return t('expenseDetail.percent', { value: formatNumber(value) });
    if (splitMode === 'shares')
      return t('expenseDetail.shareCount', { count: value, value: formatNumber(value) });
    return undefined;
  }

  return (
    <>
      <PersonAmounts
        title={t(`expenseDetail.payers.${payersKey}`)}
        view={view}
        currency={currency}
        rows={expense.payers}
      />
      <PersonAmounts
        title={t(`expenseDetail.shares.${splitMode}`)}
        view={view}
        currency={currency}
        rows={expense.shares.map((share) => ({
          personId: share.personId,
          amountMinor: share.owedMinor,
          subtitle: formatShareValue(share),
        }))}
      />
    </>
  );
}
