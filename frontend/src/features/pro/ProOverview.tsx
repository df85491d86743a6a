import { useRoute } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconCircle } from '../../ui/IconCircle';
import { Column, Row, useIsLargeText } from '../../ui/layout';
import { Logo } from '../../ui/Logo';

/** The screens that have a headline of their own. */
const HEADLINE_SCREEN_NAMES = ['Search', 'Charts', 'Conversion'] as const;

/** At a font scale of 1. On a narrower screen the headline needs the whole card. */
const MIN_WIDTH_FOR_LOGO = 350;

const BENEFITS = [
  { id: 'scanning', icon: ScanLine },
  { id: 'storage', icon: ReceiptText },
  { id: 'conversion', icon: ArrowLeftRight },
  { id: 'charts', icon: ChartPie },
  { id: 'search', icon: Search },
  { id: 'backup', icon: Download },
] as const;

const styles = StyleSheet.create({ benefits: { gap: 12 } });

/** The paywall's header card, about the feature that the user opened, and the list of benefits. */
export function ProOverview(): ReactNode {
  const { t } = useTranslation();
  const route = useRoute();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const headlineId = HEADLINE_SCREEN_NAMES.find((name) => name === route.name) ?? 'general';
  return (
    <>
      <Card variant="hero">
        <Row>
          <Column grows gap="xs">
            <AppText variant="label" color="onHeroSecondary">
              {t('pro.name')}
            </AppText>
            <AppText role="heading" variant={isLargeText ? 'subheading' : 'heading'} color="onHero">
              {t(`pro.headlines.${headlineId}`)}
            </AppText>
          </Column>
          {width >= MIN_WIDTH_FOR_LOGO * fontScale && <Logo size={80} />}
        </Row>
      </Card>
      <Column style={styles.benefits}>
        {BENEFITS.map(({ id, icon }) => (
          <Row key={id} accessible gap="md">
            <IconCircle icon={icon} />
            <Column grows>
              <AppText variant="strong">{t(`pro.benefits.${id}.title`)}</AppText>
              <AppText variant="caption" color="secondaryText">
                {t(`pro.benefits.${id}.text`)}
              </AppText>
            </Column>
          </Row>
        ))}
      </Column>
    </>
  );
}
