import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../store/hooks';
import { listRecentCurrencies } from '../store/listRecentCurrencies';
import { selectActiveGroups } from '../store/selectors';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/layout';
import { SearchSheet } from '../ui/SearchSheet';
import { Section } from '../ui/Section';
import { CurrencyRow } from './CurrencyRow';
import { MAJOR_CURRENCIES, searchCurrencies } from './searchCurrencies';

const MAX_RECENT_COUNT = 5;

export interface CurrencySelection {
  value: string;
  onSelect: (currency: string) => void;
}

function CurrencyRows({
  currencies,
  value,
  onSelect,
}: CurrencySelection & { currencies: string[] }): ReactNode {
  return currencies.map((currency) => (
    <CurrencyRow
      key={currency}
      currency={currency}
      isSelected={currency === value}
      onPress={() => onSelect(currency)}
    />
  ));
}

function CurrencyList({ query, ...selection }: CurrencySelection & { query: string }): ReactNode {
  const { t } = useTranslation();
  const views = useAppState(selectActiveGroups);
  const matches = searchCurrencies(query);
  if (matches.length === 0)
    return (
      <AppText color="secondaryText" align="center">
        {t('shared.currency.noMatch', { query })}
      </AppText>
    );
  if (query) return <CurrencyRows currencies={matches} {...selection} />;

  const recentCurrencies = [...new Set([selection.value, ...listRecentCurrencies(views)])].slice(
    0,
    MAX_RECENT_COUNT,
  );
  const commonCurrencies = MAJOR_CURRENCIES.filter((code) => !recentCurrencies.includes(code));
  const listedCurrencies = new Set([...recentCurrencies, ...commonCurrencies]);
  return (
    <Column gap="lg">
      <Section title={t('shared.currency.recent')}>
        <CurrencyRows currencies={recentCurrencies} {...selection} />
      </Section>
      <Section title={t('shared.currency.common')}>
        <CurrencyRows currencies={commonCurrencies} {...selection} />
      </Section>
      <Section title={t('shared.currency.others')}>
        <CurrencyRows
          currencies={matches.filter((code) => !listedCurrencies.has(code))}
          {...selection}
        />
      </Section>
    </Column>
  );
}

export function CurrencySheet({
  isOpen,
  onClose,
  value,
  onSelect,
}: CurrencySelection & { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  function selectCurrency(currency: string): void {
    onClose();
    onSelect(currency);
  }

  return (
    <SearchSheet
      title={t('shared.currency.label')}
      searchLabel={t('shared.currency.search')}
      isOpen={isOpen}
      onClose={onClose}
      renderResults={(query) => (
        <CurrencyList query={query} value={value} onSelect={selectCurrency} />
      )}
    />
  );
}
