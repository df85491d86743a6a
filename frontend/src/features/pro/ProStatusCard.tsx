import { useNavigation } from '@react-navigation/native';
import type { Store } from '@tallygrove/core/api/billingSchemas';
import { toCalendarDate } from '@tallygrove/core/dates/calendarDate';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showErrorToast } from '../../components/useAsyncAction';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsPro, useUser } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row, SplitRow } from '../../ui/layout';
import { Logo } from '../../ui/Logo';
import { useActiveStore } from './billingQueries';
import { StorageMeter } from './StorageMeter';

const MANAGE_SUBSCRIPTION_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

/** Returns the formatted day on which Pro ends or ended, or null for a user who never had it. */
function useExpiryDate(): string | null {
  const { formatDate } = useFormatters();
  const { proExpiresAt } = useUser();
  return proExpiresAt && formatDate(toCalendarDate(new Date(proExpiresAt)));
}

function OfferCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useExpiryDate();
  return (
    <Card variant="hero" gap="sm" onPress={() => navigation.navigate('Paywall')}>
      <AppText variant="subheading" color="onHero">
        {t('pro.name')}
      </AppText>
      <AppText color="onHeroSecondary">
        {date ? t('pro.status.ended', { date }) : t('pro.status.offer')}
      </AppText>
      <Row gap="xs">
        <AppText variant="button" color="onHero">
          {t('pro.status.seePlans')}
        </AppText>
        <Icon icon={ChevronRight} color="onHero" />
      </Row>
    </Card>
  );
}

function SubscriptionCard(): ReactNode {
  const { t } = useTranslation();
  const date = useExpiryDate();
  const store = useActiveStore();
  return (
    <Card gap="md">
      <Row gap="md">
        <Logo size={44} />
        <Column grows>
          <SplitRow trailing={<Badge tone="positive" label={t('pro.status.active')} />}>
            <AppText variant="rowTitle">{t('pro.name')}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t('pro.status.activeUntil', { date })}
            </AppText>
          </SplitRow>
        </Column>
      </Row>
      <StorageMeter />
      {store && (
        <Button
          variant="bordered"
          icon={ExternalLink}
          label={t('pro.status.manage')}
          onPress={() => Linking.openURL(MANAGE_SUBSCRIPTION_URLS[store]).catch(showErrorToast)}
        />
      )}
    </Card>
  );
}

/** The Pro card of the Account tab: status, expiry and receipt storage, or the offer. */
export function ProStatusCard(): ReactNode {
  return useIsPro() ? <SubscriptionCard /> : <OfferCard />;
}
