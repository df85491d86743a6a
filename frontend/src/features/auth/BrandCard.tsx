import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Logo } from '../../ui/Logo';
import { GroveIllustration } from './GroveIllustration';

const ILLUSTRATION_HEIGHT = 140;
/** At a font scale of 1. In a shorter window the illustration would push the fields out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 740;

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, padding: 0 },
  wordmark: { paddingHorizontal: 12, paddingVertical: SPACING.sm },
});

/** The app's mark and name, above the illustration. */
export function BrandCard(): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Card variant="hero" style={styles.card}>
      <Row gap="xs" style={styles.wordmark}>
        <Logo size={48} />
        <AppText variant="heading" color="onHero">
          {t('shared.appName')}
        </AppText>
      </Row>
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION * fontScale && (
        <View aria-hidden>
          <GroveIllustration height={ILLUSTRATION_HEIGHT} />
        </View>
      )}
    </Card>
  );
}
