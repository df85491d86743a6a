import { type ReactNode, useEffect, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useIsPro } from '../../store/hooks';
import { Screen } from '../../ui/Screen';
import { Paywall } from './Paywall';
import { ProOverview } from './ProOverview';
import { ProStatusCard } from './ProStatusCard';

/** Closes once the user has Pro. A subscriber who follows a link here sees their status. */
export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const isPro = useIsPro();
  const [wasInitiallyPro] = useState(isPro);

  useEffect(() => {
    if (isPro && !wasInitiallyPro) navigation.goBack();
  }, [isPro, wasInitiallyPro, navigation]);

  if (!isPro || !wasInitiallyPro) return <Paywall />;
  return (
    <Screen gap="md">
      <ProOverview />
      <ProStatusCard />
    </Screen>
  );
}
