import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useIsPro } from '../../store/hooks';

/** Returns a function that runs `action` for a Pro user, and otherwise after a purchase on the paywall. */
export function useRequirePro(): (action: () => void) => void {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const deferredActionRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const deferredAction = deferredActionRef.current;
    deferredActionRef.current = null;
    if (isPro) deferredAction?.();
  }, [isFocused, isPro]);

  return (action) => {
    if (isPro) return action();
    deferredActionRef.current = action;
    navigation.navigate('Paywall');
  };
}
