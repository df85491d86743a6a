import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { type ContentVersions, describeContentChanges } from './describeContentChanges';

const styles = StyleSheet.create({
  card: { padding: 12, borderRadius: RADII.field },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  oldValue: { textDecorationLine: 'line-through' },
});

/** The old and new value of each field that differs between two versions. */
export function ContentChanges(versions: ContentVersions): ReactNode {
  const { t } = useTranslation();
  const changes = describeContentChanges(versions, useFormatters());
  if (changes.length === 0) return null;

  return (
    <Card variant="muted" gap="sm" style={styles.card}>
      {changes.map(({ field, oldValue, newValue }, index) => (
        <Column
          key={index}
          accessible
          role="group"
          aria-label={t('expenseDetail.history.change', { field, oldValue, newValue })}
        >
          <AppText variant="caption" color="secondaryText">
            {field}
          </AppText>
          <View style={styles.values}>
            <AppText color="secondaryText" style={styles.oldValue}>
              {oldValue}
            </AppText>
            <Icon icon={ArrowRight} size={16} color="secondaryText" />
            <AppText variant="strong">{newValue}</AppText>
          </View>
        </Column>
      ))}
    </Card>
  );
}
