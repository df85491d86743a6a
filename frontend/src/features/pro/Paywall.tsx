import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LoadErrorState } from '../../components/LoadErrorState';
import { OfflineNotice } from '../../components/OfflineNotice';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../session/SessionContext';
import { useIsOffline } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { LegalLinks } from '../auth/LegalLinks';
import type { Billing, ProPlan } from './billing';
import { useOfferings } from './billingQueries';
import { PlanCards } from './PlanCards';
import { ProOverview } from './ProOverview';
import { usePurchaseActions } from './usePurchaseActions';

function PaywallLayout({
  footer,
  children,
}: {
  footer?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <Screen gap="md" footer={footer}>
      <ProOverview />
      {children}
    </Screen>
  );
}

function UnavailablePaywall(): ReactNode {
  const { t } = useTranslation();
  return <PaywallLayout footer={<Notice message={t('pro.unavailable')} />} />;
}

function StorePaywall({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOffline = useIsOffline();
  const { data: offerings, error, refetch } = useOfferings(billing);
  const { purchase, restore } = usePurchaseActions(billing);
  const [selectedPlan, setSelectedPlan] = useState<ProPlan>('yearly');

  if (isOffline) return <PaywallLayout footer={<OfflineNotice message={t('pro.offline')} />} />;
  if (!offerings) {
    return (
      <PaywallLayout>
        {error ? (
          <LoadErrorState message={getErrorMessage(error)} onRetry={refetch} />
        ) : (
          <SkeletonRows rowCount={1} />
        )}
      </PaywallLayout>
    );
  }
  const offering = offerings.find(({ plan }) => plan === selectedPlan) ?? offerings[0];
  if (!offering) return <UnavailablePaywall />;

  const price = formatMoney(offering.priceMinor, offering.currency);
  return (
    <PaywallLayout
      footer={
        <>
          <ErrorNotice message={purchase.errorMessage} />
          <Button
            isLarge
            label={t('pro.subscribe')}
            onPress={() => purchase.run(offering.plan)}
            isBusy={purchase.isRunning}
            disabled={restore.isRunning}
          />
          <AppText variant="caption" color="secondaryText" align="center">
            {t(`pro.plans.${offering.plan}.renewal`, { price })}
          </AppText>
        </>
      }
    >
      <PlanCards offerings={offerings} selectedPlan={offering.plan} onSelect={setSelectedPlan} />
      <Button
        variant="ghost"
        label={t('pro.restore')}
        onPress={restore.run}
        isBusy={restore.isRunning}
        disabled={purchase.isRunning}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('pro.storeTerms')}
      </AppText>
      <LegalLinks />
    </PaywallLayout>
  );
}

export function Paywall(): ReactNode {
  const { billing } = useServices();
  return billing ? <StorePaywall billing={billing} /> : <UnavailablePaywall />;
}
