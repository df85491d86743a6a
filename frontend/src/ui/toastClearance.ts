import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { create } from 'zustand';

/** The height of the controls at the bottom of the focused screen. */
export const useToastClearance = create<number>(() => 0);

/** While the screen is focused, keeps toasts above its tab bar and `controlsHeight`. */
export function useReserveToastClearance(controlsHeight: number): void {
  // Undefined on the crash screen, which is outside the navigator.
  const navigation = use(NavigationContext);
  const clearance = controlsHeight + (use(BottomTabBarHeightContext) ?? 0);

  useEffect(() => {
    const applyClearance = (): void => useToastClearance.setState(clearance);
    if (navigation?.isFocused()) applyClearance();
    return navigation?.addListener('focus', applyClearance);
  }, [navigation, clearance]);
}
