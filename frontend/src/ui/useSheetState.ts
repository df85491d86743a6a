import { useCallback, useState } from 'react';

interface SheetState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

export function useSheetState(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, open, close };
}
