import type { PropsWithChildren, ReactNode } from 'react';
import { useIsPro } from '../../store/hooks';
import { PaywallScreen } from './PaywallScreen';

export function ProGate({ children }: PropsWithChildren): ReactNode {
  return useIsPro() ? children : <PaywallScreen />;
}
