import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';
import { RADII } from '../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './layout';

const useStyles = createThemedStyles((colors) => ({
  tile: { width: 40, height: 40, borderRadius: RADII.field, backgroundColor: colors.muted },
  line: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.muted },
}));

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('shared.loading')} gap="sm">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column grows gap="sm">
              <View style={[styles.line, { width: '60%' }]} />
              <View style={[styles.line, { width: '35%' }]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
