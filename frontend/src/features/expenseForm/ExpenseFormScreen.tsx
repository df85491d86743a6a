import type { ReactNode } from 'react';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { EntryForm } from './EntryForm';
import { useEntrySource } from './useEntrySource';

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactNode {
  const source = useEntrySource('expense', route.params);
  return source ? <EntryForm source={source} /> : <UnavailableScreen />;
}
