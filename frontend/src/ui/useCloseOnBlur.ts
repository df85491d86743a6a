import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** A sheet is drawn above every screen, so it would cover one that a link or notification opens. */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isOpen && !isFocused) onClose();
  }, [isOpen, isFocused, onClose]);
}
