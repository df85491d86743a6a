import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { useRegisterOpenSheet } from './openSheetCount';
import {
  MAX_SHEET_HEIGHT_FRACTION,
  SheetHeader,
  type SheetProps,
  useSheetStyles,
} from './SheetParts';
import { type BaseInputProps, TextInputContext } from './TextInputContext';
import { useCloseOnBlur } from './useCloseOnBlur';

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

/** VoiceOver ignores the siblings of a modal view: the navigator and any sheet below this one. */
function SheetContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** Subscribes only once, because the latest listener gets the event and must be the top sheet's. */
function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

function SheetModal({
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
  const sheetHeight = Math.round(isTall ? maxHeight : Math.min(contentHeight, maxHeight));
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);

  useHardwareBack(isOpen, onClose);
  useCloseOnBlur(isOpen, onClose);
  useRegisterOpenSheet(isOpen);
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
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundStyle={styles.surface}
      onDismiss={handleDismiss}
    >
      <TextInputContext value={SheetTextInput}>
        <Column grows onAccessibilityEscape={onClose}>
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

/**
 * A bottom sheet. Its content is mounted only while it is open, in a portal at the app's root: it has
 * the session and theme contexts, but not those of the screen (route, form).
 */
export function Sheet(props: SheetProps): ReactNode {
  const [wasOpen, setWasOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen);
    if (props.isOpen) setOpenCount(openCount + 1);
  }

  // Each opening mounts a new modal, because one that is still closing ignores `present`.
  return openCount > 0 && <SheetModal key={openCount} {...props} />;
}
