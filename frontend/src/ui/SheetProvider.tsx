import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from './layout';
import { useOpenSheetCount } from './openSheetCount';

/** Hosts the sheets. TalkBack has no modal views, so `children` are hidden from it behind a sheet. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <Column
        grows
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
