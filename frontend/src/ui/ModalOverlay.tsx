import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';

interface ModalOverlayProps {
  label: string;
  justify: ViewStyle['justifyContent'];
  /** Called for a tap outside the content, Android Back and Escape. */
  onClose: () => void;
  children: ReactNode;
}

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
      animationType="fade"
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
