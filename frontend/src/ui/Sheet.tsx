import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import {
  MAX_SHEET_HEIGHT_FRACTION,
  SheetHeader,
  type SheetProps,
  useSheetStyles,
} from './SheetParts';
import { type BaseInputProps, TextInputContext } from './TextInputContext';

const HANDLE_HEIGHT = 24;
const ESTIMATED_BODY_HEIGHT = 240;

// The library types its ref as gesture-handler's TextInput, which wraps React Native's.
const SheetTextInput = BottomSheetTextInput as ComponentType<BaseInputProps>;

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function SheetHandle(): ReactNode {
  const styles = useSheetStyles();
  return (
    <Column align="center" justify="center" style={{ height: HANDLE_HEIGHT }}>
      <View style={styles.handle} />
    </Column>
  );
}

function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}

/**
 * A bottom sheet. Its content is mounted only while it is open, in a portal at the app's root: it has
 * the session and theme contexts, but not those of the screen (route, form).
 */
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
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_SHEET_HEIGHT_FRACTION;
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(ESTIMATED_BODY_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(0);
  const contentHeight = HANDLE_HEIGHT + headerHeight + bodyHeight + footerHeight;

  useHardwareBack(isOpen, onClose);
  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      snapPoints={[isTall ? maxHeight : Math.min(contentHeight, maxHeight)]}
      enableDynamicSizing={false}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundStyle={styles.surface}
      onDismiss={handleDismiss}
    >
      <TextInputContext value={SheetTextInput}>
        <Column grows aria-modal onAccessibilityEscape={onClose}>
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            <SheetHeader title={title} header={header} onClose={onClose} />
          </View>
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
            onContentSizeChange={(_width: number, height: number) => setBodyHeight(height)}
          >
            {children}
          </BottomSheetScrollView>
          <View
            style={{ paddingBottom: insets.bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </Column>
      </TextInputContext>
    </BottomSheetModal>
  );
}
