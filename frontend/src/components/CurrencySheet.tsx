import { getCurrencySymbol } from '@tallygrove/core/money/currencies';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getCurrencyName } from '../i18n/getCurrencyName';
import { useAppState } from '../store/hooks';
import { listRecentCurrencies } from '../store/listRecentCurrencies';
import { selectActiveGroups } from '../store/selectors';
import { createThemedStyles } from '../theme/ThemeContext';
import { RADII, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/layout';
import { SearchSheet } from '../ui/SearchSheet';
import { Section } from '../ui/Section';
import { searchCurrencies } from './searchCurrencies';

const MAX_RECENT_COUNT = 5;

export interface CurrencySelection {
  value: string;
  onSelect: (currency: string) => void;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.field,
  },
  pressed: { backgroundColor: colors.muted },
  symbol: {
    width: 48,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.muted,
  },
}));

/** Uses a plain Pressable: 155 animated Touchables would delay the sheet. */
function CurrencyRows({
  currencies,
  value,
  onSelect,
}: CurrencySelection & { currencies: string[] }): ReactNode {
  const styles = useStyles();
  return currencies.map((currency) => (
    <Pressable
      key={currency}
      role="radio"
      aria-checked={currency === value}
      aria-label={`${currency}, ${getCurrencyName(currency)}`}
      onPress={() => onSelect(currency)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.symbol}>
        <AppText variant="chip" color="primary" allowFontScaling={false}>
          {getCurrencySymbol(currency)}
        </AppText>
      </View>
      <Column grows>
        <AppText variant="rowTitle">{currency}</AppText>
        <AppText variant="caption" color="secondaryText">
          {getCurrencyName(currency)}
        </AppText>
      </Column>
      {currency === value && <Icon icon={Check} color="primary" />}
    </Pressable>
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
  return (
    <Column gap="lg">
      <Section title={t('shared.currency.recent')}>
        <CurrencyRows currencies={recentCurrencies} {...selection} />
      </Section>
      <Section title={t('shared.currency.all')}>
        <CurrencyRows
          currencies={matches.filter((currency) => !recentCurrencies.includes(currency))}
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
