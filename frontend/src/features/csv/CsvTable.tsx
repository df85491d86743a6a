import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { SheetScrollView } from '../../ui/SheetScrollView';

const AMOUNT_PATTERN = /^-?\d+([.,]\d+)?$/;
/** At a font scale of 1. It leaves the Cost column in view on a phone. Amounts have no limit. */
const MAX_TEXT_WIDTH = 96;
/** An empty text has no height, which would misalign its column. */
const EMPTY_CELL_TEXT = '\u00A0';

interface CsvTableProps {
  /** Spoken by screen readers in place of the cells. */
  label: string;
  /** The header comes first. */
  rows: string[][];
  /** Empty rows pad the table to this count. */
  rowCount: number;
}

const useStyles = createThemedStyles((colors) => ({
  grows: { flexGrow: 1 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  cell: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { fontVariant: ['tabular-nums'] },
}));

function CsvCell({ text = '', isHeader }: { text?: string; isHeader: boolean }): ReactNode {
  const styles = useStyles();
  const maxWidth = MAX_TEXT_WIDTH * useWindowDimensions().fontScale;
  const isAmount = AMOUNT_PATTERN.test(text);
  return (
    <View style={styles.cell}>
      <AppText
        variant={isHeader ? 'badge' : 'caption'}
        color={isHeader ? 'secondaryText' : 'text'}
        align={isAmount ? 'right' : undefined}
        numberOfLines={1}
        style={[styles.text, !isAmount && { maxWidth }]}
      >
        {text.trim() || EMPTY_CELL_TEXT}
      </AppText>
    </View>
  );
}

/** A grid that scrolls horizontally inside a sheet. Each column is as wide as its widest cell. */
export function CsvTable({ label, rows, rowCount }: CsvTableProps): ReactNode {
  const styles = useStyles();
  return (
    <SheetScrollView
      horizontal
      accessible
      role="img"
      accessibilityLabel={label}
      tabIndex={0}
      contentContainerStyle={styles.grows}
    >
      {rows[0]?.map((_header, columnIndex) => (
        <View key={columnIndex} style={[styles.grows, columnIndex > 0 && styles.divided]}>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <CsvCell
              key={rowIndex}
              text={rows[rowIndex]?.[columnIndex]}
              isHeader={rowIndex === 0}
            />
          ))}
        </View>
      ))}
    </SheetScrollView>
  );
}
