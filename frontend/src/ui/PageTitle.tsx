import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Column, Row } from './layout';

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET_SIZE, marginTop: SPACING.sm } });

/** The title of a tab, with its actions as children. */
export function PageTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Row style={styles.row}>
      <Column grows>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
