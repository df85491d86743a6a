import type { ReactNode } from 'react';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { EntryForm } from './EntryForm';
import { useEntrySource } from './useEntrySource';

export function IouFormScreen({ route }: ScreenProps<'IouForm'>): ReactNode {
  const source = useEntrySource('iou', route.params);
  return source ? <EntryForm source={source} /> : <UnavailableScreen />;
}
