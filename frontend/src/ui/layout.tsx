import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from '../theme/tokens';

const LARGE_TEXT_FONT_SCALE = 1.3;
const MAX_SHORT_TEXT_LENGTH = 12;

/**
 * For the child that fills a wrapping row. It has no `flexShrink`, because Yoga ignores the
 * `flexBasis` of a row's only child that both grows and shrinks, and the row would never wrap.
 */
export const WRAPPING_FILL_STYLE: ViewStyle = { flexGrow: 1, maxWidth: '100%' };

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  grows?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  grows,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        grows && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  wraps,
  style,
  ...columnProps
}: ColumnProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      {...columnProps}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}

export function isShortText(text: string): boolean {
  return text.length <= MAX_SHORT_TEXT_LENGTH;
}

interface SplitRowProps {
  children: ReactNode;
  trailing: ReactNode;
  /** Reserves only the width of `children`, so that a wider `trailing` fits beside them. */
  hasShortText?: boolean;
}

/** Puts `trailing` at the right of `children`, or below them when it is wide or the text is large. */
export function SplitRow({ children, trailing, hasShortText }: SplitRowProps): ReactNode {
  if (useIsLargeText()) {
    return (
      <Column gap="xs" align="flex-start">
        <Column style={{ alignSelf: 'stretch' }}>{children}</Column>
        {trailing}
      </Column>
    );
  }
  return (
    <Row wraps justify="flex-end" style={{ rowGap: 0 }}>
      <Column style={[WRAPPING_FILL_STYLE, { flexBasis: hasShortText ? 'auto' : '45%' }]}>
        {children}
      </Column>
      <Column align="flex-end" style={{ maxWidth: '100%' }}>
        {trailing}
      </Column>
    </Row>
  );
}
