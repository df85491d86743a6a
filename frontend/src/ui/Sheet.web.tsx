import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/tokens';
import { ModalOverlay } from './ModalOverlay';
import {
  MAX_SHEET_HEIGHT_FRACTION,
  SheetHeader,
  type SheetProps,
  useSheetStyles,
} from './SheetParts';
import { useCloseOnBlur } from './useCloseOnBlur';
import { useColumnMargin } from './useColumnMargin';

/** On the web a sheet is a dialog, which traps the keyboard focus and closes on Escape. */
export function Sheet({
  title,
  isOpen,
  onClose,
  header,
  footer,
  isTall,
  children,
}: SheetProps): ReactNode {
  const styles = useSheetStyles();
  const maxHeight = useWindowDimensions().height * MAX_SHEET_HEIGHT_FRACTION;
  const isCentered = useColumnMargin() > 0;
  useCloseOnBlur(isOpen, onClose);
  if (!isOpen) return null;

  return (
    <ModalOverlay label={title} justify={isCentered ? 'center' : 'flex-end'} onClose={onClose}>
      <View
        style={[
          styles.surface,
          { width: '100%', maxWidth: MAX_CONTENT_WIDTH, maxHeight, paddingTop: SPACING.md },
          isTall && { height: maxHeight },
          isCentered && { borderRadius: RADII.hero },
        ]}
      >
        <SheetHeader title={title} header={header} onClose={onClose} />
        <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ModalOverlay>
  );
}
