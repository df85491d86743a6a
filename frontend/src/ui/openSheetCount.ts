import { useEffect } from 'react';
import { create } from 'zustand';

export const useOpenSheetCount = create<number>(() => 0);

export function useRegisterOpenSheet(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, [isOpen]);
}
