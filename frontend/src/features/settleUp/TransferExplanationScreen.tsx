import { KNOWN_CURRENCIES } from '@tallygrove/core/money/currencies';
import { explainBalance } from '@tallygrove/core/repayment/explainBalance';
import { explainTransfer } from '@tallygrove/core/repayment/explainTransfer';
import type { TransferParties } from '@tallygrove/core/repayment/repaymentTypes';
import {
  getCurrencyTransfers,
  getNetTransferMinor,
  hasParty,
  orientParties,
} from '@tallygrove/core/repayment/transfers';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencySegments } from '../../components/CurrencySegments';
import { MoneyText } from '../../components/MoneyText';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { useGroup } from '../../store/hooks';
import { getRepaymentPlans } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ListScreen } from '../../ui/ListScreen';
import { Notice } from '../../ui/Notice';
import {
  buildBalanceItems,
  buildTransferItems,
  expandTerms,
  type ExplanationItem,
} from './buildExplanationItems';
import { EntryRow, HeadingRow, TermRow, TotalRow } from './ExplanationRows';
import { describePayment, describeRerouting } from './transferText';

type ExplanationScreenProps = ScreenProps<'TransferExplanation'>;

/** Returns `selectedCurrency` and each currency that has a transfer between the parties. */
function listCurrencies(
  view: GroupView,
  parties: TransferParties,
  selectedCurrency: string,
): string[] {
  const currencies = getRepaymentPlans(view.expenses)
    .filter(({ transfers }) => getNetTransferMinor(transfers, parties) !== 0)
    .map(({ currency }) => currency);
  return [...new Set([...currencies, selectedCurrency])];
}

function Explanation({
  view,
  route: { params },
  navigation,
}: ExplanationScreenProps & { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const { expenses, me, group } = view;
  const { currency } = params;
  const plans = getRepaymentPlans(expenses);
  // The direction can differ between currencies, and can change while the screen is open.
  const { fromPersonId, toPersonId } = orientParties(
    params,
    getNetTransferMinor(getCurrencyTransfers(plans, currency), params),
  );
  const parties = { fromPersonId, toPersonId };
  const balancePersonId = hasParty(parties, me.id) ? me.id : fromPersonId;
  const transfer = useMemo(
    () => explainTransfer(expenses, plans, currency, { fromPersonId, toPersonId }),
    [expenses, plans, currency, fromPersonId, toPersonId],
  );
  const balance = useMemo(
    () => explainBalance(expenses, currency, balancePersonId),
    [expenses, currency, balancePersonId],
  );
  const transferItems = buildTransferItems(view, parties, transfer);
  const balanceItems = buildBalanceItems(view, balancePersonId, balance);
  // Paid minus share is the shorter explanation of a transfer that clears the whole balance.
  const clearsBalance =
    transfer.plannedMinor > 0 && transfer.plannedMinor === Math.abs(balance.balanceMinor);
  const items = expandTerms(
    clearsBalance ? [...balanceItems, ...transferItems] : [...transferItems, ...balanceItems],
    expandedKeys,
  );
  const currencies = listCurrencies(view, parties, currency);

  function toggleTerm(key: string): void {
    setExpandedKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  }

  function renderItem({ item, index }: { item: ExplanationItem; index: number }): ReactElement {
    if (item.type === 'heading') return <HeadingRow title={item.title} />;
    if (item.type === 'entry') return <EntryRow view={view} item={item} />;
    if (item.type === 'total') return <TotalRow item={item} currency={currency} />;
    return (
      <TermRow
        item={item}
        currency={currency}
        isFirst={items[index - 1]?.type === 'heading'}
        isExpanded={expandedKeys.includes(item.key)}
        onToggle={() => toggleTerm(item.key)}
      />
    );
  }

  const header = (
    <Column gap="md">
      <CurrencySegments
        currencies={currencies}
        value={currency}
        onChange={(code) => navigation.setParams({ currency: code })}
      />
      <Card variant="hero" gap="xs">
        {!group.isPrivatePair && (
          <AppText variant="label" color="onHeroSecondary">
            {group.name}
          </AppText>
        )}
        <AppText role="heading" variant="subheading" color="onHero">
          {transfer.plannedMinor === 0
            ? t('settleUp.explanation.nothingToPay')
            : describePayment(view, parties)}
        </AppText>
        <MoneyText
          variant="title"
          color="onHero"
          amountMinor={transfer.plannedMinor}
          currency={currency}
        />
      </Card>
      {transfer.plannedMinor > 0 && transfer.direct.totalMinor <= 0 && (
        <Notice icon={Route} message={describeRerouting(view, parties)} />
      )}
    </Column>
  );
  const footer = (
    <Button
      label={t('settleUp.recordPayment')}
      onPress={() => navigation.replace('PaymentForm', { groupId: group.id, currency, ...parties })}
      style={{ marginTop: SPACING.lg }}
    />
  );

  return (
    <ListScreen
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={transfer.plannedMinor > 0 ? footer : null}
    />
  );
}

export function TransferExplanationScreen(screenProps: ExplanationScreenProps): ReactNode {
  const { groupId, fromPersonId, toPersonId, currency } = screenProps.route.params;
  const view = useGroup(groupId);
  // The parameters can come from a URL.
  const hasValidParams =
    KNOWN_CURRENCIES.has(currency) &&
    fromPersonId !== toPersonId &&
    [fromPersonId, toPersonId].every((personId) => view?.peopleById.has(personId));
  if (!view || view.group.deletedAt || !hasValidParams) return <UnavailableScreen />;
  return <Explanation {...screenProps} view={view} />;
}
