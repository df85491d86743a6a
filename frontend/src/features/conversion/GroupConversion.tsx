import { useNavigation } from '@react-navigation/native';
import {
  hasPaymentInCurrency,
  listConvertibleCurrencies,
  listConvertibleEntries,
} from '@tallygrove/core/conversion/conversionScope';
import Coins from 'lucide-react-native/icons/coins';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import { Chip } from '../../ui/Chip';
import { requestConfirmation } from '../../ui/confirmation';
import { EmptyState } from '../../ui/EmptyState';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ConversionForm } from './ConversionForm';
import { sendConversion } from './sendConversion';
import { useFrozenValue } from './useFrozenValue';

function NoConversionScreen({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen gap="md">
      {children}
      <EmptyState
        icon={Coins}
        title={title}
        message={message}
        action={{ label: t('conversion.backToExpenses'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

/** Converts all of a group's expenses and IOUs in one currency, in one server transaction. */
export function GroupConversion({ view: currentView }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [view, runFrozen] = useFrozenValue(currentView);
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const { id: groupId, defaultCurrency } = view.group;
  const currencies = useMemo(() => listConvertibleCurrencies(view.expenses), [view.expenses]);
  const currency =
    selectedCurrency ?? currencies.find((code) => code !== defaultCurrency) ?? defaultCurrency;
  const expenses = useMemo(
    () => listConvertibleEntries(view.expenses, currency),
    [view.expenses, currency],
  );

  const sourcePicker = currencies.some((code) => code !== currency) && (
    <Field label={t('conversion.from')}>
      <Row wraps role="radiogroup" aria-label={t('conversion.from')}>
        {currencies.map((code) => (
          <Chip
            key={code}
            role="radio"
            label={code}
            isSelected={code === currency}
            onPress={() => setSelectedCurrency(code)}
          />
        ))}
      </Row>
    </Field>
  );

  if (expenses.length === 0) {
    return (
      <NoConversionScreen
        title={t('conversion.emptyTitle')}
        message={t('conversion.emptyMessage', { currency })}
      >
        {sourcePicker}
      </NoConversionScreen>
    );
  }
  if (hasPaymentInCurrency(view.expenses, currency)) {
    return (
      <NoConversionScreen
        title={t('conversion.blockedTitle', { currency })}
        message={t('conversion.blockedMessage', { currency })}
      >
        {sourcePicker}
      </NoConversionScreen>
    );
  }

  // A queued write has no server version yet, so the server could not match it to the preview.
  const hasUnsentChanges = [...view.syncStates.values()].includes('local');
  const count = expenses.length;
  return (
    <ConversionForm
      key={currency}
      target={{ view, expenses, fromCurrency: currency }}
      title={t('conversion.expenseCount', { count })}
      rateSources={['daily', 'own']}
      sourcePicker={sourcePicker}
      disabledReason={hasUnsentChanges ? t('conversion.unsentChanges') : undefined}
      confirmSubmit={(toCurrency) =>
        requestConfirmation({
          title: t('conversion.confirmTitle', { count, currency: toCurrency }),
          message: t('conversion.confirmMessage'),
          confirmLabel: t('conversion.confirm'),
        })
      }
      onSubmit={(preview) => {
        // If the response is lost, the screen must not move on to another currency by itself.
        setSelectedCurrency(currency);
        return runFrozen(() => sendConversion(session, groupId, currency, preview));
      }}
    />
  );
}
