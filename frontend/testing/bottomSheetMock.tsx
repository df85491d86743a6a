import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';
export const BottomSheetModalProvider = PortalProvider;

/**
 * The real modal needs native layout events to close, and the library's own mock is always open.
 * This one opens and closes at once, in the same portal.
 */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return (
    isPresented && (
      <Portal>
        <View>{children}</View>
      </Portal>
    )
  );
}
