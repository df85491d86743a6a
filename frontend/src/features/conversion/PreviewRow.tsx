import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/layout';

interface PreviewRowProps {
  leading?: ReactNode;
  title: string;
  amounts: ReactNode;
  /** The line below the title and the amounts. */
  children: ReactNode;
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  titleLine: { justifyContent: 'flex-end' },
  title: { flexGrow: 1 },
});

/** Unlike in ListRow, long amounts move below the title, and the second line has the full width. */
export function PreviewRow({ leading, title, amounts, children }: PreviewRowProps): ReactNode {
  return (
    <Row accessible style={styles.row}>
      {leading}
      <Column grows>
        <View style={[styles.line, styles.titleLine]}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {amounts}
        </View>
        <View style={styles.line}>{children}</View>
      </Column>
    </Row>
  );
}
