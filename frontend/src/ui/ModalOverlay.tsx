import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';

interface ModalOverlayProps {
  label: string;
  justify: ViewStyle['justifyContent'];
  /** Called for a tap outside the content, Android Back and Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** iOS refuses to present another dialog or a picker while a dismissal is animating. */
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}));

export function ModalOverlay({ label, justify, onClose, children }: ModalOverlayProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { justifyContent: justify }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </Modal>
  );
}
