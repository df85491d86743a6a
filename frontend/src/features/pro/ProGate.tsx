import type { PropsWithChildren, ReactNode } from 'react';
import { useIsPro } from '../../store/hooks';
import { Paywall } from './Paywall';

/** Shows the paywall in place of a Pro screen until the user has Pro. */
export function ProGate({ children }: PropsWithChildren): ReactNode {
  return useIsPro() ? children : <Paywall />;
}
