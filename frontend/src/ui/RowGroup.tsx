import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';
import { Card } from './Card';

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));

/** A card of rows with a divider between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}
